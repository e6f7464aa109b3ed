import { LIMITS } from "@field-agency/core"
import { expect, test } from "vitest"

import { pdf } from "../support/samples"
import { useServer } from "../support/server"
import { invitedAgent, newAgency, sendDocument, submittedAgent } from "../support/story"
import { activeContent, HOSTILE, visitAs } from "../support/visitor"

const world = useServer()
const SUBMIT = "/agent/documents/submit"
const canSubmit = ({ markup }) => markup.includes(`action="${SUBMIT}`)

test("an agent works through the checklist, replaces what is sent back, and later renews", async () => {
  world.setTime("2027-01-10T09:00:00Z")
  const manager = await newAgency(world.url)
  await manager.checklist.create({ kind: "id", label: "National ID" })
  await manager.checklist.create({ kind: "permit", label: "Permit", expires: true })
  const agent = await invitedAgent(manager)
  const { id } = agent
  const visitor = await visitAs(agent)

  let page = await visitor.upload({ kind: "id", file: pdf("private-name.pdf") })
  expect([canSubmit(page), page.text]).toEqual([
    false,
    expect.stringContaining("Still needed: Permit"),
  ])
  page = await visitor.upload({ kind: "permit", file: pdf() })
  expect(page.text).toContain("Enter the date on which Permit expires.")
  page = await visitor.upload({ kind: "permit", expiresOn: "2027-03-01", file: pdf() })
  expect(canSubmit(page)).toBe(true)
  for (let taps = 0; taps < 2; taps++) {
    page = await visitor.send(SUBMIT)
    expect([page.status, page.text]).toEqual([200, expect.stringContaining("has your documents")])
  }

  const [first] = (await manager.documents.list({ id })).items
  expect(page.markup).not.toMatch(new RegExp(`${first.fileKey}|private-name`))
  await manager.documents.review({
    id,
    documentId: first.id,
    decision: "sent_back",
    reason: "Blurred",
  })
  page = await visitor.open("/agent/documents")
  expect([canSubmit(page), page.text]).toEqual([
    false,
    expect.stringContaining("Sent back Blurred"),
  ])
  expect((await visitor.send(SUBMIT)).status).toBe(409)
  await visitor.upload({ kind: "id", file: pdf() })
  await visitor.send(SUBMIT)
  await manager.agents.approve({ id })
  expect(await visitor.open("/agent")).toMatchObject({
    path: "/agent/to-do",
    text: expect.stringContaining("You are approved"),
  })

  world.advance({ days: 30 })
  expect((await visitor.open("/agent/documents")).text).toContain(
    "Expires on 1 March 2027. Add the new one.",
  )
  page = await visitor.upload({ kind: "permit", expiresOn: "2028-03-01", file: pdf() })
  expect(page.text).toContain("Waiting for review · expires 1 March 2028")
  expect((await manager.dashboard.get()).nextToReview).toBe(id)
})

test("with no checklist the agent names the document, and a refusal keeps what they typed", async () => {
  const agent = await invitedAgent(await newAgency(world.url))
  const visitor = await visitAs(agent)
  const typed = { kind: "पैन कार्ड", expiresOn: "2031-05-06" }
  const intent = "new"
  for (const [file, status, cause] of [
    [new File(["<html>"], "id.pdf"), 415, "not accepted"],
    [new File([], ""), 422, "Choose a photo or a file"],
  ]) {
    const page = await visitor.upload({ ...typed, intent, file })
    expect([page.status, page.text]).toEqual([status, expect.stringContaining(cause)])
    for (const value of Object.values(typed)) expect(page.markup).toContain(`value="${value}"`)
  }
  expect((await visitor.upload({ kind: " ", intent, file: pdf() })).text).toContain("Say what kind")
  expect(canSubmit(await visitor.upload({ ...typed, intent, file: pdf() }))).toBe(true)
  expect((await agent.companion.me()).documents).toMatchObject([typed])
})

test("with no checklist, a second file under one name never replaces the first unasked", async () => {
  const agent = await invitedAgent(await newAgency(world.url))
  const visitor = await visitAs(agent)
  const documents = async () => (await agent.companion.me()).documents
  await visitor.upload({ kind: "National ID", intent: "new", file: pdf() })
  const before = await documents()
  for (const intent of ["new", "add"]) {
    const page = await visitor.upload({ kind: "national-id", intent, file: pdf() })
    expect([page.status, page.text]).toEqual([
      409,
      expect.stringContaining("You already have a document called National ID."),
    ])
  }
  expect(await documents()).toEqual(before)

  await visitor.upload({ kind: "National ID", intent: "replace", file: pdf() })
  expect((await documents()).map(({ id }) => id === before[0].id)).toEqual([false])
})

test("a document takes pages up to the limit, each once, and can be started again", async () => {
  const manager = await newAgency(world.url)
  await manager.checklist.create({ kind: "id", label: "National ID", expires: true })
  const agent = await invitedAgent(manager)
  const visitor = await visitAs(agent)
  const front = { kind: "id", expiresOn: "2099-01-31", file: pdf() }
  const back = { kind: "id", intent: "append", file: pdf() }
  await visitor.upload(front)
  const documentId = crypto.randomUUID()
  await visitor.upload({ ...back, documentId })
  let page = await visitor.upload({ ...back, documentId })
  expect(page.text).toContain("Added · 2 pages · expires 31 January 2099")
  expect(page.text).toContain("Add another page")

  page = await visitor.postForm(Array(LIMITS.pagesPerDocument - 1).fill(back))
  expect(page.text).toContain(`at most ${LIMITS.pagesPerDocument} pages`)
  expect(page.text).not.toContain("Add another page")
  await visitor.upload({ ...front, intent: "replace" })
  expect((await agent.companion.me()).documents).toMatchObject([{ pageCount: 1 }])
})

