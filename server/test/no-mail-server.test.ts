import { expect, test } from "vitest"

import { person } from "./support/samples"
import { useServer } from "./support/server"
import { newAgency } from "./support/story"

const world = useServer({}, { mailer: undefined })

test("neither a nudge nor an invitation undoes a link that was passed on by hand", async () => {
  const manager = await newAgency(world.url)
  const { id } = await manager.agents.create({ ...person(), invite: false })
  await manager.invitations.create({ id, send: false })
  const { invitation } = await manager.agents.get({ id })

  expect(await manager.onboarding.nudge({ agentIds: [id] })).toMatchObject({ sent: 1, skipped: 0 })
  await manager.invitations.sendMany({ agentIds: [id] })
  await world.server.jobs.notices.runNow()
  expect((await manager.agents.get({ id })).invitation).toEqual(invitation)
  expect((await manager.onboarding.stages()).stages[0]).toMatchObject({ count: 1, withoutLink: 0 })
})
