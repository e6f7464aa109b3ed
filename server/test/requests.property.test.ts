// Sends every route requests made from its schema, valid and broken. FUZZ_RUNS and FUZZ_SEED send others.
import { randomUUID } from "node:crypto"
import fc from "fast-check"
import { expect, test } from "vitest"

import { fillEveryTable } from "./support/every-table"
import { inside, kindAt, partsOf, ROUTES, sampleValues, send } from "./support/requests"
import { MP4_START, pdfBytes } from "./support/samples"
import { useServer } from "./support/server"

const RUNS = Number(process.env.FUZZ_RUNS ?? 10)
const SEED = Number(process.env.FUZZ_SEED ?? 7)

const world = useServer()

const mostly = (usual, rare, odds = 4) => fc.oneof({ arbitrary: usual, weight: odds }, rare)
const oneOf = (...values) => fc.constantFrom(...values)

const TEXT = fc.oneof(
  fc.string({ unit: "grapheme", minLength: 1 }),
  oneOf(
    "a",
    "%",
    "_\\",
    "'; drop table agents; --",
    '{"a",NULL}',
    "$1",
    "=1+1",
    "आशा",
    "İ",
    "__proto__",
    "ﷺ".repeat(200),
  ),
)
const DAYS = oneOf("1900-01-01", "2027-03-01", "2027-03-31", "2028-02-29", "2199-12-31")
const INSTANTS = oneOf("2199-01-01T09:00:00Z", "9999-12-31T23:59:59.999Z", "0000-01-01T00:00:00Z")
const CURSORS = fc
  .array(oneOf("", "x", "1", "1e999", "infinity", "true", "2027-03-01", randomUUID()), {
    minLength: 1,
    maxLength: 5,
  })
  .map((keys) => Buffer.from(keys.join("\0")).toString("base64url"))
const JUNK = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  oneOf(
    undefined,
    null,
    "",
    " ",
    "\0",
    "\ud800",
    "x".repeat(5000),
    -1,
    0.5,
    2 ** 31,
    2 ** 53,
    1e308,
    [],
    [null],
    {},
    "2027-02-30",
    "../..",
  ),
)
const FILES = fc
  .tuple(
    oneOf(
      pdfBytes(),
      MP4_START,
      "",
      "PK\x03\x04",
      Buffer.from("ffd8ffe0", "hex"),
      "Name,E-mail,Phone\n",
    ),
    TEXT,
    TEXT,
  )
  .map(([start, rest, name]) => new File([start, rest], name))

/** Values that fit a schema, edges included. With `broken`, any part may be junk instead. */
function valuesOf(route, ids, broken, schema = route.input, place = "") {
  const part = (name, inner) => valuesOf(route, ids, broken, inner, inside(place, name))
  const field = place.split(".").at(-1)
  function fitting() {
    if (schema.anyOf)
      return fc.oneof(...schema.anyOf.map((one) => valuesOf(route, ids, false, one, place)))
    if (schema.enum || schema.const) return oneOf(...(schema.enum ?? [schema.const]))
    if (schema.format === "uuid")
      return field === "id" && !place.startsWith("params")
        ? mostly(fc.uuid(), oneOf(ids[kindAt(route, place)]))
        : mostly(oneOf(ids[kindAt(route, place)]), fc.uuid(), 12)
    if (schema.format) return schema.format === "date" ? DAYS : INSTANTS
    if (schema.items)
      return fc.array(part("0", schema.items), { minLength: schema.minItems, maxLength: 2 })
    if (schema.propertyNames)
      return fc.dictionary(fc.uuid(), fc.array(fc.uuid(), { maxLength: 2 }), { maxKeys: 2 })
    if (schema.properties) {
      const fields = partsOf(schema).map(([name, inner]) => {
        const value = part(name, inner)
        return [
          name,
          schema.required?.includes(name) ? value : fc.option(value, { nil: undefined, freq: 2 }),
        ]
      })
      return fc
        .record(Object.fromEntries(fields))
        .map((all) =>
          Object.fromEntries(Object.entries(all).filter(([, value]) => value !== undefined)),
        )
    }
    if (schema.type === "null") return oneOf(null)
    if (schema.type === "string") {
      const sample = sampleValues()[field]
      return field === "cursor"
        ? CURSORS
        : sample
          ? mostly(oneOf(sample), TEXT, field === "name" ? 1 : 12)
          : TEXT
    }
    if (!["integer", "number"].includes(schema.type)) return fc.boolean()
    const { minimum = 1, maximum = 1e12 } = schema
    return mostly(
      oneOf(1, 2, 100),
      oneOf(minimum, maximum, ...(schema.type === "number" ? [5e-324] : [])),
      2,
    )
  }
  return broken && /\.|body/.test(place) ? mostly(fitting(), JUNK, 3) : fitting()
}

/** These take away what other routes need, so they go last. */
const ENDINGS = ["agents.deactivate", "invitations.revoke", "agents.remove", "auth.logout"]
const turnOf = ({ name, method, access }) =>
  ENDINGS.includes(name)
    ? 3 + ENDINGS.indexOf(name)
    : access === "agent"
      ? 0
      : method === "DELETE"
        ? 2
        : 1

test.each(["valid", "broken"])(
  "no %s request fails the server or shows its insides",
  async (kind) => {
    const { owner, agent, ids } = await fillEveryTable(world.url)
    const statuses = []
    for (const route of ROUTES.toSorted((one, other) => turnOf(one) - turnOf(other))) {
      const { token } = route.access === "agent" ? agent : owner
      // Reading a roster or a Word file starts a worker, which is slow.
      const numRuns = Math.ceil(route.upload ? RUNS / 3 : RUNS)
      const cases = fc.tuple(valuesOf(route, ids, kind === "broken"), FILES, fc.boolean())
      for (const [input, file, keyed] of fc.sample(cases, {
        seed: SEED + statuses.length,
        numRuns,
      })) {
        const headers = keyed ? { "idempotency-key": randomUUID() } : {}
        const { status, code, text } = await send(world.url, token, route, {
          ...input,
          file,
          headers,
        })
        const call = `${route.name} ${JSON.stringify(input).slice(0, 600)}: ${text.slice(0, 300)}`
        statuses.push(status)
        expect.soft(status, call).toBeLessThan(500)
        if (status < 400) continue
        expect.soft(code, call).toBeDefined()
        expect
          .soft(text, call)
          .not.toMatch(/\.[cm]?[jt]s:\d+:\d+|\bnode:|node_modules|violates|syntax/)
      }
    }
    // A generator whose requests never got past validation would prove little.
    const accepted = statuses.filter((status) => status < 300).length / statuses.length
    expect(accepted).toBeGreaterThan(kind === "valid" ? 0.4 : 0.1)
  },
  60_000 + RUNS * 10_000,
)
