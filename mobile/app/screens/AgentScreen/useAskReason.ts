import { useRef } from "react"

import { type Question, useDialogs, useToast } from "@/hooks"
import { t } from "@/i18n"
import { describeFailure, type Failure, isRefusal } from "@/services/api"

type ReasonQuestion = Question & Required<Pick<Question, "guardKey" | "save">>

/**
 * Asks for one line of text, such as a decision's reason, and resolves to whether it was saved.
 * If the record has changed, the dialog closes to show it, and the text is prefilled next time for
 * that `guardKey`.
 */
export function useAskReason(): (question: ReasonQuestion) => Promise<boolean> {
  const dialogs = useDialogs()
  const toast = useToast()
  const unsaved = useRef<{ guardKey: string; reason: string; hideToast(): void }>(undefined)

  return async ({ save, ...question }) => {
    const { guardKey } = question
    const earlier = unsaved.current
    unsaved.current = undefined
    earlier?.hideToast()
    let outdated: Failure | undefined
    const reason = await dialogs.ask({
      ...question,
      initial: earlier?.guardKey === guardKey ? earlier.reason : undefined,
      needsConnection: true,
      async save(text) {
        const result = await save(text)
        // Once the record has changed or gone, sending the same decision again can never succeed.
        if (result.ok || !isRefusal(result.failure, 404, 409)) return result
        outdated = result.failure
        return { ok: true, data: undefined }
      },
    })
    if (reason === null || !outdated) return reason !== null
    const message = t("review.refused.because", { reason: describeFailure(outdated) })
    unsaved.current = { guardKey, reason, hideToast: toast(message, { failed: true }) }
    return false
  }
}
