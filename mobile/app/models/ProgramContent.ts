import { type Program, ProgramType, type Question, type Quiz } from "@field-agency/core"
import { randomUUID } from "expo-crypto"
import { type Instance, type SnapshotIn, type SnapshotOut, types } from "mobx-state-tree"

const id = types.optional(types.identifier, () => randomUUID())

/** The server leaves an unset field out, and a draft is compared with what the server has. */
function withoutUnset<Part extends object>(snapshot: Part, key: keyof Part): Part {
  const copy = { ...snapshot }
  if (copy[key] === undefined) delete copy[key]
  return copy
}

export const DraftOption = types.model("DraftOption", { id, text: "", correct: false })
export type DraftOption = Instance<typeof DraftOption>

export const DraftQuestion = types
  .model("DraftQuestion", {
    id,
    text: "",
    kind: types.optional(types.enumeration<Question["kind"]>(["single", "multiple"]), "single"),
    options: types.optional(types.array(DraftOption), () => [{}, {}]),
    explanation: types.maybe(types.string),
  })
  .postProcessSnapshot((question): Question => withoutUnset(question, "explanation"))
export type DraftQuestion = Instance<typeof DraftQuestion>

export const DraftQuiz = types
  .model("DraftQuiz", {
    passMark: 70,
    maxAttempts: types.maybe(types.number),
    questions: types.optional(types.array(DraftQuestion), () => [{}]),
  })
  .postProcessSnapshot((quiz): Quiz => withoutUnset(quiz, "maxAttempts"))
export type DraftQuiz = Instance<typeof DraftQuiz>

export const DraftModule = types.model("DraftModule", {
  id,
  title: "",
  body: "",
  toolkitItemId: types.maybeNull(types.string),
  quiz: types.maybeNull(DraftQuiz),
})
export type DraftModule = Instance<typeof DraftModule>

/** What a manager writes. Its snapshot is the body that creates or edits a program. */
export const ProgramContent = types.model("ProgramContent", {
  type: types.enumeration<ProgramType>(ProgramType.options),
  title: "",
  sequential: false,
  assignOnApproval: false,
  groupIds: types.frozen<string[]>([]),
  dueInDays: types.maybeNull(types.number),
  repeatMonths: types.maybeNull(types.number),
  modules: types.array(DraftModule),
})
export type Content = SnapshotOut<typeof ProgramContent>
export type NewContent = SnapshotIn<typeof ProgramContent>

export function contentOf(program: Program): Content {
  // A program that release 0.2.0 cached or queued has no groups, and does not repeat.
  const { type, title, sequential, assignOnApproval, groupIds = [], dueInDays, modules } = program
  const { repeatMonths = null } = program
  return { type, title, sequential, assignOnApproval, groupIds, dueInDays, repeatMonths, modules }
}

/** A hash (FNV-1a) of a saved program's content, so a draft need not store it twice. */
export function fingerprintOf(content: Content): string {
  // Left out if empty, so that a hash that release 0.2.0 stored still matches.
  const groupIds = content.groupIds.length > 0 ? content.groupIds : undefined
  const text = JSON.stringify({
    ...content,
    groupIds,
    repeatMonths: content.repeatMonths ?? undefined,
  })
  let hash = 0x811c9dc5
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193)
  return `${text.length}:${hash >>> 0}`
}

/** Leaves room in a title for the words that mark a copy. */
export const shortened = (title: string): string =>
  title
    .trim()
    .slice(0, 180)
    .replace(/[\ud800-\udbff]$/, "")

/** A copy is not assigned on approval, or new agents would get both. */
export function copyOf(content: Content, retitle: (title: string) => string): Content {
  return {
    ...content,
    title: retitle(shortened(content.title)),
    assignOnApproval: false,
    groupIds: [],
  }
}
