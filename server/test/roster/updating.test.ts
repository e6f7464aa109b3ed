import fc from "fast-check"
import { beforeEach, describe, expect, test } from "vitest"

import { planImport } from "../../src/areas/roster/import/plan"
import { useServer } from "../support/server"
import { newAgency, refusal, signInAgent } from "../support/story"
import { csvFile } from "../support/workbook"

const world = useServer()
const ASHA = { name: "Asha Rao", email: "asha@example.com", phone: "+254712000001", code: "007" }
const BEN = { name: "Ben Oloo", email: "ben@example.com", phone: "+254712000002", code: "" }
const roster = (...rows) => csvFile("Code,Name,Email,Phone,Account", ...rows)

describe("importing again", () => {
  let manager, asha, ben
  beforeEach(async () => {
    manager = await newAgency(world.url)
    await manager.checklist.create({
      kind: "account",
      label: "Account",
      type: "text",
      private: true,
    })
    asha = await manager.agents.create({ ...ASHA, invite: false })
    ben = await manager.agents.create({ ...BEN, invite: false })
  })
  const update = (file, options = {}, headers = {}) =>
    manager.roster.import({ file, update: true, ...options }, headers)

  test("offers changes, and makes them only when asked, mailing nothing", async () => {
    const agent = await signInAgent(manager, asha.id)
    const file = roster("007,,asha.new@example.com,,", "B2,Ben Ouma,ben@example.com,0712000002,")
    const offer = await manager.roster.import({ file })
    expect(offer).toMatchObject({
      agents: [],
      skipped: [{ cause: "known" }, { cause: "known" }],
      warnings: [{ name: "Asha Rao", cause: "links_end" }],
      updates: [
        {
          matchedBy: "code",
          changes: [{ field: "email", old: ASHA.email, new: "asha.new@example.com" }],
        },
        {
          matchedBy: "email",
          changes: [
            { old: "Ben Oloo", new: "Ben Ouma" },
            { old: "", new: "B2" },
          ],
        },
      ],
    })
    expect(await manager.agents.get(ben)).toMatchObject(BEN)

    expect(await update(file, { seen: offer.fingerprint })).toMatchObject({ skipped: [] })
    expect(await manager.agents.get(asha)).toMatchObject({
      ...ASHA,
      email: "asha.new@example.com",
      invitation: { state: "none" },
    })
    expect((await refusal(agent.companion.submit())).status).toBe(401)
    expect(await world.mailTo("asha.new@example.com")).toEqual([])
    expect((await manager.agents.list({ q: "ouma b2" })).total).toBe(1)
    expect((await manager.agents.history(ben)).items[0]).toMatchObject({
      action: "agent.edited",
      note: "Name, Agent code (imported)",
    })
    const edit = manager.agents.update({ id: ben.id, version: ben.version, name: "Benjamin" })
    expect((await refusal(edit)).lastChange.action).toBe("roster.import")
  })

  test("is refused if a colleague changed what the preview showed", async () => {
    const file = roster("007,Asha Rao,,0712000011,")
    const { fingerprint: seen } = await update(file, { dryRun: true })
    await manager.agents.update({ id: asha.id, phone: "0712000021" })
    expect((await refusal(update(file, { seen }))).code).toBe("stale")
    expect((await manager.agents.get(asha)).phone).toBe("+254712000021")
  })

  test("matches by phone only where one agent has it and the name agrees", async () => {
    const file = roster(
      ",OLOO Ben,ben.new@example.com,0712000002,",
      ",Ravi Rao,ravi@example.com,0712000001,",
    )
    expect(await update(file, { dryRun: true })).toMatchObject({
      updates: [{ agentId: ben.id, matchedBy: "phone" }],
      agents: [{ name: "Ravi Rao" }],
      warnings: [{ name: "Ravi Rao", cause: "shared_phone" }],
    })
    await manager.agents.create({ ...BEN, name: "Joy Oloo", email: "joy@example.com" })
    expect((await update(file, { dryRun: true })).updates).toEqual([])
  })

  test("never turns one person into another", async () => {
    const report = await update(
      roster(
        "007,Asha Rao,ben@example.com,0712000001,",
        ",Ravi Rao,asha@example.com,0712000003,",
        "007,Dan Kip,dan@example.com,0712000004,",
        "7,Asha Rao,asha@example.com,0712000001,",
        "007,,,0712000005,",
      ),
    )
    expect(report.updates).toEqual([])
    expect(report.errors.map(({ row, cause, detail }) => [row, cause, detail])).toEqual([
      [2, "different_agents", expect.stringMatching(/Asha Rao.*Ben Oloo/)],
      [3, "shared_email", expect.stringMatching(/Ravi Rao.*Asha Rao/)],
      [4, "shared_code", expect.stringMatching(/Dan Kip.*Asha Rao/)],
      [6, "same_agent", expect.stringContaining("row 5")],
    ])
    expect(await manager.agents.get(asha)).toMatchObject({ ...ASHA, version: asha.version })
  })

  test("replaces an imported detail, and never one that a person gave or reviewed", async () => {
    await update(roster("007,,,,0011112222"))
    const given = await manager.documents.answer({
      id: ben.id,
      kind: "account",
      value: "5555566666",
    })
    await manager.documents.review({ id: ben.id, documentId: given.id, decision: "accepted" })
    expect((await update(roster("007,,,,11112222"))).updates).toEqual([])

    const report = await update(roster("007,,,,0033334444", ",,ben@example.com,,7777788888"))
    expect(report).toMatchObject({
      updates: [{ agentId: asha.id, changes: [{ old: "•••• 2222", new: "•••• 4444" }] }],
      warnings: [
        { name: "Ben Oloo", cause: "answer_kept", detail: expect.stringMatching(/8888.*6666/) },
      ],
    })
    expect(JSON.stringify(report)).not.toMatch(/111122|333344|555556|777778/)
    expect((await manager.documents.reveal(asha)).answers).toMatchObject([
      { value: "0011112222", inForce: false },
      { value: "0033334444", inForce: true, review: "imported" },
    ])
    expect((await manager.documents.reveal(ben)).answers).toMatchObject([{ value: "5555566666" }])
    expect((await manager.agents.history(asha)).items[0]).toMatchObject({
      action: "answer.imported",
      subject: "Account",
    })
  })

  test.each([
    ["its entry becomes private", ({ id }) => manager.checklist.update({ id, private: true })],
    ["the agent is deleted", () => manager.agents.remove({ id: asha.id })],
  ])("a stored report stops quoting a detail once %s", async (_, change) => {
    const entry = await manager.checklist.create({ kind: "town", label: "Town", type: "text" })
    const send = () => update(csvFile("Code,Town", "007,Kisumu"), {}, { "idempotency-key": "once" })
    expect(await send()).toMatchObject({ updates: [{ changes: [{ new: "Kisumu" }] }] })
    await change(entry)
    expect(JSON.stringify(await send())).not.toContain("Kisumu")
  })
})

