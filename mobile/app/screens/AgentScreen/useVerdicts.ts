import { type AgentDetail, type AgentDocument, api, Rejection } from "@field-agency/core"

import { useDialogs } from "@/components"
import { useLatest, useWhyUnmailed, useWrite } from "@/hooks"
import { t } from "@/i18n"

/** Each resolves to whether it was done. Sending back and rejecting ask for a reason first. */
export interface Verdicts {
  accept(document: AgentDocument): Promise<boolean>
  sendBack(document: AgentDocument): Promise<boolean>
  reject(): Promise<boolean>
  busy: boolean
}

/** The decisions that Agent Detail and the review queue share. */
export function useVerdicts(agent: AgentDetail): Verdicts {
  const { id, name } = agent
  const dialogs = useDialogs()
  const unmailed = useWhyUnmailed() && t("agent.unmailed")
  const latest = useLatest(agent)
  const accept = useWrite(api.documents.review)
  const sendBack = useWrite(api.documents.review, { quiet: true })
  const reject = useWrite(api.agents.reject, { quiet: true })
  const reasonField = {
    label: t("agent.reason"),
    schema: Rejection.shape.reason,
    needsConnection: true,
  }

  return {
    busy: accept.pending || sendBack.pending || reject.pending,

    accept: async ({ id: documentId }) =>
      (
        await accept.run({
          params: { id, documentId },
          body: { decision: "accepted", version: agent.version },
        })
      ).ok,

    sendBack: async ({ id: documentId, label }) =>
      !!(await dialogs.ask({
        ...reasonField,
        title: t("agent.documents.sendBackOne", { label }),
        message: unmailed ?? t("agent.documents.sendBackHint", { name }),
        suggestions: t("agent.documents.sendBackReasons", { returnObjects: true }),
        confirm: t("agent.documents.sendBack"),
        save: (reason) =>
          sendBack.run({
            params: { id, documentId },
            body: { decision: "sent_back", reason, version: latest().version },
          }),
      })),

    reject: async () =>
      !!(await dialogs.ask({
        ...reasonField,
        title: t("agent.reject.title", { name }),
        message: unmailed ?? t("agent.reject.message"),
        suggestions: t("agent.reject.reasons", { returnObjects: true }),
        confirm: t("agent.reject.action"),
        destructive: true,
        save: (reason) =>
          reject.run({ params: { id }, body: { reason, version: latest().version } }),
      })),
  }
}
