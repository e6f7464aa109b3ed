import pg from "pg"
import { afterAll, beforeAll, expect, test } from "vitest"

import { startEmbedded } from "../src/platform/database/embedded/connect"
import { applyMigrations } from "../src/platform/database/migrate"
import { knownMigrations } from "../src/platform/system/release"

const BEFORE_ANSWERS = knownMigrations().slice(0, 13)

const CHECKLIST = [
  ["national_id", "National ID"],
  ["Photo of your face", "Photo of your face"],
  ["aadhaar", "आधार कार्ड"],
  ["pan", "पैन"],
  ["street", "Straße, ΟΔΟΣ"],
]

/** Each is an agent, a kind, its label at the time, a review, and the hour at which it was added. */
const DOCUMENTS = [
  ["typed", "national i.d.", "national i.d.", "accepted", 1],
  ["typed", "आधार–कार्ड।", "आधार–कार्ड।", "accepted", 2],
  ["typed", "पिन", "पिन", "sent_back", 3],
  ["typed", "STRASSE\u00a0οδος", "STRASSE\u00a0οδος", "accepted", 4],
  ["readded", "photo", "Photo of your face", "accepted", 1],
  ["twice", "National ID", "National ID", "pending", 1],
  ["twice", "national_id", "National ID", "accepted", 2],
  ["at once", "national_id", "National ID", "pending", 1],
  ["at once", "cv", "Cv", "pending", 1],
]

const VERDICTS = [
  ["typed", "document.accepted", "आधार–कार्ड।", "Meera", 5],
  ["typed", "document.sent_back", "पिन", "Meera", 6],
  ["typed", "agent.approved", null, "Omar", 7],
]

let embedded, client

beforeAll(async () => {
  embedded = await startEmbedded(undefined)
  client = new pg.Client({ stream: embedded.openSocket, user: "postgres" })
  await client.connect()
  await applyMigrations(client, BEFORE_ANSWERS)
  await client.query(`
    insert into agencies values (gen_random_uuid(), 'North', 'KES', 'KE', 'UTC', now(), 1, true);
    insert into agents (id, agency_id, name, email, phone, search, stage_since, created_at, status, approved_at, queued_at)
      select md5(who)::uuid, id, who, who, '+254712345678', who, now(), now(), 'active', now(), now()
      from agencies, unnest(array['typed', 'readded', 'twice', 'at once']) as who`)
  const at = (hour) => new Date(Date.UTC(2027, 0, 1, hour))
  const log = ([who, action, subject, name, hour]) =>
    client.query(
      `insert into history (agency_id, agent_id, action, subject, actor, at)
      select id, md5($1)::uuid, $2, $3, $4, $5 from agencies`,
      [who, action, subject, { name }, at(hour)],
    )
  for (const entry of CHECKLIST)
    await client.query(
      `insert into document_requirements (id, agency_id, kind, label, required, expires)
      select gen_random_uuid(), id, $1, $2, true, false from agencies`,
      entry,
    )
  for (const [who, kind, label, review, hour] of DOCUMENTS) {
    await client.query(
      `with file as (
        insert into files select gen_random_uuid(), id, 'document', 'a.pdf', 'application/pdf', 1, id
        from agencies returning id, agency_id)
      insert into agent_documents (id, file_key, agency_id, agent_id, kind, review, reason, uploaded_at)
      select id, id, agency_id, md5($1)::uuid, $2, $3, $4, $5 from file`,
      [who, kind, review, review === "sent_back" ? "Blurred" : null, at(hour)],
    )
    await log([who, "document.added", label, who, hour])
  }
  for (const verdict of VERDICTS) await log(verdict)
  await applyMigrations(client, knownMigrations())
})

afterAll(() => client.end().then(embedded.close))

async function documentsOf(who, columns) {
  const text = `select ${columns} from agent_documents where agent_id = md5($1)::uuid order by position`
  return (await client.query({ text, values: [who], rowMode: "array" })).rows
}

test("a stored document takes the kind of the entry that it is spelt like, or was sent for", async () => {
  const kindsOf = async (who) => (await documentsOf(who, "kind")).flat()
  expect(await kindsOf("typed")).toEqual(["national_id", "aadhaar", "पिन", "street"])
  expect(await kindsOf("readded")).toEqual(["Photo of your face"])
  expect(await kindsOf("at once")).toEqual(["national_id", "cv"])
})

test("two spellings become two versions, and the agent leaves the queue if nothing waits", async () => {
  expect(await documentsOf("twice", "kind, replaced_at is null")).toEqual([
    ["national_id", false],
    ["national_id", true],
  ])
  const { rows } = await client.query("select name from agents where queued_at is not null")
  expect(rows).toEqual([{ name: "at once" }])
})

test("who reviewed a stored document comes from history, where that is known", async () => {
  const people =
    "added_by ->> 'name', reviewed_by ->> 'name', date_part('hour', reviewed_at at time zone 'UTC')"
  expect(await documentsOf("typed", people)).toEqual([
    ["typed", "Omar", 7],
    ["typed", "Meera", 5],
    ["typed", "Meera", 6],
    ["typed", "Omar", 7],
  ])
  expect(await documentsOf("readded", people)).toEqual([["readded", null, null]])
})
