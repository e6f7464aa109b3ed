import { sql } from "kysely"

import { db, expressionsOn, jsonArray, varies, type Condition } from "#database"
import type { AgencyContext } from "#platform"
import { questionHash } from "./quiz-hashes"

const eb = expressionsOn<{ s: "assignments" }>()

/** One agent's attempts at one module, oldest first. */
export function readAttempts(ctx: AgencyContext, assignmentId: string, moduleId: string) {
  return ctx.rows(
    db
      .selectFrom("quiz_attempts")
      .select(["id", "score", "passed", "counted", "missed", "firstAsked"])
      .where("assignmentId", "=", assignmentId)
      .where("moduleId", "=", moduleId)
      .orderBy("id"),
  )
}

export interface AttemptState {
  made: number
  /** The last attempt, if it failed. A question that was edited since is not among the missed. */
  failure?: { score: number; missedQuestionIds: string[] }
}

export async function readAttemptState(
  ctx: AgencyContext,
  assignmentId: string,
  moduleId: string,
): Promise<AttemptState> {
  const attempts = await readAttempts(ctx, assignmentId, moduleId)
  const last = attempts.at(-1)
  if (!last || last.passed) return { made: attempts.length }
  const { modules } = await ctx.one(
    db
      .selectFrom("assignments as s")
      .innerJoin("programs as p", "p.id", "s.programId")
      .select("p.modules")
      .where("s.id", "=", assignmentId),
  )
  const questions = modules.find(({ id }) => id === moduleId)?.quiz?.questions ?? []
  const missed = questions.filter((one) => last.missed.includes(questionHash(one)))
  return {
    made: attempts.length,
    failure: { score: last.score, missedQuestionIds: missed.map(({ id }) => id) },
  }
}

/** On `assignments s`: the module of each attempt that uses up a limit. */
export const USED_ATTEMPTS = jsonArray(
  eb
    .selectFrom("quiz_attempts as q")
    .select("q.moduleId")
    .whereRef("q.assignmentId", "=", "s.id")
    .where(({ ref }) => ref("q.counted")),
)

/** On `assignments s`: a quiz has no attempts left. Naming the program spares reading the others. */
export const outOfAttempts = (programId: string | undefined): Condition =>
  varies(sql`(s.id, s.program_id) in (
    with limits as materialized (
      select p.id as program_id, (m ->> 'id')::uuid as module_id, (m -> 'quiz' ->> 'maxAttempts')::int as most
      from programs p, jsonb_path_query(p.modules, '$[*] ? (exists(@.quiz.maxAttempts))') m
      ${programId ? sql`where p.id = ${programId}` : sql``})
    select q.assignment_id, l.program_id
    from limits l join quiz_attempts q on q.module_id = l.module_id and q.counted
    group by q.assignment_id, l.program_id, l.module_id, l.most
    having count(*) >= l.most)`)
