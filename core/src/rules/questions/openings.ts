import { keyIn } from "./keys"
import type { Row } from "./rows"

/** "Q1.", "Question 1:" or "Q." */
export const NAMED =
  /^(?:q|que|ques|question|प्रश्न|प्र)(?:\.? ?(?:no\.? ?)?(\d{1,3})(?: ?[.):–—-]+ ?| |$)| ?[.):]+ ?)/i
export const NUMBERED = /^\(?(\d{1,3}) ?(?:[.:](?!\d)|\)) ?/
export const EXPLANATION = /^(?:explanation|reason|rationale|why|feedback|व्याख्या|कारण) ?[:–—-]+ ?/i

export const numberOf = (text = ""): number | undefined =>
  Number((NAMED.exec(text) ?? NUMBERED.exec(text))?.[1]) || undefined

export const opensQuestion = (text: string): boolean => NAMED.test(text) || NUMBERED.test(text)

/** It opens nothing, so it may go on with the row before it. */
export const isProse = ({ text, heading }: Row): boolean =>
  !heading && !opensQuestion(text) && keyIn(text) === undefined && !EXPLANATION.test(text)
