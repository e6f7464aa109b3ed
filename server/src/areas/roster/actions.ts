// Carries out an import's plan, in a number of statements that does not grow with the rows.
import { randomUUID } from "node:crypto"
import {
  agentSearchText,
  eachAgentField,
  NewRequirement,
  Problem,
  type Requirement,
  type RosterOptions,
} from "@field-agency/core"

import { anyId, db, insertMany, NEXT_VERSION, unnest } from "#database"
import type { RequestContext } from "#platform"
import { addHistory, addHistoryEntries } from "../../shared/history"
import { groupKey } from "../../shared/sheets/names"
import { readChecklist } from "../../shared/submissions"
import { importAnswers } from "../agents/actions/answers"
import { addRequirement } from "../agents/actions/checklist"
import { addAgents } from "../agents/actions/editing"
import { invite, revokeAccess } from "../agents/actions/invitations"
import { updateAgents } from "../agents/actions/status"
import type { Entry, Update } from "./import/changes"
import type { Plan } from "./import/plan"

type Saved = Entry & { agentId: string }

/** The file was read before the transaction, by the checklist as it was then. */
export async function refuseChangedChecklist(
  ctx: RequestContext,
  seen: Requirement[],
): Promise<void> {
  if (JSON.stringify(await readChecklist(ctx)) !== JSON.stringify(seen))
    throw new Problem("stale", "The checklist changed while the file was read. Try again.")
}

/** Unlike an edit of one agent, this mails no new link. */
async function endOldLinks(ctx: RequestContext, updates: Update[]): Promise<void> {
  const moved = updates.filter(({ agent, fields }) => fields.email !== agent.email)
  if (moved.length === 0) return
  const idsOf = (some: Update[]) => some.map(({ agent }) => agent.id)
  const wasRevoked = ({ agent }: Update) => agent.inviteState === "revoked"
  await updateAgents(ctx, idsOf(moved), { mailFailure: null })
  await revokeAccess(ctx, idsOf(moved.filter(wasRevoked)), "revoked")
  await revokeAccess(ctx, idsOf(moved.filter((one) => !wasRevoked(one))), "none")
}

/** The old number may have been a stranger's, who now has a link. */
async function replaceLinks(ctx: RequestContext, updates: Update[]): Promise<void> {
  const moved = updates.filter(
    ({ agent, fields }) =>
      fields.phone !== agent.phone && !["none", "revoked"].includes(agent.inviteState),
  )
  const holders = db
    .selectFrom("agents")
    .select("id")
    .where("id", "=", anyId(moved.map(({ agent }) => agent.id)))
    .where("status", "<>", "inactive")
  const ids = await ctx.ids(holders)
  await revokeAccess(ctx, ids, "none")
  await addHistory(ctx, ids, "invitation.revoked")
  await invite(ctx, ids)
}

async function saveUpdates(ctx: RequestContext, updates: Update[]): Promise<void> {
  if (updates.length === 0) return
  const rows = updates.map(({ agent, fields }) => ({
    id: agent.id,
    ...fields,
    search: agentSearchText(fields),
  }))
  const types = { id: "uuid", ...eachAgentField(() => "text"), search: "text" }
  await ctx.run(
    db
      .updateTable("agents as a")
      .from(unnest("n", rows, types))
      .set(({ ref }) => ({
        ...eachAgentField((field) => ref(`n.${field}`)),
        search: ref("n.search"),
        version: NEXT_VERSION,
      }))
      .whereRef("a.id", "=", "n.id"),
  )
  const edits = updates.flatMap(({ agent, fields, changes }) => {
    const edited = changes.filter(({ field }) => field in fields || field === "group")
    const labels = edited.map(({ label }) => label).join(", ")
    return labels ? { agentId: agent.id, note: `${labels} (imported)` } : []
  })
  await addHistoryEntries(ctx, "agent.edited", edits)
  await endOldLinks(ctx, updates)
  ctx.publish({ type: "agent.changed" })
}

async function fillGroups(ctx: RequestContext, plan: Plan, saved: Saved[]): Promise<void> {
  if (plan.groups.size === 0) return
  const groups = [...plan.groups].map(([key, { id, name }]) => ({
    key,
    name,
    id: id ?? randomUUID(),
    isNew: !id,
  }))
  const made = groups.flatMap(({ id, name, isNew }) => (isNew ? { id, name } : []))
  const existing = groups.flatMap(({ id, isNew }) => (isNew ? [] : id))
  await ctx.run(
    db.updateTable("groups").set({ version: NEXT_VERSION }).where("id", "=", anyId(existing)),
  )
  await ctx.run(insertMany("groups", made))

  const idOf = new Map(groups.map(({ key, id }) => [key, id]))
  const members = saved.flatMap(({ agentId, groups }) =>
    groups.map((name) => ({ agentId, groupId: idOf.get(groupKey(name))! })),
  )
  await ctx.run(insertMany("group_members", members).onConflict((conflict) => conflict.doNothing()))
  ctx.analyzeAfterCommit(members.length, "group_members")
  for (const { id } of groups) ctx.publish({ type: "group.changed", groupId: id })
}

/** One history entry names all of an agent's details. */
function addAnswerHistory(ctx: RequestContext, saved: Saved[]): Promise<void> {
  const entries = saved.flatMap(({ agentId, answers }) => {
    const subject = answers.map(({ detail }) => detail.label).join(", ")
    return subject ? { agentId, subject } : []
  })
  return addHistoryEntries(ctx, "answer.imported", entries)
}

export async function applyPlan(
  ctx: RequestContext,
  plan: Plan,
  { endLinks, ...options }: RosterOptions,
): Promise<void> {
  for (const detail of plan.newDetails)
    await addRequirement(ctx, NewRequirement.parse({ ...detail, required: false }))
  await saveUpdates(ctx, plan.updates)
  if (endLinks) await replaceLinks(ctx, plan.updates)
  const people = plan.additions.map(({ fields }) => fields)
  const ids = await addAgents(ctx, people, options)

  const added = plan.additions.map((entry, at) => ({ ...entry, agentId: ids[at]! }))
  const updated = plan.updates.map((entry) => ({ ...entry, agentId: entry.agent.id }))
  const saved = [...added, ...updated]
  await fillGroups(ctx, plan, saved)
  await importAnswers(
    ctx,
    saved.flatMap(({ agentId, answers }) =>
      answers.map(({ detail, value }) => ({ agentId, kind: detail.kind, value })),
    ),
  )
  // A working agent's first entry already says that nothing of theirs was reviewed.
  await addAnswerHistory(ctx, options.working ? updated : saved)
}
