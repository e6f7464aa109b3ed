import { PERIODS, Problem, type SignOutReason } from "@field-agency/core"

import type { Caller } from "./callers"
import type { Queries } from "./database/database"
import { db } from "./database/query-builder"
import type { Services } from "./services"
import { hashOf, mintSecret } from "./system/secrets"
import { afterDays } from "./system/time"

export async function issueToken(
  tx: Queries,
  now: Date,
  holder: { accountId: string; mayResetUntil?: Date } | { agentId: string },
): Promise<string> {
  const { secret, hash } = mintSecret()
  const expiresAt = afterDays(now, PERIODS.tokenIdleDays)
  await tx.run(db.insertInto("private.tokens").values({ ...holder, hash, expiresAt }))
  return secret
}

export async function endToken({ database, live }: Services, tokenHash: Buffer): Promise<void> {
  const deletion = db.deleteFrom("private.tokens").where("hash", "=", tokenHash).returningAll()
  const ended = await database.asOwner((tx) => tx.find(deletion))
  if (ended) live.recheck(ended.accountId ?? ended.agentId!)
}

/** Read afresh for every request, so that removal and deactivation take effect at once. */
export async function findCaller(
  { database, findHolders, clock, logError }: Services,
  tokenHash: Buffer,
): Promise<Caller | undefined> {
  const now = clock()
  const wanted = tokenHash.toString("hex")
  const found = (await findHolders(wanted)).find(({ hash }) => hash === wanted)
  if (!found) return undefined
  const { id, name, role, agency, needsRenewal } = found
  const kind = role === "agent" ? "agent" : "manager"
  if (needsRenewal) {
    const expiresAt = afterDays(now, PERIODS.tokenIdleDays)
    const renewal = db
      .updateTable("private.tokens")
      .set({ expiresAt })
      .where("hash", "=", tokenHash)
    // On a full disk this fails, and reads must still work.
    await database.asOwner((tx) => tx.run(renewal)).catch(logError)
  }
  return { tokenHash, checkedAt: now, actor: { kind, id, name }, role, agency }
}

/** Why a token no longer works, where its holder should be told more than to sign in again. */
export async function findSignOutReason(
  { database }: Services,
  tokenHash: Buffer,
): Promise<SignOutReason | undefined> {
  const found = await database.lookUp(
    db.selectFrom("private.removed_tokens").select("hash").where("hash", "=", tokenHash),
  )
  return found.length > 0 ? "removed" : undefined
}

async function requireCaller(services: Services, tokenHash: Buffer): Promise<Caller> {
  const caller = await findCaller(services, tokenHash)
  if (caller) return caller
  const reason = await findSignOutReason(services, tokenHash)
  const detail = reason && "You were removed from the agency."
  throw new Problem("unauthenticated", detail).with({ reason })
}

export async function authenticate(services: Services, token: string | undefined): Promise<Caller> {
  if (!token) throw new Problem("unauthenticated")
  return requireCaller(services, hashOf(token))
}

const RECHECK_AFTER_MS = 1000

/** The caller as they are now. A body can take minutes to arrive, and their access end meanwhile. */
export async function refreshCaller(services: Services, caller: Caller): Promise<Caller> {
  if (services.clock().getTime() - caller.checkedAt.getTime() < RECHECK_AFTER_MS) return caller
  return requireCaller(services, caller.tokenHash)
}
