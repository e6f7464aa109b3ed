import { sql } from "kysely"
import { expect, onTestFinished, test, vi } from "vitest"

import { person } from "./support/samples"
import { useServer } from "./support/server"
import { importAgents, newAgency } from "./support/story"

const world = useServer()
const deliver = () => world.server.jobs.notices.runNow()

test("tries that fail leave no links behind, and the one that arrives works", async () => {
  const manager = await newAgency(world.url)
  world.mailFault = new Error("Connection refused")
  const { email } = await manager.agents.create(person())
  await world.anyone.auth.sendLink({ email: manager.member.email })
  const links = () =>
    world.server.services.database.asOwner((tx) =>
      tx.run(sql`select from private.agent_links union all select from private.sign_in_links`),
    )
  for (let tries = 0; tries < 3; tries++) {
    await deliver()
    world.advance({ minutes: 1 })
  }
  expect(await links()).toBe(0)

  world.mailFault = undefined
  const [{ code }] = await world.mailTo(email)
  expect(await links()).toBe(2)
  await world.anyone.companion.openSession({ code })
})

test("a mailing holds up no sign-in link, takes turns with another agency's, and raises few events", async () => {
  const [large, small] = [await newAgency(world.url), await newAgency(world.url)]
  const socket = await world.listen(large)
  let release
  const stuck = new Promise((resolve) => (release = resolve))
  const sent = []
  const send = vi.spyOn(world.server.services.mailer, "send")
  onTestFinished(() => send.mockRestore())
  send.mockImplementation(async ({ to, subject }) => {
    if (subject.includes("invited")) await stuck
    sent.push(to.address)
  })

  await importAgents(large, 200)
  await expect.poll(() => send).toHaveBeenCalled()
  await world.anyone.auth.sendLink({ email: small.member.email })
  await expect.poll(() => sent).toEqual([small.member.email])

  const [{ email }] = await importAgents(small, 2)
  release()
  await deliver()
  expect(new Set(sent).size).toBe(203)
  expect(sent.indexOf(email)).toBeLessThan(130)
  await expect.poll(() => socket.heard.length).toBeGreaterThan(1)
  expect(socket.heard.length).toBeLessThan(10)
})
