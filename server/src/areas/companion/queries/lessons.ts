import {
  LIMITS,
  type Assignment,
  type Lesson,
  type Module,
  type OwnAssignment,
  type OwnOutline,
  type Page,
  type PageQuery,
} from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../../platform/context"
import { notFoundProblem } from "../../../platform/database/records"
import {
  assignmentColumns,
  listAssignments,
  WITH_PROGRAM,
} from "../../programs/queries/assignments"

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

export async function readOwnAssignment(ctx: RequestContext, id: string): Promise<OwnAssignment> {
  const found = await ctx.find<Assignment & { sequential: boolean; modules: Module[] }>(sql`
    select ${assignmentColumns(ctx)}, p.sequential, p.modules from assignments s ${WITH_PROGRAM}
    where s.id = ${id} and s.agent_id = ${ctx.actor.id}`)
  if (!found) throw await notFoundProblem(ctx, "assignments", [id])
  return { ...found, modules: found.modules.map(toLesson) }
}

/** How many of a page's programs fit its budget of bytes. The first always does. */
async function countThatFits(ctx: RequestContext, query: PageQuery): Promise<number> {
  const { items } = await listAssignments<{ bytes: number }>(
    ctx,
    { ...query, agentId: ctx.actor.id },
    sql`p.module_bytes as bytes`,
  )
  let used = 0
  const firstOver = items.findIndex(({ bytes }) => (used += bytes) > LIMITS.lessonPageBytes)
  return firstOver < 0 ? query.limit : Math.max(firstOver, 1)
}

export async function listOwnAssignments(
  ctx: RequestContext,
  query: PageQuery,
): Promise<Page<OwnAssignment>> {
  const page = await listAssignments<{ sequential: boolean; modules: Module[] }>(
    ctx,
    { ...query, limit: await countThatFits(ctx, query), agentId: ctx.actor.id },
    sql`p.sequential, p.modules`,
  )
  return {
    ...page,
    items: page.items.map((one) => ({ ...one, modules: one.modules.map(toLesson) })),
  }
}

export const listOwnOutlines = (ctx: RequestContext, query: PageQuery): Promise<Page<OwnOutline>> =>
  listAssignments<Pick<OwnOutline, "sequential" | "modules">>(
    ctx,
    { ...query, agentId: ctx.actor.id },
    sql`p.sequential, p.outline as modules`,
  )
