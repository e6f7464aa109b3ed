import { Problem, type Me, type SignedInByPassword } from "@field-agency/core"
import { hash, verify } from "@node-rs/argon2"

import { db, type Queries } from "#database"
import { notifyAddress, wording } from "#notices"
import { issueToken, type Caller, type Services } from "#platform"
import { ACCOUNTS, describeAccount } from "../queries"
import { remindOfInvitations } from "./invitations"
import { PasswordAttempts } from "./password-attempts"

/** Keyboards differ in how they compose accents, and the password must not. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize("NFKC"))

/** Deletes an address's unused sign-in links, and those not yet mailed. Its invitations stay. */
export async function deleteSignInLinks(tx: Queries, email: string): Promise<void> {
  await tx.run(db.deleteFrom("notices").where((eb) => eb.and({ email, kind: "sign_in" })))
  const links = db.deleteFrom("private.sign_in_links").where("email", "=", email)
  await tx.run(links.where("agencyId", "is", null))
}

/** Registering, signing in and changing a password. Hashing happens outside any transaction. */
export class Passwords {
  readonly attempts: PasswordAttempts
  /** Checked where there is no password, so that the time taken does not tell who has an account. */
  private readonly decoy = hashPassword("")

  constructor(private readonly services: Services) {
    this.attempts = new PasswordAttempts(services)
  }

  async register(name: string, email: string, password: string): Promise<SignedInByPassword> {
    const { database, clock, policy, wake } = this.services
    const passwordHash = await hashPassword(password)
    const signedIn = await database.asOwner(async (tx) => {
      // An invitation makes an account that nobody has used yet, which must not block registering.
      const upsert = db
        .insertInto("private.accounts")
        .values({ email, name, passwordHash })
        .onConflict((conflict) =>
          conflict
            .column("email")
            .doUpdateSet({ name, passwordHash })
            .where("private.accounts.passwordHash", "is", null)
            .where("private.accounts.confirmedAt", "is", null),
        )
      const account = await tx.find(upsert.returning("id"))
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
    const [account] = await database.lookUp(ACCOUNTS.where("email", "=", email))
    if (!(await this.matches(email, account?.passwordHash, password)) || !account)
      throw new Problem("wrong_credentials")
    return database.asOwner(async (tx) => {
      // The address's real owner may have ended this password while it was being checked.
      const unchanged = await tx.run(
        ACCOUNTS.where("id", "=", account.id)
          .where("passwordHash", "=", account.passwordHash)
          .forShare(),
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
    const [account] = await database.lookUp(
      ACCOUNTS.innerJoin("private.tokens as t", "t.accountId", "c.id")
        .select((eb) => eb("t.mayResetUntil", ">", clock().toISOString()).as("mayReset"))
        .where("t.hash", "=", tokenHash),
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
      const update = db.updateTable("private.accounts").set({ passwordHash })
      const { confirmedAt } = await tx.one(update.where("id", "=", actor.id).returningAll())
      // Someone who registered another's address must not be able to end its owner's links.
      if (confirmedAt) await deleteSignInLinks(tx, account.email)
      const stillSignedIn = await tx.run(
        db.updateTable("private.tokens").set({ mayResetUntil: null }).where("hash", "=", tokenHash),
      )
      if (!stillSignedIn) throw new Problem("unauthenticated")
      const signOut = db.deleteFrom("private.tokens").where("accountId", "=", actor.id)
      await tx.run(signOut.where("hash", "<>", tokenHash))
      return describeAccount(tx, this.services, actor.id)
    })
    await this.attempts.reset(account.email)
    live.recheck(actor.id)
    return me
  }

  matches(
    email: string,
    passwordHash: string | null | undefined,
    password: string,
  ): Promise<boolean> {
    return this.attempts.attempt(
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
