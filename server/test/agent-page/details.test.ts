import { randomInt } from "node:crypto"
import { gzipSync } from "node:zlib"
import { LIMITS } from "@field-agency/core"
import { expect, test } from "vitest"

import { pdfBytes } from "../support/samples"
import { useServer } from "../support/server"
import { invitedAgent, newAgency, sendDocument } from "../support/story"
import { activeContent, HOSTILE, visitAs } from "../support/visitor"

const world = useServer()
const ACCOUNT = "GB29NWBK60161331926819"
const BANK = { kind: "bank", label: "Bank account", type: "text", private: true }
const BORN = { kind: "born", label: "Date of birth", type: "date" }
const KIN = { kind: "kin", label: "Next of kin", type: "text" }
const CONDUCT = { kind: "conduct", label: "Conduct", type: "agreement", wording: "Be kind." }
const PERMIT = { kind: "permit", label: "Permit", expires: true }

const answer = ({ kind }, value) => ({ kind, intent: "answer", value })
/** The agreement's fieldset, as that page would post it. */
const agreementOn = ({ markup }) => ({
  kind: CONDUCT.kind,
  intent: "agree",
  value: markup.match(/value="agree".*?name="value" value="(.*?)"/s)[1],
})

async function recruitFor(...checklist) {
  const manager = await newAgency(world.url)
  const entries = []
  for (const entry of checklist) entries.push(await manager.checklist.create(entry))
  const agent = await invitedAgent(manager)
  const values = async () => (await agent.companion.me()).details.map((one) => one.answer?.value)
  return { manager, entries, agent, values, visitor: await visitAs(agent) }
}

test("an agent sees the entries of their own groups, with their hints", async () => {
  const { manager, agent, visitor } = await recruitFor({ ...KIN, hint: "A name and a phone." })
  const riders = await manager.groups.create({ name: "Riders", agentIds: [agent.id] })
  const clerks = await manager.groups.create({ name: "Clerks" })
  await manager.checklist.create({ ...PERMIT, hint: "Both sides.", groupIds: [riders.id] })
  await manager.checklist.create({ ...BORN, groupIds: [clerks.id] })

  const { text } = await visitor.open("/agent/documents")
  expect(text).toMatch(/Permit Required Both sides\..*Next of kin Required A name and a phone\./)
  expect(text).not.toContain(BORN.label)
  const refused = await visitor.upload(answer(BORN, "1990-05-06"))
  expect([refused.status, refused.text]).toEqual([422, expect.stringContaining("no longer asks")])
})

test("a form with faults saves the rest, and shows again what it could not save", async () => {
  const photo = { kind: "photo", label: "Photo" }
  const { visitor, values } = await recruitFor(photo, PERMIT, BANK, BORN, KIN, CONDUCT)
  const tooLarge = new File([pdfBytes(), new Uint8Array(LIMITS.documentBytes * 1.1)], "scan.pdf")
  const page = await visitor.postForm([
    { kind: "photo", file: tooLarge, pressed: "1" },
    { kind: "permit", expiresOn: "2099-01-31", file: new File([], "") },
    answer(BANK, ACCOUNT),
    answer(BORN, "1790-05-06"),
    answer(KIN, "Amina Ali"),
    agreementOn(await visitor.open("/agent/documents")),
  ])
  expect(await values()).toEqual(["•••• 6819", undefined, "Amina Ali", undefined])
  expect(page.text).toMatch(/Photo .*too large.* Permit .* Date of birth .*Enter a year.* Next of/)
  expect(page.markup.match(/role="alert"/g)).toHaveLength(2)
  for (const kept of ["2099-01-31", "1790-05-06"]) expect(page.markup).toContain(`value="${kept}"`)
})

