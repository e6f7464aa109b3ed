import { addDays, AgentStatus, LIMITS } from "@field-agency/core"
import fc from "fast-check"
import { expect, test } from "vitest"

import { useServer } from "./support/server"
import {
  activeAgent,
  assignTo,
  invitedAgent,
  newAgency,
  publishedProgram,
  refusal,
  SIM_TARGET,
  submittedAgent,
  targetFor,
} from "./support/story"

const world = useServer()

// The clocks here go forward on 14 March, inside the days that the data covers.
const timeZone = "America/New_York"
const TODAY = "2027-04-10"
const AGENTS = 6
const LEAVER = 2
const dayOf = (at) => at.toLocaleDateString("sv-SE", { timeZone })
const day = fc.nat(50).map((days) => addDays("2027-02-20", days))
const instant = fc
  .tuple(day, fc.constantFrom("03:59", "04:00", "04:59", "05:00", "17:00"))
  .map(([date, time]) => new Date(`${date}T${time}Z`))
const some = (count, fields, seed) =>
  fc.sample(fc.record({ who: fc.nat(AGENTS - 1), ...fields }), { seed, numRuns: count })

const results = some(
  40,
  {
    product: fc.constantFrom("Ölfilter", "ölfilter", "Loans"),
    unit: fc.constantFrom("sales", "Sales", "KES"),
    goalValue: fc.constantFrom(0.5, 3, 40, 100),
    tenths: fc.nat(1500),
    period: fc.tuple(day, day).map((days) => days.sort()),
    end: fc.constantFrom("approve", "approve", "approve", "reject", "submit", "nothing"),
  },
  1,
)
const courses = some(
  20,
  {
    type: fc.constantFrom("training", "induction"),
    at: instant,
    done: fc.boolean(),
    archived: fc.constantFrom(false, false, true),
  },
  2,
)
const tasks = some(
  8,
  { other: fc.nat(AGENTS - 1), status: fc.constantFrom("open", "in_progress", "done") },
  4,
)
const views = some(80, { at: instant }, 3)

async function enter(manager, agents) {
  for (const { who, tenths, period, end, ...terms } of results) {
    const [periodStart, periodEnd] = period
    const { id } = await targetFor(manager, agents[who], { ...terms, periodStart, periodEnd })
    if (end === "nothing") continue
    world.setTime(`${periodStart}T17:00Z`)
    await agents[who].companion.submitTarget({ id, achievedValue: tenths / 10 })
    if (end !== "submit") await manager.targetAssignments[end]({ id, note: "Count again" })
  }
  for (const { who, type, at, done, archived } of courses) {
    world.setTime(at)
    const program = await publishedProgram(manager, ["A"], { type })
    const { id } = await assignTo(manager, program, agents[who])
    if (done) await manager.assignments.mark({ id, moduleId: program.modules[0].id })
    if (archived) await manager.programs.archive({ id: program.id })
  }
  const item = await manager.toolkit.create({
    title: "A",
    kind: "link",
    url: "https://example.com",
  })
  for (const { who, other, status } of tasks) {
    const shares = [...new Set([who, other])].map((one) => ({ agentId: agents[one].id }))
    const task = await manager.tasks.create({ title: "Visit", shares })
    if (status !== "open")
      for (const { id } of task.shares) await manager.tasks.report({ id, status })
  }
  for (const { who, at } of views) {
    world.setTime(at)
    await agents[who].companion.recordView({ id: item.id })
  }
}

const sum = (numbers) => numbers.reduce((total, one) => total + one, 0)
const keyOf = ({ product, unit }) => `${product} ${unit}`.toLowerCase()

