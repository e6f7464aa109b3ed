import {
  ANSWER_RULES,
  findByName,
  Problem,
  type NewAnswer,
  type Requirement,
} from "@field-agency/core"

import { db, jsonb, unnest } from "#database"
import type { RequestContext } from "#platform"
import { addHistory } from "../../../shared/history"
import { readChecklist } from "../../../shared/submissions"
import type { LockedAgent } from "../queries"
import { addVersion, beginVersion, lockChecklist } from "./versions"

/** A form rewrites line ends, which changes no word. */
const words = (text: string): string => text.trim().replace(/\s+/g, " ")

function valueFor({ type, label, wording }: Requirement, typed: string): string {
  if (type === "agreement") {
    if (words(typed) === words(wording)) return wording
    throw Problem.onField("value", `The wording of ${label} has changed. Read it again.`, "stale")
  }
  const read = ANSWER_RULES[type === "date" ? "date" : "text"].safeParse(typed)
  if (!read.success) throw Problem.onField("value", read.error.issues[0]!.message)
  return read.data
}

/**
 * Adds an answer in place of any earlier one, and returns its id. An unchanged value makes a version
 * too: otherwise whoever holds an agent's link could test guesses at a private one.
 */
export async function addAnswer(
  ctx: RequestContext,
  agent: LockedAgent,
  { id, kind, value }: NewAnswer,
): Promise<string> {
  const { checklist } = await beginVersion(ctx, agent)
  const asked = checklist.filter(({ type }) => type !== "file")
  const entry = findByName(asked, kind)
  if (!entry)
    throw Problem.onField("kind", "The checklist does not ask this agent for that detail.")
  const answer = { kind: entry.kind, type: entry.type, value: valueFor(entry, value) }
  // History cannot be edited and an entry can become private, so no value ever goes into it.
  await addHistory(ctx, [agent.id], "answer.added", { subject: entry.label })
  return addVersion(ctx, agent, { id, ...answer, private: entry.private })
}

export interface ImportedAnswer {
  agentId: string
  /** Exactly that of a text or date entry. */
  kind: string
  /** Already checked by `ANSWER_RULES`. */
  value: string
}

/**
 * Writes answers that count at once and stay out of the queue, in a fixed number of statements.
 * One replaces an imported answer, and never what a person gave or reviewed. The caller has locked
 * the agents, and writes their history and versions.
 */
export async function importAnswers(ctx: RequestContext, answers: ImportedAnswer[]): Promise<void> {
  if (answers.length === 0) return
  await lockChecklist(ctx)
  const importable = (await readChecklist(ctx)).filter(({ type }) => type in ANSWER_RULES)
  const entries = new Map(importable.map((entry) => [entry.kind, entry]))
  const rows = answers.map(({ agentId, kind, value }) => {
    const entry = entries.get(kind)
    if (!entry) throw new Problem("stale", "The checklist has changed. Preview the file again.")
    return { agentId, kind, value, type: entry.type, private: entry.private }
  })

  const keys = { agentId: "uuid", kind: "text", type: "text" }
  await ctx.run(
    db
      .updateTable("agent_documents as d")
      .from(unnest("n", rows, keys))
      .set({ replacedAt: ctx.now })
      .whereRef("d.agentId", "=", "n.agentId")
      .whereRef("d.kind", "=", "n.kind")
      .whereRef("d.type", "=", "n.type")
      .where("d.review", "=", "imported")
      .where("d.replacedAt", "is", null),
  )
  const columns = ["agentId", "kind", "type", "value", "private"] as const
  const given = db
    .selectFrom(unnest("n", rows, { ...keys, value: "text", private: "boolean" }))
    .select(({ val, cast }) => [
      ...columns,
      val("imported").as("review"),
      cast(val(ctx.now), "timestamptz").as("uploadedAt"),
      jsonb(ctx.actor).as("addedBy"),
    ])
  const written = await ctx.run(
    db
      .insertInto("agent_documents")
      .columns([...columns, "review", "uploadedAt", "addedBy"])
      .expression(given)
      .onConflict((conflict) => conflict.doNothing()),
  )
  ctx.analyzeAfterCommit(written, "agent_documents")
}
