import { createHash } from "node:crypto"
import { gzipSync } from "node:zlib"
import { beforeEach, expect, test } from "vitest"

import { pdf } from "../support/samples"
import { useServer } from "../support/server"
import {
  activeAgent,
  assignTo,
  batchFor,
  invitedAgent,
  newAgency,
  publishedProgram,
  submittedAgent,
  targetFor,
} from "../support/story"
import { activeContent, HOSTILE, visitAs } from "../support/visitor"
import { sheetsFile } from "../support/workbook"

const world = useServer()
beforeEach(() => world.setTime("2027-03-10T06:00:00Z"))

async function atWork(agency = {}) {
  const manager = await newAgency(world.url, agency)
  const agent = await activeAgent(manager)
  const visitor = await visitAs(agent)
  return {
    manager,
    agent,
    visitor,
    read: async (path) => (await visitor.open(`/agent${path}`)).text,
    task: (fields) =>
      manager.tasks.create({ title: "Visit shops", shares: [{ agentId: agent.id }], ...fields }),
    meeting: (fields) =>
      manager.meetings.create({
        title: "Briefing",
        purpose: "briefing",
        startAt: "2027-03-10T11:00:00Z",
        durationMin: 30,
        joinUrl: "https://meet.example.com/launch",
        agentIds: [agent.id],
        ...fields,
      }),
    link: (fields) =>
      manager.toolkit.create({
        title: "Rates",
        kind: "link",
        url: "https://example.com/",
        ...fields,
      }),
  }
}

const rowTitles = ({ markup }) =>
  [...markup.matchAll(/<b dir="auto">(.*?)</g)].map(([, one]) => one)

test("the page opens on all that waits, the most pressing first, and on nothing that does not", async () => {
  const { manager, agent, visitor, read, task, meeting } = await atWork()
  expect(await read("")).toContain("You are up to date")

  await task({ title: "Undated" })
  await task({ title: "Overdue", dueDate: "2027-03-01" })
  await targetFor(manager, agent)
  await meeting({ title: "Next week", startAt: "2027-03-17T11:00:00Z" })
  await meeting({ title: "Today" })
  await assignTo(manager, await publishedProgram(manager), agent, "2027-03-12")
  await manager.checklist.create({ kind: "permit", label: "Permit" })

  await manager.meetings.cancel({ id: (await meeting()).id })
  await manager.tasks.report({ id: (await task()).shares[0].id, status: "done" })
  await targetFor(manager, agent, { periodStart: "2027-04-01", periodEnd: "2027-04-30" })
  await targetFor(manager, agent, { periodStart: "2027-01-01", periodEnd: "2027-01-31" })
  const archived = await publishedProgram(manager)
  await assignTo(manager, archived, agent)
  await manager.programs.archive({ id: archived.id })

  const page = await visitor.open("/agent")
  expect(page.text).toContain("7 things to do")
  expect(rowTitles(page)).toEqual([
    "A document or a detail is needed",
    "Today",
    "Overdue",
    "Selling well",
    "Next week",
    "SIM cards",
    "Undated",
  ])
})

test("a result goes in with evidence, comes back with a reason, and is approved", async () => {
  const { manager, agent, visitor, read } = await atWork()
  const { id, targetId } = await targetFor(manager, agent)
  const path = `/targets/${targetId}`
  const submit = (fields) => visitor.postForm([{ kind: "result", ...fields }], `/agent${path}`)
  const stored = () => manager.targetAssignments.get({ id })

  for (const value of ["", "-4", "many", "9".repeat(30)])
    expect(await submit({ value })).toMatchObject({
      status: 422,
      text: expect.stringContaining("Enter a number"),
    })
  const badFile = await submit({ value: "80", file: new File(["MZ"], "log.exe") })
  expect(badFile).toMatchObject({ status: 415, markup: expect.stringContaining('value="80"') })
  expect((await stored()).status).toBe("assigned")

  expect((await submit({ value: "1,200.5", file: pdf() })).text).toContain("Waiting for review")
  const { evidenceKey, achievedValue } = await stored()
  expect([achievedValue, evidenceKey]).toEqual([1200.5, expect.any(String)])
  expect(await read("")).toContain("You are up to date")

  await manager.targetAssignments.reject({ id, note: "Count again" })
  expect(await read("")).toContain("SIM cards Target: 100 sales Sent back")
  expect(await read(path)).toContain("From your manager: Count again")
  expect((await submit({ value: "१२०" })).markup).not.toContain(evidenceKey)
  expect(await stored()).toMatchObject({ achievedValue: 120, evidenceKey })

  await manager.targetAssignments.record({ id, achievedValue: 110 })
  await manager.targetAssignments.approve({ id })
  expect(await read(path)).toContain("Approved 110% 110 of 100 sales Mara Owner entered this")
  expect(await submit({ value: "130" })).toMatchObject({
    status: 409,
    text: expect.stringContaining("already approved"),
  })
})

