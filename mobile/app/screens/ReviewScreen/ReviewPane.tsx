import type { AgentDetail, AgentDocument } from "@field-agency/core"
import { type ReactElement, type ReactNode, useState } from "react"
import { ScrollView } from "react-native"

import { type HeaderProps, PullToRefresh, Screen, StatusLabel } from "@/components"
import { useOnline } from "@/hooks"
import { t } from "@/i18n"
import { currentDocuments, useSeenAgent } from "@/screens/AgentScreen/useSeenAgent"
import { OPEN_AT_ONCE, useShownDocuments } from "@/screens/AgentScreen/useShownDocuments"
import { useDecisions } from "@/screens/AgentScreen/useDecisions"
import { spacing } from "@/theme"

import { AgentHeading } from "./AgentHeading"
import { DocumentPanel } from "./DocumentPanel"
import { ReviewFooter } from "./ReviewFooter"
import { inReviewOrder } from "./usePrefetchReview"

interface ReviewPaneProps {
  latest: AgentDetail
  header: HeaderProps
  /** How the earlier decisions went. */
  outcomes: ReactNode
  /** Another manager who has this agent on show. */
  colleague: string | undefined
  isLast: boolean
  /** See `ReviewState.untouched`. */
  untouched: boolean
  onApprove(agent: AgentDetail): void
  /** A decision has been saved, and there is no more to do about this agent. */
  onDecided(agent: AgentDetail, outcome: string): void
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

  // A document keeps its place when it is accepted, so that the page does not jump.
  const [order] = useState(() => inReviewOrder(agent).map(({ kind }) => kind))
  // A kind that came after the page opened has no place in the order, and so opens at once too.
  const files = useShownDocuments(agent, ({ kind }) => order.indexOf(kind) < OPEN_AT_ONCE)
  const documents = currentDocuments(agent).sort(
    (one, other) => order.indexOf(one.kind) - order.indexOf(other.kind),
  )
  const pending = documents.filter(({ review }) => review === "pending")
  const decidedElsewhere = untouched && !decisions.busy

  async function reviewDocument(
    document: AgentDocument,
    verdict: "accept" | "sendBack",
  ): Promise<void> {
    if (!(await decisions[verdict](document))) return
    const morePending = pending.some(({ id }) => id !== document.id)
    props.onDocumentReviewed(agent, morePending)
    if (morePending) return
    if (verdict === "sendBack") onDecided(agent, t("review.outcome.sentBack", { name }))
    else if (agent.status === "active") onDecided(agent, t("review.outcome.renewed", { name }))
  }

  async function reject(): Promise<void> {
    if (await decisions.reject()) onDecided(agent, t("review.outcome.rejected", { name }))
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
            {...{ seen, files, decidedElsewhere, onNext }}
            disabled={decisions.busy}
            nextLabel={t(isLast ? "review.finish" : "review.next")}
            onApprove={() => onApprove(agent)}
            onReject={reject}
          />
        </>
      }
    >
      <AgentHeading agent={agent} />
      <ScrollView contentContainerStyle={$documents} refreshControl={<PullToRefresh />}>
        {documents.map((document, index) => (
          <DocumentPanel
            key={document.id}
            {...{ document, files, index }}
            count={documents.length}
            disabled={
              !online || decisions.busy || seen.unseen.length > 0 || agent.status === "inactive"
            }
            onAccept={() => reviewDocument(document, "accept")}
            onSendBack={() => reviewDocument(document, "sendBack")}
          />
        ))}
      </ScrollView>
    </Screen>
  )
}

const $documents = { flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.sm }
