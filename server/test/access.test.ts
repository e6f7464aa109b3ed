// Calls every route as every kind of caller. The cases come from the route table, so a new route is in them.
import { subscribe } from "node:diagnostics_channel"
import { sql } from "kysely"
import { beforeAll, describe, expect, test } from "vitest"

import { fillEveryTable } from "./support/every-table"
import { exampleInput, idPlaces, kindAt, ROUTES, send } from "./support/requests"
import { PASSWORD, person } from "./support/samples"
import { useServer } from "./support/server"
import { activeAgent } from "./support/story"
import { visitAs } from "./support/visitor"

const served = new Set()
subscribe("fastify.initialization", ({ fastify }) =>
  fastify.addHook("onRoute", ({ method, url }) => {
    for (const one of [method].flat()) if (one !== "HEAD") served.add(`${one} ${url}`)
  }),
)

const world = useServer()
let own, rival, otherAgent, tokens

beforeAll(async () => {
  own = await fillEveryTable(world.url)
  rival = await fillEveryTable(world.url)
  otherAgent = await activeAgent(own.owner)
  const { email } = await own.owner.members.create(person())
  const [{ code }] = await world.mailTo(email)
  tokens = {
    nobody: undefined,
    forger: "a".repeat(43),
    newcomer: (await world.anyone.auth.register({ ...person(), password: PASSWORD })).token,
    agent: own.agent.token,
    manager: (await world.anyone.auth.useLink({ code })).token,
    owner: own.owner.token,
  }
})

const ADMITS = {
  account: ["newcomer", "manager", "owner"],
  manager: ["manager", "owner"],
  owner: ["owner"],
  agent: ["agent"],
  agency: ["agent", "manager", "owner"],
}

