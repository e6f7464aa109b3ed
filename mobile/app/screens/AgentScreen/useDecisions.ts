import { type AgentDetail, type AgentDocument, api, Rejection } from "@field-agency/core"

import { useMailWarning, useWrite } from "@/hooks"
import { t } from "@/i18n"

import { useAskReason } from "./useAskReason"

/** Each resolves to whether it was done. Sending back and rejecting ask for a reason first. */
export interface Decisions {
  accept(document: AgentDocument): Promise<boolean>
  sendBack(document: AgentDocument): Promise<boolean>
  reject(): Promise<boolean>
  busy: boolean
}

/** Each decision sends the version that was on screen when it began. */
export function useDecisions(agent: AgentDetail): Decisions {
  const { id, name, version } = agent
  const askReason = useAskReason()
  const mailStopped = useMailWarning() && t("agent.unmailed")
  const mailWarning = agent.mailFailure ? t("mail.unreachable") : mailStopped
  const accept = useWrite(api.documents.review)
  const sendBack = useWrite(api.documents.review, { quiet: true })
  const reject = useWrite(api.agents.reject, { quiet: true })
  const reasonField = { label: t("agent.reason"), schema: Rejection.shape.reason }

  return {
    busy: accept.pending || sendBack.pending || reject.pending,

    async accept({ id: documentId }) {
      const body = { decision: "accepted", version } as const
      return (await accept.run({ params: { id, documentId }, body })).ok
    },

    sendBack: ({ id: documentId, kind, label }) =>
      askReason({
        ...reasonField,
        guardKey: `${id} ${kind}`,
        title: t("documents.sendBackOne", { label }),
        message: mailWarning ?? t("documents.sendBackHint", { name }),
        suggestions: t("documents.sendBackReasons"),
        confirm: t("documents.sendBack"),
        save: (reason) =>
          sendBack.run({
            params: { id, documentId },
            body: { decision: "sent_back", reason, version },
          }),
      }),

    reject: () =>
      askReason({
        ...reasonField,
        guardKey: id,
        title: t("agent.reject.title", { name }),
        message: mailWarning ?? t("agent.reject.message"),
        suggestions: t("agent.reject.reasons"),
        confirm: t("agent.reject.action"),
        destructive: true,
        save: (reason) => reject.run({ params: { id }, body: { reason, version } }),
      }),
  }
}
