// Documents and typed answers are rows of one table. A change is a new row, which replaces the last.
import { LIMITS, Problem, type EntryType, type Submission } from "@field-agency/core"
import type { Insertable } from "kysely"

import { db, type Tables } from "#database"
import type { AgencyContext, RequestContext } from "#platform"
import { notFoundProblem, takeAdvisoryLock } from "#records"
import { readSubmissions } from "../../../shared/submissions"
import type { LockedAgent } from "../queries"
import { refuseInactive, saveStatus } from "./status"

/** Blocks edits of the checklist until the transaction ends, so that none misses the new rows. */
export const lockChecklist = (ctx: AgencyContext): Promise<void> =>
  takeAdvisoryLock(ctx, "document_requirements", "shared")

/** Reads what an agent has, before a version is added to it. */
export async function beginVersion(
  ctx: RequestContext,
  agent: LockedAgent,
): ReturnType<typeof readSubmissions> {
  refuseInactive(agent)
  await lockChecklist(ctx)
  const sent = await readSubmissions(ctx, agent.id)
  if (sent.versions.length >= LIMITS.documentsPerAgent) {
    throw new Problem(
      "over_limit",
      `An agent has at most ${LIMITS.documentsPerAgent} documents and answers, earlier versions included.`,
    )
  }
  return sent
}

type NewVersion = Omit<Insertable<Tables["agent_documents"]>, "agentId" | "uploadedAt"> & {
  type: EntryType
}

/** Returns the new version's id. */
export async function addVersion(
  ctx: RequestContext,
  agent: LockedAgent,
  version: NewVersion,
): Promise<string> {
  const { kind, type } = version
  await ctx.run(
    db
      .updateTable("agent_documents")
      .set({ replacedAt: ctx.now })
      .where((eb) => eb.and({ agentId: agent.id, kind, type, replacedAt: null })),
  )
  const row = { ...version, agentId: agent.id, uploadedAt: ctx.now, addedBy: ctx.actor }
  const { id } = await ctx.one(db.insertInto("agent_documents").values(row).returning("id"))
  await saveStatus(ctx, agent)
  return id
}

/** The version with this id, provided that it is still the current one of its kind. */
export async function requireCurrent<One extends Submission>(
  ctx: RequestContext,
  versions: One[],
  id: string,
): Promise<One> {
  const found = versions.find((one) => one.id === id)
  if (!found) throw await notFoundProblem(ctx, "agent_documents", [id])
  if (found.withdrawnAt) throw new Problem("stale", `${found.label} has been withdrawn.`)
  if (found.replacedAt)
    throw new Problem("stale", `${found.label} has been replaced. Look at the new one.`)
  return found
}
