import type { Assignment, ProgramType } from "@field-agency/core"
import { sql } from "kysely"

import { db, expressionsOn, scalar, unnest } from "#database"
import type { AgencyContext } from "#platform"
import { overdue } from "../../programs/queries/figures"
import { ATTEMPTS, partsOf, type MarkParts } from "../../programs/queries/results"

/** An assignment, or a completion that only the training record still holds. */
export interface ProgramResult extends MarkParts {
  title: string
  type: ProgramType
  status: Assignment["status"] | "completed_earlier"
  percent: number
  assignedAt: string | null
  dueDate: string | null
  overdue: boolean
  completedAt: string | null
  /** Null once the assignment is gone, since its attempts go with it. */
  attempts: number | null
}

const eb = expressionsOn<{ s: "assignments"; c: "completions" }>()

/** `offset 0` keeps a subquery an index lookup, where a join would read the whole agency. */
const ZERO = sql.lit(0)

const PROGRAMS = db.selectFrom("programs").select(["id", "title", "type"]).orderBy("title")

const ITS_ASSIGNMENT = eb.selectFrom("assignments as s").whereRef("s.id", "=", "c.assignmentId")

/** A later edit reopened the program, or the agent was taken off it. */
const EARLIER_COMPLETIONS = db
  .selectFrom("completions as c")
  .select(["c.id", "c.title", "c.type", "c.completedAt", ...partsOf(eb.ref("c.marks"))])
  .select(
    ITS_ASSIGNMENT.select(
      scalar(ATTEMPTS.where("q.at", "<=", eb.ref("c.completedAt"))).as("count"),
    ).as("attempts"),
  )
  .where(
    eb.not(eb.exists(ITS_ASSIGNMENT.whereRef("s.completedAt", "=", "c.completedAt").offset(ZERO))),
  )

const EARLIER = {
  status: "completed_earlier",
  percent: 100,
  assignedAt: null,
  dueDate: null,
  overdue: false,
} as const

/** For each of the agents in turn: their assignments by title, then their earlier completions. */
export async function readProgramResults(
  ctx: AgencyContext,
  agents: { id: string }[],
): Promise<ProgramResult[][]> {
  const picked = db.selectFrom(unnest("picked", agents, { id: "uuid" }))
  const readingAssignments = ctx.rows(
    picked
      .crossJoinLateral(({ ref }) =>
        db
          .selectFrom("assignments as s")
          .select(["s.programId", "s.status", "s.percent", "s.assignedAt", "s.dueDate"])
          .select(["s.completedAt", overdue(ctx).as("overdue"), scalar(ATTEMPTS).as("attempts")])
          .select(partsOf(eb.ref("s.marks")))
          .where("s.agentId", "=", ref("picked.id"))
          .offset(ZERO)
          .as("s"),
      )
      .select("picked.ordinality")
      .selectAll("s"),
  )
  const readingCompletions = ctx.rows(
    picked
      .crossJoinLateral(({ ref }) =>
        EARLIER_COMPLETIONS.where("c.agentId", "=", ref("picked.id")).offset(ZERO).as("c"),
      )
      .select("picked.ordinality")
      .selectAll("c")
      .orderBy("c.id"),
  )
  const [assignments, completions] = await Promise.all([readingAssignments, readingCompletions])
  // Programs are read last, so that none is missed that was assigned meanwhile.
  const byTitle = await ctx.rows(PROGRAMS)
  const programs = new Map(byTitle.map((program, place) => [program.id, { ...program, place }]))

  const placeOf = ({ programId }: { programId: string }): number =>
    programs.get(programId)?.place ?? 0
  const results = agents.map((): ProgramResult[] => [])
  for (const assignment of assignments.sort((one, other) => placeOf(one) - placeOf(other))) {
    const program = programs.get(assignment.programId)
    if (!program) continue
    const { title, type } = program
    results[assignment.ordinality - 1]!.push(Object.assign(assignment, { title, type }))
  }
  for (const completion of completions)
    results[completion.ordinality - 1]!.push({ ...completion, ...EARLIER })
  return results
}
