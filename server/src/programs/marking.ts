import {
  gradeQuiz,
  isLocked,
  nextModule,
  Problem,
  type Answers,
  type Grade,
  type Module,
} from "@field-agency/core"
import sql, { type Sql } from "sql-template-tag"

import type { Act } from "../act"
import { record } from "../agents/history"
import { need } from "../database/records"
import { touch } from "../database/versions"
import { holdProgram, moduleOf, type HeldProgram } from "./queries"
import { recount } from "./recount"

interface HeldAssignment {
  id: string
  program: HeldProgram
  completedModuleIds: string[]
}

/** The program is held before the assignment, in the order that an edit takes them. */
export async function holdAssignment(act: Act, id: string): Promise<HeldAssignment> {
  const { programId, agentId } = await need<{ programId: string; agentId: string }>(
    act,
    "assignments",
    id,
    sql`select program_id as "programId", agent_id as "agentId" from assignments where id = ${id}`,
  )
  if (act.actor.kind === "agent" && agentId !== act.actor.id)
    throw new Problem("forbidden", "That assignment is another agent's.")
  const [program, { completedModuleIds }] = await Promise.all([
    holdProgram(act, programId, "to use"),
    need<{ completedModuleIds: string[] }>(
      act,
      "assignments",
      id,
      sql`select completed_module_ids as "completedModuleIds" from assignments where id = ${id} for no key update`,
    ),
  ])
  return { id, program, completedModuleIds }
}

/** Marks a module for those of the assignments that lack it, and says how many that was. */
export async function markModule(
  act: Act,
  program: HeldProgram,
  { id, title }: Module,
  where: Sql,
  score: number | null = null,
): Promise<number> {
  const markedBy = act.actor.kind === "manager" ? act.actor.name : null
  const { changed } = await recount(
    act,
    program,
    {
      where: sql`${where} and ${id} <> all (s.completed_module_ids)`,
      add: { [id]: { title, completedAt: act.now.toISOString(), score, markedBy } },
    },
    (agentIds) =>
      record(act, agentIds, "module.completed", { subject: program.title, note: title }),
  )
  return changed.length
}

/** Unmarking says that the module was never done, so any proof that rests on that mark is withdrawn. */
export async function unmarkModule(
  act: Act,
  { id, program }: HeldAssignment,
  module: Module,
): Promise<void> {
  await act.run(sql`
    delete from completions c using assignments s
    where s.id = ${id} and c.agent_id = s.agent_id and c.assignment_id = s.id and c.marks -> ${module.id}::text = s.marks -> ${module.id}::text`)
  await recount(
    act,
    program,
    { where: sql`s.id = ${id} and ${module.id} = any(s.completed_module_ids)`, drop: [module.id] },
    (agentIds) =>
      record(act, agentIds, "module.unmarked", { subject: program.title, note: module.title }),
  )
}

/** An agent's own "done". A module with a quiz counts only once passed; every attempt is kept. */
export async function takeModule(
  act: Act,
  assignmentId: string,
  moduleId: string,
  answers: Answers | null | undefined,
): Promise<Grade | null> {
  const { program, completedModuleIds } = await holdAssignment(act, assignmentId)
  const module = moduleOf(program, moduleId)
  if (completedModuleIds.includes(moduleId)) return null
  const next = nextModule(program.modules, completedModuleIds)
  if (isLocked(program, completedModuleIds, moduleId))
    throw new Problem(
      "wrong_state",
      `These modules are taken in order. Finish "${next?.title}" first.`,
    )

  let grade: Grade | null = null
  if (module.quiz) {
    if (!module.quiz.questions.some(({ id }) => answers?.[id]?.length)) {
      throw Problem.onField(
        "answers",
        "This module has a quiz. Answer its questions to complete it.",
      )
    }
    grade = gradeQuiz(module.quiz, answers!)
    await act.run(sql`
      insert into quiz_attempts (assignment_id, module_id, at, score, passed)
      values (${assignmentId}, ${moduleId}, ${act.now}, ${grade.score}, ${grade.passed})`)
    if (!grade.passed) await touch(act, "assignments", [assignmentId])
  }
  if (grade?.passed === false)
    act.announce({
      type: "program.progress",
      programId: program.id,
      assignmentId,
      agentId: act.actor.id,
    })
  else await markModule(act, program, module, sql`s.id = ${assignmentId}`, grade?.score)
  return grade
}
