import { randomUUID } from "node:crypto"
import {
  api,
  periodInOrder,
  TargetFields,
  type Audience,
  type SavedTarget,
  type TargetChange,
} from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../platform/context"
import { assignable, resolveAudience } from "../../shared/agent-filters"
import { addHistory } from "../../shared/history"
import { edited } from "../../platform/database/fragments"
import { lockRecord, lockForDelete, deleteRecord } from "../../platform/database/records"
import { touch } from "../../platform/database/versions"
import { discardFiles } from "../../shared/files/attachments"
import { parse, type Router } from "../../platform/http/router"
import { notifyAll } from "../../shared/notices/outbox"
import { listTargetAssignments, listTargets, readTarget, readTargetAssignment } from "./queries"
import { review, submitTarget } from "./actions"
import { targetWording } from "./wording"

/** Groups are expanded now, so people who join one later are not included. */
async function give(ctx: RequestContext, id: string, audience: Audience): Promise<SavedTarget> {
  const { takers, leftOut } = assignable(await resolveAudience(ctx, audience))
  const created = await ctx.rows<{ agentId: string }>(sql`
    insert into target_assignments (target_id, agent_id, agent_name)
    select ${id}, id, name from agents where id = any(${takers.map((agent) => agent.id)}::uuid[])
    on conflict do nothing returning agent_id as "agentId"`)
  const given = created.map(({ agentId }) => agentId)
  const target = await readTarget(ctx, id)
  await addHistory(ctx, given, "target.assigned", {
    subject: target.product,
    note: target.periodEnd,
  })
  await notifyAll(ctx, given, targetWording.assigned(target))
  ctx.analyzeAfterCommit(given.length, "targets", "target_assignments")
  ctx.publish({ type: "target.changed", targetId: id })
  return { ...target, leftOut }
}

/** Says whether any term changed. */
async function editTerms(ctx: RequestContext, id: string, change: TargetChange): Promise<boolean> {
  const before = await readTarget(ctx, id)
  const terms = parse(TargetFields.check(periodInOrder), { ...before, ...change })
  if (TargetFields.keyof().options.every((field) => terms[field] === before[field])) return false
  const { product, unit, goalValue, periodStart, periodEnd } = terms
  await ctx.run(sql`
    update targets set ${edited({ product, unit, goal_value: goalValue, period_start: periodStart, period_end: periodEnd })}
    where id = ${id}`)
  // A review that was begun under the old terms is now stale.
  const open = await ctx.rows<{ agentId: string }>(sql`
    update target_assignments set version = version + 1 where target_id = ${id} and status <> 'approved'
    returning agent_id as "agentId"`)
  await notifyAll(
    ctx,
    open.map(({ agentId }) => agentId),
    targetWording.changed({ ...terms, id }),
  )
  return true
}

export function serveTargets(router: Router): void {
  router.serve(api.targets.list, (ctx, { query }) => listTargets(ctx, query))

  router.serve(api.targets.get, (ctx, { params }) => readTarget(ctx, params.id))

  router.serve(api.targets.create, async (ctx, { body }) => {
    const { id = randomUUID(), product, unit, goalValue, periodStart, periodEnd } = body
    await ctx.run(sql`
      insert into targets (id, product, unit, goal_value, period_start, period_end)
      values (${id}, ${product}, ${unit}, ${goalValue}, ${periodStart}, ${periodEnd})`)
    return give(ctx, id, body)
  })

  router.serve(api.targets.update, async (ctx, { params: { id }, body }) => {
    await lockRecord(ctx, "targets", id, body.version)
    const termsChanged = await editTerms(ctx, id, body)
    if (!termsChanged && (body.agentIds || body.groupIds || body.matching))
      await touch(ctx, "targets", [id])
    return give(ctx, id, body)
  })

  router.serve(api.targets.remove, async (ctx, { params: { id }, query }) => {
    await lockForDelete(ctx, "targets", id, query.version)
    const gone = await ctx.rows<{ key: string | null }>(
      sql`delete from target_assignments where target_id = ${id} returning evidence_key as key`,
    )
    await discardFiles(ctx, sql`id = any(${gone.flatMap(({ key }) => key ?? [])}::uuid[])`)
    await deleteRecord(ctx, "targets", id)
    ctx.publish({ type: "target.changed", targetId: id })
  })

  router.serve(api.targetAssignments.list, (ctx, { query }) => listTargetAssignments(ctx, query))

  router.serve(api.targetAssignments.get, (ctx, { params }) => readTargetAssignment(ctx, params.id))

  router.serve(api.targetAssignments.approve, (ctx, { params, body }) =>
    review(ctx, params.id, body.version, null),
  )

  router.serve(api.targetAssignments.reject, (ctx, { params, body }) =>
    review(ctx, params.id, body.version, body.note),
  )

  router.serve(api.companion.targets, (ctx, { query }) =>
    listTargetAssignments(ctx, { ...query, agentId: ctx.actor.id }),
  )

  router.serve(api.companion.submitTarget, (ctx, { params, body }) =>
    submitTarget(ctx, params.id, body),
  )
}
