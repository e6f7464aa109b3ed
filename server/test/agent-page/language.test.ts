import { READY_REASONS } from "@field-agency/core"
import { expect, test } from "vitest"

import { CATALOGUE } from "../../src/shared/languages"
import { pdf, person } from "../support/samples"
import { useServer } from "../support/server"
import { activeAgent, invitedAgent, newAgency, publishedProgram } from "../support/story"
import { newVisitor, visitAs } from "../support/visitor"

const world = useServer()
const { en, hi } = CATALOGUE
const SWITCH = "/agent/language"
const languageOf = ({ markup }) => markup.match(/<html lang="(\w+)"/)[1]

test("the switch returns to the page, moves no version, and is remembered for other phones and for messages", async () => {
  world.setTime("2027-01-10T09:00:00Z")
  const manager = await newAgency(world.url)
  const [asha, ben] = [await activeAgent(manager, "Asha Rao"), await activeAgent(manager)]
  const { version } = await manager.agents.get({ id: asha.id })
  const phone = await visitAs(asha)

  const page = await phone.send(SWITCH, { language: "hi", back: "/agent/documents" })
  expect([page.path, languageOf(page)]).toEqual(["/agent/documents", "hi"])
  expect(languageOf(await (await visitAs(asha)).open("/agent"))).toBe("hi")
  expect((await manager.agents.get({ id: asha.id })).version).toBe(version)

  const { id } = await publishedProgram(manager, ["A"], { title: "Safety" })
  await manager.assignments.create({
    programId: id,
    agentIds: [asha.id, ben.id],
    dueDate: "2027-03-01",
  })
  const mail = (await world.mailTo(asha.email)).at(-1)
  expect(mail.subject).toBe("नया कोर्स: Safety")
  expect(mail.text).toContain("1 मार्च 2027")
  expect(mail.text.replace(/Asha Rao|Safety|http\S+/g, "")).not.toMatch(/[a-z]/i)
  expect((await world.mailTo(ben.email)).at(-1).subject).toBe("New program: Safety")
  expect(languageOf(await phone.post("/agent/sign-out"))).toBe("hi")
})

test("the agency's language holds for agents who have not chosen, and never for managers", async () => {
  const manager = await newAgency(world.url)
  expect(await manager.agency.update({ language: "hi" })).toMatchObject({ language: "hi" })
  const { id, email } = await manager.agents.create(person())
  const [{ code, subject }] = await world.mailTo(email)
  expect(subject).toBe(hi.notices.invitation("North Team").title)

  const headers = { "accept-language": "en-IN,en;q=0.9" }
  expect(languageOf(await newVisitor(world.url).open(`/agent?code=${code}`, { headers }))).toBe(
    "hi",
  )
  const phone = await visitAs({ url: world.url, id, code })
  expect(languageOf(await phone.open("/agent/nowhere"))).toBe("hi")
  expect(languageOf(await phone.send(SWITCH, { language: "en" }))).toBe("en")

  const colleague = person("Noor")
  await manager.members.create({ name: colleague.name, email: colleague.email })
  expect((await world.mailTo(colleague.email))[0].text).toMatch(/^Hello,/)
})

test.each([
  ["hi-IN,hi;q=0.9,en;q=0.8", "hi"],
  ["mr-IN, en;q=0.5, HI;q=0.8", "hi"],
  ["en-IN,en;q=0.9,hi;q=0.6", "en"],
  ["hi;q=0,sw", "en"],
  ["hil,;;q=,*", "en"],
])("a browser that asks for %s reads %s", async (asked, language) => {
  const page = await newVisitor(world.url).open("/agent", { headers: { "accept-language": asked } })
  expect(languageOf(page)).toBe(language)
})

