import { LIMITS } from "@field-agency/core"
import { sql } from "kysely"
import { describe, expect, test } from "vitest"

import { person } from "./support/samples"
import { useServer } from "./support/server"
import { batchFor, newAgency, refusal } from "./support/story"

const world = useServer()

const addAgent = (manager) => manager.agents.create({ ...person(), invite: false })

async function oneDraft(amounts = [6000, 4000], manager = undefined) {
  manager ??= await newAgency(world.url)
  const [a, b] = [await addAgent(manager), await addAgent(manager)]
  const lines = amounts.map((amount, at) => [at ? b : a, amount])
  const batch = await batchFor(manager, lines)
  return { manager, a, b, batch, id: batch.id }
}

test("lines never add up to more than was received", async () => {
  const { manager, a, batch, id } = await oneDraft()
  for (const call of [
    () => batchFor(manager, [[a, 10_001]]),
    () => manager.payouts.update({ id, amountReceived: 9999 }),
    () => manager.payouts.update({ id, lines: [...batch.lines, { agentId: a.id, amount: 1 }] }),
  ])
    expect(await refusal(call())).toMatchObject({
      status: 422,
      fields: { lines: expect.stringContaining("more than") },
    })
  for (const amount of [-1, 0.5, 2 ** 53])
    expect((await refusal(batchFor(manager, [[a, amount]]))).fields).toHaveProperty([
      "lines.0.amount",
    ])

  const lines = [{ ...batch.lines[0], amount: 5, note: "Bonus" }]
  expect(await manager.payouts.update({ ...batch, amountReceived: 5, lines })).toMatchObject({
    allocated: 5,
    lines,
    version: 2,
  })
  expect((await refusal(manager.payouts.update(batch))).code).toBe("stale")
})

test("finalising needs a line, and an amount on every line", async () => {
  for (const amounts of [[], [6000, 0]]) {
    const { manager, id } = await oneDraft(amounts)
    expect((await refusal(manager.payouts.finalise({ id }))).status).toBe(422)
    await manager.payouts.remove({ id })
  }
})

test("a finalised batch is read-only and cannot be deleted", async () => {
  const { manager, id } = await oneDraft([6000, 1])
  const batch = await manager.payouts.finalise({ id })
  expect(batch).toMatchObject({ status: "finalised", finalisedAt: expect.any(String) })
  for (const name of ["update", "remove", "finalise"])
    expect((await refusal(manager.payouts[name]({ id, companyRef: "New" }))).status).toBe(409)
  expect(await manager.payouts.get({ id })).toEqual(batch)
})

describe("the database itself, asked as the request role,", () => {
  const codeOf = (manager, statement) =>
    world.server.services.database
      .forAgency(manager.profile.id, "write", (tx) => tx.run(statement))
      .then(
        () => "done",
        ({ code, constraint }) => constraint ?? code,
      )
  const lineIn = (id, agent, amount) =>
    sql`insert into payout_lines (batch_id, position, agent_id, amount, note) values (${id}, 9, ${agent.id}, ${amount}, '')`

  test("keeps a finalised batch and its lines from changing", async () => {
    const { manager, a, id } = await oneDraft([6000, 1000])
    const draft = await batchFor(manager, [[a, 1]], { amountReceived: 99_999 })
    const batch = await manager.payouts.finalise({ id })
    for (const statement of [
      sql`update payout_batches set status = 'draft', finalised_at = null`,
      sql`delete from payout_batches`,
      sql`update payout_lines set note = 'changed'`,
      sql`update payout_lines set batch_id = ${draft.id}, position = position + 5 where batch_id = ${id}`,
      sql`update payout_lines set batch_id = ${id}, position = 9 where batch_id = ${draft.id}`,
      sql`delete from payout_lines where batch_id = ${id}`,
      lineIn(id, a, 1),
      sql`delete from agents where id = ${a.id}`,
    ])
      expect(await codeOf(manager, statement), statement.text).toBe("23000")
    expect(await manager.payouts.get({ id })).toEqual(batch)
  })

  test("keeps lines within the amount, and an unpaid line from being finalised", async () => {
    const { manager, a, id } = await oneDraft()
    for (const statement of [
      lineIn(id, a, 1),
      sql`update payout_lines set amount = amount + 1`,
      sql`update payout_batches set amount_received = 1, allocated = 0`,
    ])
      expect(await codeOf(manager, statement), statement.text).toBe("lines_within_amount")
    expect(await codeOf(manager, lineIn(id, a, 0))).toBe("done")
    expect(
      await codeOf(
        manager,
        sql`update payout_batches set status = 'finalised', finalised_at = now()`,
      ),
    ).toBe("finalised_lines_pay")
  })
})

