import { addMonths, Problem, type Day, type ModuleResult } from "@field-agency/core"

import { db, expressionsOn } from "#database"
import { dayIn, type RequestContext } from "#platform"
import { notFoundProblem } from "#records"

export interface Certificate {
  agencyName: string
  agentName: string
  title: string
  completedOn: Day
  /** For a program that repeats. */
  dueAgainOn: Day | null
  modules: Pick<ModuleResult, "title" | "score">[]
}

const LATEST_COMPLETION = expressionsOn<{ s: "assignments" }>()
  .selectFrom("completions as c")
  .whereRef("c.agentId", "=", "s.agentId")
  .whereRef("c.assignmentId", "=", "s.id")
  .orderBy("c.id", "desc")
  .limit(1)

/** On `assignments s`. A certificate stays while its program is being taken again. */
export const CERTIFIED_AT = LATEST_COMPLETION.select("c.completedAt").as("certifiedAt")

const CERTIFICATES = db
  .selectFrom("assignments as s")
  .innerJoin("programs as p", "p.id", "s.programId")
  .leftJoinLateral(LATEST_COMPLETION.selectAll().as("c"), (join) => join.onTrue())
  .select(["s.agentName", "p.repeatMonths", "c.title", "c.completedAt", "c.moduleIds", "c.marks"])

/** The agent's latest completion of one of their own programs, as it then stood. */
export async function readCertificate(ctx: RequestContext, id: string): Promise<Certificate> {
  const found = await ctx.find(
    CERTIFICATES.where("s.id", "=", id).where("s.agentId", "=", ctx.actor.id),
  )
  if (!found) throw await notFoundProblem(ctx, "assignments", [id])
  const { agentName, repeatMonths, title, completedAt, moduleIds, marks } = found
  if (!title || !completedAt || !moduleIds || !marks)
    throw new Problem("not_found", "There is no certificate until the program is completed.")
  const completedOn = dayIn(ctx.agency.timeZone, completedAt)
  return {
    agencyName: ctx.agency.name,
    agentName,
    title,
    completedOn,
    dueAgainOn: repeatMonths ? addMonths(completedOn, repeatMonths) : null,
    modules: moduleIds.flatMap((moduleId) => marks[moduleId] ?? []),
  }
}
