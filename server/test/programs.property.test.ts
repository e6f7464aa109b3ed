import { randomUUID } from "node:crypto"
import fc from "fast-check"
import { expect, test } from "vitest"

import { useServer } from "./support/server"
import { assignTo, invitedAgent, newAgency, publishedProgram } from "./support/story"

const world = useServer()
const AGENTS = 3

const step = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      action: fc.constantFrom("complete", "complete", "mark", "markAll", "unmark"),
      who: fc.nat(AGENTS - 1),
      pick: fc.nat(9),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      action: fc.constant("edit"),
      keep: fc.array(fc.nat(9), { minLength: 1, maxLength: 5 }),
      add: fc.nat(2),
    }),
  },
)

/** The formula as the manual states it. */
function expected(done, modules) {
  const percent = Math.round((done.size / modules.length) * 100)
  return { percent, status: percent === 100 ? "completed" : done.size ? "in_progress" : "assigned" }
}

test("through any edits, completions and unmarking, every view follows the formula and each preview comes true", async () => {
  const manager = await newAgency(world.url)
  const agents = await Promise.all(
    Array.from({ length: AGENTS }, (_, at) => invitedAgent(manager, `Agent ${at}`)),
  )
  const effects = { becomeComplete: 0, reopened: 0, percentChanges: 0 }

  async function checkEveryView(id, modules, holders) {
    const wanted = holders.map(({ done }) => expected(done, modules))
    const count = (status) => wanted.filter((one) => one.status === status).length
    const figures = {
      assigned: AGENTS,
      notStarted: count("assigned"),
      inProgress: count("in_progress"),
      completed: count("completed"),
    }
    expect((await manager.assignments.list({ programId: id })).items).toMatchObject(wanted)
    expect((await manager.dashboard.get()).training).toMatchObject(figures)
    expect((await manager.programs.list()).items).toMatchObject([{ figures }])
    expect(await manager.programs.progress({ id })).toMatchObject({
      figures,
      modules: modules.map(({ id }) => ({
        id,
        completed: holders.filter(({ done }) => done.has(id)).length,
      })),
    })
    for (const [at, holder] of holders.entries()) {
      const detail = await manager.assignments.get({ id: holder.id })
      expect([detail, ...(await agents[at].companion.assignments()).items]).toMatchObject([
        wanted[at],
        wanted[at],
      ])
      expect(new Set(detail.completedModuleIds)).toEqual(holder.done)
      expect(
        new Set(detail.modules.filter(({ completedAt }) => completedAt).map(({ id }) => id)),
      ).toEqual(holder.done)
      expect((await manager.agents.get({ id: agents[at].id })).training.completed).toBe(
        Number(wanted[at].status === "completed"),
      )
    }
  }

  async function edit(id, before, holders, { keep, add }) {
    const modules = [
      ...new Set(keep.map((pick) => before[pick % before.length])),
      ...Array.from({ length: add }, () => ({ id: randomUUID(), title: "New" })),
    ]
    const preview = await manager.programs.previewEdit({ id, modules })
    await manager.programs.update({ id, modules })
    const happened = { becomeComplete: 0, reopened: 0, percentChanges: 0 }
    for (const holder of holders) {
      const was = expected(holder.done, before).percent
      holder.done = new Set(modules.map(({ id }) => id).filter((id) => holder.done.has(id)))
      const now = expected(holder.done, modules).percent
      if (now === was) continue
      const effect = now === 100 ? "becomeComplete" : was === 100 ? "reopened" : "percentChanges"
      happened[effect]++
      effects[effect]++
    }
    expect(preview).toEqual({ assigned: AGENTS, ...happened, becomeReady: 0, stopBeingReady: 0 })
    return modules
  }

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 16 }), async (steps) => {
      const program = await publishedProgram(manager, ["A", "B", "C"])
      let { modules } = program
      const holders = []
      for (const agent of agents)
        holders.push({ id: (await assignTo(manager, program, agent)).id, done: new Set() })
      try {
        for (const next of steps) {
          const { action, who, pick = 0 } = next
          const moduleId = modules[pick % modules.length].id
          if (action === "edit") modules = await edit(program.id, modules, holders, next)
          else if (action === "markAll") {
            await manager.programs.markMany({ id: program.id, moduleId, all: true })
            for (const { done } of holders) done.add(moduleId)
          } else {
            const call =
              action === "complete"
                ? agents[who].companion.completeModule
                : manager.assignments[action]
            await call({ id: holders[who].id, moduleId })
            holders[who].done[action === "unmark" ? "delete" : "add"](moduleId)
          }
          await checkEveryView(program.id, modules, holders)
        }
      } finally {
        for (const { id } of holders) await manager.assignments.remove({ id })
        await manager.programs.remove({ id: program.id })
      }
    }),
    { seed: 20270106, numRuns: 10 },
  )
  expect(Math.min(...Object.values(effects))).toBeGreaterThan(0)
})
