import { LIMITS } from "@field-agency/core"
import { type FoundQuestion, hasKey } from "@field-agency/core/lessons"

import { useToast } from "@/hooks"
import { t } from "@/i18n"
import type { DraftModule, ProgramDraft } from "@/models"

interface Pasted {
  questions: FoundQuestion[]
  /** The lesson's text without them, if that is where they were pasted. */
  body?: string
  strayKeys?: string[]
  pictures?: number
}

/** Puts what was pasted into a module as one step, and says what did not land where it was put. */
export function useAddQuestions(
  draft: ProgramDraft,
  module: DraftModule,
): (pasted: Pasted) => void {
  const toast = useToast()
  return ({ questions, body = module.body, strayKeys = [], pictures = 0 }) => {
    const modules = draft.content.modules.length
    draft.paste(module, body, questions)
    const count = questions.length
    const keyless = questions.filter((question) => !hasKey(question)).length
    const most = LIMITS.questionsPerModule
    const messages = [
      count > 0 && t("outline.pasted.added", { count }),
      draft.content.modules.length > modules && t("outline.pasted.overflow", { most }),
      keyless > 0 && t("outline.pasted.keyless", { count: keyless }),
      strayKeys.length > 0 && t("outline.pasted.strayKeys", { keys: strayKeys.join("; ") }),
      pictures > 0 && t("outline.pasted.lostPictures", { count: pictures }),
    ].filter(Boolean)
    if (messages.length > 0) toast(messages.join(" "), { failed: strayKeys.length + pictures > 0 })
  }
}
