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
import sql from "sql-template-tag"

import type { Act } from "../act"
import { missing } from "../database/records"
import { assignmentColumns, listAssignments, WITH_PROGRAM } from "../programs/assignment-queries"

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

export async function readOwnAssignment(act: Act, id: string): Promise<OwnAssignment> {
  const found = await act.find<Assignment & { sequential: boolean; modules: Module[] }>(sql`
    select ${assignmentColumns(act)}, p.sequential, p.modules from assignments s ${WITH_PROGRAM}
    where s.id = ${id} and s.agent_id = ${act.actor.id}`)
  if (!found) throw await missing(act, "assignments", [id])
  return { ...found, modules: found.modules.map(toLesson) }
}

/** How many of a page's programs fit its budget of bytes. The first always does. */
async function countThatFits(act: Act, query: PageQuery): Promise<number> {
  const { items } = await listAssignments<{ bytes: number }>(
    act,
    { ...query, agentId: act.actor.id },
    sql`p.module_bytes as bytes`,
  )
  let used = 0
  const firstOver = items.findIndex(({ bytes }) => (used += bytes) > LIMITS.lessonPageBytes)
  return firstOver < 0 ? query.limit : Math.max(firstOver, 1)
}

export async function listOwnAssignments(act: Act, query: PageQuery): Promise<Page<OwnAssignment>> {
  const page = await listAssignments<{ sequential: boolean; modules: Module[] }>(
    act,
    { ...query, limit: await countThatFits(act, query), agentId: act.actor.id },
    sql`p.sequential, p.modules`,
  )
  return {
    ...page,
    items: page.items.map((one) => ({ ...one, modules: one.modules.map(toLesson) })),
  }
}

export const listOwnOutlines = (act: Act, query: PageQuery): Promise<Page<OwnOutline>> =>
  listAssignments<Pick<OwnOutline, "sequential" | "modules">>(
    act,
    { ...query, agentId: act.actor.id },
    sql`p.sequential, p.outline as modules`,
  )
