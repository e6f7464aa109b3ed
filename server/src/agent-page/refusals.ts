import { Problem } from "@field-agency/core"

import type { Words } from "#words"

/** The page's own refusal, whose message comes from the reader's words already. */
export class Refusal extends Problem {}

/** An action's refusal, which is written for the API in English, as the agent reads it. */
export function translateProblem(_words: Words, problem: Problem): Problem {
  return problem
}
