// Requests made from the route table alone. A route with an id that is not named here fails the tests.
import assert from "node:assert/strict"
import { randomUUID } from "node:crypto"
import { api } from "@field-agency/core"
import * as z from "zod"

import { PASSWORD, pdf, person } from "./samples"
import { SIM_TARGET } from "./story"

const describe = (schema) => schema && z.toJSONSchema(schema, { io: "input" })

/** Each endpoint, with the JSON Schema of its whole input: `{ params, query, body }`. */
export const ROUTES = Object.entries(api).flatMap(([area, endpoints]) =>
  Object.entries(endpoints).map(([action, endpoint]) => {
    const names = [...endpoint.path.matchAll(/:(\w+)/g)].map(([, name]) => name)
    const params = {
      type: "object",
      required: names,
      properties: Object.fromEntries(names.map((name) => [name, { format: "uuid" }])),
    }
    const parts = Object.entries({
      params,
      query: describe(endpoint.query),
      body: describe(endpoint.body),
    }).filter(([, schema]) => schema)
    const input = {
      type: "object",
      required: parts.map(([part]) => part),
      properties: Object.fromEntries(parts),
    }
    return { ...endpoint, name: `${area}.${action}`, input }
  }),
)

/** What the segment before a path's id names, as a key of `fillEveryTable`'s ids. */
const IN_PATH = {
  members: "member",
  agents: "agent",
  documents: "document",
  answers: "document",
  "document-requirements": "requirement",
  groups: "group",
  programs: "program",
  modules: "module",
  assignments: "assignment",
  targets: "target",
  "companion/targets": "result",
  "target-assignments": "result",
  payouts: "batch",
  files: "file",
  folders: "folder",
  toolkit: "item",
  meetings: "meeting",
  tasks: "task",
  "companion/tasks": "share",
  "task-shares": "share",
  faq: "entry",
  agency: "agency",
}

const IN_FIELD = [
  [/(agentIds?|exceptIds)(\.0)?$/i, "agent"],
  [/groupIds?(\.0)?$/, "group"],
  [/agencyId$/, "agency"],
  [/programId$/, "program"],
  [/(meetingId|aboutId)$/, "meeting"],
  [/targetId$/, "target"],
  [/(folderId|parentId)$/, "folder"],
  [/toolkitItemIds?(\.0)?$/, "item"],
  [/(fileKey|evidenceKey|[fF]ileKeys\.0)$/, "file"],
  [/shares\.0\.id$/, "share"],
  // The parts of a program or a batch have ids that mean something only inside it.
  [/(modules|lines)\.0\.(.*\.)?id$|answers\.|moduleIds\.0$/i, "module"],
]

/** The kind of record that the id at a place in a route's input names, such as `body.lines.0.agentId`. */
export function kindAt({ path, access, list }, at) {
  const item = list?.endsWith("Ids") ? `${list}.0` : `${list}.0.id`
  const place = at.replace("itemChanges.0.id", item)
  const [part, name] = place.split(".")
  const before = (part === "params" ? path.split(`/:${name}`)[0] : path).split("/")
  const kind =
    part === "params" || place === "body.id"
      ? (IN_PATH[before.slice(-2).join("/")] ?? IN_PATH[before.at(-1)])
      : IN_FIELD.find(([pattern]) => pattern.test(place))?.[1]
  assert(kind, `Say what kind of record ${place} of ${path} names.`)
  return kind === "file" && access === "agent" ? "agentFile" : kind
}

export const partsOf = (schema) =>
  schema.items
    ? [["0", schema.items]]
    : schema.propertyNames
      ? [[randomUUID(), schema.additionalProperties]]
      : Object.entries(schema.properties ?? {})

export const inside = (place, name) => (place ? `${place}.${name}` : name)

/** Every place in a route's input that takes an id. */
export function idPlaces(schema, place = "") {
  if (schema.anyOf) return idPlaces(schema.anyOf[0], place)
  if (schema.format === "uuid") return [place]
  if (schema.propertyNames) return []
  return partsOf(schema).flatMap(([name, part]) => idPlaces(part, inside(place, name)))
}

/** Values for the fields whose rules a schema cannot say. */
export const sampleValues = () => ({
  ...person(),
  ...SIM_TARGET,
  password: PASSWORD,
  current: PASSWORD,
  currency: "KES",
  country: "KE",
  timeZone: "Africa/Nairobi",
  period: "2027-03",
  expiresOn: "2190-01-01",
  startAt: "2199-01-01T09:00:00Z",
  joinUrl: "https://example.com/room",
  url: "https://example.com",
  amountReceived: 10_000,
})

/** Fields that a route needs although its schema calls them optional. */
const ALSO_NEEDED = {
  "toolkit.create": (place) =>
    place === "body.fileKey" ? {} : { kind: "link", url: "https://example.com" },
  "documents.answer": () => ({ kind: "account" }),
  "companion.answer": () => ({ kind: "account" }),
  "programs.markMany": () => ({ all: true }),
  "programs.reschedule": () => ({ all: true, dueDate: "2190-01-01" }),
  "companion.reportTask": () => ({ status: "done" }),
  "tasks.report": () => ({ status: "done" }),
}

/** The smallest valid input that names `ids`, with an id of `others` at one place if that is given. */
export function exampleInput(route, ids, at = undefined, others = undefined) {
  const samples = sampleValues()
  function example(schema, place) {
    if (schema.anyOf) return example(schema.anyOf[0], place)
    if (schema.format === "uuid") return (place === at ? others : ids)[kindAt(route, place)]
    const leads = (name) => `${at}.`.startsWith(`${inside(place, name)}.`)
    if (schema.items)
      return schema.minItems || leads("0") ? [example(schema.items, `${place}.0`)] : []
    if (schema.properties)
      return Object.fromEntries(
        partsOf(schema)
          .filter(([name]) => schema.required?.includes(name) || leads(name))
          .map(([name, part]) => [name, example(part, inside(place, name))]),
      )
    const plain = { boolean: true, integer: 1, number: 1 }[schema.type] ?? randomUUID().slice(0, 8)
    return schema.enum?.[0] ?? samples[place.split(".").at(-1)] ?? plain
  }
  const input = example(route.input, "")
  if (route.input.properties.body?.properties.groupIds && !input.body.inviteeAgentIds)
    input.body.agentIds ??= [ids.agent]
  if (input.body) Object.assign(input.body, ALSO_NEEDED[route.name]?.(at))
  return input
}

const asText = (value) => (typeof value === "string" ? value : JSON.stringify(value))

/** Sends any input to a route, valid or not. */
export async function send(url, token, route, { params, query = {}, body, file = pdf(), headers }) {
  const path = route.path.replace(/:(\w+)/g, (_, name) =>
    new URLSearchParams({ "": asText(params[name]) }).toString().slice(1),
  )
  const search = new URLSearchParams(
    Object.entries(query).map(([name, value]) => [name, asText(value)]),
  )
  const form = new FormData()
  form.set("file", file)
  const response = await fetch(`${url}${path}?${search}`, {
    method: route.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { "content-type": "application/json" }),
      ...headers,
    },
    body: route.upload ? form : JSON.stringify(body),
    redirect: "manual",
  })
  const text = await response.text()
  return { status: response.status, text, code: text.match(/^{"status":\d+,"code":"(\w+)"/)?.[1] }
}
