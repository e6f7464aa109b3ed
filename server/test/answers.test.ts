import { sql } from "kysely"
import { describe, expect, test } from "vitest"

import { person } from "./support/samples"
import { useServer } from "./support/server"
import {
  activeAgent,
  invitedAgent,
  newAgency,
  refusal,
  sendDocument,
  signInAgent,
} from "./support/story"

const world = useServer()

const WORDING = "I will hand over all cash\non the day."
const ID = { kind: "national_id", label: "National ID" }
const ACCOUNT = { kind: "account", label: "Bank account", type: "text", private: true }
const BORN = { kind: "born", label: "Date of birth", type: "date", required: false }
const TERMS = { kind: "terms", label: "Cash rules", type: "agreement", wording: WORDING }
const NUMBER = "7310 5582 9046"

async function agencyAsking(...entries) {
  const manager = await newAgency(world.url)
  const ids = {}
  for (const entry of entries) ids[entry.kind] = (await manager.checklist.create(entry)).id
  return { manager, ids }
}

describe("typed answers", () => {
  test("go through the review of files, and one approval accepts them all", async () => {
    const { manager } = await agencyAsking(ID, { ...ACCOUNT, hint: "Your own" }, BORN, TERMS)
    const agent = await invitedAgent(manager)
    await sendDocument(agent)
    await agent.companion.answer({ kind: "bank-account", value: ` ${NUMBER} ` })
    await agent.companion.answer({ kind: "terms", value: WORDING.replace("\n", "\r\n") })
    await manager.documents.answer({ id: agent.id, kind: "born", value: "1990-05-17" })
    const { details, detailGaps } = await agent.companion.submit()
    expect([details[0].hint, detailGaps]).toEqual(["Your own", []])

    const { answers, documents, approvedAt } = await manager.agents.approve({ id: agent.id })
    expect(answers.map(({ value, addedBy }) => [value, addedBy.kind])).toEqual([
      ["•••• 9046", "agent"],
      [WORDING, "agent"],
      ["1990-05-17", "manager"],
    ])
    for (const one of [...answers, ...documents])
      expect(one).toMatchObject({
        review: "accepted",
        inForce: true,
        reviewedAt: approvedAt,
        reviewedBy: { name: "Mara Owner" },
      })
    expect((await manager.documents.reveal({ id: agent.id })).answers[0].value).toBe(NUMBER)
    expect((await manager.documents.list({ id: agent.id })).total).toBe(1)
  })

  test("are not documents: an agent who has only answered cannot submit", async () => {
    const { manager } = await agencyAsking(ACCOUNT)
    const agent = await invitedAgent(manager)
    await agent.companion.answer({ kind: "account", value: NUMBER })
    expect((await agent.companion.me()).gaps).toEqual([{ cause: "no_documents", label: null }])
    expect((await refusal(agent.companion.submit())).detail).toBe("No document has been added.")
  })

  test.each([
    ["born", "17/05/1990", "value"],
    ["born", "1990-02-30", "value"],
    ["account", "  ", "value"],
    ["account", "9".repeat(501), "value"],
    ["national_id", "12345678", "kind"],
    ["shoe_size", "9", "kind"],
  ])("%s refuses what does not suit it (%#)", async (kind, value, field) => {
    const agent = await invitedAgent((await agencyAsking(ID, ACCOUNT, BORN)).manager)
    const { status, fields } = await refusal(agent.companion.answer({ kind, value }))
    expect([status, Object.keys(fields)]).toEqual([422, [field]])
  })

  test("a change after approval counts only once it is accepted, and can be withdrawn", async () => {
    const { manager } = await agencyAsking({ ...ACCOUNT, required: false })
    const agent = await activeAgent(manager)
    const { id } = agent
    const change = (value) => agent.companion.answer({ kind: "account", value })
    const standing = async () => {
      const [{ answer, inForce }] = (await agent.companion.me()).details
      return [answer.value, inForce?.value, (await manager.onboarding.queue()).total]
    }
    await change(NUMBER)
    expect(await standing()).toEqual(["•••• 9046", undefined, 1])
    await manager.agents.acceptRenewals({ id })

    const { id: documentId } = await change("0000 1111 2222")
    expect(await standing()).toEqual(["•••• 2222", "•••• 9046", 1])
    await manager.documents.review({ id, documentId, decision: "sent_back", reason: "Not yours" })
    expect(await standing()).toEqual(["•••• 2222", "•••• 9046", 0])
    const { details } = await agent.companion.withdraw({ id: documentId })
    expect(await standing()).toEqual(["•••• 9046", "•••• 9046", 0])
    expect((await refusal(agent.companion.withdraw({ id: details[0].answer.id }))).status).toBe(409)

    await manager.documents.review({
      id,
      documentId: (await change("3333 4444 5555")).id,
      decision: "accepted",
    })
    expect(await standing()).toEqual(["•••• 5555", "•••• 5555", 0])

    // Sending back the account that counts does not revive the one before it.
    const [{ answer }] = (await agent.companion.me()).details
    await manager.documents.review({
      id,
      documentId: answer.id,
      decision: "sent_back",
      reason: "Closed",
    })
    expect(await standing()).toEqual(["•••• 5555", undefined, 0])
  })

  test("an imported one counts, stays out of the queue, and holds until a change is accepted", async () => {
    const { manager } = await agencyAsking(ACCOUNT)
    const { name, email, phone } = person()
    const file = new File(
      [`Name,Email,Phone,Bank account\n${name},${email},${phone},${NUMBER}`],
      "a.csv",
    )
    await manager.roster.import({ file, working: true })
    const [{ id }] = (await manager.agents.list()).items
    expect(await manager.agents.get({ id })).toMatchObject({
      answers: [{ review: "imported", inForce: true, value: "•••• 9046", reviewedBy: null }],
      readinessGaps: [],
      queuedAt: null,
    })
    const agent = await signInAgent(manager, id)
    expect((await agent.companion.me()).gaps).toEqual([])
    await agent.companion.answer({ kind: "account", value: "0000 1111 2222" })
    expect(await manager.agents.get({ id })).toMatchObject({
      answers: [{ inForce: true }, { inForce: false }],
      readinessGaps: [],
      queuedAt: expect.any(String),
    })
  })

  test("an agreement is the wording that was read, and outlives a new one", async () => {
    const { manager, ids } = await agencyAsking(TERMS)
    const [early, late] = [await invitedAgent(manager), await invitedAgent(manager)]
    await manager.checklist.update({ id: ids.terms, hint: "Read it with care" })
    await early.companion.answer({ kind: "terms", value: WORDING })
    await manager.checklist.update({ id: ids.terms, wording: "I will pay for any shortfall." })

    const { code } = await refusal(late.companion.answer({ kind: "terms", value: WORDING }))
    expect(code).toBe("stale")
    expect(await early.companion.me()).toMatchObject({
      details: [{ wording: "I will pay for any shortfall.", answer: { value: WORDING } }],
      detailGaps: [],
    })
  })

  test("an app that knows only files sees none of them, and can still submit", async () => {
    const { manager } = await agencyAsking(ID, ACCOUNT, TERMS)
    const agent = await invitedAgent(manager)
    await manager.documents.answer({ id: agent.id, kind: "account", value: NUMBER })
    await sendDocument(agent)
    // Such an app may send a photo under a kind that has since become a text.
    await sendDocument(agent, "account")

    const { checklist, documents, gaps, details, detailGaps } = await agent.companion.submit()
    expect(checklist.map(({ kind }) => kind)).toEqual(["national_id"])
    expect(documents.map(({ mimeType }) => mimeType)).toEqual(Array(2).fill("application/pdf"))
    expect([gaps, details[0].answer.value]).toEqual([[], "•••• 9046"])
    expect(detailGaps).toEqual([{ cause: "missing", label: "Cash rules" }])
    expect((await manager.agents.get({ id: agent.id })).approvalGaps).toEqual(detailGaps)
  })
})

