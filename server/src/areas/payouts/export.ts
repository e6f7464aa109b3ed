// A batch as a file for accounts, with the details that they need to pay it.
import {
  lastAccepted,
  plainMoney,
  Problem,
  type PayoutBatch,
  type Requirement,
} from "@field-agency/core"
import type { InferResult } from "kysely"

import { anyId, db } from "#database"
import { groupBy, type CsvRows, type RequestContext } from "#platform"
import { addHistory } from "../../shared/history"
import { readChecklist } from "../../shared/submissions"
import { CURRENCY, PAYEES } from "./queries"

const ANSWERS = db
  .selectFrom("agent_documents")
  .select(["agentId", "kind", "kind as label", "type", "value", "review", "retired", "replacedAt"])
  .select(["uploadedAt", "reviewedAt"])
  .orderBy("position")
type Answer = InferResult<typeof ANSWERS>[0]

async function readDetails(ctx: RequestContext, kinds: string[]): Promise<Requirement[]> {
  const checklist = await readChecklist(ctx)
  return [...new Set(kinds)].map((kind) => {
    const entry = checklist.find((one) => one.kind === kind && /text|date/.test(one.type))
    if (entry) return entry
    throw Problem.onField("details", `The checklist has no text or date called "${kind}".`)
  })
}

/** Why somebody should look before paying to this detail, if they should. */
function flagOf(answers: Answer[], entry: Requirement, finalisedAt: string | null): string[] {
  const own = answers.filter(({ kind, type }) => kind === entry.kind && type === entry.type)
  const now = lastAccepted(own, entry)
  const countedThen = ({ review, reviewedAt, uploadedAt }: Answer): boolean =>
    ["accepted", "imported"].includes(review) && (reviewedAt ?? uploadedAt) <= finalisedAt!
  const changed = finalisedAt && now && now.value !== own.findLast(countedThen)?.value
  const waits = own.some(({ review, replacedAt }) => review === "pending" && !replacedAt)
  return [
    changed && `${entry.label} changed after finalising`,
    waits && `A new ${entry.label} waits for review`,
    !now && !waits && `No ${entry.label}`,
  ].flatMap((flag) => flag || [])
}

/** The file's rows, headings first. Only a detail that was accepted or imported is written. */
export async function exportBatch(
  ctx: RequestContext,
  { lines, companyRef, finalisedAt }: PayoutBatch,
  kinds: string[],
): Promise<CsvRows> {
  const details = await readDetails(ctx, kinds)
  const { currency } = await ctx.one(CURRENCY)
  const ids = anyId(lines.map(({ agentId }) => agentId))
  // The lock keeps an agent from being deleted before their history is written.
  const payees = await ctx.rows(PAYEES.where("id", "=", ids).orderBy("id").forKeyShare())
  const agents = new Map(payees.map((one) => [one.id, one]))
  const given = details.length
    ? await ctx.rows(ANSWERS.where("agentId", "=", ids).where("kind", "in", kinds))
    : []
  const answersOf = groupBy(given, ({ agentId }) => agentId)

  const labels = details.map(({ label }) => label)
  const note = labels.length ? `With ${labels.join(", ")}` : null
  await addHistory(ctx, [...agents.keys()], "payout.exported", { subject: companyRef, note })
  ctx.publish({ type: "agent.changed" })

  const rows = lines.flatMap(({ agentId, amount, note }) => {
    const agent = agents.get(agentId)
    if (!agent) return []
    const { code, name, phone } = agent
    const answers = answersOf.get(agentId) ?? []
    const values = details.map((entry) => lastAccepted(answers, entry)?.value ?? "")
    const flags = details.flatMap((entry) => flagOf(answers, entry, finalisedAt))
    if (!finalisedAt) flags.unshift("Not finalised")
    const money = plainMoney(amount, currency)
    return [[code, name, phone, money, note, ...values, flags.join("; ")]]
  })
  return [["Agent code", "Name", "Phone", "Amount", "Note", ...labels, "Check"], ...rows]
}
