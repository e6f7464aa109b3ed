import { Problem } from "@field-agency/core"

import { refusalIn, type Words } from "#words"

/** The page's own refusal, whose message comes from the reader's words already. */
export class Refusal extends Problem {}

/** An action's refusal, which is written for the API in English, as the agent reads it. */
export function translateProblem(words: Words, problem: Problem): Problem {
  if (problem instanceof Refusal) return problem
  const { code, message, fields } = problem
  if (!fields) return new Refusal(code, refusalIn(words, code, message))
  const said = Object.entries(fields).map(
    ([name, text]) => [name, refusalIn(words, code, text)] as const,
  )
  // The API's message begins with the field's name, which means nothing to an agent.
  return new Refusal(code, said[0]?.[1], Object.fromEntries(said))
}