test("Submit saves what was typed first, and waits if any of it is refused", async () => {
  const { agent, visitor, values } = await recruitFor({ ...BORN, required: false })
  await sendDocument(agent)
  const submitWith = async (day) => {
    await visitor.postForm([answer(BORN, day)], "/agent/documents/submit")
    return [(await agent.companion.me()).status, ...(await values())]
  }
  expect(await submitWith("6 May")).toEqual(["invited", undefined])
  expect(await submitWith("1990-05-06")).toEqual(["documents_submitted", "1990-05-06"])
  expect((await visitor.open("/agent/documents")).text).toContain("6 May 1990")
})

test("Submit is offered once only typing is left, and refuses while a field is empty", async () => {
  const { agent, visitor } = await recruitFor(BORN, KIN, CONDUCT)
  const canSubmit = ({ markup }) => markup.includes("formaction=")
  await sendDocument(agent)
  let page = await visitor.open("/agent/documents")
  expect(canSubmit(page)).toBe(false)
  page = await visitor.upload(agreementOn(page))
  expect([canSubmit(page), page.text]).toEqual([true, expect.stringContaining("last 2 details")])

  const submitWith = (...fieldsets) => visitor.postForm(fieldsets, "/agent/documents/submit")
  page = await submitWith(answer(BORN, "1990-05-06"), answer(KIN, ""))
  expect(page.text).toMatch(/Next of kin is missing\..*6 May 1990.*Fill in Next of kin, then/)
  expect((await submitWith(answer(KIN, "Amina Ali"))).text).toContain("Waiting for review")
})

test("a private answer is in no page or address, whether it is saved or refused", async () => {
  const { manager, entries, agent, visitor } = await recruitFor(BANK, BORN)
  const pages = [
    await visitor.upload(answer(BANK, ACCOUNT.repeat(30))),
    await visitor.upload(answer(BANK, ACCOUNT)),
    await visitor.postForm([answer(BANK, ACCOUNT), answer(BORN, "never")]),
    await visitor.postForm([answer(BANK, ACCOUNT)], "/agent/documents/submit"),
  ]
  expect(pages[0].text).toContain("Type it again.")
  expect(pages[1].text).toContain("Bank account Saved •••• 6819")
  expect(pages[1].markup).toMatch(/<input name="value"[^>]* autocomplete="off"/)

  const { answer: given } = (await agent.companion.me()).details[0]
  const sentBack = { documentId: given.id, decision: "sent_back", reason: `${ACCOUNT} is closed` }
  await manager.documents.review({ id: agent.id, ...sentBack })
  pages.push(await visitor.open("/agent/documents"))
  await manager.checklist.remove({ id: entries[0].id })
  pages.push(await visitor.upload(answer(BANK, ACCOUNT)))

  expect(pages.map(({ status }) => status)).toEqual([422, 200, 422, 409, 200, 422])
  for (const { markup, path, headers } of pages)
    expect(markup + path + [...headers]).not.toContain(ACCOUNT.slice(0, 10))
})

test("a change after approval waits beside the value that counts, and can be taken back", async () => {
  const { manager, agent, visitor } = await recruitFor(BANK)
  await sendDocument(agent)
  await visitor.postForm([answer(BANK, ACCOUNT)], "/agent/documents/submit")
  await manager.agents.approve({ id: agent.id })

  let page = await visitor.upload(answer(BANK, "0112 9876 5432"))
  expect(page.text).toContain("It counts once your manager accepts it.")
  expect(page.text).toContain(
    "Waiting for review •••• 5432 Until this is accepted, •••• 6819 still counts.",
  )
  const { id: documentId } = (await agent.companion.me()).details[0].answer
  page = await visitor.upload({ kind: "bank", intent: "withdraw", documentId })
  expect(page.text).toMatch(/in order.*Bank account Accepted •••• 6819 Change/)
})

