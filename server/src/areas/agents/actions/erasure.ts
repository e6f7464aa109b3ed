// The response stored with an Idempotency-Key can hold an agent's details. When the agent is deleted
// the details go and the key stays, since a retry would otherwise create the agent again.
import {
  eachAgentField,
  maskAnswer,
  type AnswerOf,
  type api,
  type RosterReport,
} from "@field-agency/core"
import { sql, type Selectable } from "kysely"

import { anyId, anyOf, db, unnest, type Queries, type Tables } from "#database"
import { groupBy, type Services } from "#platform"

type Fields = Record<string, unknown>

type StoredResponse = Pick<Selectable<Tables["idempotency_keys"]>, (typeof COLUMNS)[number]>

const COLUMNS = ["agencyId", "callerId", "key", "answer"] as const
const KEYS = db.selectFrom("idempotency_keys")
const PAGE = 200

/** What takes the place of each detail. The response still fits its schema. */
const BLANKS: Fields = {
  ...eachAgentField(() => ""),
  name: "Deleted agent",
  agentName: "Deleted agent",
  agentCodeOrPhone: "",
  codeOrPhone: "",
  fileName: "",
  value: "",
  rejectReason: null,
  leavingReason: null,
  reason: null,
  reviewNote: null,
}

type Api = typeof api
type AnyEndpoint = { [Area in keyof Api]: Api[Area][keyof Api[Area]] }[keyof Api]
type KeysOfNamed<Value, Key = never> = Value extends (infer Item)[]
  ? KeysOfNamed<Item, Key>
  : Value extends object
    ? | (Value extends { id: string; name: string } ? Key : never)
      | { [Inner in keyof Value]-?: KeysOfNamed<Value[Inner], Inner> }[keyof Value]
    : never

/** Each key under which a write's response has an `id` with a `name`, and whether that is an agent. */
const IS_AGENT: Record<string, boolean> = {
  agent: true,
  agents: true,
  invitees: true,
  leftOutAgents: true,
  samePhone: true,
  addedBy: false,
  agency: false,
  groups: false,
  recordedBy: false,
  reviewedBy: false,
} satisfies Record<KeysOfNamed<AnswerOf<Exclude<AnyEndpoint, { method: "GET" }>>>, boolean>

const ADDRESS = /\S+@\S+/

function* objectsIn(value: unknown, under = ""): Generator<[Fields, string]> {
  if (Array.isArray(value)) for (const item of value) yield* objectsIn(item, under)
  else if (value && typeof value === "object") {
    yield [value as Fields, under]
    for (const [key, inner] of Object.entries(value)) yield* objectsIn(inner, key)
  }
}

/** The id of the agent whom a part of a response describes or, in an import's report, their address. */
function agentNamedBy(part: Fields, under: string): unknown {
  if (under === "skipped") return String(part.reason).match(ADDRESS)?.[0]
  if ("phone" in part || IS_AGENT[under]) return part.id ?? part.email
  return part.agentId
}

function blank(part: Fields, under: string): void {
  if (under === "skipped") part.reason = String(part.reason).replace(ADDRESS, "This address")
  else
    for (const [inner, innerUnder] of objectsIn(part))
      for (const field of Object.keys(inner))
        if (field in BLANKS && innerUnder !== "groups") inner[field] = BLANKS[field]
}

/** Whether a response is an import's report, in the form that quotes the sheet. */
const isRosterReport = (answer: unknown): answer is RosterReport =>
  answer instanceof Object && "fingerprint" in answer && "columns" in answer

/** A report quotes cells without saying whose they are, so all of them go. True if any were left. */
function dropQuotedCells({ answer }: StoredResponse): boolean {
  if (!isRosterReport(answer) || answer.fingerprint === "") return false
  for (const sheet of answer.sheets) sheet.topRows = []
  for (const column of answer.columns) column.samples = []
  for (const update of answer.updates) update.changes = []
  for (const skipped of answer.skipped) skipped.name = ""
  for (const issue of [...answer.errors, ...answer.warnings]) issue.name = issue.detail = ""
  answer.fingerprint = ""
  return true
}

async function store(tx: Queries, rows: StoredResponse[]): Promise<void> {
  if (rows.length === 0) return
  const texts = rows.map((row) => ({ ...row, answer: JSON.stringify(row.answer) }))
  await tx.run(
    db
      .updateTable("idempotency_keys as k")
      .from(unnest("n", texts, { callerId: "uuid", key: "text", answer: "json" }))
      .set(({ ref }) => ({ answer: ref("n.answer") }))
      .whereRef("k.callerId", "=", "n.callerId")
      .whereRef("k.key", "=", "n.key"),
  )
}