test("whatever keys rows share, each is accounted for once and no two agents end with one key", () => {
  const of = (...values) => fc.constantFrom(...values)
  const fields = fc.record({
    name: of("Asha", "Ben", "Asha Rao", ""),
    email: of("a@x.io", "b@x.io", "c@x.io", "d@x.io", ""),
    phone: of("+1", "+2", "+3", ""),
    code: of("01", "1", "b", "B", "", ""),
  })
  const present = [
    { id: "1", name: "Asha", email: "a@x.io", phone: "+1", code: "01" },
    { id: "2", name: "Ben", email: "b@x.io", phone: "+2", code: "" },
  ].map((agent) => ({ ...agent, inviteState: "none", groups: [], answers: new Map() }))

  fc.assert(
    fc.property(fc.array(fields, { maxLength: 6 }), (people) => {
      const blank = { sheet: "", groups: [], answers: [], status: "", errors: [], warnings: [] }
      const rows = people.map((fields, row) => ({ ...structuredClone(blank), row, fields }))
      const roster = {
        layout: { sheets: [{ name: "" }] },
        rows,
        details: [],
        skipped: [],
        missing: [],
      }
      const { report, additions, updates } = planImport(
        roster,
        { agents: present, groups: [] },
        true,
      )

      const lines = [...report.agents, ...report.updates, ...report.skipped].map(({ row }) => row)
      lines.push(...new Set(report.errors.map(({ row }) => row)))
      expect(lines.sort()).toEqual(rows.map(({ row }) => row))
      const after = [
        ...present.map((one) => updates.find(({ agent }) => agent === one)?.fields ?? one),
        ...additions.map(({ fields }) => fields),
      ]
      for (const key of ["email", "code"]) {
        const values = after.flatMap((one) => one[key].toLowerCase() || [])
        expect(values).toEqual([...new Set(values)])
      }
      expect(after.every(({ name, email, phone }) => name && email && phone)).toBe(true)
    }),
    { seed: 3, numRuns: 1000 },
  )
})
