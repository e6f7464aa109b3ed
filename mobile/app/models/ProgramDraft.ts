import {
  type FieldMessages,
  LIMITS,
  NewProgram,
  Problem,
  type Program,
  unfinishedParts,
} from "@field-agency/core"
import { compareStructural } from "mobx"
import { applySnapshot, getSnapshot, type Instance, type SnapshotIn, types } from "mobx-state-tree"

import {
  type Content,
  contentOf,
  DraftModule,
  type DraftOption,
  type DraftQuestion,
  DraftQuiz,
  fingerprintOf,
  ProgramContent,
  shortened,
} from "./ProgramContent"

const UNDO_STEPS = 100
/** Keystrokes in one field that come closer together than this are undone together. */
const TYPING_PAUSE_MS = 1000

/** `finished` is what publishing asks; `valid` is enough to save a draft. */
export type Strictness = "valid" | "finished"

function validate(content: Content, strictness: Strictness): FieldMessages {
  const issues = NewProgram.safeParse(content).error?.issues ?? []
  return {
    ...Problem.fromIssues(issues).fields,
    ...(strictness === "finished" && unfinishedParts(content.modules)),
  }
}

const hasText = ({ text, options }: DraftQuestion): boolean =>
  [text, ...options.map((option) => option.text)].some((typed) => typed.trim())

/** A program as it is being written on this device. Every edit is one step that can be undone. */
export const ProgramDraft = types
  .model("ProgramDraft", {
    id: types.identifier,
    /** The saved version that this is based on. Null until the program is first saved. */
    version: types.maybeNull(types.number),
    fingerprint: "",
    content: ProgramContent,
  })
  .volatile(() => ({
    /** The content of `version`. After a restart it is unknown until the server has answered. */
    base: null as Content | null,
    past: [] as Content[],
    future: [] as Content[],
    errors: {} as FieldMessages,
  }))
  .views((self) => ({
    get snapshot(): Content {
      return getSnapshot(self.content)
    },
    get unsaved(): boolean {
      return !compareStructural(this.snapshot, self.base)
    },
    get full(): boolean {
      return self.content.modules.length >= LIMITS.modulesPerProgram
    },
    get canUndo(): boolean {
      return self.past.length > 0
    },
    get canRedo(): boolean {
      return self.future.length > 0
    },
  }))
  .actions((self) => {
    let strictness: Strictness | undefined
    let typing: { part: object; key: PropertyKey; at: number } | undefined

    /** Once errors are shown, each edit validates again until none is left. */
    function recheck(): void {
      const errors = strictness ? validate(self.snapshot, strictness) : {}
      if (Object.keys(errors).length === 0) strictness = undefined
      if (!compareStructural(errors, self.errors)) self.errors = errors
    }

    function edit(change: () => unknown, sameStep = false): void {
      if (!sameStep) self.past = [...self.past.slice(1 - UNDO_STEPS), self.snapshot]
      self.future = []
      typing = undefined
      change()
      recheck()
    }

    function stepHistory(from: "past" | "future", to: "past" | "future"): void {
      const content = self[from].at(-1)
      if (!content) return
      self[from] = self[from].slice(0, -1)
      self[to] = [...self[to], self.snapshot]
      typing = undefined
      applySnapshot(self.content, content)
      recheck()
    }

    function setBase(content: Content, version: number): void {
      self.base = content
      self.version = version
      self.fingerprint = fingerprintOf(content)
    }

    /** Makes `program` the version that the next save replaces. What was typed stays. */
    const rebase = (program: Program): void => setBase(contentOf(program), program.version)

    function adopt(program: Program): void {
      rebase(program)
      if (!self.unsaved) return
      applySnapshot(self.content, contentOf(program))
      self.past = []
      self.future = []
      recheck()
    }

    return {
      rebase,
      adopt,
      /** Takes the server's newer copy. If both have changed, `version` stays old: a conflict. */
      follow(program: Program): void {
        if (program.version < (self.version ?? 0)) return
        const theirs = contentOf(program)
        if (!self.unsaved || compareStructural(theirs, self.snapshot)) adopt(program)
        else if (fingerprintOf(theirs) === self.fingerprint) rebase(program)
      },
      /** Records that `sent` was saved as `program`, or queued. Later typing stays unsaved. */
      markSaved(program: Program | undefined, sent: Content): void {
        if (!program) return setBase(sent, self.version ?? 1)
        if (compareStructural(sent, self.snapshot)) applySnapshot(self.content, contentOf(program))
        rebase(program)
      },
      /** A program that nobody has written in yet is not worth keeping. */
      markUntouched(): void {
        self.base = self.snapshot
      },
      check(asked: Strictness): boolean {
        strictness = asked
        recheck()
        return strictness === undefined
      },

      undo: (): void => stepHistory("past", "future"),
      redo: (): void => stepHistory("future", "past"),
      set<Part extends object, Key extends keyof Part>(part: Part, key: Key, value: Part[Key]) {
        if (part[key] !== value) edit(() => (part[key] = value))
      },
      type<Part extends object, Key extends keyof Part>(part: Part, key: Key, value: Part[Key]) {
        const at = Date.now()
        const sameStep =
          typing?.part === part && typing.key === key && at - typing.at < TYPING_PAUSE_MS
        edit(() => (part[key] = value), sameStep)
        typing = { part, key, at }
      },
      /** Adds an empty question or option. */
      append: (list: { push(part: object): unknown }): void => edit(() => list.push({})),
      remove<Part>(list: { remove(part: Part): unknown }, part: Part): void {
        edit(() => list.remove(part))
      },

      addModule(): string {
        const module = DraftModule.create()
        edit(() => self.content.modules.push(module))
        return module.id
      },
      duplicateModule(at: number, title: string): void {
        const { id: _, ...copy } = self.snapshot.modules[at]!
        edit(() => self.content.modules.splice(at + 1, 0, { ...copy, title }))
      },
      moveModule(from: number, to: number): void {
        const order = [...self.content.modules]
        order.splice(to, 0, ...order.splice(from, 1))
        if (from !== to) edit(() => self.content.modules.replace(order))
      },
      addQuiz: (module: DraftModule): void => edit(() => (module.quiz = DraftQuiz.create())),
      /** Questions that the quiz has no room for go into new modules after this one. */
      paste(
        module: DraftModule,
        body: string,
        questions: SnapshotIn<typeof DraftQuestion>[],
      ): void {
        edit(() => {
          module.body = body
          if (questions.length === 0) return
          const { modules } = self.content
          const most = LIMITS.questionsPerModule
          const quiz = (module.quiz ??= DraftQuiz.create())
          quiz.questions.replace(quiz.questions.filter(hasText))
          const rest = [...questions]
          quiz.questions.push(...rest.splice(0, Math.max(most - quiz.questions.length, 0)))
          for (let part = 1; rest.length > 0; part++) {
            modules.splice(modules.indexOf(module) + part, 0, {
              title: `${shortened(module.title)} (${part + 1})`.trim(),
              quiz: { ...getSnapshot(quiz), questions: rest.splice(0, most) },
            })
          }
        })
      },
      toggleCorrect(question: DraftQuestion, option: DraftOption): void {
        edit(() => {
          if (question.kind === "multiple") option.correct = !option.correct
          else question.options.forEach((one) => (one.correct = one === option))
        })
      },
    }
  })
export type ProgramDraft = Instance<typeof ProgramDraft>
