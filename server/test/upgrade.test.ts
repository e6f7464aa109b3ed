// The fixtures hold one untidy agency, as release 0.2.0 (commit d55df13) wrote it through its API:
// its data folder, its archive, a pg_dump of it on PostgreSQL, and what that release answered.
// Today's code cannot make them again, so a later release adds a folder of its own beside them.
import { execFileSync } from "node:child_process"
import { readFileSync } from "node:fs"
import { mkdir } from "node:fs/promises"
import { join } from "node:path"
import { brotliDecompressSync } from "node:zlib"
import { api } from "@field-agency/core"
import pg from "pg"
import { afterAll, beforeAll, describe, expect, test } from "vitest"

import { startServer } from "../src/app/server"
import { compile } from "../src/platform/database/query-builder"
import { readSettings } from "../src/platform/settings"
import { entriesOf, usePlaces } from "./backup/support"
import { POSTGRES_URL } from "./support/database"
import { runCommand } from "./support/process"
import { RECOUNT } from "./support/recount"
import { clientOf } from "./support/story"
import { newVisitor } from "./support/visitor"

const fixture = (name) => join(import.meta.dirname, "fixtures/0.2.0", name)
const unpacked = (name) => brotliDecompressSync(readFileSync(fixture(`${name}.br`)))

const ARCHIVE = fixture("agency.backup")
const old = JSON.parse(unpacked("answers.json").toString())
const { emptyPlace } = usePlaces()

async function unpackFolder({ DATA_DIR }, part = ".") {
  await mkdir(DATA_DIR, { recursive: true })
  execFileSync("tar", ["-x", "--no-same-owner", "-f", "-", "-C", DATA_DIR, part], {
    input: unpacked("data-folder.tar"),
  })
  return { DATA_DIR }
}

const SOURCES = {
  "a data folder": (place) => unpackFolder(place),
  async "an archive"(place) {
    expect(await runCommand(place, "restore", ARCHIVE)).toMatchObject({ code: 0 })
    return place
  },
  ...(POSTGRES_URL && {
    async "a PostgreSQL database"(place) {
      await unpackFolder(place, "./files")
      const client = new pg.Client(place.DATABASE_URL)
      await client.connect()
      await client.query(unpacked("database.sql").toString()).finally(() => client.end())
      return place
    },
  }),
}

/** Each value of `before` that `after` lacks or has changed. Fields may be added, and rows may not. */
function differences(before, after, path) {
  const alike =
    before instanceof Object && after instanceof Object && before.length === after.length
  if (alike)
    return Object.keys(before).flatMap((key) =>
      differences(before[key], after[key], `${path}.${key}`),
    )
  return before === after
    ? []
    : [`${path}: ${JSON.stringify(before)} is now ${JSON.stringify(after)}`]
}

/** What later releases answer differently on purpose. */
const MEANT = [
  // Leavers are in no training figure, and are never overdue.
  /(training|induction|figures)\.\w+: /,
  /progress \.modules\.\d\.completed: /,
  /\/assignments\S* \S*\.overdue: true is now false/,
  // A percent is never rounded up.
  /percent: 66.67 is now 66.66$/,
  // Deactivating no longer restarts a wait for review.
  /stageSince: "2027-01-03.* is now "2026-12-31/,
  // A document keeps the name of its removed checklist entry.
  /label: "Photo" is now "Passport photo"/,
]