test("for any filter, the dashboard equals a plain recount, and the list behind each figure", async () => {
  world.setTime("2027-02-19")
  const manager = await newAgency(world.url, { timeZone })
  const agents = []
  while (agents.length < AGENTS) agents.push(await activeAgent(manager))
  agents.push(await submittedAgent(manager), await invitedAgent(manager))
  const statuses = [...Array(AGENTS).fill("active"), "documents_submitted", "invited"]
  await enter(manager, agents)
  await manager.agents.deactivate({ id: agents[LEAVER].id })
  statuses[LEAVER] = "inactive"
  const groups = [{ members: [...agents.keys()] }]
  for (const members of [[0, 1, 2, 6], [2, 5, 7], []]) {
    const agentIds = members.map((who) => agents[who].id)
    groups.push({ members, ...(await manager.groups.create({ name: `G${members}`, agentIds })) })
  }
  world.setTime(`${TODAY}T17:00Z`)

  async function recount(days, [hasFrom, hasTo], { id: groupId, members }) {
    const [from, to] = days.sort().map((one, at) => ([hasFrom, hasTo][at] ? one : undefined))
    const within = (first, last = first) => last >= (from ?? "0") && first <= (to ?? "9")
    const theirs = (records) => records.filter(({ who }) => members.includes(who))
    const shown = await manager.dashboard.get({ from, to, groupId })

    for (const status of AgentStatus.options)
      expect(shown.agents.byStatus[status]).toBe(
        members.filter((who) => statuses[who] === status).length,
      )
    expect(shown.targetsAwaitingReview).toBe(
      theirs(results).filter(({ end }) => end === "submit").length,
    )
    const waiting = await manager.targetAssignments.list({ groupId, stage: "review" })
    expect(waiting.total).toBe(shown.targetsAwaitingReview)
    expect((await manager.onboarding.queue({ groupId })).total).toBe(
      shown.pendingApprovals + shown.pendingRenewals,
    )

    const shared = tasks.filter(
      ({ who, other, status }) =>
        status !== "done" && (members.includes(who) || members.includes(other)),
    )
    expect(shown.openTasks).toBe(shared.length)
    expect((await manager.tasks.list({ groupId, unfinished: true })).total).toBe(shared.length)

    const counted = theirs(results).filter(
      ({ end, period }) => end === "approve" && within(...period),
    )
    const approved = (more) =>
      manager.targetAssignments.list({
        from,
        to,
        groupId,
        stage: "closed",
        status: "approved",
        ...more,
      })
    const percents = shown.targetAchievement.map(({ percent }) => percent)
    expect(percents).toEqual(percents.toSorted((a, b) => b - a))
    expect(percents).toHaveLength(new Set(counted.map(({ who }) => who)).size)
    for (const { agentId, percent } of shown.targetAchievement) {
      const own = counted.filter(({ who }) => agents[who].id === agentId)
      const mean = sum(own.map(({ tenths, goalValue }) => (tenths * 10) / goalValue)) / own.length
      expect(Math.abs(percent - mean)).toBeLessThan(0.01)
      expect((await approved({ agentId })).total).toBe(own.length)
    }

    expect(shown.productTotals.map(keyOf).sort()).toEqual([...new Set(counted.map(keyOf))].sort())
    for (const total of shown.productTotals) {
      const own = counted.filter((result) => keyOf(result) === keyOf(total))
      expect(total.total).toBe(sum(own.map(({ tenths }) => tenths)) / 10)
      expect(total.goal).toBe(sum(own.map(({ goalValue }) => goalValue)))
      expect((await approved({ product: total.product, unit: total.unit })).total).toBe(own.length)
    }

    for (const type of ["training", "induction"]) {
      const held = theirs(courses).filter(
        (one) => one.type === type && !one.archived && within(dayOf(one.at)),
      )
      const own = held.filter(({ who }) => who !== LEAVER)
      const leftOut = held.length - own.length
      const completed = own.filter(({ done }) => done).length
      expect(shown[type]).toMatchObject({ assigned: own.length, completed, leftOut })
      const { items } = await manager.programs.list({ type, from, to, groupId, archived: false })
      expect(sum(items.map(({ figures }) => figures.assigned))).toBe(own.length)
    }

    const last = to ?? (from > TODAY ? from : TODAY)
    const first = from ?? addDays(last, -29)
    const viewed = theirs(views)
      .map(({ at }) => dayOf(at))
      .filter((one) => one >= first && one <= last)
    const { bars, daysPerBar, ...range } = shown.toolkitViews
    expect(range).toEqual({ from: first, to: last, total: viewed.length })
    const items = (await manager.dashboard.views({ from: first, to: last, groupId })).items
    expect(sum(items.map((item) => item.views))).toBe(viewed.length)
    for (const { day, count } of bars)
      expect(count).toBe(
        viewed.filter((one) => one >= day && one < addDays(day, daysPerBar)).length,
      )
  }

  const given = fc.tuple(fc.boolean(), fc.boolean())
  await fc.assert(
    fc.asyncProperty(fc.tuple(day, day), given, fc.constantFrom(...groups), recount),
    {
      seed: 30,
      numRuns: 40,
    },
  )
  expect((await refusal(manager.dashboard.get({ from: TODAY, to: "2027-01-01" }))).status).toBe(422)
  const rival = await newAgency(world.url)
  expect((await refusal(rival.dashboard.get({ groupId: groups[1].id }))).status).toBe(403)
})

test("with many agents, the dashboard keeps the top and the bottom, and a list has them all", async () => {
  const manager = await newAgency(world.url)
  const count = LIMITS.dashboardAgents + 3
  const agents = await Promise.all(Array.from({ length: count }, () => invitedAgent(manager)))
  await manager.targets.create({ ...SIM_TARGET, matching: {} })
  for (const { id, agentId } of (await manager.targetAssignments.list({ limit: 500 })).items) {
    const at = agents.findIndex((agent) => agent.id === agentId)
    await agents[at].companion.submitTarget({ id, achievedValue: Math.floor(at / 2) })
    await manager.targetAssignments.approve({ id })
  }

  const all = []
  for (let cursor; cursor !== null;) {
    const page = await manager.dashboard.achievement({ limit: 20, cursor })
    all.push(...page.items.map(({ id, ...bar }) => bar))
    cursor = page.nextCursor
  }
  expect(all.map(({ percent }) => percent)).toEqual(
    agents.map((_, at) => Math.floor(at / 2)).reverse(),
  )
  expect(await manager.dashboard.get()).toMatchObject({
    rankedAgents: count,
    targetAchievement: [...all.slice(0, 50), ...all.slice(-50)],
  })
})
