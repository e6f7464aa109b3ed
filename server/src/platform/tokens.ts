import { PERIODS, Problem, type Access, type SignOutReason } from "@field-agency/core"
import type { FastifyRequest } from "fastify"

import type { Caller } from "./callers"
import type { Queries } from "./database/database"
import { db } from "./database/query-builder"
import type { Services } from "./services"
import { createSecret, hashOf } from "./system/secrets"
import { afterDays } from "./system/time"

export async function issueToken(
  tx: Queries,
  now: Date,
  owner: { accountId: string; mayResetUntil?: Date } | { agentId: string },
): Promise<string> {
  const { secret, hash } = createSecret()
  const expiresAt = afterDays(now, PERIODS.tokenIdleDays)
  await tx.run(db.insertInto("private.tokens").values({ ...owner, hash, expiresAt }))
  return secret
}

export async function revokeToken({ database, live }: Services, tokenHash: Buffer): Promise<void> {
  const deletion = db.deleteFrom("private.tokens").where("hash", "=", tokenHash).returningAll()
  const ended = await database.asOwner((tx) => tx.find(deletion))
  if (ended) live.recheck(ended.accountId ?? ended.agentId!)
}

/** Read afresh for every request, so that removal and deactivation take effect at once. */
export async function findCaller(
  { database, lookUpTokens, clock, logError }: Services,
  tokenHash: Buffer,
): Promise<Caller | undefined> {
  const now = clock()
  const wanted = tokenHash.toString("hex")
  const found = (await lookUpTokens(wanted)).find(({ hash }) => hash === wanted)
  if (!found) return undefined
  const { id, name, role, agency, language, needsRenewal } = found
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
  return { tokenHash, checkedAt: now, actor: { kind, id, name }, role, agency, language }
}

/** Why a token no longer works, if the user should be told more than to sign in again. */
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

/** The caller as they are now, or a refusal if their token has ended since it was checked. */
export async function refreshCaller(services: Services, caller: Caller): Promise<Caller> {
  if (services.clock().getTime() - caller.checkedAt.getTime() < RECHECK_AFTER_MS) return caller
  return requireCaller(services, caller.tokenHash)
}

const ALLOWED_ROLES: Record<Exclude<Access, "public">, Caller["role"][]> = {
  account: ["owner", "manager", null],
  manager: ["owner", "manager"],
  owner: ["owner"],
  agent: ["agent"],
  agency: ["owner", "manager", "agent"],
}

export function bearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]
}

export function authorize(caller: Caller, access: Access): Caller {
  if (access === "public" || ALLOWED_ROLES[access].includes(caller.role)) return caller
  throw new Problem(caller.role === null && access !== "agent" ? "no_agency" : "forbidden")
}
