import { foldText } from "./search"

const KEYWORD_SCORE = 2
const MIN_SCORE = 2

const STOP_WORDS = new Set(
  `a about am an and any are as at be been but by can could d did do does for from had has have how
  i if in is it its ll m me my of on or our please re s should so t that the their them there they
  this to us ve was we were what when where which who why will with would you your`.split(/\s+/),
)

/** Thai, Lao, Burmese, Khmer, Japanese and Chinese put no spaces between words. */
const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u4e00-\u9fff]/

/** Marks count as letters, or a word in Hindi would fall apart at each vowel sign. */
export const wordsOf = (text: string): string[] =>
  foldText(text)
    .replace(/\u200c|\u200d/g, "")
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []

interface Matchable {
  question: string
  keywords: string[]
}

/** 2 for each keyword asked, and 1 for each other word shared with the entry's question. */
export function scoreOf(asked: string, { question, keywords }: Matchable): number {
  const words = wordsOf(asked)
  const text = ` ${words.join(" ")} `
  const found = [...new Set(keywords.map((keyword) => wordsOf(keyword).join(" ")))].filter(
    (phrase) => phrase && text.includes(UNSPACED.test(phrase) ? phrase : ` ${phrase} `),
  )
  const counted = new Set(found.flatMap((phrase) => phrase.split(" ")))
  const shared = [...new Set(wordsOf(question))].filter(
    (word) => words.includes(word) && !counted.has(word) && !STOP_WORDS.has(word),
  )
  return found.length * KEYWORD_SCORE + shared.length
}

/** False for an entry that the chatbot would not give even if asked its very question. */
export const canBeFound = (entry: Matchable): boolean =>
  entry.keywords.length > 0 || scoreOf(entry.question, entry) >= MIN_SCORE

/** The question's own words that are not keywords yet. */
export function suggestKeywords({ question, keywords }: Matchable): string[] {
  const taken = new Set(keywords.flatMap(wordsOf))
  return [...new Set(wordsOf(question))].filter((word) => !STOP_WORDS.has(word) && !taken.has(word))
}

/** The entry that scores best, if any scores enough. A tie goes to the earlier entry. */
export function bestAnswer<Entry extends Matchable>(
  asked: string,
  entries: Entry[],
): Entry | undefined {
  let best: Entry | undefined
  let toBeat = MIN_SCORE - 1
  for (const entry of entries) {
    const score = scoreOf(asked, entry)
    if (score > toBeat) [best, toBeat] = [entry, score]
  }
  return best
}