/** Blanks, in one agency's responses, everyone who is no longer its agent. */
async function eraseMissing(tx: Queries, agencyId: string, rows: StoredResponse[]): Promise<void> {
  await store(tx, rows.filter(dropQuotedCells))
  const mentions = rows.flatMap((row) =>
    [...objectsIn(row.answer)].flatMap(([part, under]) => {
      const agent = agentNamedBy(part, under)
      return typeof agent === "string" && agent ? { row, part, under, agent } : []
    }),
  )
  if (mentions.length === 0) return
  const named = [...new Set(mentions.map(({ agent }) => agent))]
  const ids = anyId(named.filter((one) => !ADDRESS.test(one)))
  const emails = sql<string>`any(${named.filter((one) => ADDRESS.test(one))}::text[])`
  const agents = db.selectFrom("agents").select(["id", "email"]).where("agencyId", "=", agencyId)
  const found = await tx.rows(agents.where((eb) => eb("id", "=", ids).or("email", "=", emails)))
  const present = new Set(found.flatMap(({ id, email }) => [id, email]))

  const gone = mentions.filter(({ agent }) => !present.has(agent))
  for (const { part, under } of gone) blank(part, under)
  await store(tx, [...new Set(gone.map(({ row }) => row))])
}

/** Call it in the transaction that deleted the agent. */
export async function eraseFromStoredResponses(
  tx: Queries,
  agencyId: string,
  agentId: string,
): Promise<void> {
  // The agent can no longer sign in, so nothing can repeat their own requests.
  await tx.run(db.deleteFrom("idempotency_keys").where("callerId", "=", agentId))
  // An import's report has no ids, and may hold an address that the agent had earlier.
  const responses = KEYS.select(COLUMNS).where(({ or, ref }) =>
    or(
      [agentId, '"skipped":['].map(
        (text) => sql<boolean>`strpos(${ref("answer")}::text, ${text}) > 0`,
      ),
    ),
  )
  const rows = await tx.rows(responses.orderBy("callerId").orderBy("key").forUpdate())
  await eraseMissing(tx, agencyId, rows)
}

/** Call it in the transaction that made private these typed answers, which were stored in the clear. */
export async function maskInStoredResponses(tx: Queries, ids: Set<string>): Promise<void> {
  const inTheClear = KEYS.select(COLUMNS)
    .where(({ ref }) => sql<boolean>`${ref("answer")}::text ~ '"private":false|"fingerprint":'`)
    .orderBy("callerId")
    .orderBy("key")
    .limit(PAGE)
    .forUpdate()
  let rows = await tx.rows(inTheClear)
  while (rows.length) {
    const changed = new Set<StoredResponse>(rows.filter(dropQuotedCells))
    for (const row of rows)
      for (const [part] of objectsIn(row.answer))
        if (part.private === false && ids.has(String(part.id))) {
          Object.assign(part, { private: true, value: maskAnswer(String(part.value)) })
          changed.add(row)
        }
    await store(tx, [...changed])
    const { callerId, key } = rows.at(-1)!
    rows = await tx.rows(
      inTheClear.where((eb) => eb(eb.refTuple("callerId", "key"), ">", eb.tuple(callerId, key))),
    )
  }
}

const UNCHECKED = KEYS.select(["callerId", "key"])
  .where((eb) => eb.ref("unchecked"))
  .orderBy("createdAt")
  .limit(PAGE)
  .forUpdate()
  .skipLocked()

const MARK_CHECKED = db
  .updateTable("idempotency_keys")
  .set({ unchecked: false })
  .where((eb) => eb(eb.refTuple("callerId", "key"), "in", UNCHECKED.$asTuple("callerId", "key")))
  .returning(COLUMNS)

/** Erases deleted agents from the responses that earlier releases stored. Each is checked once. */
export async function eraseFromOldResponses(
  { database }: Services,
  stopping: AbortSignal,
): Promise<void> {
  const checkPage = async (tx: Queries): Promise<number> => {
    const rows = await tx.rows(MARK_CHECKED)
    for (const [agencyId, own] of groupBy(rows, (row) => row.agencyId))
      await eraseMissing(tx, agencyId, own)
    const deleted = db
      .selectFrom(unnest("caller", rows, { callerId: "uuid" }))
      .leftJoin("agents", "agents.id", "caller.callerId")
      .leftJoin("private.accounts as account", "account.id", "caller.callerId")
      .select("caller.callerId")
      .where("agents.id", "is", null)
      .where("account.id", "is", null)
    await tx.run(db.deleteFrom("idempotency_keys").where("callerId", "=", anyOf(deleted)))
    return rows.length
  }
  while (!stopping.aborted) if ((await database.asOwner(checkPage)) === 0) return
}
