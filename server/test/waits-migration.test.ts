import pg from "pg"
import { expect, onTestFinished, test } from "vitest"

import { startEmbedded } from "../src/platform/database/embedded/connect"
import { applyMigrations } from "../src/platform/database/migrate"
import { knownMigrations } from "../src/platform/system/release"

test("waits and training figures that release 0.2.0 got wrong are put right", async () => {
  const embedded = await startEmbedded(undefined)
  const client = new pg.Client({ stream: embedded.openSocket, user: "postgres" })
  onTestFinished(() => client.end().then(embedded.close))
  await client.connect()
  await applyMigrations(client, knownMigrations().slice(0, 13))
  await client.query(`
    insert into agencies values (gen_random_uuid(), 'North', 'KES', 'KE', 'UTC', now(), 1, true);
    insert into agents (id, agency_id, name, email, phone, search, stage_since, created_at, status, previous_status, approved_at)
      select gen_random_uuid(), id, who, who, '+254712345678', who, '2026-06-01Z', now(), status, previous, approved
      from agencies, (values
        ('paused', 'inactive', 'documents_submitted', null), ('veteran', 'active', null, now())
      ) as given (who, status, previous, approved);
    insert into history (agency_id, agent_id, at, action, actor)
      select agency_id, id, '2026-05-01Z', 'agent.submitted', '{}' from agents;
    insert into programs (id, agency_id, type, title, status, modules, sequential, assign_on_approval, updated_at)
      select gen_random_uuid(), id, 'induction', 'Rules', 'published', '[]', false, false, now() from agencies;
    insert into assignments (agency_id, program_id, agent_id, agent_name, assigned_at)
      select a.agency_id, p.id, a.id, a.name, '2026-07-01Z' from agents a, programs p`)

  await applyMigrations(client, knownMigrations())
  const { rows } = await client.query(
    "select stage_since, previous_queued_at from agents order by name",
  )
  expect(rows).toEqual([
    { stage_since: new Date("2026-05-01"), previous_queued_at: new Date("2026-05-01") },
    { stage_since: new Date("2026-07-01"), previous_queued_at: null },
  ])
  const totals = await client.query(`
    select kind, sum(amount)::int as people from totals where kind <> 'agents' group by kind order by kind`)
  expect(totals.rows).toEqual([
    { kind: "assignments", people: 1 },
    { kind: "left_out", people: 1 },
  ])
})
