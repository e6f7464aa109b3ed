import { LIMITS, markdownFault } from "@field-agency/core"
import fc from "fast-check"
import { beforeAll, describe, expect, test } from "vitest"

import { renderMarkdown } from "../src/agent-page/common/markdown"
import { wordsIn } from "../src/shared/languages"
import { useServer } from "./support/server"
import { assignTo, invitedAgent, newAgency, publishedProgram, refusal } from "./support/story"

const world = useServer()

const table = (rows, columns = 3, row = "|1".repeat(columns)) =>
  `${"|a".repeat(columns)}|\n${"|-".repeat(columns)}|\n${`${row}\n`.repeat(rows)}`
const nested = (depth, indent = "  ") =>
  Array.from({ length: depth }, (_, at) => `${indent.repeat(at)}- step ${at}`).join("\n")

describe("an agent who holds large programs", () => {
  let manager, agent, programs
  const get = (path, headers = {}, { token } = agent) =>
    fetch(`${world.url}/companion/assignments${path}`, {
      headers: { authorization: `Bearer ${token}`, ...headers },
    })

  beforeAll(async () => {
    manager = await newAgency(world.url)
    agent = await invitedAgent(manager)
    const options = [true, false].map((correct) => ({ text: String(correct), correct }))
    const quiz = { passMark: 70, questions: [{ text: "Ready?", kind: "single", options }] }
    programs = []
    while (programs.length < 5) {
      const program = await publishedProgram(manager, [
        { title: "Manual", body: "कीमत ".repeat(30_000) },
        { title: "Check", quiz },
      ])
      await assignTo(manager, program, agent)
      programs.push(program)
    }
  })

  test("gets each of them once, in pages that end at the budget", async () => {
    const pages = [await agent.companion.assignments()]
    while (pages.at(-1).nextCursor)
      pages.push(await agent.companion.assignments({ cursor: pages.at(-1).nextCursor }))

    expect(pages.map(({ items }) => items.length)).toEqual([2, 2, 1])
    for (const page of pages) {
      expect(page.total).toBe(5)
      expect(Buffer.byteLength(JSON.stringify(page))).toBeLessThan(LIMITS.lessonPageBytes)
    }
    const items = pages.flatMap((page) => page.items)
    expect(items.map(({ programId }) => programId)).toEqual(programs.map(({ id }) => id))
    expect(await agent.companion.assignment({ id: items[3].id })).toEqual(items[3])
  })

  test("can list them all without lessons, and nobody else can open one", async () => {
    const { items, nextCursor } = await agent.companion.outlines()
    expect(nextCursor).toBeNull()
    expect(items.map(({ modules }) => modules)).toEqual(
      programs.map(({ modules: [manual, check] }) => [
        { id: manual.id, title: "Manual", toolkitItemId: null, hasQuiz: false },
        { id: check.id, title: "Check", toolkitItemId: null, hasQuiz: true },
      ]),
    )
    expect((await get(`/${items[0].id}`, {}, await invitedAgent(manager))).status).toBe(404)
  })

  test("gets them compressed, and again only once they have changed", async () => {
    const first = await get("")
    expect(first.headers.get("content-encoding")).toBe("gzip")
    const [{ id, modules }] = (await first.json()).items
    const known = { "if-none-match": first.headers.get("etag") }
    expect((await get("", known)).status).toBe(304)

    await agent.companion.completeModule({ id, moduleId: modules[0].id })
    expect((await (await get("", known)).json()).items[0].percent).toBe(50)
  })
})

describe("a text that is too much to format", () => {
  const CASES = [
    ["a table of 18,000 rows", table(18_000), /5,000 lines/],
    ["a table of 4,000 rows", table(4000), /10,000 table cells; this has 12,003/],
    ["short rows under wide headings", table(200, 200, "1"), /table cells/],
    ["a list 60 deep", nested(60), /Line 41 is nested too deeply/],
    ["a list 60 tabs deep", nested(60, "\t"), /Line 21 is nested too deeply/],
    ["120 quotes", `${">".repeat(120)} said`, /Line 1 is nested too deeply/],
    ["one line of 50,000 bold words", "**a** ".repeat(50_000), /formatting marks/],
  ]

  test("is refused when saved, by its module and cause", async () => {
    const manager = await newAgency(world.url)
    const { id } = await publishedProgram(manager)
    for (const [name, body, cause] of CASES) {
      const modules = [{ title: "Fine" }, { title: name, body }]
      const { fields } = await refusal(manager.programs.update({ id, modules }))
      expect(fields, name).toEqual({ "modules.1.body": expect.stringMatching(cause) })
    }
    const { fields } = await refusal(manager.faq.create({ question: "How?", answer: CASES[5][1] }))
    expect(fields.answer).toMatch(/nested too deeply/)
  })

  test.each(CASES)("shows whole where it is already stored: %s", (_, body) => {
    const { markup } = renderMarkdown(wordsIn("en"), `${body}\n\nThe <last> line`)
    expect(markup.slice(0, 5)).toBe("<pre>")
    expect(markup.slice(-40)).toContain("The &lt;last&gt; line")
  })

  test("is never an ordinary long lesson", () => {
    const blanks = `Name: ${"_".repeat(40)}\n`.repeat(100)
    const body = [table(1000, 8), nested(9, "    "), "- ".repeat(60), blanks].join("\n\n")
    expect(renderMarkdown(wordsIn("en"), body).markup.match(/<td>/g)).toHaveLength(8000)
  })

  test("no nesting, within the limit or past it, loses a word", () => {
    const marker = fc.constantFrom(">", "> ", "- ", "* ", "1. ", "+\t")
    let formatted = 0
    fc.assert(
      fc.property(fc.array(marker, { maxLength: 110, size: "max" }), (markers) => {
        const lines = markers.map(
          (last, at) =>
            `${markers
              .slice(0, at)
              .join("")
              .replace(/[^>\t]/g, " ")}${last}word`,
        )
        const body = `${lines.join("\n")}\n\nword`
        if (!markdownFault(body)) formatted++
        expect(renderMarkdown(wordsIn("en"), body).markup.match(/word/g)).toHaveLength(
          markers.length + 1,
        )
      }),
      { seed: 16 },
    )
    expect(formatted).toBeGreaterThan(20)
  })
})
