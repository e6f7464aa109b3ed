import type { AgentDetail, Submission } from "@field-agency/core"
import { type ReactElement, type ReactNode, useState } from "react"
import { ScrollView } from "react-native"

import { type HeaderProps, PullToRefresh, Screen, StatusLabel } from "@/components"
import { useOnline } from "@/hooks"
import { t } from "@/i18n"
import { changedFrom, current, pendingOf, versionsOf } from "@/screens/AgentScreen/submissions"
import { useAgentChecklist } from "@/screens/AgentScreen/useAgentChecklist"
import { useDecisions } from "@/screens/AgentScreen/useDecisions"
import { useSeenAgent } from "@/screens/AgentScreen/useSeenAgent"
import { useShown } from "@/screens/AgentScreen/useShown"
import type { Verdict } from "@/screens/AgentScreen/verdicts"
import { spacing } from "@/theme"

import { AgentHeading } from "./AgentHeading"
import { AnswerPanel } from "./AnswerPanel"
import { DocumentPanel } from "./DocumentPanel"
import { ReviewFooter } from "./ReviewFooter"
import { inReviewOrder } from "./usePrefetchReview"

interface ReviewPaneProps {
  latest: AgentDetail
  header: HeaderProps
  /** How the earlier decisions went. */
  outcomes: ReactNode
  /** Another manager who has this agent on screen. */
  colleague: string | undefined
  isLast: boolean
  /** See `ReviewState.untouched`. */
  untouched: boolean
  onApprove(agent: AgentDetail): void
  /** A decision is saved and nothing is left to review. `notified`: the agent was sent a notice. */
  onDecided(agent: AgentDetail, outcome: string, notified?: boolean): void
  onDocumentReviewed(agent: AgentDetail, morePending: boolean): void
  onNext(): void
}

/** One agent under review. Key it by the agent. */
export function ReviewPane(props: ReviewPaneProps): ReactElement {
  const { latest, header, outcomes, colleague, isLast, untouched, onApprove, onDecided, onNext } =
    props
  const seen = useSeenAgent(latest)
  const { agent } = seen
  const { name } = agent
  const decisions = useDecisions(agent)
  const online = useOnline()

  // Each keeps its place when it is accepted, so that the page does not jump. A new kind comes first.
  const [order] = useState(() => inReviewOrder(versionsOf(agent)).map(({ kind }) => kind))
  const inOrder = <One extends Submission>(versions: One[]): One[] =>
    current(versions).sort((one, other) => order.indexOf(one.kind) - order.indexOf(other.kind))
  const [documents, answers] = [inOrder(agent.documents), inOrder(agent.answers)]
  const shown = useShown(agent, [...documents, ...answers])
  const lacking = useAgentChecklist(agent).lacking()
  const disabled =
    !online || decisions.busy || seen.unseen.length > 0 || agent.status === "inactive"
  const decidedElsewhere = untouched && !decisions.busy

  async function review(submission: Submission, verdict: Verdict): Promise<void> {
    if (!(await decisions[verdict](submission))) return
    const morePending = pendingOf(agent).some(({ id }) => id !== submission.id)
    props.onDocumentReviewed(agent, morePending)
    if (morePending) return
    if (verdict === "sendBack") onDecided(agent, t("review.outcome.sentBack", { name }), true)
    else if (agent.status === "active") onDecided(agent, t("review.outcome.renewed", { name }))
  }

  async function reject(): Promise<void> {
    if (await decisions.reject()) onDecided(agent, t("review.outcome.rejected", { name }), true)
  }

  async function ask(): Promise<void> {
    if (await decisions.request(lacking))
      onDecided(agent, t("review.outcome.asked", { name }), true)
  }

  return (
    <Screen
      preset="fixed"
      {...header}
      footer={
        <>
          {outcomes}
          {!!colleague && !!agent.queuedAt && (
            <StatusLabel icon="people-outline" label={t("review.alsoOpen", { name: colleague })} />
          )}
          <ReviewFooter
            {...{ seen, shown, decidedElsewhere, onNext }}
            disabled={decisions.busy}
            nextLabel={t(isLast ? "review.finish" : "review.next")}
            onApprove={() => onApprove(agent)}
            onReject={reject}
            onAsk={lacking.length > 0 && ask}
          />
        </>
      }
    >
      <AgentHeading agent={agent} />
      {answers.length > 0 && (
        <AnswerPanel
          {...{ answers, shown, disabled }}
          among={agent.answers}
          alone={documents.length === 0}
          onVerdict={review}
        />
      )}
      {documents.length > 0 && (
        <ScrollView contentContainerStyle={$documents} refreshControl={<PullToRefresh />}>
          {documents.map((document, index) => (
            <DocumentPanel
              key={document.id}
              {...{ document, shown, index, disabled }}
              earlier={changedFrom(agent.documents, document)}
              count={documents.length}
              onVerdict={(verdict) => review(document, verdict)}
            />
          ))}
        </ScrollView>
      )}
    </Screen>
  )
}

const $documents = { flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.sm }
