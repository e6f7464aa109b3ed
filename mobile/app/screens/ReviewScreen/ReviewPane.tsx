import type { AgentDetail, AgentDocument } from "@field-agency/core"
import { useIsFocused } from "@react-navigation/native"
import { type ReactElement, type ReactNode, useState } from "react"
import { ScrollView } from "react-native"

import { type HeaderProps, PullToRefresh, Screen } from "@/components"
import { useOnline, useSettled } from "@/hooks"
import { t } from "@/i18n"
import { currentDocuments, useSeenAgent } from "@/screens/AgentScreen/useSeenAgent"
import { useVerdicts } from "@/screens/AgentScreen/useVerdicts"
import { spacing } from "@/theme"

import { AgentHeading } from "./AgentHeading"
import { DocumentPanel, OPEN_AT_ONCE } from "./DocumentPanel"
import { ReviewFooter } from "./ReviewFooter"
import { inReviewOrder } from "./useReadyForReview"

interface ReviewPaneProps {
  live: AgentDetail
  header: HeaderProps
  /** How the earlier decisions went. */
  outcomes: ReactNode
  isLast: boolean
  onApprove(agent: AgentDetail): void
  /** A decision has been saved, and there is no more to do about this agent. */
  onDecided(agent: AgentDetail, outcome: string): void
  /** One has been saved, and other documents still wait. */
  onActed(): void
  onNext(overtaken: boolean): void
}

/** One agent under review. Key it by the agent. */
export function ReviewPane(props: ReviewPaneProps): ReactElement {
  const { live, header, outcomes, isLast, onApprove, onDecided, onActed, onNext } = props
  const seen = useSeenAgent(live)
  const { agent } = seen
  const { name, queuedAt } = agent
  const verdicts = useVerdicts(agent)
  const [wasQueued] = useState(!!queuedAt)
  const online = useOnline()
  const [failed, setFailed] = useState<Record<string, boolean>>({})
  const [shown, setShown] = useState<Record<string, boolean>>({})
  const [acted, setActed] = useState(false)
  // What happens while another screen covers this one may be the manager's own doing.
  if (!useIsFocused() && !queuedAt && !acted) setActed(true)

  // A document keeps its place when it is accepted, so that the page does not jump.
  const [order] = useState(() => inReviewOrder(agent).map(({ kind }) => kind))
  const [opened, setOpened] = useState(order.slice(0, OPEN_AT_ONCE))
  // A kind that came after the page opened is new, and opens at once.
  const isOpen = ({ kind }: AgentDocument): boolean =>
    opened.includes(kind) || !order.includes(kind)
  const documents = currentDocuments(agent).sort(
    (one, other) => order.indexOf(one.kind) - order.indexOf(other.kind),
  )
  const settled = useSettled([!queuedAt, ...documents.map(({ id }) => id)].join())
  const pending = documents.filter(({ review }) => review === "pending")
  const unshown = pending.filter(({ id }) => failed[id])
  const awaited = pending.filter(({ id }) => !failed[id] && !shown[id])
  const unopened = awaited.filter((one) => !isOpen(one))
  const overtaken = wasQueued && !acted && !verdicts.busy
  const disabled = !settled || verdicts.busy

  async function judge(document: AgentDocument, verdict: "accept" | "sendBack"): Promise<void> {
    if (!(await verdicts[verdict](document))) return
    setActed(true)
    if (pending.some(({ id }) => id !== document.id)) return onActed()
    if (verdict === "sendBack") onDecided(agent, t("review.outcome.sentBack", { name }))
    else if (agent.status === "active") onDecided(agent, t("review.outcome.renewed", { name }))
  }

  async function reject(): Promise<void> {
    if (await verdicts.reject()) onDecided(agent, t("review.outcome.rejected", { name }))
  }

  return (
    <Screen
      preset="fixed"
      {...header}
      footer={
        <>
          {outcomes}
          <ReviewFooter
            {...{ seen, unshown, awaited, unopened, disabled, overtaken }}
            onNext={() => onNext(overtaken)}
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
            {...{ document, index }}
            count={documents.length}
            open={isOpen(document)}
            onOpen={() => setOpened([...opened, document.kind])}
            disabled={
              !online || verdicts.busy || seen.unseen.length > 0 || agent.status === "inactive"
            }
            onShown={() => setShown((all) => ({ ...all, [document.id]: true }))}
            onUnshown={(is) => setFailed((all) => ({ ...all, [document.id]: is }))}
            onAccept={() => judge(document, "accept")}
            onSendBack={() => judge(document, "sendBack")}
          />
        ))}
      </ScrollView>
    </Screen>
  )
}

const $documents = { flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.sm }