test("a task is reported by its count, or by its status where nothing is counted", async () => {
  const { manager, visitor, task } = await atWork()
  const [counted, plain] = [await task({ totalQty: 20 }), await task()]
  const report = async ({ id }, fields) => {
    const { status } = await visitor.send(`/agent/tasks/${id}`, fields)
    const saved = await manager.tasks.get({ id })
    return [status, saved.status, saved.doneQty]
  }
  expect(await report(counted, { value: "5" })).toEqual([200, "in_progress", 5])
  for (const fields of [{ value: "21" }, { value: "2.5" }, { value: "" }, { status: "done" }])
    expect(await report(counted, fields)).toEqual([422, "in_progress", 5])
  expect(await report(counted, { value: "20" })).toEqual([200, "done", 20])
  expect(await report(plain, { value: "3" })).toEqual([422, "open", 0])
  for (const status of ["in_progress", "done", "open"])
    expect(await report(plain, { status })).toEqual([200, status, 0])
})

test("a meeting shows its time, and its link until it ends or is cancelled", async () => {
  const { manager, visitor, meeting } = await atWork()
  const [held, cancelled] = [await meeting(), await meeting()]
  const open = ({ id }) => visitor.open(`/agent/meetings/${id}`)
  const canJoin = async (one) => (await open(one)).markup.includes(`href="${one.joinUrl}"`)
  expect((await open(held)).text).toContain("10 March 2027 at 14:00 (Africa/Nairobi time)")
  const early = await meeting({ startAt: "2027-03-11T06:30:00Z" })
  for (const page of [await open(early), await visitor.open("/agent/meetings")])
    expect(page.text).toContain("11 March 2027 at 09:30")
  await manager.meetings.cancel({ id: cancelled.id })
  world.setTime("2027-03-10T11:29:00Z")
  expect([await canJoin(held), await canJoin(cancelled)]).toEqual([true, false])
  world.advance({ minutes: 1 })
  expect(await canJoin(held)).toBe(false)
})

test("a workbook in the toolkit opens as its first rows, above which it can be downloaded", async () => {
  const { manager, visitor, read } = await atWork()
  const file = await sheetsFile({
    Motor: [
      ["Plan", "Rate"],
      ["<b>Gold</b>", 12],
    ],
  })
  const { fileKey } = await manager.files.upload({ file })
  const item = await manager.toolkit.create({ title: "Rates", kind: "document", fileKey })
  await world.server.jobs.filePages.runNow()
  expect(await read(`/toolkit/items/${item.id}`)).toMatch(
    /a preview.*Motor Plan Rate .*b.*Gold.* 12/,
  )
  expect((await visitor.open(`/agent/files/${fileKey}`)).status).toBe(200)
  expect((await manager.toolkit.get(item)).viewCount).toBe(1)

  await manager.files.remove({ key: fileKey })
  expect((await visitor.open(`/agent/toolkit/items/${item.id}`)).location).toContain(fileKey)
})

test("the toolkit opens by folder and counts views, and help answers what is marked", async () => {
  const { manager, visitor, read, link } = await atWork()
  const folder = await manager.folders.create({ name: "Guides" })
  const inner = await manager.folders.create({ name: "Lamps", parentId: folder.id })
  const item = await link({ folderId: folder.id })
  expect(await read("/toolkit")).toMatch(/Guides $/)
  expect(await read(`/toolkit/folders/${folder.id}`)).toMatch(/Lamps Rates Link $/)
  expect(await read(`/toolkit/folders/${inner.id}`)).toContain("Nothing is here yet")
  const itemPath = `/agent/toolkit/items/${item.id}`
  await visitor.open(itemPath, { method: "HEAD" })
  expect((await visitor.open(itemPath)).location).toBe(item.url)
  expect((await manager.toolkit.get(item)).viewCount).toBe(1)

  const entry = { question: "When is pay day?", answer: "The 5th.", toolkitItemIds: [item.id] }
  const marked = await manager.faq.create({ ...entry, keywords: ["वेतन"], forAgents: true })
  const hidden = await manager.faq.create({
    question: "Margin?",
    answer: "9%",
    keywords: ["margin"],
  })
  expect(rowTitles(await visitor.open("/agent/help"))).toEqual([entry.question])
  expect(await read("/help?q=मेरा वेतन")).toContain("The 5th. Rates")
  for (const q of ["margin", "%00", "x".repeat(5000)])
    expect(await read(`/help?q=${q}`)).toContain("There is no answer to that")
  expect((await visitor.open(`/agent/help/${hidden.id}`)).status).toBe(404)

  const recruit = await invitedAgent(manager)
  expect((await recruit.companion.folders()).items).toEqual([])
  const early = await visitAs(recruit)
  for (const path of ["/agent/toolkit", itemPath, "/agent/help", `/agent/help/${marked.id}`])
    for (const method of ["GET", "HEAD"])
      expect(await early.open(path, { method }), path).toMatchObject({
        status: 403,
        location: null,
      })
})

