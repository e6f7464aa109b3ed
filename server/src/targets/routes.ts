import { randomUUID } from "node:crypto"
import {
  api,
  periodInOrder,
  TargetFields,
  type Audience,
  type SavedTarget,
  type TargetChange,
} from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../act"
import { assignable, resolveAudience } from "../agents/filters"
import { record } from "../agents/history"
import { edited } from "../database/fragments"
import { hold, holdToDelete, remove } from "../database/records"
import { touch } from "../database/versions"
import { discardFiles } from "../files/attachments"
import { parse, type Router } from "../http/router"
import { notifyAll } from "../notices/outbox"
import { listTargetAssignments, listTargets, readTarget, readTargetAssignment } from "./queries"
import { review, submitTarget } from "./submissions"
import { targetWording } from "./wording"

/** Groups are expanded now, so people who join one later are not included. */
async function give(act: Act, id: string, audience: Audience): Promise<SavedTarget> {
  const { takers, leftOut } = assignable(await resolveAudience(act, audience))
  const created = await act.rows<{ agentId: string }>(sql`
    insert into target_assignments (target_id, agent_id, agent_name)
    select ${id}, id, name from agents where id = any(${takers.map((agent) => agent.id)}::uuid[])
    on conflict do nothing returning agent_id as "agentId"`)
  const given = created.map(({ agentId }) => agentId)
  const target = await readTarget(act, id)
  await record(act, given, "target.assigned", { subject: target.product, note: target.periodEnd })
  await notifyAll(act, given, targetWording.assigned(target))
  act.added(given.length, "targets", "target_assignments")
  act.announce({ type: "target.changed", targetId: id })
  return { ...target, leftOut }
}

/** Says whether any term changed. */
async function editTerms(act: Act, id: string, change: TargetChange): Promise<boolean> {
  const before = await readTarget(act, id)
  const terms = parse(TargetFields.check(periodInOrder), { ...before, ...change })
  if (TargetFields.keyof().options.every((field) => terms[field] === before[field])) return false
  const { product, unit, goalValue, periodStart, periodEnd } = terms
  await act.run(sql`
    update targets set ${edited({ product, unit, goal_value: goalValue, period_start: periodStart, period_end: periodEnd })}
    where id = ${id}`)
  // A review that was begun under the old terms is now stale.
  const open = await act.rows<{ agentId: string }>(sql`
    update target_assignments set version = version + 1 where target_id = ${id} and status <> 'approved'
    returning agent_id as "agentId"`)
  await notifyAll(
    act,
    open.map(({ agentId }) => agentId),
    targetWording.changed({ ...terms, id }),
  )
  return true
}

export function serveTargets(router: Router): void {
  router.serve(api.targets.list, (act, { query }) => listTargets(act, query))

  router.serve(api.targets.get, (act, { params }) => readTarget(act, params.id))

  router.serve(api.targets.create, async (act, { body }) => {
    const { id = randomUUID(), product, unit, goalValue, periodStart, periodEnd } = body
    await act.run(sql`
      insert into targets (id, product, unit, goal_value, period_start, period_end)
      values (${id}, ${product}, ${unit}, ${goalValue}, ${periodStart}, ${periodEnd})`)
    return give(act, id, body)
  })

  router.serve(api.targets.update, async (act, { params: { id }, body }) => {
    await hold(act, "targets", id, body.version)
    const termsChanged = await editTerms(act, id, body)
    if (!termsChanged && (body.agentIds || body.groupIds || body.matching))
      await touch(act, "targets", [id])
    return give(act, id, body)
  })

  router.serve(api.targets.remove, async (act, { params: { id }, query }) => {
    await holdToDelete(act, "targets", id, query.version)
    const gone = await act.rows<{ key: string | null }>(
      sql`delete from target_assignments where target_id = ${id} returning evidence_key as key`,
    )
    await discardFiles(act, sql`id = any(${gone.flatMap(({ key }) => key ?? [])}::uuid[])`)
    await remove(act, "targets", id)
    act.announce({ type: "target.changed", targetId: id })
  })

  router.serve(api.targetAssignments.list, (act, { query }) => listTargetAssignments(act, query))

  router.serve(api.targetAssignments.get, (act, { params }) => readTargetAssignment(act, params.id))

  router.serve(api.targetAssignments.approve, (act, { params, body }) =>
    review(act, params.id, body.version, null),
  )

  router.serve(api.targetAssignments.reject, (act, { params, body }) =>
    review(act, params.id, body.version, body.note),
  )

  router.serve(api.companion.targets, (act, { query }) =>
    listTargetAssignments(act, { ...query, agentId: act.actor.id }),
  )

  router.serve(api.companion.submitTarget, (act, { params, body }) =>
    submitTarget(act, params.id, body),
  )
}