test("an optional document that was sent back can be withdrawn, and a required one cannot", async () => {
  const manager = await newAgency(world.url)
  await manager.checklist.create({ kind: "id", label: "National ID" })
  await manager.checklist.create({ kind: "cv", label: "CV", required: false })
  const agent = await invitedAgent(manager)
  const visitor = await visitAs(agent)
  const [required, optional] = [await sendDocument(agent, "id"), await sendDocument(agent, "cv")]
  const withdrawal = ({ kind, id }) => ({ kind, intent: "withdraw", documentId: id })
  const sentBack = { documentId: optional.id, decision: "sent_back", reason: "Not yours" }
  await manager.documents.review({ id: agent.id, ...sentBack })

  let page = await visitor.postForm([withdrawal(optional)])
  expect(page.markup.match(/aria-label="Withdraw.*?"/g)).toEqual(['aria-label="Withdraw CV"'])
  for (let taps = 0; taps < 2; taps++) {
    page = await visitor.upload(withdrawal(optional))
    expect([page.status, page.text]).toEqual([200, expect.stringContaining("CV Optional")])
  }
  expect(page.text).toContain("Ready to submit")
  expect((await visitor.upload(withdrawal(required))).text).toContain("can only be replaced")
})

test("an agent who has submitted is asked for an entry or an expiry date that came later", async () => {
  const manager = await newAgency(world.url)
  const entry = await manager.checklist.create({ kind: "national_id", label: "National ID" })
  const agent = await submittedAgent(manager)
  const visitor = await visitAs(agent)
  await manager.checklist.update({ id: entry.id, expires: true })
  await manager.checklist.create({ kind: "kin", label: "Next of kin", type: "text" })

  let page = await visitor.open("/agent/documents")
  expect(page.text).toMatch(
    /Something more is needed.*Its expiry date is needed.*Next of kin Needed now.*2 things/,
  )
  expect(page.text).not.toContain("Waiting for review")
  const [{ id: documentId }] = (await agent.companion.me()).documents
  for (let taps = 0; taps < 2; taps++) {
    const date = { kind: "national_id", intent: "date", expiresOn: "2099-01-31", documentId }
    page = await visitor.upload(date)
    expect([page.status, page.text]).toEqual([200, expect.stringContaining("needed: Next of kin")])
  }
  page = await visitor.upload({ kind: "kin", intent: "answer", value: "Amina" })
  expect(page.text).toContain("has your documents")
  expect((await manager.agents.approve({ id: agent.id })).status).toBe("active")
})

test("a form that is cut off inside a file is refused, and adds nothing", async () => {
  const agent = await invitedAgent(await newAgency(world.url))
  const visitor = await visitAs(agent)
  const part = (name) => `--cut\r\nContent-Disposition: form-data; name=${name}\r\n\r\n`
  const page = await visitor.open(`/agent/documents?as=${agent.id}`, {
    method: "POST",
    headers: { "content-type": "multipart/form-data; boundary=cut" },
    body: `${part('"kind"')}id\r\n${part('"file"; filename="id.pdf"')}%PDF-1.4`,
  })
  expect([page.status, page.text]).toEqual([400, expect.stringContaining("cut off")])
  expect((await agent.companion.me()).documents).toEqual([])
})

test("a rejected agent reads the reason and submits again, and all that people typed stays text", async () => {
  const manager = await newAgency(world.url, { name: HOSTILE })
  await manager.checklist.create({ kind: HOSTILE, label: HOSTILE, required: false })
  const agent = await submittedAgent(manager, HOSTILE)
  await manager.agents.reject({ id: agent.id, reason: `No route. ${HOSTILE}` })
  const visitor = await visitAs(agent)

  const page = await visitor.open("/agent/documents")
  expect(page.text).toMatch(/Not approved.*No route\. &quot;&gt;&lt;script&gt;/)
  const others = [
    await visitor.open(`/agent?code=${agent.code}`),
    await visitor.upload({ kind: HOSTILE, expiresOn: HOSTILE, file: pdf() }),
  ]
  for (const { markup } of [page, ...others]) {
    expect(activeContent(markup)).toEqual([])
    expect(markup).not.toContain("<script>alert")
  }
  await visitor.send(SUBMIT)
  expect((await agent.companion.me()).status).toBe("documents_submitted")
})

test.each([
  ["national_id", "National ID"],
  ["e-Citizen_form", "e-Citizen_form"],
  ["0b9f6c1e-3d52-4a7b-9c10-5e8f2a4d6b71", "Document"],
])("off the checklist, the kind %j reads %j on the page and in mail", async (kind, label) => {
  const manager = await newAgency(world.url)
  const agent = await invitedAgent(manager)
  const { id } = agent
  const page = await (await visitAs(agent)).upload({ kind, file: pdf() })
  expect(page.markup).toContain(`<h2>${label}</h2>`)

  const [{ id: documentId }] = (await manager.documents.list({ id })).items
  await manager.documents.review({ id, documentId, decision: "sent_back", reason: "Blurred" })
  expect((await world.mailTo(agent.email)).at(-1).text).toContain(`${label} was sent back`)
  expect((await manager.agents.history({ id })).items[0].subject).toBe(label)
})
