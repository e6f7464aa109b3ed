import { PERIODS, Problem, type LinkPreview, type LinkUse, type SignedIn } from "@field-agency/core"
import { sql } from "kysely"

import type { Queries } from "../../../platform/database/database"
import { confirmAgency } from "../../../shared/notices/holding"
import type { Services } from "../../../platform/services"
import { hashOf } from "../../../platform/system/secrets"
import { afterMinutes } from "../../../platform/system/time"
import { joinAgency } from "./invitations"
import { endSignInLinks, hashPassword, type Passwords } from "./passwords"
import { describeAccount } from "../queries"
import { issueToken } from "../../../platform/tokens"

/** A link that still works, with the account at its address if there is one. */
interface Link {
  email: string
  agencyName: string | null
  accountId: string | null
  ownAgencyName: string | null
  /** The hash of a password that was set before anyone had shown that the address is theirs. */
  unconfirmedHash: string | null
}

async function findLink(tx: Queries, now: Date, code: string): Promise<Link> {
  const link = await tx.find<Link>(sql`
    select l.email, g.name as "agencyName", c.id as "accountId", own.name as "ownAgencyName",
      case when c.confirmed_at is null then c.password_hash end as "unconfirmedHash"
    from private.sign_in_links l
      left join agencies g on g.id = l.agency_id
      left join private.accounts c on c.email = l.email
      left join members m on m.id = c.id and m.joined_at is not null
      left join agencies own on own.id = m.agency_id
    where l.hash = ${hashOf(code)} and l.expires_at > ${now}`)
  if (!link) throw new Problem("link_invalid")
  return link
}

async function isTokenOf(tx: Queries, accountId: string | null, token = ""): Promise<boolean> {
  const found = await tx.run(
    sql`select from private.tokens where account_id = ${accountId} and hash = ${hashOf(token)}`,
  )
  return found > 0
}

/** What following a link would do. Whoever holds its code could follow it, so this tells no secret. */
export function previewLink(
  { database, clock }: Services,
  code: string,
  heldToken: string | undefined,
): Promise<LinkPreview> {
  return database.asOwner(async (tx) => {
    const link = await findLink(tx, clock(), code)
    return {
      email: link.email,
      joins: link.agencyName,
      leaves: link.agencyName && link.ownAgencyName,
      needsPassword: !!link.unconfirmedHash && !(await isTokenOf(tx, link.accountId, heldToken)),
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
  heldToken: string | undefined,
): Promise<SignedIn & { hasPassword: boolean }> {
  const { database, clock, live, wake } = services
  const { provenHash, newHash } = await checkPasswords(services, passwords, use)
  const now = clock()
  const signedIn = await database.asOwner(async (tx) => {
    const link = await tx.find<{ email: string; agencyId: string | null }>(sql`
      delete from private.sign_in_links where hash = ${hashOf(use.code)} and expires_at > ${now}
      returning email, agency_id as "agencyId"`)
    if (!link) throw new Problem("link_invalid")
    // Links that their reader uses are no flood, so the count starts again.
    await tx.run(
      sql`delete from notices where email = ${link.email} and kind = 'sign_in' and attempts > 0`,
    )

    type Account = { id: string; confirmed: boolean; proven: boolean | null }
    const { id, confirmed, proven } = await tx.one<Account>(sql`
      insert into private.accounts (email, name) values (${link.email}, ${link.email.split("@")[0]})
      on conflict (email) do update set email = excluded.email
      returning id, confirmed_at is not null as confirmed, password_hash = ${provenHash} as proven`)

    // Anyone can register any address. Unless its owner shows that they did, whoever did is shut out.
    const trusted = confirmed || proven || (await isTokenOf(tx, id, heldToken))
    if (newHash || !trusted) {
      await tx.run(sql`update private.accounts set password_hash = ${newHash} where id = ${id}`)
      await tx.run(sql`delete from private.tokens where account_id = ${id}`)
    }
    if (!confirmed)
      await tx.run(sql`update private.accounts set confirmed_at = ${now} where id = ${id}`)
    if (newHash) await endSignInLinks(tx, link.email)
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
  if (newHash) await passwords.guessing.forgive(email)
  return signedIn
}
