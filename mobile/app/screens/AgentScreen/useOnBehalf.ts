import { type AgentDocument, ANSWER_RULES, api, type Requirement } from "@field-agency/core"
import { z } from "zod"

import { useDialogs, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { joinParts } from "@/utils/format"

import { useAskReason } from "./useAskReason"
import type { SeenAgent } from "./useSeenAgent"

interface OnBehalf {
  answer(entry: Requirement): Promise<void>
  giveExpiry(document: AgentDocument): Promise<unknown>
}

const DATE_QUESTION = {
  preset: "date",
  schema: z.string().min(1, t("answers.needsDay")),
  confirm: t("common.save"),
  needsConnection: true,
} as const

/** What a manager types for an agent. Each is asked in a dialog, which keeps no draft, and never queues. */
export function useOnBehalf({ agent, see }: SeenAgent): OnBehalf {
  const { id, name, version } = agent
  const dialogs = useDialogs()
  const ask = useAskReason()
  const options = {
    saved: ({ label }: { label: string }) => t("documents.savedOne", { label }),
    onDone: (saved: { agent: typeof agent }) => see(saved.agent),
  }
  const saveAnswer = useWrite(api.documents.answer, { ...options, quiet: true })
  const saveAgreement = useWrite(api.documents.answer, options)
  const setExpiry = useWrite(api.documents.setExpiry, { ...options, quiet: true })
  const onBehalf = t("documents.addHint", { name })

  return {
    async answer({ kind, type, label, hint, wording, private: isPrivate }) {
      const inputOf = (value: string) => ({ params: { id }, body: { kind, value, version } })
      const question = {
        title: t("answers.enter"),
        message: joinParts([hint, onBehalf], "\n\n"),
        label,
        save: (value: string) => saveAnswer.run(inputOf(value)),
      }
      if (type === "date") await dialogs.ask({ ...question, ...DATE_QUESTION })
      else if (type === "text")
        await ask({
          ...question,
          guardKey: `${id} ${kind}`,
          schema: ANSWER_RULES.text,
          preset: isPrivate ? "private" : undefined,
          confirm: t("common.save"),
        })
      else {
        const agreed = await dialogs.confirm({
          title: label,
          message: `${wording}\n\n${t("answers.recordHint", { name })}`,
          confirm: t("answers.record"),
          needsConnection: true,
        })
        if (agreed) await saveAgreement.run(inputOf(wording))
      }
    },

    giveExpiry: ({ id: documentId, label }) =>
      dialogs.ask({
        ...DATE_QUESTION,
        title: label,
        message: onBehalf,
        label: t("documents.expiresOn"),
        save: (expiresOn) =>
          setExpiry.run({ params: { id, documentId }, body: { expiresOn, version } }),
      }),
  }
}
