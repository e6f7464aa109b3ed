import { createHash } from "node:crypto"

interface Question {
  id: string
  options: { id: string; text: string }[]
}

/** "All of the above" and "Both a and b" mean something else in another order. */
const NAMES_OTHERS =
  /\b(the|all|both|none) above\b|(^|[\s(])[a-h]\)? ?(,|&|and|or|और|या) ?\(?[a-h]\b|उपरोक्त|उपर्युक्त|ऊपर (के|दिए)/i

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

/** One seed gives one order, so reloading the page moves nothing. */
export const shuffledQuestions = <One extends Question>(questions: One[], seed: string): One[] =>
  shuffled(questions, seed).map((question) =>
    question.options.some(({ text }) => NAMES_OTHERS.test(text))
      ? question
      : { ...question, options: shuffled(question.options, seed) },
  )