/** Stated apart from the route table, so that a slip there cannot open a route unnoticed. */
const NOT_FOR_MANAGERS_ALONE = [
  [
    /^(GET \/health|POST \/auth\/(register|login|magic|magic\/(preview|verify))|POST \/companion\/session)$/,
    "public",
  ],
  [/ \/(auth\/logout|me|me\/(join|password))$|^POST \/agency$/, "account"],
  [/^(PATCH \/agency|(POST|PATCH|DELETE) \/members)/, "owner"],
  [/ \/companion\//, "agent"],
  [/^(POST \/files|GET \/files\/:key)$/, "agency"],
]

const GUARDED = ROUTES.filter(({ access }) => access !== "public")
const lineOf = ({ method, path }) => `${method} ${path}`

/** All that one agency has stored, to show that a call left it alone. */
const contentsOf = ({ ids }) =>
  world.server.services.database.forAgency(ids.agency, "read", async (tx) => {
    const tables = await tx.rows(sql`select tablename from pg_tables where schemaname = 'public'`)
    return Promise.all(
      tables.map(({ tablename }) => tx.rows(sql`select * from ${sql.raw(tablename)}`)),
    )
  })

const idsIn = (text, { ids }) => Object.keys(ids).filter((kind) => text.includes(ids[kind]))

test("each route is open to whom the manual says", () => {
  for (const route of ROUTES) {
    const [, access] = NOT_FOR_MANAGERS_ALONE.find(([line]) => line.test(lineOf(route))) ?? []
    expect(route.access, lineOf(route)).toBe(access ?? "manager")
  }
})

test("a caller of the wrong kind is refused, and changes nothing", async () => {
  const before = await contentsOf(own)
  for (const route of GUARDED)
    for (const [caller, token] of Object.entries(tokens)) {
      if (ADMITS[route.access].includes(caller)) continue
      const { status } = await send(world.url, token, route, exampleInput(route, own.ids))
      const known = !["nobody", "forger"].includes(caller)
      expect.soft(status, `${route.name} as ${caller}`).toBe(known ? 403 : 401)
    }
  expect(await contentsOf(own)).toEqual(before)
})

test("another agency's id is refused wherever a route takes one, and that agency is untouched", async () => {
  const before = await contentsOf(rival)
  let tried = 0
  for (const route of GUARDED)
    for (const place of idPlaces(route.input)) {
      const ofProgram = kindAt(route, place) === "module"
      if (ofProgram && place.startsWith("body")) continue
      const caller = route.name === "agency.create" ? "newcomer" : ADMITS[route.access].at(-1)
      const input = exampleInput(route, own.ids, place, rival.ids)
      const { code, text } = await send(world.url, tokens[caller], route, input)
      // Whether an agency exists, or has invited the caller, is not told.
      const hidden = ofProgram || route.name === "me.join"
      const wanted = hidden ? "not_found" : place === "body.id" ? "duplicate" : "other_agency"
      expect.soft(code, `${route.name} at ${place}: ${text}`).toBe(wanted)
      tried++
    }
  expect(tried).toBeGreaterThan(150)
  expect(await contentsOf(rival)).toEqual(before)
})

test("an agent reaches nothing of another agent's", async () => {
  const { item, folder, ...personal } = own.ids
  for (const route of GUARDED.filter(({ access }) => ADMITS[access].includes("agent")))
    for (const place of idPlaces(route.input)) {
      const kind = kindAt(route, place)
      if (!(kind in personal) || place === "body.id" || place === "params.moduleId") continue
      const input = exampleInput(route, own.ids, place, own.ids)
      const { status, text } = await send(world.url, otherAgent.token, route, input)
      expect.soft([403, 404], `${route.name} at ${place}: ${text}`).toContain(status)
    }
  for (const route of GUARDED.filter(
    ({ access, method }) => access === "agent" && method === "GET",
  )) {
    const { text } = await send(world.url, otherAgent.token, route, exampleInput(route, own.ids))
    expect
      .soft(
        idsIn(text, { ids: personal }).filter((kind) => kind !== "agency"),
        route.name,
      )
      .toEqual([])
  }
})

describe("the routes outside the table", () => {
  const OPEN =
    /^GET \/(openapi\.json|app\/.*|app|agent\/\*|agent)?$|^POST \/agent\/(session|new-link|sign-out|language)$|^OPTIONS /
  const others = () =>
    [...served].filter((line) => !OPEN.test(line) && !ROUTES.some((one) => lineOf(one) === line))

  function routeOf(line, ids) {
    const [method, pattern] = line.split(" ")
    const path = pattern
      .replace(":id", ids.assignment)
      .replace(":moduleId", ids.module)
      .replace(":key", ids.file)
    return { method, path }
  }

  test("are refused to whoever holds no cookie, token or signature", async () => {
    expect(ROUTES.map(lineOf).filter((line) => !served.has(line))).toEqual([])
    expect(others()).toContain("GET /ws")
    for (const line of others())
      for (const [caller, token] of Object.entries(tokens)) {
        const headers = caller === "agent" ? {} : { cookie: `agent=${token}` }
        const { status } = await send(world.url, token, routeOf(line, own.ids), { headers })
        expect.soft([401, 403], `${line} as ${caller}`).toContain(status)
      }
  })

  test("keep an agent's pages from other agents", async () => {
    const pages = others().filter((line) => / \/agent\/.*:id/.test(line))
    expect(pages).not.toEqual([])
    for (const intruder of [otherAgent, rival.agent]) {
      const visitor = await visitAs(intruder)
      for (const line of pages) {
        const { method, path } = routeOf(line, own.ids)
        const { status } = await (method === "GET" ? visitor.open(path) : visitor.send(path))
        expect.soft([403, 404], line).toContain(status)
      }
    }
  })
})

test("those whom a route is for get past its guard, and see nothing of another agency", async () => {
  const ending = ({ method, name }) =>
    name === "auth.logout"
      ? 3
      : /^(agents\.(remove|deactivate)|invitations\.revoke)$/.test(name)
        ? 2
        : +(method === "DELETE")
  for (const route of GUARDED.toSorted((one, other) => ending(one) - ending(other)))
    for (const caller of ADMITS[route.access]) {
      if (caller === "agent" && route.name === "files.get") continue
      const { status, code, text } = await send(
        world.url,
        tokens[caller],
        route,
        exampleInput(route, own.ids),
      )
      const call = `${route.name} as ${caller}: ${text}`
      // An uploaded file is attached by its uploader alone.
      if (!(code === "forbidden" && route.name === "documents.create" && caller === "manager"))
        expect.soft([401, 403, 500], call).not.toContain(status)
      if (route.method === "GET") expect.soft(status, call).toBe(200)
      expect.soft(idsIn(text, rival), call).toEqual([])
    }
})
