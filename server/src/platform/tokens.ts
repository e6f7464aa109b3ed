import { PERIODS, Problem, type SignOutReason } from "@field-agency/core"
import { sql } from "kysely"

import type { Caller } from "./callers"
import type { Queries } from "./database/database"
import type { Services } from "./services"
import { hashOf, mintSecret } from "./system/secrets"
import { afterDays } from "./system/time"

export async function issueToken(
  tx: Queries,
  now: Date,
  holder: { accountId: string; mayResetUntil?: Date } | { agentId: string },
): Promise<string> {
  const { accountId, agentId, mayResetUntil } = holder as Record<string, unknown>
  const { secret, hash } = mintSecret()
  await tx.run(sql`
    insert into private.tokens (hash, account_id, agent_id, expires_at, may_reset_until)
    values (${hash}, ${accountId}, ${agentId}, ${afterDays(now, PERIODS.tokenIdleDays)}, ${mayResetUntil})`)
  return secret
}

export async function endToken({ database, live }: Services, tokenHash: Buffer): Promise<void> {
  const ended = await database.asOwner((tx) =>
    tx.find<{ holder: string }>(
      sql`delete from private.tokens where hash = ${tokenHash} returning coalesce(account_id, agent_id) as holder`,
    ),
  )
  if (ended) live.recheck(ended.holder)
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
  const { id, name, kind, role, agency, aging } = found
  if (aging) {
    const renewed = afterDays(now, PERIODS.tokenIdleDays)
    // On a full disk this fails, and reading must go on.
    await database
      .asOwner((tx) =>
        tx.run(sql`update private.tokens set expires_at = ${renewed} where hash = ${tokenHash}`),
      )
      .catch(logError)
  }
  return { tokenHash, checkedAt: now, actor: { kind, id, name }, role, agency }
}

/** Why a token no longer works, where its holder should be told more than to sign in again. */
export async function findSignOutReason(
  { database }: Services,
  tokenHash: Buffer,
): Promise<SignOutReason | undefined> {
  const found = await database.lookUp(
    sql`select from private.removed_tokens where hash = ${tokenHash}`,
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

const CHECK_HOLDS_MS = 1000

/** The caller as they are now. A body can take minutes to arrive, and their access end meanwhile. */
export async function refreshCaller(services: Services, caller: Caller): Promise<Caller> {
  if (services.clock().getTime() - caller.checkedAt.getTime() < CHECK_HOLDS_MS) return caller
  return requireCaller(services, caller.tokenHash)
}