describe.each(Object.keys(SOURCES))("%s from release 0.2.0", (source) => {
  let server, manager
  const send = (who, path, { headers, ...init } = {}) =>
    fetch(server.url + path, {
      ...init,
      headers: { authorization: `Bearer ${old.tokens[who]}`, ...headers },
    })

  beforeAll(async () => {
    const place = await SOURCES[source](await emptyPlace())
    server = await startServer(readSettings({ ...place, PORT: "0", LOG_LEVEL: "error" }), {
      clock: () => new Date(old.at),
    })
    manager = clientOf(server.url, old.tokens.manager)
    await Promise.all([server.jobs.filePages.runNow(), server.jobs.reminders.runNow()])
  })
  afterAll(() => server?.close())

  test("answers as that release did, to the tokens that it gave", async () => {
    const found = []
    for (const [who, answers] of Object.entries(old.answers))
      for (const [path, before] of Object.entries(answers))
        found.push(...differences(before, await (await send(who, path)).json(), `${who} ${path} `))
    expect(found.filter((one) => !MEANT.some((meant) => meant.test(one)))).toEqual([])
    expect(await manager.dashboard.get()).toMatchObject({
      training: { assigned: 3, inProgress: 1, completed: 1, overdue: 2 },
      induction: { assigned: 3, inProgress: 0, completed: 2, overdue: 1, leftOut: 1 },
    })
    const { pool } = server.services.database.connection
    expect((await pool.query(compile(RECOUNT).text)).rows).toEqual([])
  })

  test("answers each of today's lists, reports and exports", async () => {
    for (const [area, endpoints] of Object.entries(api))
      for (const [name, { method, path, access, query }] of Object.entries(endpoints)) {
        const needsInput = path.includes(":") || query?.safeParse({}).error
        if (method === "GET" && access === "manager" && !needsInput) await manager[area][name]()
      }
  })

  test("serves every file as it was stored", async () => {
    const files = Object.entries(await entriesOf(ARCHIVE)).filter(([name]) => /^files/.test(name))
    expect(files).toHaveLength(21)
    for (const [name, bytes] of files) {
      const file = await fetch((await manager.files.get({ key: name.slice("files/".length) })).url)
      expect(Buffer.from(await file.arrayBuffer())).toEqual(bytes)
    }
  })

  test("keeps agents signed in, and opens every page of theirs", async () => {
    const opened = []
    for (const who of ["asha", "ben", "sam"]) {
      const visitor = Object.assign(newVisitor(server.url), { cookie: `agent=${old.tokens[who]}` })
      const paths = new Set(["/agent"])
      for (const path of paths) {
        const { status, markup, text } = await visitor.open(path)
        expect([path, status < 400, /undefined|null/.test(text)]).toEqual([path, true, false])
        opened.push(text)
        for (const [, link] of markup.matchAll(/<a [^>]*href="(\/agent[^"#]*)/g))
          paths.add(link.replaceAll("&amp;", "&"))
      }
    }
    for (const words of ["स्वागत", "Carry what?", "No log.", "Leaflets", "Weekly", "Blurred."])
      expect(opened.join()).toContain(words)
  })

  test("answers a write that is sent again, and does not repeat it", async () => {
    for (const { method, path, body, key, status } of old.writes) {
      const headers = { "content-type": "application/json", "idempotency-key": key }
      const response = await send("manager", path, { method, headers, body: JSON.stringify(body) })
      expect([method, path, response.status]).toEqual([method, path, status])
    }
  })

  test("lets the work go on", async () => {
    const anyone = clientOf(server.url)
    await anyone.auth.login(old.account)
    await anyone.companion.openSession({ code: old.codes.unopened })
    const [waiting] = (await manager.agents.list({ q: "Wanda" })).items
    expect(await manager.agents.approve(waiting)).toMatchObject({ training: { assigned: 1 } })

    // A limit that is set now does not count the three failures from before there were limits.
    const ben = clientOf(server.url, old.tokens.ben)
    const { items } = await ben.companion.assignments()
    const { id, programId } = items.find(({ moduleCount }) => moduleCount === 3)
    const { modules } = await manager.programs.get({ id: programId })
    const { id: moduleId, quiz } = modules[1]
    quiz.maxAttempts = 2
    await manager.programs.update({ id: programId, modules, repeatMonths: 12 })
    const answers = Object.fromEntries(
      quiz.questions.map(({ id, options }) => [
        id,
        options.filter((one) => one.correct).map((one) => one.id),
      ]),
    )
    await ben.companion.completeModule({ id, moduleId, answers })
    const { attempts } = (await manager.assignments.get({ id })).modules[1]
    expect(attempts.map(({ score }) => score)).toEqual([50, 50, 50, 100])
  })

  test("lets records be saved again, namesakes and unfinished ones too", async () => {
    const FIELDS = {
      agents: "name",
      checklist: "label",
      folders: "name",
      toolkit: "title",
      programs: "title",
      targets: "product",
      tasks: "title",
      faq: "question",
      groups: "name",
    }
    for (const [area, field] of Object.entries(FIELDS))
      for (const { id, version, [field]: value } of (await manager[area].list()).items)
        await manager[area].update({ id, version, [field]: value })
  })
})