test("deleting an agent takes their draft lines, but a finalised line only deactivates them", async () => {
  const { manager, a, b, id } = await oneDraft()
  expect(await manager.agents.remove({ id: a.id })).toEqual({ outcome: "deleted" })
  expect(await manager.payouts.get({ id })).toMatchObject({
    allocated: 4000,
    lines: [{ agentId: b.id }],
    version: 2,
  })

  await manager.payouts.finalise({ id })
  await batchFor(manager, [[b, 7]], { period: "2027-04" })
  for (let again = 0; again < 2; again++)
    expect(await manager.agents.remove({ id: b.id })).toEqual({ outcome: "deactivated" })
  expect(await manager.agents.get({ id: b.id })).toMatchObject({
    status: "inactive",
    payoutLines: { draft: 1, finalised: 1 },
  })
  expect((await manager.payouts.ofAgent({ id: b.id })).items).toMatchObject([
    { amount: 7, status: "draft" },
    { amount: 4000, status: "finalised" },
  ])
})

test("the currency is locked while a batch exists", async () => {
  const { manager, id } = await oneDraft()
  expect(await refusal(manager.agency.update({ currency: "UGX" }))).toMatchObject({
    status: 409,
    fields: { currency: expect.any(String) },
  })
  await manager.agency.update({ name: "Renamed", currency: "KES" })
  await manager.payouts.remove({ id })
  expect((await manager.agency.update({ currency: "UGX" })).currency).toBe("UGX")
})

test("the largest amounts and the longest batch stay exact, and periods total them", async () => {
  const { manager, a } = await oneDraft([1])
  const most = Number.MAX_SAFE_INTEGER
  const lines = Array.from({ length: LIMITS.payoutLines }, (_, at) => [a, at ? 1 : most - 19_999])
  const { id } = await batchFor(manager, lines, { amountReceived: most })
  const batch = await manager.payouts.finalise({ id })
  expect([batch.allocated, batch.lineCount, batch.lines[0].amount]).toEqual([
    most,
    20_000,
    most - 19_999,
  ])
  const tooLong = batchFor(manager, [...lines, [a, 0]], { amountReceived: most })
  expect((await refusal(tooLong)).status).toBe(422)

  await batchFor(manager, [], { period: "2026-12" })
  expect((await manager.payouts.periods()).periods).toEqual([
    { period: "2027-03", received: "9007199254750991", allocated: "9007199254740992" },
    { period: "2026-12", received: "10000", allocated: "0" },
  ])
})

test("a batch is closed to other agencies, and cannot name their agents", async () => {
  const { a, id } = await oneDraft()
  const rival = await newAgency(world.url)
  for (const name of ["get", "update", "remove", "finalise"])
    expect((await refusal(rival.payouts[name]({ id }))).status).toBe(403)
  expect((await refusal(batchFor(rival, [[a, 1]]))).status).toBe(403)
})

describe("finalising leaves no wrong record when it races", () => {
  /** Starts both calls together, each in turn first, and gives each answer or refusal. */
  async function race(round, finalise, other) {
    const start = (call) => call().catch((problem) => problem)
    if (round % 2) return Promise.all([start(finalise), start(other)])
    return (await Promise.all([start(other), start(finalise)])).reverse()
  }

  test("a colleague's edit", async () => {
    const manager = await newAgency(world.url)
    for (let round = 0; round < 12; round++) {
      const { a, batch, id } = await oneDraft(undefined, manager)
      const [finalised, edited] = await race(
        round,
        () => manager.payouts.finalise({ id, version: batch.version }),
        () => manager.payouts.update({ id, lines: [{ agentId: a.id, amount: 0 }] }),
      )
      const stored = await manager.payouts.get({ id })
      if (stored.status === "finalised")
        expect([stored.lines, edited.status]).toEqual([batch.lines, 409])
      else expect([stored, finalised.status]).toEqual([edited, 409])
    }
  })

  test("the deletion of one of its agents", async () => {
    const manager = await newAgency(world.url)
    for (let round = 0; round < 12; round++) {
      const { a, batch, id } = await oneDraft(undefined, manager)
      const [finalised, { outcome }] = await race(
        round,
        () => manager.payouts.finalise({ id, version: batch.version }),
        () => manager.agents.remove({ id: a.id }),
      )
      const { status, lines } = await manager.payouts.get({ id })
      if (status === "finalised") expect([outcome, lines]).toEqual(["deactivated", batch.lines])
      else expect([outcome, lines, finalised.code]).toEqual(["deleted", [batch.lines[1]], "stale"])
    }
  })
})
