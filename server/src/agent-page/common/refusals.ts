import { Problem } from "@field-agency/core"

import { translateRefusal, type Words } from "#words"

/** The page's own refusal, whose message comes from the reader's words already. */
export class TranslatedProblem extends Problem {}

/** An action's refusal, which is written for the API in English, as the agent reads it. */
export function translateProblem(words: Words, problem: Problem): Problem {
  if (problem instanceof TranslatedProblem) return problem
  const { code, message, fields } = problem
  if (!fields) return new TranslatedProblem(code, translateRefusal(words, code, message))
  const said = Object.entries(fields).map(
    ([name, text]) => [name, translateRefusal(words, code, text)] as const,
  )
  // The API's message begins with the field's name, which means nothing to an agent.
  return new TranslatedProblem(code, said[0]?.[1], Object.fromEntries(said))
}
