import {
  attemptsLeft,
  LIMITS,
  type Lesson,
  type Module,
  type OwnAssignment,
  type OwnOutline,
  type Page,
  type PageQuery,
} from "@field-agency/core"
import type { InferResult } from "kysely"

import type { RequestContext } from "#platform"
import { notFoundProblem } from "#records"
import { pageOfAssignments, selectAssignments } from "../../programs/queries/assignments"
import { USED_ATTEMPTS } from "../../programs/queries/attempts"
import { CERTIFIED_AT } from "../../programs/queries/certificate"
import { revisionOf } from "../../programs/queries/quiz-hashes"

const selectLessons = (ctx: RequestContext) =>
  selectAssignments(ctx).select([
    "p.sequential",
    "p.modules",
    "p.quizSalt",
    "s.marks",
    USED_ATTEMPTS.as("used"),
    CERTIFIED_AT,
  ])

/** The right answers never leave the server for an agent, and explanations only after their own pass. */
function withLessons({
  modules,
  quizSalt,
  marks,
  used,
  ...assignment
}: InferResult<ReturnType<typeof selectLessons>>[0]): OwnAssignment {
  function toLesson({ quiz, ...module }: Module): Lesson {
    if (!quiz) return { ...module, quiz }
    const mark = marks[module.id]
    const passed = typeof mark?.score === "number"
    const failures = used.filter((id) => id === module.id).length
    return {
      ...module,
      quiz: {
        passMark: quiz.passMark,
        maxAttempts: quiz.maxAttempts,
        attemptsLeft: mark ? null : attemptsLeft(quiz, failures),
        revision: revisionOf(quiz, quizSalt),
        questions: quiz.questions.map(({ id, text, kind, options, explanation }) => ({
          id,
          text,
          kind,
          options: options.map(({ id, text }) => ({ id, text })),
          explanation: passed ? explanation : undefined,
        })),
      },
    }
  }
  return { ...assignment, modules: modules.map(toLesson) }
}

export async function readOwnAssignment(ctx: RequestContext, id: string): Promise<OwnAssignment> {
  const own = selectLessons(ctx).where("s.agentId", "=", ctx.actor.id)
  const found = await ctx.find(own.where("s.id", "=", id))
  if (!found) throw await notFoundProblem(ctx, "assignments", [id])
  return withLessons(found)
}

/** How many of a page's programs fit its budget of bytes. The first always does. */
async function countThatFits(ctx: RequestContext, query: PageQuery): Promise<number> {
  const sizes = selectAssignments(ctx).select("p.moduleBytes as bytes")
  const { items } = await pageOfAssignments(ctx, sizes, { ...query, agentId: ctx.actor.id })
  let used = 0
  const firstOver = items.findIndex(({ bytes }) => (used += bytes) > LIMITS.lessonPageBytes)
  return firstOver < 0 ? query.limit : Math.max(firstOver, 1)
}

export async function listOwnAssignments(
  ctx: RequestContext,
  query: PageQuery,
): Promise<Page<OwnAssignment>> {
  const own = { ...query, limit: await countThatFits(ctx, query), agentId: ctx.actor.id }
  const page = await pageOfAssignments(ctx, selectLessons(ctx), own)
  return { ...page, items: page.items.map(withLessons) }
}

export function listOwnOutlines(ctx: RequestContext, query: PageQuery): Promise<Page<OwnOutline>> {
  const outlines = selectAssignments(ctx).select([
    "p.sequential",
    "p.outline as modules",
    CERTIFIED_AT,
  ])
  return pageOfAssignments(ctx, outlines, { ...query, agentId: ctx.actor.id })
}
