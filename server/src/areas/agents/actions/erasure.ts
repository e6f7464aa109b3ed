// The answer stored with an Idempotency-Key can hold an agent's details. When the agent is deleted
// the details go and the key stays, since a retry would otherwise create the agent again.
import { sql } from "kysely"

import type { Queries } from "../../../platform/database/database"
import type { Services } from "../../../platform/services"

type Fields = Record<string, unknown>

interface StoredAnswer {
  agencyId: string
  callerId: string
  key: string
  answer: unknown
}

const COLUMNS = sql`agency_id as "agencyId", caller_id as "callerId", key, answer`
const PAGE = 200

/** What takes the place of each detail. The answer still fits its schema. */
const BLANKS: Fields = {
  name: "Deleted agent",
  agentName: "Deleted agent",
  email: "",
  phone: "",
  fileName: "",
  rejectReason: null,
  reason: null,
  reviewNote: null,
}

/** Where an answer lists agents by `id` and `name` alone. */
const AGENT_LISTS = ["agent", "agents", "invitees", "leftOutAgents"]
const ADDRESS = /\S+@\S+/

function* objectsIn(value: unknown, under = ""): Generator<[Fields, string]> {
  if (Array.isArray(value)) for (const item of value) yield* objectsIn(item, under)
  else if (value && typeof value === "object") {
    yield [value as Fields, under]
    for (const [key, inner] of Object.entries(value)) yield* objectsIn(inner, key)
  }
}

/** The id of the agent whom a part of an answer describes or, in an import's report, their address. */
function agentNamedBy(part: Fields, under: string): unknown {
  if (under === "skipped") return String(part.reason).match(ADDRESS)?.[0]
  if ("phone" in part || AGENT_LISTS.includes(under)) return part.id ?? part.email
  return part.agentId
}

function blank(part: Fields, under: string): void {
  if (under === "skipped") part.reason = String(part.reason).replace(ADDRESS, "This address")
  else
    for (const [inner, innerUnder] of objectsIn(part))
      for (const field of Object.keys(inner))
        if (field in BLANKS && innerUnder !== "groups") inner[field] = BLANKS[field]
}

/** Blanks, in one agency's answers, everyone who is no longer its agent. */
async function eraseMissing(tx: Queries, agencyId: string, rows: StoredAnswer[]): Promise<void> {
  const mentions = rows.flatMap((row) =>
    [...objectsIn(row.answer)].flatMap(([part, under]) => {
      const agent = agentNamedBy(part, under)
      return typeof agent === "string" && agent ? { row, part, under, agent } : []
    }),
  )
  if (mentions.length === 0) return
  const named = [...new Set(mentions.map(({ agent }) => agent))]
  const found = await tx.rows<{ id: string; email: string }>(sql`
    select id, email from agents where agency_id = ${agencyId}
      and (id = any(${named.filter((one) => !ADDRESS.test(one))}::uuid[])
        or email = any(${named.filter((one) => ADDRESS.test(one))}::text[]))`)
  const present = new Set(found.flatMap(({ id, email }) => [id, email]))

  const gone = mentions.filter(({ agent }) => !present.has(agent))
  for (const { part, under } of gone) blank(part, under)
  for (const { callerId, key, answer } of new Set(gone.map(({ row }) => row)))
    await tx.run(sql`
      update idempotency_keys set answer = ${JSON.stringify(answer)} where caller_id = ${callerId} and key = ${key}`)
}

/** Call it in the transaction that deleted the agent. */
export async function eraseFromStoredAnswers(
  tx: Queries,
  agencyId: string,
  agentId: string,
): Promise<void> {
  // The agent can no longer sign in, so nothing can repeat their own requests.
  await tx.run(sql`delete from idempotency_keys where caller_id = ${agentId}`)
  // An import's report has no ids, and may hold an address that the agent had earlier.
  const rows = await tx.rows<StoredAnswer>(sql`
    select ${COLUMNS} from idempotency_keys
    where strpos(answer::text, ${agentId}) > 0 or strpos(answer::text, '"skipped":[') > 0
    order by caller_id, key for update`)
  await eraseMissing(tx, agencyId, rows)
}

/** Goes once through the answers of releases that erased nothing. */
export async function eraseFromEarlierAnswers(
  { database }: Services,
  stopping: AbortSignal,
): Promise<void> {
  const checkPage = async (tx: Queries): Promise<number> => {
    const rows = await tx.rows<StoredAnswer>(sql`
      update idempotency_keys set unchecked = false where (caller_id, key) in (
        select caller_id, key from idempotency_keys where unchecked order by created_at limit ${PAGE} for update skip locked)
      returning ${COLUMNS}`)
    for (const agencyId of new Set(rows.map((row) => row.agencyId)))
      await eraseMissing(
        tx,
        agencyId,
        rows.filter((row) => row.agencyId === agencyId),
      )
    await tx.run(sql`
      delete from idempotency_keys where caller_id = any(array(
        select id from unnest(${rows.map(({ callerId }) => callerId)}::uuid[]) as caller (id)
        where not exists (select from agents where id = caller.id)
          and not exists (select from private.accounts where id = caller.id)))`)
    return rows.length
  }
  while (!stopping.aborted) if ((await database.asOwner(checkPage)) === 0) return
}
