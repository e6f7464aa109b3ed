import { expect } from "vitest"

import { pdf, person } from "./samples"
import { clientOf, listen, newAgency } from "./story"

/**
 * Takes one agent from an e-mailed invitation to a completed program, and returns who took part.
 * With several servers the agent begins at `agentUrl`, and `midway` gives who goes on after approval.
 */
export async function runMainJob(url, firstMailTo, { agentUrl = url, confirm, midway } = {}) {
  const manager = await newAgency(url)
  await confirm?.(manager)
  let socket = await listen(url, manager)
  const added = await manager.agents.create(person("Asha Rao"))
  expect(added).toMatchObject({ status: "invited", version: 1, invitation: { state: "queued" } })

  const { code } = await firstMailTo(added.email)
  const { token } = await clientOf(agentUrl).companion.openSession({ code })
  let agent = clientOf(agentUrl, token)
  const { fileKey } = await agent.files.upload({ file: pdf(), purpose: "document" })
  await agent.companion.addDocument({ kind: "national_id", fileKey })
  await agent.companion.submit()
  await expect
    .poll(() => socket.heard)
    .toContainEqual({ type: "agent.documents_submitted", agentId: added.id })
  expect(await manager.dashboard.get()).toMatchObject({
    pendingApprovals: 1,
    nextToReview: added.id,
  })

  const approved = await manager.agents.approve({ id: added.id })
  expect(approved).toMatchObject({
    status: "active",
    approvedBy: manager.member.uid,
    readinessGaps: [],
  })
  if (midway) ({ agent, socket } = await midway({ manager, agent, socket }))

  const draft = await manager.programs.create({
    type: "training",
    title: "Selling well",
    modules: ["A", "B", "C", "D"].map((title) => ({ title, body: "Read this." })),
  })
  await manager.programs.publish({ id: draft.id })
  await manager.assignments.create({ programId: draft.id, agentIds: [added.id] })
  const [{ id, modules }] = (await agent.companion.assignments()).items

  const seen = []
  for (const module of modules) {
    const { percent, status } = await agent.companion.completeModule({ id, moduleId: module.id })
    seen.push([percent, status])
  }
  expect(seen).toEqual([
    [25, "in_progress"],
    [50, "in_progress"],
    [75, "in_progress"],
    [100, "completed"],
  ])
  await expect
    .poll(() => socket.heard)
    .toContainEqual({
      type: "program.progress",
      programId: draft.id,
      assignmentId: id,
      agentId: added.id,
    })
  expect((await manager.programs.progress({ id: draft.id })).figures).toMatchObject({
    completed: 1,
    percent: 100,
  })

  const history = await manager.agents.history({ id: added.id })
  expect(history.items.map(({ action }) => action).reverse()).toEqual([
    "agent.added",
    "invitation.sent",
    "invitation.opened",
    "document.added",
    "agent.submitted",
    "agent.approved",
    "program.assigned",
    ...Array(4).fill("module.completed"),
    "program.completed",
  ])
  return { manager, agent, added, code, fileKey, socket }
}
