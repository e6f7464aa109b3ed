import { gzipSync } from "node:zlib"
import { expect, test } from "vitest"

import { pdf, pdfBytes } from "../support/samples"
import { useServer } from "../support/server"
import { activeAgent, assignTo, newAgency, publishedProgram } from "../support/story"
import { activeContent, HOSTILE, visitAs } from "../support/visitor"

const world = useServer()

async function learning(modules, fields = {}, manager = undefined) {
  manager ??= await newAgency(world.url)
  const agent = await activeAgent(manager)
  const program = await publishedProgram(manager, modules, fields)
  const { id } = await assignTo(manager, program, agent, "2020-03-01")
  const overview = `/agent/programs/${id}`
  const lessons = program.modules.map((module) => `${overview}/modules/${module.id}`)
  return { manager, program, id, overview, lessons, visitor: await visitAs(agent) }
}

const question = (text) => ({
  text,
  kind: "single",
  options: [true, false].map((correct) => ({ text, correct })),
})

test("modules taken in order unlock one by one, and the page resumes at the next", async () => {
  const { visitor, overview, lessons } = await learning(["A", "B", "C"], { sequential: true })
  expect((await visitor.open("/agent/programs")).text).toContain(
    "Overdue · was due 1 March 2020 0%",
  )
  expect((await visitor.open(lessons[1])).path).toBe(overview)
  expect((await visitor.send(lessons[1])).text).toContain("0 of 3 done")

  expect((await visitor.send(lessons[0])).text).toContain("Module 2 of 3")
  const { markup } = await visitor.open(overview)
  expect(markup).toContain(`href="${lessons[1]}">Continue`)
  expect(markup).not.toContain(lessons[2])
  await visitor.send(lessons[1])
  expect((await visitor.send(lessons[2])).text).toMatch(/You have completed this program.*100%/)
})

test("opening an attachment counts one view and leads to the file or the link", async () => {
  const manager = await newAgency(world.url)
  const { fileKey } = await manager.files.upload({ file: pdf() })
  const items = [
    await manager.toolkit.create({ title: "Prices", kind: "pdf", fileKey }),
    await manager.toolkit.create({ title: "Map", kind: "link", url: "https://example.com/café" }),
  ]
  const modules = items.map(({ id, title }) => ({ title, body: "Read.", toolkitItemId: id }))
  const { visitor, lessons } = await learning(modules, {}, manager)
  expect((await visitor.open(lessons[0])).text).toContain("Prices PDF")

  const { location } = await visitor.open(`${lessons[0]}/attachment`)
  expect(Buffer.from(await (await fetch(location)).arrayBuffer())).toEqual(pdfBytes())
  expect((await visitor.open(`${lessons[1]}/attachment`)).location).toBe(
    "https://example.com/caf%C3%A9",
  )
  for (const { id } of items) expect((await manager.toolkit.get({ id })).viewCount).toBe(1)
})

test("another agent's program, and an address that leads nowhere, get a friendly page", async () => {
  const { manager, overview, lessons } = await learning(["A"])
  const other = await visitAs(await activeAgent(manager))
  for (const path of [
    overview,
    lessons[0],
    `${lessons[0]}/attachment`,
    "/agent/programs/x",
    "/agent/x",
  ])
    expect(await other.open(path)).toMatchObject({
      status: 404,
      text: expect.stringContaining("Back to your page"),
    })
  expect((await other.send(lessons[0])).status).toBe(404)
  expect((await manager.assignments.list()).items).toMatchObject([{ percent: 0 }])
})

test("script, HTML and unsafe links stay text, and a remote image becomes a link", async () => {
  const body = [
    HOSTILE,
    "[a](javascript:alert(1)) [b](JAVA&#83;CRIPT:alert(1)) <javascript:alert(1)> ![c](data:image/png;base64,AA) [d](/agent)",
    "![Map](https://example.com/map.png) [Call](tel:+254712000123) https://example.com/bare",
  ].join("\n\n")
  const quiz = { passMark: 1, questions: [question(HOSTILE)] }
  const { visitor, overview, lessons } = await learning([{ title: HOSTILE, body, quiz }], {
    title: HOSTILE,
  })
  for (const path of ["/agent/programs", overview, lessons[0]]) {
    const { markup } = await visitor.open(path)
    expect(activeContent(markup)).toEqual([])
    expect(markup).not.toContain("<script")
  }
  const [article] = (await visitor.open(lessons[0])).markup.match(/<article.*<\/article>/s)
  expect(article.match(/(?<=href=")[^"]+/g)).toEqual([
    "https://example.com/map.png",
    "tel:+254712000123",
    "https://example.com/bare",
  ])
})

test("the longest program's page is under 30 KB as sent", async () => {
  const { visitor, overview } = await learning(
    Array.from({ length: 150 }, (_, at) => `Module about topic ${at}`),
  )
  const { markup, headers } = await visitor.open(overview)
  expect(headers.get("content-encoding")).toBe("gzip")
  expect(gzipSync(markup).length).toBeLessThan(30 * 1024)
})

test("a form with more answers than any quiz is refused unread", async () => {
  const { visitor, lessons } = await learning(["A"])
  expect((await visitor.send(lessons[0], "a&".repeat(2000))).status).toBe(413)
})
