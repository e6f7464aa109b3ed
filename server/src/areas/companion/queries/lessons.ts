import {
  LIMITS,
  type Lesson,
  type Module,
  type OwnAssignment,
  type OwnOutline,
  type Page,
  type PageQuery,
} from "@field-agency/core"

import type { RequestContext } from "../../../platform/context"
import { notFoundProblem } from "../../../platform/database/records"
import { pageOfAssignments, selectAssignments } from "../../programs/queries/assignments"

/** The right answers never leave the server for an agent. */
const toLesson = ({ quiz, ...module }: Module): Lesson => ({
  ...module,
  quiz: quiz && {
    passMark: quiz.passMark,
    questions: quiz.questions.map(({ id, text, kind, options }) => ({
      id,
      text,
      kind,
      options: options.map(({ id, text }) => ({ id, text })),
    })),
  },
})

const selectLessons = (ctx: RequestContext) =>
  selectAssignments(ctx).select(["p.sequential", "p.modules"])

export async function readOwnAssignment(ctx: RequestContext, id: string): Promise<OwnAssignment> {
  const own = selectLessons(ctx).where("s.agentId", "=", ctx.actor.id)
  const found = await ctx.find(own.where("s.id", "=", id))
  if (!found) throw await notFoundProblem(ctx, "assignments", [id])
  return { ...found, modules: found.modules.map(toLesson) }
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
  return {
    ...page,
    items: page.items.map((one) => ({ ...one, modules: one.modules.map(toLesson) })),
  }
}

export function listOwnOutlines(ctx: RequestContext, query: PageQuery): Promise<Page<OwnOutline>> {
  const outlines = selectAssignments(ctx).select(["p.sequential", "p.outline as modules"])
  return pageOfAssignments(ctx, outlines, { ...query, agentId: ctx.actor.id })
}
