// An assignment's scores, attempts and markers, as the progress export and the auditor's workbook give them.
import { sql, type Expression } from "kysely"

import { COUNT, expressionsOn } from "#database"

export interface MarkParts {
  /** For each module that is done: the manager who marked it, or null for the agent. */
  markedBy: (string | null)[]
  /** For each module that is done: its quiz's score, if one was passed. */
  scores: (number | null)[]
}

/** Marks are long, and only these parts of them are wanted. */
export const partsOf = (marks: Expression<unknown>) => [
  sql<MarkParts["markedBy"]>`jsonb_path_query_array(${marks}, 'strict $.*.markedBy')`.as(
    "markedBy",
  ),
  sql<MarkParts["scores"]>`jsonb_path_query_array(${marks}, 'strict $.*.score')`.as("scores"),
]

/** On `assignments s`. */
export const ATTEMPTS = expressionsOn<{ s: "assignments" }>()
  .selectFrom("quiz_attempts as q")
  .whereRef("q.assignmentId", "=", "s.id")
  .select(COUNT.as("count"))

export function meanScore({ scores }: MarkParts): number | null {
  const passed = scores.filter((score) => score !== null)
  return passed.length
    ? Math.round(passed.reduce((sum, score) => sum + score) / passed.length)
    : null
}

export const describeMarkers = ({ markedBy }: MarkParts): string =>
  [...new Set(markedBy)]
    .map((name) => name ?? "The agent")
    .sort()
    .join(", ")
