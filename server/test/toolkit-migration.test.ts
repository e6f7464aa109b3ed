import { FILE_TYPES } from "@field-agency/core"
import pg from "pg"
import { expect, onTestFinished, test } from "vitest"

import { startEmbedded } from "../src/platform/database/embedded/connect"
import { applyMigrations } from "../src/platform/database/migrate"
import { knownMigrations } from "../src/platform/system/release"

test("a toolkit of release 0.2.0 keeps twin folders, and its files get names and previews", async () => {
  const embedded = await startEmbedded(undefined)
  const client = new pg.Client({ stream: embedded.openSocket, user: "postgres" })
  onTestFinished(() => client.end().then(embedded.close))
  await client.connect()
  await applyMigrations(client, knownMigrations().slice(0, 16))
  await client.query(`
    insert into agencies (id, name, currency, country, time_zone, created_at, confirmed)
      values (gen_random_uuid(), 'North', 'KES', 'KE', 'UTC', now(), true);
    insert into toolkit_folders (id, agency_id, name)
      select gen_random_uuid(), id, 'Guides' from agencies, generate_series(1, 2);
    insert into files (id, agency_id, name, mime_type, size_bytes, purpose, uploaded_by)
      select gen_random_uuid(), id, 'Book1.xlsx', '${FILE_TYPES.xlsx.mimeType}', 1, 'toolkit', id from agencies;
    insert into toolkit_items (id, agency_id, title, search, kind, file_key, size_bytes, version)
      select id, agency_id, 'Rates 2026/27', '', 'document', id, 1, 2 from files`)

  await applyMigrations(client, knownMigrations())
  expect((await client.query("select from toolkit_folders where name = 'Guides'")).rowCount).toBe(2)
  const { rows } = await client.query("select name, pages_due_at is not null as queued from files")
  expect(rows).toEqual([{ name: "Rates 2026-27.xlsx", queued: true }])
})