test("a Hindi browser sets the messages of an agent who has not chosen, and overrules no choice", async () => {
  const agent = await invitedAgent(await newAgency(world.url))
  const signIn = () =>
    newVisitor(world.url).post("/agent/session", { code: agent.code }, { "accept-language": "hi" })
  await signIn()
  const phone = await visitAs(agent)
  expect(languageOf(await phone.open("/agent"))).toBe("hi")
  await phone.send(SWITCH, { language: "en" })
  expect(languageOf(await signIn())).toBe("en")
})

test("a choice on the link's page becomes that agent's, and no other's on the same phone", async () => {
  const manager = await newAgency(world.url)
  const [asha, ben] = [await invitedAgent(manager), await invitedAgent(manager)]
  const phone = newVisitor(world.url)
  await visitAs(ben, phone)
  const back = `/agent?code=${asha.code}`
  expect((await phone.open(back)).markup).toContain(`action="${SWITCH}"`)
  const page = await phone.post(SWITCH, { language: "hi", back })
  expect([page.path, languageOf(page)]).toEqual([back, "hi"])

  const { headers } = await fetch(`${world.url}/agent/session`, {
    method: "POST",
    body: new URLSearchParams({ code: asha.code }),
    headers: { cookie: phone.cookie },
    redirect: "manual",
  })
  expect(headers.getSetCookie()).toContainEqual(expect.stringMatching(/^language=; Max-Age=0/))
  expect(languageOf(await (await visitAs(asha)).open("/agent"))).toBe("hi")
  expect(languageOf(await (await visitAs(ben)).open("/agent"))).toBe("en")
})

test("the switch takes only our languages, and leads only to the agent's pages", async () => {
  const phone = newVisitor(world.url)
  expect((await phone.post(SWITCH, { language: "xx" })).status).toBe(422)
  for (const back of ["/app/", "/agents", "/agent/../app/", "http://[", ""])
    expect((await phone.post(SWITCH, { language: "hi", back })).path).toBe("/agent")
})

test("the starter checklist, its refusals and a ready-made reason hold no English", async () => {
  const manager = await newAgency(world.url, { name: "उत्तर टीम", language: "hi" })
  await manager.checklist.addStarter()
  const agent = await invitedAgent(manager, "आशा राव")
  const phone = await visitAs(agent)
  const expectHindi = ({ text }, said) => {
    expect(text).toContain(said)
    expect(text.replace(/English|PDF|Word|PowerPoint|Excel|MP4|MOV|&\w+;/g, "")).not.toMatch(
      /[a-z]/i,
    )
  }

  const kind = "national_id"
  expectHindi(await phone.upload({ kind }), hi.errors.chooseFile)
  expectHindi(await phone.upload({ kind, file: new File([], "a.pdf") }), hi.refusals.fileEmpty)
  expectHindi(await phone.upload({ kind, file: new File(["text"], "a.txt") }), hi.refusals.fileType)
  expectHindi(
    await phone.upload({ kind: "licence", file: pdf() }),
    "लाइसेंस या परमिट की वैधता की तारीख भरें।",
  )
  expectHindi(
    await phone.upload({ kind: "licence", expiresOn: "कल", file: pdf() }),
    hi.refusals.noDate,
  )
  expectHindi(
    await phone.upload({ kind: "account_number", intent: "answer", value: " " }),
    hi.refusals.noAnswer,
  )
  expectHindi(await phone.send("/agent/documents/submit"), "सरकारी पहचान पत्र अभी बाकी है।")
  expectHindi(await phone.post("/agent/documents"), hi.errors.otherAgent)

  await phone.upload({ kind, file: pdf() })
  const { id } = agent
  const [{ id: documentId, label }] = (await manager.documents.list({ id })).items
  expect(label).toBe(en.stock.nationalId)
  await manager.documents.review({
    id,
    documentId,
    decision: "sent_back",
    reason: READY_REASONS.file.blurry,
  })
  expectHindi(await phone.open("/agent/documents"), hi.stock.blurry)
  expect((await world.mailTo(agent.email)).at(-1).text).toContain(
    `${hi.stock.nationalId} लौटाने की वजह: ${hi.stock.blurry}`,
  )
})
