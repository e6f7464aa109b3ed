import { randomUUID } from "node:crypto"
import { api } from "@field-agency/core"
import { sql } from "kysely"
import { describe, expect, test } from "vitest"

import { PASSWORD, pdf, person } from "./support/samples"
import { useServer } from "./support/server"
import { clientOf, newAgency, refusal, submittedAgent } from "./support/story"

const world = useServer()
const keyed = () => ({ "idempotency-key": randomUUID() })

const send = (method, path, token, init = {}) =>
  fetch(world.url + path, {
    method,
    ...init,
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...init.headers },
  })

describe("an Idempotency-Key", () => {
  test("makes repeats, even at once, act once and get the first answer", async () => {
    const manager = await newAgency(world.url)
    const [fields, headers] = [person(), keyed()]
    const answers = await Promise.all(
      [1, 2, 3, 4].map(() => manager.agents.create(fields, headers)),
    )
    await manager.agents.update({ id: answers[0].id, name: "Changed since" })
    for (const answer of [...answers, await manager.agents.create(fields, headers)])
      expect(answer).toEqual(answers[0])
    expect((await manager.agents.list()).total).toBe(1)
    expect(await world.mailTo(fields.email)).toHaveLength(1)
    expect((await refusal(manager.agents.create(person(), headers))).code).toBe("key_reused")
  })

  test("knows a repeat by its fields, whatever their order or what else is sent", async () => {
    const { token } = await newAgency(world.url)
    const headers = { ...keyed(), "content-type": "application/json" }
    const post = async (body) => (await send("POST", "/groups", token, { headers, body })).json()
    const first = await post('{"name":"Coast","agentIds":[]}')
    const nested = "[".repeat(50_000) + "]".repeat(50_000)
    expect(await post(`{"agentIds":[],"name":"Coast","other":${nested}}`)).toEqual(first)
  })

  test("covers a delete, an upload and creating the agency", async () => {
    const account = clientOf(
      world.url,
      (await world.anyone.auth.register({ ...person(), password: PASSWORD })).token,
    )
    const twice = async (call, input, headers = keyed()) => {
      const first = await call(input, headers)
      expect(await call(input, headers)).toEqual(first)
      return first
    }
    await twice(account.agency.create, { name: "North", currency: "KES" })
    await twice(account.files.upload, { file: pdf() })
    await twice(account.groups.remove, await account.groups.create({ name: "Gone" }))
  })

  test("is per caller, kept only on success and for 30 days, and ignored where the answer is a secret", async () => {
    const [manager, other] = [await newAgency(world.url), await newAgency(world.url)]
    const headers = keyed()
    await refusal(manager.agents.create({ ...person(), phone: "1" }, headers))
    const { id } = await manager.agents.create(person(), headers)
    await other.agents.create(person(), headers)
    const links = [
      await manager.invitations.create({ id }, headers),
      await manager.invitations.create({ id }, headers),
    ]
    expect(links[0].code).not.toBe(links[1].code)

    world.advance({ days: 31 })
    await world.server.jobs.expiry.runNow()
    await manager.agents.create(person(), headers)
  })
})

test("every endpoint is described", async () => {
  const { paths } = await (await send("GET", "/openapi.json")).json()
  for (const { method, path, summary } of Object.values(api).flatMap(Object.values))
    expect(paths[path.replace(/:(\w+)/g, "{$1}")][method.toLowerCase()].summary).toBe(summary)
  expect(paths["/agents"].post.requestBody.content["application/json"].schema.required).toEqual([
    "name",
    "email",
    "phone",
  ])
})

test("nobody's record is 404", async () => {
  const manager = await newAgency(world.url)
  for (const unknown of [randomUUID(), "not-an-id"])
    expect((await refusal(manager.agents.get({ id: unknown }))).status).toBe(404)
})

test.each([
  ["broken JSON", 400, { body: "{", headers: { "content-type": "application/json" } }],
  [
    "a form",
    415,
    { body: "name=a", headers: { "content-type": "application/x-www-form-urlencoded" } },
  ],
  ["a multipart form", 415, { body: new FormData() }],
  ["a list", 422, { body: "[]", headers: { "content-type": "application/json" } }],
  [
    "6 MB",
    413,
    { body: `"${"x".repeat(6 * 1024 * 1024)}"`, headers: { "content-type": "application/json" } },
  ],
])("%s for a body is answered with a problem", async (_, status, init) => {
  const response = await send("POST", "/agents", (await newAgency(world.url)).token, init)
  expect(response.headers.get("content-type")).toContain("application/problem+json")
  expect([response.status, await response.json()]).toMatchObject([
    status,
    { status, code: expect.any(String), detail: expect.any(String) },
  ])
})

test("an action needs no body, whatever its Content-Type", async () => {
  const manager = await newAgency(world.url)
  for (const headers of [{}, { "content-type": "application/json" }]) {
    const { id } = await submittedAgent(manager)
    expect((await send("POST", `/agents/${id}/approve`, manager.token, { headers })).status).toBe(
      200,
    )
  }
})

test("a read that fails does not fail the next on its connection", async () => {
  const { database } = world.server.services
  const read = (work) => database.forAgency(agencyId, "read", work)
  const [agencyId, shared] = [randomUUID(), sql`select 1 as n`]
  const failing = read((tx) =>
    Promise.all([tx.run(sql`select 1 / 0`), tx.run(shared), Promise.reject(new Error("Refused"))]),
  )
  const [failed, next] = await Promise.allSettled([failing, read((tx) => tx.one(shared))])
  expect(failed.reason.message).toBe("Refused")
  expect(next).toEqual({ status: "fulfilled", value: { n: 1 } })
})
