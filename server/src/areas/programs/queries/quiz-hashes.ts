import { createHash } from "node:crypto"
import type { Question, Quiz } from "@field-agency/core"

const shortHash = (value: unknown): string =>
  createHash("sha256").update(JSON.stringify(value)).digest("hex").slice(0, 12)

/** Stands for all that decides whether an answer is right. It never leaves the server. */
export const questionHash = ({ id, text, kind, options }: Question): string =>
  shortHash([id, text, kind, options.map((one) => [one.id, one.text, one.correct])])

/** Changes with anything that could change a grade. The salt keeps agents from guessing the key. */
export const revisionOf = ({ passMark, questions }: Quiz, salt: string): string =>
  shortHash([salt, passMark, questions.map(questionHash)])