describe("a private answer", () => {
  let keys = 0
  const keyed = () => ({ "idempotency-key": `key-${keys++}` })

  /** The tables in which a text occurs, however it is spaced. */
  const tablesWith = ({ profile }, text) =>
    world.server.services.database.forAgency(profile.id, "read", async (tx) => {
      const found = []
      const tables = await tx.rows(sql`select tablename from pg_tables where schemaname = 'public'`)
      for (const { tablename } of tables) {
        const rows = await tx.rows(sql`select t::text from ${sql.table(tablename)} t`)
        const stored = JSON.stringify(rows).replace(/[ -]/g, "")
        if (stored.includes(text.replaceAll(" ", ""))) found.push(tablename)
      }
      return found
    })

  test("is stored in one place and shown by one route, even if a manager quotes it", async () => {
    const { manager } = await agencyAsking(ACCOUNT, { ...TERMS, required: false })
    const agent = await invitedAgent(manager)
    const { id } = agent
    const quote = `Is ${NUMBER.replaceAll(" ", "-")} yours?`
    await sendDocument(agent)
    const given = await agent.companion.answer({ kind: "account", value: NUMBER }, keyed())
    const shown = [
      given,
      await agent.companion.submit({}, keyed()),
      await manager.documents.review(
        { id, documentId: given.id, decision: "sent_back", reason: quote },
        keyed(),
      ),
      await manager.documents.request({ id, note: quote }, keyed()),
      await manager.documents.answer({ id, kind: "account", value: NUMBER }, keyed()),
      await manager.agents.reject({ id, reason: quote }, keyed()),
      await refusal(agent.companion.answer({ kind: "account", value: NUMBER.repeat(50) })),
      await refusal(agent.companion.answer({ kind: "terms", value: NUMBER })),
      await manager.agents.history({ id }),
      await agent.companion.notices(),
      await world.mailTo(agent.email),
    ]
    expect(JSON.stringify(shown)).not.toMatch(/7310.?5582/)
    expect(shown[2].reason).toBe("Is •••• 9046 yours?")
    expect(await tablesWith(manager, NUMBER)).toEqual(["agent_documents"])

    await manager.agents.remove({ id })
    expect(await tablesWith(manager, NUMBER)).toEqual([])
    expect(await tablesWith(manager, "•••• 9046")).toEqual([])
  })

  test("adds only its mask to a request's hash, so no guess can be tested against that", async () => {
    const agent = await invitedAgent((await agencyAsking(ACCOUNT)).manager)
    const key = keyed()
    const answer = (value) => agent.companion.answer({ kind: "account", value }, key)
    const first = await answer(NUMBER)
    expect(await answer("0000 0000 9046")).toEqual(first)
    expect((await refusal(answer("7310 5582 0000"))).code).toBe("key_reused")
  })

  test("stays masked when its entry is made public, or removed and added again", async () => {
    const { manager, ids } = await agencyAsking(ACCOUNT)
    const agent = await invitedAgent(manager)
    const seen = async () => (await agent.companion.me()).details[0].answer.value
    await agent.companion.answer({ kind: "account", value: NUMBER })
    await manager.checklist.update({ id: ids.account, private: false })
    expect(await seen()).toBe("•••• 9046")
    await manager.checklist.remove({ id: ids.account })
    await manager.checklist.create({ kind: "Bank account", label: "Bank account", type: "text" })
    expect(await seen()).toBe("•••• 9046")
    await agent.companion.answer({ kind: "Bank account", value: "Cash, please" })
    expect(await seen()).toBe("Cash, please")
  })

  test("is covered everywhere when its entry becomes private later", async () => {
    const { manager, ids } = await agencyAsking({ ...ACCOUNT, private: false }, BORN)
    const agent = await invitedAgent(manager)
    const key = keyed()
    const answer = () => agent.companion.answer({ kind: "account", value: NUMBER }, key)
    expect((await answer()).value).toBe(NUMBER)
    await manager.documents.answer({ id: agent.id, kind: "born", value: "1990-05-17" }, keyed())

    await manager.checklist.update({ id: ids.account, private: true })
    expect(await tablesWith(manager, NUMBER)).toEqual(["agent_documents"])
    expect(await tablesWith(manager, "19900517")).toContain("idempotency_keys")
    expect(await answer()).toMatchObject({ value: "•••• 9046", private: true })
    expect(JSON.stringify(await agent.companion.me())).not.toContain(NUMBER)
  })
})
