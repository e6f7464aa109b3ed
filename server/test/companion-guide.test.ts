import { execFile } from "node:child_process"
import { readFile, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { promisify } from "node:util"
import { expect, test } from "vitest"

import { pdf, pdfBytes } from "./support/samples"
import { useServer } from "./support/server"
import { assignTo, invitedAgent, newAgency, publishedProgram, targetFor } from "./support/story"

const world = useServer()

/** Gives each `$NAME` in a shown answer its value, which it takes from the real answer when first met. */
function fillIn(shown, real, env) {
  if (typeof shown === "string" && shown.startsWith("$")) return (env[shown.slice(1)] ??= real)
  if (shown && typeof shown === "object")
    for (const key of Object.keys(shown)) shown[key] = fillIn(shown[key], real?.[key], env)
  return shown
}

test("the examples in docs/companion.md get the answers shown", async () => {
  const manager = await newAgency(world.url)
  await manager.checklist.create({ kind: "national_id", label: "National ID" })
  for (const entry of [
    { kind: "account", label: "Bank account", type: "text", private: true },
    { kind: "terms", label: "Cash rules", type: "agreement", wording: "I hand over cash daily." },
  ])
    await manager.checklist.create(entry)
  const { fileKey } = await manager.files.upload({ file: pdf() })
  const item = await manager.toolkit.create({ title: "Prices", kind: "pdf", fileKey })
  const options = [true, false].map((correct) => ({ text: String(correct), correct }))
  const quiz = { passMark: 70, questions: [{ text: "Ready?", kind: "single", options }] }
  const program = await publishedProgram(manager, [
    { title: "Prices", body: "Read the list.", toolkitItemId: item.id },
    { title: "Check", body: "Answer this.", quiz },
  ])
  const agent = await invitedAgent(manager)
  await assignTo(manager, program, agent)
  await targetFor(manager, agent, { periodStart: "2020-01-01" })
  await manager.tasks.create({
    title: "Visit shops",
    totalQty: 20,
    shares: [{ agentId: agent.id }],
  })
  for (const name of ["id.pdf", "back.pdf", "sales.pdf"])
    await writeFile(join(world.dataDir, name), pdfBytes())

  const guide = await readFile(join(import.meta.dirname, "../../docs/companion.md"), "utf8")
  const examples = [...guide.matchAll(/```sh\n(.*?)```\s+```json\n(.*?)```/gs)]
  expect(examples).toHaveLength(guide.match(/```sh/g).length)
  const env = { PATH: process.env.PATH, SERVER: world.url, CODE: agent.code }
  for (const [, command, shown] of examples) {
    const { stdout } = await promisify(execFile)("sh", ["-c", command], { cwd: world.dataDir, env })
    const answer = JSON.parse(stdout)
    expect(answer, command).toMatchObject(fillIn(JSON.parse(shown), answer, env))
  }
})