test("an agent agrees only to the wording that they were shown", async () => {
  world.setTime("2027-01-10T22:00:00Z")
  const { manager, entries, visitor, values } = await recruitFor(CONDUCT)
  const reword = (wording) => manager.checklist.update({ id: entries[0].id, wording })
  const shown = await visitor.open("/agent/documents")
  await reword("Be kind.\nBe early.")

  let page = await visitor.upload(agreementOn(shown))
  expect([page.status, page.text]).toEqual([409, expect.stringMatching(/Be early.*has changed/)])
  page = await visitor.upload(agreementOn(page))
  expect(page.text).toContain("Agreed on 11 January 2027")
  expect(await values()).toEqual(["Be kind.\nBe early."])

  await reword("Be late.")
  expect((await visitor.open("/agent/documents")).text).toMatch(
    /Be early\..*Read the new wording Be late\./,
  )
})

test("hints, wording and answers stay text", async () => {
  const hostile = { label: HOSTILE, hint: HOSTILE }
  const { visitor } = await recruitFor(
    { ...KIN, ...hostile },
    { ...CONDUCT, hint: HOSTILE, wording: HOSTILE },
  )
  const pages = [
    await visitor.upload(answer(KIN, HOSTILE)),
    await visitor.upload(answer(KIN, HOSTILE.repeat(10))),
  ]
  expect(pages.map(({ status }) => status)).toEqual([200, 422])
  for (const { markup } of pages) expect(activeContent(markup)).toEqual([])
})

test("the longest checklist, with the longest agreement in Hindi, is sent in under 30 KB", async () => {
  // Letters in no order compress worse than any real text.
  const letters = Array.from({ length: LIMITS.agreementLength }, () => 0x915 + randomInt(36))
  const wording = String.fromCharCode(...letters)
  const others = Array.from({ length: LIMITS.documentKinds - 1 }, (_, at) => ({
    ...(at % 2 ? PERMIT : BANK),
    kind: `entry_${at}`,
    label: `Entry ${at}`,
  }))
  const { visitor, values } = await recruitFor({ ...CONDUCT, wording }, ...others)
  const page = await visitor.open("/agent/documents")
  expect(gzipSync(page.markup).length).toBeLessThan(30 * 1024)
  await visitor.upload(agreementOn(page))
  expect((await values())[0]).toBe(wording)
})

test("a request and its note are on the page until they are met, and do not come back", async () => {
  const optional = [PERMIT, KIN].map((entry) => ({ ...entry, required: false }))
  const { manager, agent, visitor } = await recruitFor(...optional)
  await sendDocument(agent)
  await agent.companion.submit()
  await manager.agents.approve({ id: agent.id })
  await manager.documents.request({ id: agent.id, kinds: ["permit"], note: "By Monday" })
  await manager.documents.request({ id: agent.id, kinds: ["permit"], note: "By Friday" })
  await manager.documents.requestMany({ agentIds: [agent.id], kinds: ["kin"], note: HOSTILE })

  let page = await visitor.open("/agent/documents")
  expect(page.text).toMatch(
    /needs your attention.*manager: By Friday.*Permit Your manager has asked.*kin Your manager/,
  )
  expect([page.text.includes("Monday"), activeContent(page.markup)]).toEqual([false, []])

  world.advance({ minutes: 1 })
  const permit = await sendDocument(agent, "permit", { expiresOn: "2099-01-31" })
  expect(await agent.companion.me()).toMatchObject({
    checklist: [{ requested: false }],
    details: [{ requested: true }],
    requestNotes: [HOSTILE.trim()],
  })
  await visitor.upload(answer(KIN, "Amina Ali"))
  const sentBack = { documentId: permit.id, decision: "sent_back", reason: "Blurry" }
  await manager.documents.review({ id: agent.id, ...sentBack })
  page = await visitor.open("/agent/documents")
  expect(page.text).toContain("Blurry")
  expect(page.text).not.toContain("From your manager")
})

test("with no checklist, a request's note is on the page until any document comes", async () => {
  const { manager, agent, visitor } = await recruitFor()
  await manager.documents.request({ id: agent.id, note: "Any ID will do" })
  expect((await visitor.open("/agent/documents")).text).toContain(
    "From your manager: Any ID will do",
  )
  await sendDocument(agent)
  expect((await agent.companion.me()).requestNotes).toEqual([])
})
