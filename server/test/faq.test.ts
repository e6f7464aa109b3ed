import { LIMITS } from "@field-agency/core"
import { expect, test } from "vitest"

import { useServer } from "./support/server"
import { activeAgent, invitedAgent, newAgency, refusal } from "./support/story"

const world = useServer()
const PAY = { question: "When is pay day?", answer: "On the **5th**.", keywords: ['pay, "day"'] }
const link = (manager, title) =>
  manager.toolkit.create({ title, kind: "link", url: "https://example.com" })

test("an entry is created, edited and deleted, and the chatbot's knowledge follows", async () => {
  const manager = await newAgency(world.url)
  const folder = await manager.folders.create({ name: "Guides" })
  await manager.folders.create({ name: "Inner", parentId: folder.id })
  const entry = await manager.faq.create(PAY)
  await manager.faq.update({ ...entry, answer: "On the 6th." })
  expect((await refusal(manager.faq.update(entry))).code).toBe("stale")
  expect(await manager.chatbot.knowledge()).toEqual({
    entries: [{ ...PAY, answer: "On the 6th.", toolkitItems: [] }],
    folders: [{ id: folder.id, name: "Guides" }],
  })
  await manager.faq.remove({ id: entry.id })
  expect((await manager.faq.list()).total).toBe(0)
})

test("an item shows the entries that link it, and deleting it unlinks it", async () => {
  const manager = await newAgency(world.url)
  const [rates, dates] = [await link(manager, "Rates"), await link(manager, "Dates")]
  const { id, toolkitItemIds } = await manager.faq.create({
    ...PAY,
    toolkitItemIds: [rates.id, dates.id, rates.id],
  })
  expect(toolkitItemIds).toEqual([rates.id, dates.id])
  expect((await manager.toolkit.get(rates)).usedInFaq).toEqual([{ id, question: PAY.question }])
  await manager.toolkit.remove({ id: rates.id })
  expect((await manager.faq.get({ id })).toolkitItemIds).toEqual([dates.id])

  expect((await refusal(manager.faq.update({ id, toolkitItemIds }))).status).toBe(422)
  const theirs = await link(await newAgency(world.url), "Theirs")
  expect((await refusal(manager.faq.update({ id, toolkitItemIds: [theirs.id] }))).status).toBe(403)
})

test("the FAQ never outgrows what a phone can keep", async () => {
  const manager = await newAgency(world.url)
  const long = { ...PAY, answer: "क".repeat(4000) }
  const fill = async () => {
    for (let count = 0; count < 100; count++) await manager.faq.create(long)
  }
  expect((await refusal(fill())).code).toBe("over_limit")
  const { entries } = await manager.chatbot.knowledge()
  expect(Buffer.byteLength(JSON.stringify(entries))).toBeLessThanOrEqual(LIMITS.faqBytes)
})

test("an active agent reads only the entries marked for agents, matched as the chatbot does", async () => {
  const manager = await newAgency(world.url)
  const [agent, recruit] = [await activeAgent(manager), await invitedAgent(manager)]
  const margin = await manager.faq.create({ ...PAY, question: "Margin?", keywords: ["margin"] })
  const { id } = await manager.faq.create({ ...PAY, keywords: ["salary"], forAgents: true })
  const found = async (who, q = undefined) =>
    (await who.companion.help({ q })).items.map((entry) => entry.id)

  expect(margin.forAgents).toBe(false)
  expect(await found(agent)).toEqual([id])
  expect(await found(agent, "Where is my SALARY?")).toEqual([id])
  expect(await found(agent, "margin")).toEqual([])
  expect([await found(recruit), await found(recruit, "salary")]).toEqual([[], []])
  await manager.faq.update({ id, answer: "On the 6th." })
  expect(await found(agent)).toEqual([id])
  await manager.faq.update({ id, forAgents: false })
  expect(await found(agent)).toEqual([])
})
