import { createHash } from "node:crypto"

interface Question {
  id: string
  options: { id: string; text: string }[]
}

const pairOf = (label: string): RegExp =>
  new RegExp(`(^|[\\s(])(${label})\\)? ?(,|&|and|n?or|और|या) ?\\(?(${label})($|[\\s).,])`, "i")

const BY_LETTER = pairOf("[a-h]")

/** "All of the above" and "Both 1 and 2" mean something else in another order. */
const NAME_OTHERS = [
  BY_LETTER,
  pairOf("[1-8]|i{1,3}|iv|[कखगघ]"),
  /\b(the|all|both|none) above\b|\b(all|both|none|neither) of (these|them)\b/i,
  /उपरोक्त|उपर्युक्त|ऊपर (के|दिए)|इनमें से/,
]

function shuffled<Item extends { id: string }>(items: Item[], seed: string): Item[] {
  return items
    .map((item) => ({
      item,
      rank: createHash("sha256")
        .update(seed + item.id)
        .digest()
        .readUInt32BE(),
    }))
    .sort((one, other) => one.rank - other.rank)
    .map(({ item }) => item)
}

/** Options that name others stay in place, and show the letters by which they are named. */
function arranged(options: Question["options"], seed: string): Question["options"] {
  const has = (pattern: RegExp): boolean => options.some(({ text }) => pattern.test(text))
  if (!NAME_OTHERS.some(has)) return shuffled(options, seed)
  if (!has(BY_LETTER)) return options
  return options.map(({ id, text }, at) => ({
    id,
    text: `${String.fromCharCode(97 + at)}) ${text}`,
  }))
}

/** One seed gives one order, so reloading the page moves nothing. */
export const shuffledQuestions = <One extends Question>(questions: One[], seed: string): One[] =>
  shuffled(questions, seed).map((one) => ({ ...one, options: arranged(one.options, seed) }))
