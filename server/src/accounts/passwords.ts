import { Problem, type Me, type SignedIn } from "@field-agency/core"
import { hash, verify } from "@node-rs/argon2"
import { RateLimiterMemory } from "rate-limiter-flexible"
import sql from "sql-template-tag"

import type { Queries } from "../database/database"
import type { Services } from "../services"
import { describeAccount } from "./queries"
import { issueToken, type Caller } from "./tokens"

/** Counted by account, not by network address, which a whole office may share. */
const FAILURES = { points: 10, duration: 15 * 60 }

/** Keyboards differ in how they compose accents, and the password must not. */
const hashPassword = (password: string): Promise<string> => hash(password.normalize("NFKC"))

/** Registering, signing in and changing a password. Hashing happens outside any transaction. */
export class Passwords {
  private readonly failures = new RateLimiterMemory(FAILURES)
  private readonly lastTurns = new Map<string, Promise<boolean>>()
  /** Checked where there is no password, so that the time taken does not tell who has an account. */
  private readonly decoy = hashPassword("")

  constructor(private readonly services: Services) {}

  async register(name: string, email: string, password: string): Promise<SignedIn> {
    const passwordHash = await hashPassword(password)
    return this.services.database.asOwner(async (tx) => {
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
      return this.signIn(tx, account.id)
    })
  }

  async login(email: string, password: string): Promise<SignedIn> {
    const { database } = this.services
    const account = await database.lookUp<{ id: string; passwordHash: string | null }>(
      "account",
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
    const account = await database.lookUp<{
      email: string
      passwordHash: string | null
      mayReset: boolean | null
    }>(
      "password",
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
      await tx.run(
        sql`update private.accounts set password_hash = ${passwordHash} where id = ${actor.id}`,
      )
      const stillSignedIn = await tx.run(
        sql`update private.tokens set may_reset_until = null where hash = ${tokenHash}`,
      )
      if (!stillSignedIn) throw new Problem("unauthenticated")
      await tx.run(
        sql`delete from private.tokens where account_id = ${actor.id} and hash <> ${tokenHash}`,
      )
      return describeAccount(tx, actor.id, clock())
    })
    await this.failures.delete(account.email)
    live.recheck(actor.id)
    return me
  }

  /** An account's attempts take turns, so that only those that failed count against the next. */
  private matches(
    email: string,
    passwordHash: string | null | undefined,
    password: string,
  ): Promise<boolean> {
    const check = (): Promise<boolean> => this.check(email, passwordHash, password)
    const turn = this.lastTurns.get(email)?.then(check, check) ?? check()
    this.lastTurns.set(email, turn)
    return turn.finally(() => this.lastTurns.get(email) === turn && this.lastTurns.delete(email))
  }

  private async check(
    email: string,
    passwordHash: string | null | undefined,
    password: string,
  ): Promise<boolean> {
    await this.failures.consume(email).catch(() => {
      throw new Problem(
        "too_many_attempts",
        "Too many wrong passwords. Wait 15 minutes, or sign in with an e-mailed link.",
      )
    })
    const right = await verify(passwordHash ?? (await this.decoy), password.normalize("NFKC"))
    if (!right || !passwordHash) return false
    await this.failures.delete(email)
    return true
  }

  private async signIn(tx: Queries, accountId: string): Promise<SignedIn> {
    const now = this.services.clock()
    const { member } = await describeAccount(tx, accountId, now)
    return { token: await issueToken(tx, now, { accountId }), member }
  }
}
