import { readQuestions } from "@field-agency/core/lessons"

import type { DraftModule, ProgramDraft } from "@/models"

import { usePaste, withPaste } from "./clipboard/usePaste"
import type { Selection } from "./formatting"
import { useAddQuestions } from "./useAddQuestions"

/** The `onChange` of a lesson's text. A paste keeps its structure, and its questions go to the quiz. */
export function useLessonPaste(
  draft: ProgramDraft,
  module: DraftModule,
  place: (selection: Selection) => void,
): (body: string) => void {
  const add = useAddQuestions(draft, module)
  return usePaste(
    module.body,
    (body) => draft.type(module, "body", body),
    (paste) => {
      const { questions, strayKeys, text: rest } = readQuestions(paste.markdown)
      const hasQuiz = questions.length + strayKeys.length > 0
      const { text, caret } = withPaste(hasQuiz ? { ...paste, markdown: rest } : paste)
      if (text === module.body && !paste.pictures) return
      add({ body: text, questions, strayKeys, pictures: paste.pictures })
      place({ start: caret, end: caret })
    },
  )
}
