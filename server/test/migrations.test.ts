import pg from "pg"
import { expect, onTestFinished, test } from "vitest"

import { startEmbedded } from "../src/platform/database/embedded/connect"
import { applyMigrations } from "../src/platform/database/migrate"
import { knownMigrations } from "../src/platform/system/release"

const RELEASED = knownMigrations().slice(0, 7)

test("the time of an assignment's last reminder moves to its own table", async () => {
  const embedded = await startEmbedded(undefined)
  const client = new pg.Client({ stream: embedded.openSocket, user: "postgres" })
  onTestFinished(() => client.end().then(embedded.close))
  await client.connect()
  await applyMigrations(client, RELEASED)
  await client.query(`
    insert into agencies values (gen_random_uuid(), 'North', 'KES', 'KE', 'UTC', now(), 1, true);
    insert into agents (id, agency_id, name, email, phone, search, stage_since, created_at)
      select gen_random_uuid(), id, who, who, '+254712345678', who, now(), now()
      from agencies, unnest(array['asha', 'grace']) as who;
    insert into programs (id, agency_id, type, title, modules, sequential, assign_on_approval, updated_at)
      select gen_random_uuid(), id, 'training', 'Cash', '[]', false, false, now() from agencies;
    insert into assignments (agency_id, program_id, agent_id, agent_name, assigned_at, reminded_at)
      select a.agency_id, p.id, a.id, a.name, now(), case a.name when 'asha' then timestamptz '2027-01-05 09:00Z' end
      from agents a, programs p`)

  await applyMigrations(client, knownMigrations())
  const { rows } = await client.query(
    "select agent_name, at from reminders join assignments on id = assignment_id",
  )
  expect(rows).toEqual([{ agent_name: "asha", at: new Date("2027-01-05T09:00Z") }])
})
