import { expect, test } from "vitest"

import { person } from "./support/samples"
import { useServer } from "./support/server"
import { clientOf, newAgency, submittedAgent } from "./support/story"

const world = useServer()

async function colleagueOf(owner, name) {
  const { email } = await owner.members.create(person(name))
  const [{ code }] = await world.mailTo(email)
  return clientOf(world.url, (await world.anyone.auth.useLink({ code })).token)
}

async function twoManagers() {
  const mara = await newAgency(world.url)
  const [asha, grace] = [await submittedAgent(mara), await submittedAgent(mara)]
  return { mara, ben: await colleagueOf(mara, "Ben Okoth"), asha: asha.id, grace: grace.id }
}

/** What a manager is told that their colleagues have, as `{ [agentId]: "shown" | "next" }`. */
async function claim(manager, agentId = undefined, nextAgentId = undefined) {
  const { colleagues } = await manager.onboarding.claim({ agentId, nextAgentId })
  return Object.fromEntries(colleagues.map((one) => [one.agentId, one.isNext ? "next" : "shown"]))
}

test("of managers who open one agent at once, exactly one keeps them", async () => {
  const { mara, ben, asha, grace } = await twoManagers()
  const managers = [mara, ben, await colleagueOf(mara, "Juma Otieno")]
  const told = await Promise.all(managers.map((manager) => claim(manager, asha, grace)))
  expect(told.filter((held) => !held[asha])).toEqual([{}])
  expect(told.filter((held) => held[asha])).toEqual(
    Array(2).fill({ [asha]: "shown", [grace]: "next" }),
  )
})

test("an agent who is only loaded ahead goes to whoever opens them", async () => {
  const { mara, ben, asha, grace } = await twoManagers()
  await claim(mara, asha, grace)
  expect(await claim(ben, grace)).toEqual({ [asha]: "shown" })
  expect(await mara.onboarding.claim({ agentId: grace })).toEqual({
    colleagues: [{ agentId: grace, reviewer: "Ben Okoth", isNext: false }],
  })
  expect(await claim(ben, grace)).toEqual({})
})

test("a claim ends when it is let go, when it lapses, and with its agent or manager", async () => {
  const { mara, ben, asha, grace } = await twoManagers()
  await claim(mara, asha, grace)
  await claim(mara)
  expect(await claim(ben)).toEqual({})

  await claim(mara, asha)
  world.advance({ minutes: 4 })
  expect(await claim(ben, asha)).toEqual({ [asha]: "shown" })
  world.advance({ minutes: 1 })
  expect(await claim(ben, asha, grace)).toEqual({})

  await mara.agents.remove({ id: asha })
  expect(await claim(mara, asha)).toEqual({ [grace]: "next" })
  await mara.members.remove({ id: (await ben.me.get()).member.uid })
  expect(await claim(mara)).toEqual({})
})

test("a claim changes no version, and stops nobody's decision", async () => {
  const { mara, ben, asha } = await twoManagers()
  const before = await ben.agents.get({ id: asha })
  await claim(mara, asha)
  expect(await ben.agents.get({ id: asha })).toEqual(before)
  expect(await ben.agents.approve({ id: asha, version: before.version })).toMatchObject({
    status: "active",
  })
})
