import { Problem, type Me, type SignedInByPassword } from "@field-agency/core"
import { hash, verify } from "@node-rs/argon2"
import { sql } from "kysely"

import type { Queries } from "../../../platform/database/database"
import { notifyAddress } from "../../../shared/notices/outbox"
import { wording } from "../../../shared/notices/wording"
import type { Services } from "../../../platform/services"
import { Guessing } from "./password-attempts"
import { remindOfInvitations } from "./invitations"
import { describeAccount } from "../queries"
import type { Caller } from "../../../platform/callers"
import { issueToken } from "../../../platform/tokens"

/** Keyboards differ in how they compose accents, and the password must not. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize("NFKC"))

/** Ends an address's unused sign-in links, and those not yet mailed. Its invitations stay. */
export async function endSignInLinks(tx: Queries, email: string): Promise<void> {
  await tx.run(sql`delete from notices where email = ${email} and kind = 'sign_in'`)
  await tx.run(sql`delete from private.sign_in_links where email = ${email} and agency_id is null`)
}

/** Registering, signing in and changing a password. Hashing happens outside any transaction. */
export class Passwords {
  readonly guessing: Guessing
  /** Checked where there is no password, so that the time taken does not tell who has an account. */
  private readonly decoy = hashPassword("")

  constructor(private readonly services: Services) {
    this.guessing = new Guessing(services)
  }

  async register(name: string, email: string, password: string): Promise<SignedInByPassword> {
    const { database, clock, policy, wake } = this.services
    const passwordHash = await hashPassword(password)
    const signedIn = await database.asOwner(async (tx) => {
      // An invitation makes an account that nobody has used yet, which must not block registering.
      const account = await tx.find<{ id: string }>(sql`
        insert into private.accounts as c (email, name, password_hash) values (${email}, ${name}, ${passwordHash})
        on conflict (email) do update set name = excluded.name, password_hash = excluded.password_hash
          where c.password_hash is null and c.confirmed_at is null
        returning id`)
      if (!account)
        throw Problem.onField(
          "email",
          "This address already has an account. Sign in, or ask for a link.",
          "duplicate",
        )
      if (policy.confirmsAddresses) await notifyAddress(tx, clock(), email, wording.confirmation())
      await remindOfInvitations(tx, clock(), { id: account.id, email })
      return this.signIn(tx, account.id)
    })
    wake("notices")
    return signedIn
  }

  async login(email: string, password: string): Promise<SignedInByPassword> {
    const { database } = this.services
    const [account] = await database.lookUp<{ id: string; passwordHash: string | null }>(
      sql`select id, password_hash as "passwordHash" from private.accounts where email = ${email}`,
    )
    if (!(await this.matches(email, account?.passwordHash, password)) || !account)
      throw new Problem("wrong_credentials")
    return database.asOwner(async (tx) => {
      // The address's real owner may have ended this password while it was being checked.
      const unchanged = await tx.run(
        sql`select from private.accounts where id = ${account.id} and password_hash = ${account.passwordHash} for share`,
      )
      if (!unchanged) throw new Problem("wrong_credentials")
      return this.signIn(tx, account.id)
    })
  }

  async change(
    { actor, tokenHash }: Caller,
    password: string,
    current: string | null | undefined,
  ): Promise<Me> {
    const { database, clock, live } = this.services
    const [account] = await database.lookUp<{
      email: string
      passwordHash: string | null
      mayReset: boolean | null
    }>(
      sql`
        select c.email, c.password_hash as "passwordHash", t.may_reset_until > ${clock()} as "mayReset"
        from private.tokens t join private.accounts c on c.id = t.account_id where t.hash = ${tokenHash}`,
    )
    if (!account) throw new Problem("unauthenticated")
    if (account.passwordHash && !account.mayReset) {
      if (!current)
        throw Problem.onField(
          "current",
          "Enter your current password, or sign in with an e-mailed link.",
        )
      if (!(await this.matches(account.email, account.passwordHash, current))) {
        throw Problem.onField("current", "That is not your current password.")
      }
    }

    const passwordHash = await hashPassword(password)
    const me = await database.asOwner(async (tx) => {
      const { confirmed } = await tx.one<{ confirmed: boolean }>(sql`
        update private.accounts set password_hash = ${passwordHash} where id = ${actor.id}
        returning confirmed_at is not null as confirmed`)
      // Someone who registered another's address must not be able to end its owner's links.
      if (confirmed) await endSignInLinks(tx, account.email)
      const stillSignedIn = await tx.run(
        sql`update private.tokens set may_reset_until = null where hash = ${tokenHash}`,
      )
      if (!stillSignedIn) throw new Problem("unauthenticated")
      await tx.run(
        sql`delete from private.tokens where account_id = ${actor.id} and hash <> ${tokenHash}`,
      )
      return describeAccount(tx, this.services, actor.id)
    })
    await this.guessing.forgive(account.email)
    live.recheck(actor.id)
    return me
  }

  matches(
    email: string,
    passwordHash: string | null | undefined,
    password: string,
  ): Promise<boolean> {
    return this.guessing.attempt(
      email,
      async () =>
        (await verify(passwordHash ?? (await this.decoy), password.normalize("NFKC"))) &&
        !!passwordHash,
    )
  }

  private async signIn(tx: Queries, accountId: string): Promise<SignedInByPassword> {
    const me = await describeAccount(tx, this.services, accountId)
    return { token: await issueToken(tx, this.services.clock(), { accountId }), ...me }
  }
}
