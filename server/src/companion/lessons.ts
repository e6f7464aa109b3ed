import type { Lesson, Module, OwnAssignment, Page, PageQuery } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../act"
import { listAssignments } from "../programs/assignment-queries"

/** The right answers never leave the server for an agent. */
export const toLesson = ({ quiz, ...module }: Module): Lesson => ({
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

export async function listOwnAssignments(act: Act, query: PageQuery): Promise<Page<OwnAssignment>> {
  const page = await listAssignments<{ sequential: boolean; modules: Module[] }>(
    act,
    { ...query, agentId: act.actor.id },
    sql`p.sequential, p.modules`,
  )
  return {
    ...page,
    items: page.items.map((one) => ({ ...one, modules: one.modules.map(toLesson) })),
  }
}
