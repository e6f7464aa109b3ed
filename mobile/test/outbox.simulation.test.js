import { randomUUID } from "node:crypto"
import { api } from "@field-agency/core"

import { memoryStorage, NO_ANSWER, phoneOf } from "./support/outbox"
import { useServer } from "./support/server"

const SCHEDULES = Number(process.env.OUTBOX_SCHEDULES ?? 24)
const EDITS_EACH = 14
const server = useServer()

function randomFrom(seed) {
  let state = Math.imul(seed, 0x9e3779b1)
  const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32
  return { chance: (odds) => next() < odds, pick: (list) => list[Math.floor(next() * list.length)] }
}

/** For each area: a new record, and a change to one. `agent` is one who exists, if any does. */
const BODIES = {
  agents: (n) => [
    { name: `Agent ${n}`, email: `${n}@example.com`, phone: "+254712000123", invite: false },
    { name: `Agent ${n}` },
  ],
  groups: (n, agent, heads) => [
    { name: `Group ${n}` },
    agent && heads ? { addAgentIds: [agent] } : { name: `Group ${n}` },
  ],
  programs: (n) => [{ type: "training", title: `Program ${n}` }, { title: `Program ${n}` }],
  folders: (n) => [{ name: `Folder ${n}` }, { name: `Folder ${n}` }],
  faq: (n) => [{ question: `Why ${n}?`, answer: "Because." }, { answer: `Because ${n}.` }],
  payouts: (n) => [{ companyRef: n, amountReceived: 100, period: "2030-01" }, { companyRef: n }],
}

/** Makes the seed's edits, which are the same on any phone but for their ids. Returns the records. */
async function makeEdits(seed, write) {
  const { chance, pick } = randomFrom(seed)
  const records = []
  for (let at = 0; at < EDITS_EACH; at++) {
    const living = records.filter(({ gone }) => !gone)
    const record = living.length > 0 && chance(0.65) ? pick(living) : undefined
    const area = record?.area ?? pick(["agents", "groups", ...Object.keys(BODIES)])
    const agent = living.find((one) => one.area === "agents")?.id
    const [fresh, change] = BODIES[area](`${seed}-${at}`, agent, chance(0.6))
    if (!record) {
      const made = { area, id: randomUUID(), version: 1 }
      records.push(made)
      await write(api[area].create, { body: { id: made.id, ...fresh } }, made)
    } else if (chance(0.15)) {
      record.gone = true
      await write(api[area].remove, { params: { id: record.id } }, record)
    } else {
      const version = change.addAgentIds ? undefined : record.version
      const input = { params: { id: record.id }, body: { ...change, version } }
      await write(api[area].update, input, record)
    }
  }
  return records
}

/** The server's records, with each id replaced by its place. Versions show an edit applied twice. */
async function stateOf(owner, records) {
  const ids = records.map(({ id }) => id)
  const state = []
  for (const { area, id } of records) {
    const found = await owner
      .request(`GET ${api[area].get.path.replace(":id", id)}`)
      .catch((error) => ({ missing: /not_found/.test(error.message) }))
    const { name, title, answer, companyRef, version, missing, agentIds = [] } = found
    const members = agentIds.map((member) => ids.indexOf(member)).sort()
    state.push({ name, title, answer, companyRef, version, missing, members })
  }
  return state
}

async function online(owner, seed) {
  const phone = phoneOf(server, owner)
  return makeEdits(seed, async (endpoint, input, record) => {
    const result = await phone.write(endpoint, input)
    expect(result).toMatchObject({ ok: true })
    record.version = result.data?.version
  })
}

async function throughFaults(owner, seed, seen) {
  const { chance, pick } = randomFrom(-seed)
  const storage = memoryStorage()
  let calm = false
  let flushing = false
  const fault = (name, odds) => !calm && chance(odds) && !!(seen[name] = (seen[name] ?? 0) + 1)
  // A kill between any two writes to storage: the flush ends there, and the app starts again.
  let killed = false
  const killable =
    (write) =>
    async (...args) => {
      killed ||= flushing && fault("killed", 0.06)
      if (killed) throw new Error("Killed")
      return write(...args)
    }
  const phone = phoneOf(server, owner, {
    ...storage,
    setItem: killable(storage.setItem),
    multiRemove: killable(storage.multiRemove),
  })

  const requests = new Map()
  phone.network = async (send, _, input, { idempotencyKey } = {}) => {
    const content = JSON.stringify(input)
    if (idempotencyKey && (requests.get(idempotencyKey) ?? content) !== content) seen.altered = true
    requests.set(idempotencyKey, content)
    if (fault("dropped", 0.1)) return NO_ANSWER
    if (fault("failed", 0.07)) return { ok: false, failure: { kind: "server" } }
    const result = await send()
    return fault("lost", 0.2)
      ? { ok: false, failure: { kind: pick(["timeout", "server"]) } }
      : result
  }

  const versions = new Map()
  const onAnswer = (_, { data }) => data?.id && versions.set(data.id, data.version)
  // With no patience, Save lets go before any answer comes, as it does on a slow link.
  const start = () => phone.start({ onAnswer, ...(fault("slow", 0.4) && { patienceMs: 0 }) })
  start()
  async function flush() {
    flushing = true
    const outboxes = [phone.outbox, ...(fault("twoTabs", 0.15) ? [start()] : [])]
    await Promise.all(outboxes.map((outbox) => outbox.flush()))
    if (killed) start()
    flushing = killed = false
  }

  const records = await makeEdits(seed, async (endpoint, input, record) => {
    if (fault("offline", 0.2)) phone.online = !phone.online
    if (!phone.token && chance(0.5)) phone.token = owner.token
    else if (fault("expired", 0.08)) phone.token = "no-longer-valid"
    if (fault("restarted", 0.15)) start()
    if (chance(0.5)) await flush()
    // A screen sends the version of the last answer that the device saw.
    if (input.body?.version) input.body.version = versions.get(record.id) ?? 1
    const result = await phone.write(endpoint, input)
    if (result === "queued") return
    expect(result).toMatchObject({ ok: true })
    onAnswer(null, result)
  })

  calm = phone.online = true
  phone.token = owner.token
  // The first may take over a slow request that has already met its fault.
  await flush()
  await flush()
  expect({ seed, left: [...storage.values.values()] }).toEqual({ seed, left: [] })
  return records
}

test(
  `${SCHEDULES} schedules of faults each end in the records that the same edits make online`,
  async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation(() => {})
    const [steady, shaky] = [await server.newOwner(), await server.newOwner()]
    const seen = {}
    for (let seed = 1; seed <= SCHEDULES; seed++) {
      const [expected, found] = await Promise.all([
        online(steady, seed).then((records) => stateOf(steady, records)),
        throughFaults(shaky, seed, seen).then((records) => stateOf(shaky, records)),
      ])
      expect({ seed, records: found }).toEqual({ seed, records: expected })
    }

    for (const area of Object.keys(BODIES)) {
      const totalOf = async ({ request }) => (await request(`GET ${api[area].list.path}`)).total
      expect(await totalOf(shaky)).toBe(await totalOf(steady))
    }
    expect(Object.keys(seen).sort().join(" ")).toBe(
      "dropped expired failed killed lost offline restarted slow twoTabs",
    )
    expect(warn.mock.calls.filter(([, error]) => error.message !== "Killed")).toEqual([])
  },
  120_000 + SCHEDULES * 2000,
)
