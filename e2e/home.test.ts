import { button, field, fill, openAs, tap, text } from "./support/app"
import {
  activeAgent,
  assignTo,
  expect,
  publishedProgram,
  sendDocument,
  submittedAgent,
  targetFor,
  test,
} from "./support/test"

/** Two teams with the same work, whose records all carry a name that starts "Coast" or "Hills". */
async function fillTeam(manager, team) {
  const agent = await activeAgent(manager, `${team} seller`)
  const recruit = await submittedAgent(manager, `${team} recruit`)
  await manager.groups.create({ name: team, agentIds: [agent.id, recruit.id] })
  await sendDocument(agent)
  for (const [product, end] of [
    ["Loans", "approve"],
    ["SIM cards", "approve"],
    ["Loans", "submit"],
    ["Loans", "nothing"],
  ]) {
    const { id } = await targetFor(manager, agent, {
      product,
      periodStart: "2020-01-01",
      periodEnd: "2020-01-31",
    })
    if (end !== "nothing") await agent.companion.submitTarget({ id, achievedValue: 50 })
    if (end === "approve") await manager.targetAssignments.approve({ id })
  }
  for (const status of ["open", "in_progress", "done"]) {
    const { shares } = await manager.tasks.create({
      title: `${team} ${status}`,
      shares: [{ agentId: agent.id }],
    })
    if (status !== "open") await manager.tasks.report({ id: shares[0].id, status })
  }
  const item = await manager.toolkit.create({
    title: `${team} guide`,
    kind: "link",
    url: "https://example.com",
  })
  await agent.companion.recordView({ id: item.id })
  const archived = await publishedProgram(manager, ["A"], { title: `${team} old` })
  await assignTo(manager, archived, agent)
  await manager.programs.archive({ id: archived.id })
}

test("every figure on Home opens what it counted, for everyone and for a group", async ({
  page,
  manager,
}) => {
  for (const team of ["Coast", "Hills"]) await fillTeam(manager, team)
  await openAs(page, manager)
  const rows = button(page, /^\W*(Coast|Hills) [a-z]/)

  for (const [group, teams] of [
    ["All groups", 2],
    ["Coast", 1],
  ]) {
    await tap(page, group, "radio")
    for (const [figure, count] of [
      [new RegExp(`^Pending approvals: ${2 * teams}`), 2 * teams],
      [`Targets awaiting review: ${teams}`, teams],
      [`Open tasks: ${2 * teams}`, 2 * teams],
      [`All agents: ${2 * teams}`, 2 * teams],
      [`Active: ${teams}`, teams],
      [`Submitted: ${teams}`, teams],
      ["Coast seller: 50%", 2],
      [new RegExp(`^Loans: ${50 * teams} sales`), teams],
      [new RegExp(`^Toolkit views.*: ${teams} view`), teams],
    ]) {
      await tap(page, figure)
      await expect(button(page, "Back")).toBeVisible()
      await expect(rows, String(figure)).toHaveCount(count)
      await tap(page, "Back")
    }
    await expect(button(page, /Training.*0 of 0/)).toBeVisible()
  }
})

test("a target says how many approved results an edit or a delete changes, and loses one agent", async ({
  page,
  manager,
}) => {
  const [asha, ben] = [await activeAgent(manager, "Asha Rao"), await activeAgent(manager, "Ben")]
  const product =
    "Prepaid SIM cards with a data bundle, sold to first-time customers at a roadside stall or by phone"
  const { id, targetId } = await targetFor(manager, asha, { product, periodEnd: "2099-01-01" })
  await manager.targets.update({ id: targetId, agentIds: [ben.id] })
  await asha.companion.submitTarget({ id, achievedValue: 80 })
  await manager.targetAssignments.approve({ id })

  await openAs(page, manager, "targets")
  await expect(text(page, / · 100 sales$/)).toBeInViewport()
  await tap(page, /^Ben/)
  await tap(page, "More actions")
  await tap(page, "Delete target")
  await expect(page.getByRole("dialog")).toContainText("1 approved result goes")
  await tap(page, "Cancel")

  await tap(page, "More actions")
  await tap(page, "Edit target")
  await expect(field(page, "Goal for each agent")).toHaveValue("100")
  await fill(page, { "Goal for each agent": "200" })
  await tap(page, "Save")
  await expect(page.getByRole("dialog")).toContainText("1 result is already approved")
  await tap(page, "Change the goal")
  await expect(text(page, /^200 sales$/)).toBeVisible()

  await tap(page, "More actions")
  await tap(page, "Take Ben off")
  await tap(page, "Take off")
  await expect(text(page, /No active targets/)).toBeVisible()
})