test("another agent's target, task and meeting are not there", async () => {
  const { manager, agent, task, meeting } = await atWork()
  const target = `/agent/targets/${(await targetFor(manager, agent)).targetId}`
  const share = `/agent/tasks/${(await task()).id}`
  const other = await visitAs(await activeAgent(manager))
  for (const page of [
    await other.open(target),
    await other.postForm([{ kind: "result", value: "1" }], target),
    await other.open(share),
    await other.send(share, { status: "done" }),
    await other.open(`/agent/meetings/${(await meeting()).id}`),
  ])
    expect(page).toMatchObject({ status: 404, text: expect.stringContaining("North Team") })
})

/** Every page that links lead to from the first, as a browser with no script would fetch them. */
async function crawl(visitor) {
  const pages = []
  const paths = new Set(["/agent"])
  for (const path of paths) {
    const page = await visitor.open(path)
    if (page.location) continue
    pages.push(page)
    for (const [, href] of page.markup.matchAll(/<a[^>]* href="(\/agent[^"]*)"/g)) paths.add(href)
  }
  return pages
}

async function giveOneOfEach({ manager, agent, task, meeting, link }, title, text) {
  const [name, short] = [title, title.slice(0, 50)]
  const { id } = await targetFor(manager, agent, { product: name, unit: short })
  await agent.companion.submitTarget({ id, achievedValue: 1 })
  await manager.targetAssignments.reject({ id, note: text.slice(0, 1000) })
  await task({ title, description: text.slice(0, 2000), totalQty: 5 })
  await meeting({ title })
  await assignTo(
    manager,
    await publishedProgram(manager, [{ title, body: text }], { title }),
    agent,
  )
  await manager.folders.create({ name })
  const toolkitItemIds = [(await link({ title })).id]
  await manager.faq.create({ question: title, answer: text, toolkitItemIds, forAgents: true })
}

test("every page names the agency, keeps typed text as text, and shows no pay", async () => {
  const work = await atWork()
  await giveOneOfEach(work, HOSTILE, HOSTILE)
  const batch = await batchFor(work.manager, [[work.agent, 7_654_300]], {
    amountReceived: 7_654_300,
  })
  await work.manager.payouts.finalise({ id: batch.id })
  const pages = await crawl(work.visitor)
  expect(pages.length).toBeGreaterThan(12)
  for (const { path, status, text, markup } of pages) {
    expect([status, activeContent(markup)], path).toEqual([200, []])
    expect(text, path).toContain("North Team")
    expect(text, path).not.toMatch(/76,?543/)
  }
  const manifest = JSON.parse((await work.visitor.open("/agent/manifest.json")).markup)
  expect(manifest).toMatchObject({ name: "North Team", start_url: "/agent" })
})

test("in Hindi, no page holds a word of English", async () => {
  const work = await atWork({ language: "hi" })
  const { manager, agent, visitor } = work
  await giveOneOfEach(work, "शीर्षक", "विवरण")
  await manager.checklist.addStarter()
  const program = await publishedProgram(manager, [{ title: "पाठ", body: "विवरण" }], {
    title: "सुरक्षा",
  })
  await assignTo(manager, program, agent, "2027-03-12")

  const notOurs = new RegExp(`North Team|${agent.name}|English|https\\S+|&\\w+;`, "g")
  const pages = await crawl(visitor)
  expect(pages.length).toBeGreaterThan(12)
  for (const { path, text, markup } of pages) {
    const hidden = markup.match(/(?<=(aria-label|placeholder|alt)=")[^"]*|(?<=<title>)[^<]*/g)
    expect.soft(`${text} ${hidden}`.replace(notOurs, "").match(/[a-z][a-z ]*/gi), path).toBeNull()
  }
})

/** Devanagari with no pattern in it, which compresses worse than any real text. */
const noise = (seed, length) =>
  [...createHash("shake256", { outputLength: length }).update(seed).digest()]
    .map((byte) => String.fromCharCode(0x915 + (byte % 19)) + (byte % 3 ? "ा" : ""))
    .join("")
    .slice(0, length)

test("with many records of the longest texts, each is reached and each page is under 30 KB", async () => {
  const work = await atWork()
  const count = 25
  for (let at = 0; at < count; at++)
    await giveOneOfEach(work, noise(`title ${at}`, 200), noise(`text ${at}`, 4000))
  const pages = await crawl(work.visitor)
  for (const part of ["targets", "tasks", "meetings", "toolkit/folders", "help"])
    expect(
      pages.filter(({ path }) => path.startsWith(`/agent/${part}/`)),
      part,
    ).toHaveLength(count)
  for (const { path, markup } of pages)
    expect(gzipSync(markup).length, path).toBeLessThan(30 * 1024)
})

test("a rejected agent is asked for nothing but their documents", async () => {
  const manager = await newAgency(world.url)
  const agent = await submittedAgent(manager)
  await targetFor(manager, agent)
  await manager.tasks.create({ title: "Visit shops", shares: [{ agentId: agent.id }] })
  await manager.agents.reject({ id: agent.id, reason: "Too far away" })
  expect(rowTitles(await (await visitAs(agent)).open("/agent/to-do"))).toEqual(["Not approved"])
})
