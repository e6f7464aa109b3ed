import { PERIODS, Problem, type LinkPreview, type LinkUse, type SignedIn } from "@field-agency/core"

import { db, type Queries } from "#database"
import { afterMinutes, hashOf, issueToken, type Services } from "#platform"
import { confirmAgency } from "../../../shared/notices/unconfirmed"
import { describeAccount } from "../queries"
import { joinAgency } from "./invitations"
import { deleteSignInLinks, hashPassword, type Passwords } from "./passwords"

const LINKS = db
  .selectFrom("private.sign_in_links as l")
  .leftJoin("agencies as g", "g.id", "l.agencyId")
  .leftJoin("private.accounts as c", "c.email", "l.email")
  .leftJoin("members as m", (join) =>
    join.onRef("m.id", "=", "c.id").on("joinedAt", "is not", null),
  )
  .leftJoin("agencies as own", "own.id", "m.agencyId")
  .select(["l.email", "g.name as agencyName", "own.name as ownAgencyName"])
  .select(["c.id as accountId", "c.confirmedAt", "c.passwordHash"])

/** A link that still works, with the account at its address if there is one. */
async function findLink(tx: Queries, now: Date, code: string) {
  const link = await tx.find(
    LINKS.where("hash", "=", hashOf(code)).where("expiresAt", ">", now.toISOString()),
  )
  if (!link) throw new Problem("link_invalid")
  // The hash of a password that was set before anyone had shown that the address is theirs.
  return { ...link, unconfirmedHash: link.confirmedAt ? null : link.passwordHash }
}

async function isTokenOf(tx: Queries, accountId: string | null, token = ""): Promise<boolean> {
  const tokens = db.selectFrom("private.tokens").where("accountId", "=", accountId)
  return (await tx.run(tokens.where("hash", "=", hashOf(token)))) > 0
}

/** What following a link would do. Whoever has its code could follow it, so this reveals no secret. */
export function previewLink(
  { database, clock }: Services,
  code: string,
  currentToken: string | undefined,
): Promise<LinkPreview> {
  return database.asOwner(async (tx) => {
    const link = await findLink(tx, clock(), code)
    return {
      email: link.email,
      joins: link.agencyName,
      leaves: link.agencyName && link.ownAgencyName,
      needsPassword: !!link.unconfirmedHash && !(await isTokenOf(tx, link.accountId, currentToken)),
    }
  })
}

/** The slow work, which comes before the link is spent so that a wrong password can be corrected. */
async function checkPasswords(
  { database, clock }: Services,
  passwords: Passwords,
  { code, password, newPassword }: LinkUse,
): Promise<{ provenHash: string | null; newHash: string | null }> {
  const { email, unconfirmedHash } = await database.asOwner((tx) => findLink(tx, clock(), code))
  if (password && unconfirmedHash && !(await passwords.matches(email, unconfirmedHash, password)))
    throw Problem.onField("password", "That is not this account's password.", "wrong_credentials")
  return {
    provenHash: password ? unconfirmedHash : null,
    newHash: newPassword ? await hashPassword(newPassword) : null,
  }
}

export async function signInByLink(
  services: Services,
  passwords: Passwords,
  use: LinkUse,
  currentToken: string | undefined,
): Promise<SignedIn & { hasPassword: boolean }> {
  const { database, clock, live, wake } = services
  const { provenHash, newHash } = await checkPasswords(services, passwords, use)
  const now = clock()
  const signedIn = await database.asOwner(async (tx) => {
    const spend = db.deleteFrom("private.sign_in_links").where("hash", "=", hashOf(use.code))
    const link = await tx.find(
      spend.where("expiresAt", ">", now.toISOString()).returning(["email", "agencyId"]),
    )
    if (!link) throw new Problem("link_invalid")
    const { email } = link
    // Using a link shows that the mail was wanted, so the address's limit on links starts again.
    const mailed = db.deleteFrom("notices").where("attempts", ">", 0)
    await tx.run(mailed.where((eb) => eb.and({ email, kind: "sign_in" })))

    const upsert = db
      .insertInto("private.accounts")
      .values({ email, name: email.split("@")[0]! })
      .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    const { id, confirmedAt, passwordHash } = await tx.one(upsert.returningAll())
    const account = db.updateTable("private.accounts").where("id", "=", id)
    const proven = !!provenHash && passwordHash === provenHash

    // Anyone can register any address. Unless the link's user proves that they registered it,
    // the password and all tokens are revoked.
    const trusted = !!confirmedAt || proven || (await isTokenOf(tx, id, currentToken))
    if (newHash || !trusted) {
      await tx.run(account.set({ passwordHash: newHash }))
      await tx.run(db.deleteFrom("private.tokens").where("accountId", "=", id))
    }
    if (!confirmedAt) await tx.run(account.set({ confirmedAt: now }))
    if (newHash) await deleteSignInLinks(tx, email)
    if (link.agencyId) await joinAgency(tx, now, link.agencyId, id, trusted)

    const { member, hasPassword } = await describeAccount(tx, services, id)
    if (member.agencyId) await confirmAgency(tx, now, member.agencyId)
    const token = await issueToken(tx, now, {
      accountId: id,
      mayResetUntil: newHash ? undefined : afterMinutes(now, PERIODS.passwordResetMinutes),
    })
    return { token, member, hasPassword }
  })
  const { uid, agencyId, email } = signedIn.member
  live.recheck(uid)
  wake("notices")
  if (agencyId) live.publish(agencyId, { type: "agency.changed" })
  if (newHash) await passwords.attempts.reset(email)
  return signedIn
}
