import {
  type AgentDetail,
  api,
  DocumentRequest,
  type Gap,
  READY_REASONS,
  Rejection,
  type Submission,
} from "@field-agency/core"

import { useDialogs, useMailWarning, useWrite } from "@/hooks"
import { t } from "@/i18n"

import { describeGaps } from "./gaps"
import { useAskReason } from "./useAskReason"

/** Each resolves to whether it was done. Sending back and rejecting ask for a reason first. */
export interface Decisions {
  accept(submission: Submission): Promise<boolean>
  sendBack(submission: Submission): Promise<boolean>
  withdraw(submission: Submission): Promise<boolean>
  /** Asks the agent to close these gaps: those of one `kind`, or all that they have. */
  request(gaps: Gap[], kind?: string): Promise<boolean>
  reject(): Promise<boolean>
  busy: boolean
}

/**
 * Each decision sends the version that was on screen when it began. `onNotified` is called, with
 * the text for a toast, after a decision that sends the agent a notice.
 */
export function useDecisions(
  agent: AgentDetail,
  onNotified?: (outcome: string) => void,
): Decisions {
  const { id, name, version } = agent
  const dialogs = useDialogs()
  const askReason = useAskReason()
  const mailWarning = useMailWarning() || agent.mailFailure ? t("rounds.unmailed") : undefined
  const notifying = (outcome: string) => ({
    quiet: true,
    onDone: () => onNotified?.(outcome),
  })
  const accept = useWrite(api.documents.review)
  const sendBack = useWrite(api.documents.review, notifying(t("rounds.decided", { name })))
  const reject = useWrite(api.agents.reject, notifying(t("rounds.decided", { name })))
  const withdraw = useWrite(api.documents.withdraw, { saved: t("documents.withdrawn") })
  const request = useWrite(api.documents.request, notifying(t("documents.request.done", { name })))
  const reasonField = { label: t("agent.reason"), schema: Rejection.shape.reason }

  return {
    busy: [accept, sendBack, withdraw, request, reject].some(({ pending }) => pending),

    async accept({ id: documentId }) {
      const body = { decision: "accepted", version } as const
      return (await accept.run({ params: { id, documentId }, body })).ok
    },

    sendBack: ({ id: documentId, kind, label, type }) =>
      askReason({
        ...reasonField,
        guardKey: `${id} ${kind}`,
        title: t("documents.sendBackOne", { label }),
        message: mailWarning ?? t("documents.sendBackHint", { name }),
        suggestions: Object.values(READY_REASONS[type === "file" ? "file" : "answer"]),
        confirm: t("documents.sendBack"),
        save: (reason) =>
          sendBack.run({
            params: { id, documentId },
            body: { decision: "sent_back", reason, version },
          }),
      }),

    async withdraw({ id: documentId, label }) {
      const confirmed = await dialogs.confirm({
        title: t("documents.withdrawTitle", { label }),
        message: t("documents.withdrawMessage"),
        confirm: t("documents.withdraw"),
        destructive: true,
        needsConnection: true,
      })
      return confirmed && (await withdraw.run({ params: { id, documentId }, body: { version } })).ok
    },

    request: (gaps, kind) =>
      askReason({
        guardKey: `${id} request`,
        title: t("documents.request.title", { name }),
        message: `${describeGaps(gaps)}\n\n${mailWarning ?? t("documents.request.mailed")}`,
        label: t("documents.request.note"),
        schema: DocumentRequest.shape.note.unwrap().unwrap(),
        confirm: t("documents.request.confirm"),
        save: (note) =>
          request.run({
            params: { id },
            body: { kinds: kind ? [kind] : undefined, note, version },
          }),
      }),

    reject: () =>
      askReason({
        ...reasonField,
        guardKey: id,
        title: t("agent.reject.title", { name }),
        message: mailWarning ?? t("agent.reject.message"),
        suggestions: Object.values(READY_REASONS.rejection),
        confirm: t("agent.reject.action"),
        destructive: true,
        save: (reason) => reject.run({ params: { id }, body: { reason, version } }),
      }),
  }
}
