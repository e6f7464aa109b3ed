import { api } from "@field-agency/core"
import { useIsFocused } from "@react-navigation/native"
import { type ReactElement, useEffect, useReducer } from "react"

import {
  Button,
  EmptyState,
  type EmptyStateProps,
  type HeaderProps,
  LoadingState,
  Screen,
} from "@/components"
import { useChecklist, useLatest, useMailStatus, useRead } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { RoundCard } from "@/screens/RoundScreen/RoundCard"
import { isRefusal } from "@/services/api"

import { Outcomes } from "./Outcomes"
import { ReviewPane } from "./ReviewPane"
import { INITIAL_REVIEW, reviewReducer } from "./reviewState"
import { useApprove } from "./useApprove"
import { useQueue } from "./useQueue"
import { usePrefetchReview } from "./usePrefetchReview"

export function ReviewScreen({ navigation, route }: ScreenProps<"Review">): ReactElement {
  const params = route.params ?? {}
  const { id, inTurn } = params
  const read = useRead(api.agents.get, { params: { id: id ?? "" } }, { enabled: !!id })
  const [state, dispatch] = useReducer(reviewReducer, INITIAL_REVIEW)
  const focused = useIsFocused()
  useEffect(() => dispatch({ type: "shown", agent: read.data, focused }), [read.data, focused])
  const queue = useQueue(params, read.data, state)
  const approve = useApprove(dispatch)
  const nextId = queue.next?.id
  const latestNextId = useLatest(nextId)
  usePrefetchReview(nextId, "viewer")
  // Prefetched, so that the pane need not ask for them after the agent has loaded.
  useChecklist()
  useMailStatus()

  const show = (chosen: string): void => navigation.setParams({ id: chosen, inTurn: undefined })
  const showNext = (): void => navigation.setParams({ id: latestNextId(), inTurn: true })
  const skipForColleague = !!inTurn && !!queue.colleague
  useEffect(() => {
    if (skipForColleague || (!id && nextId)) navigation.setParams({ id: nextId, inTurn: true })
  }, [navigation, id, nextId, skipForColleague])

  const header: HeaderProps = {
    title: queue.count ? t("review.waiting", { count: queue.count }) : t("review.title"),
    actions: [
      !!id &&
        !queue.exhausted && {
          icon: "play-skip-forward-outline",
          label: t("review.skip"),
          onPress: showNext,
        },
    ],
  }
  const outcomes = <Outcomes state={state} dispatch={dispatch} onOpen={show} />

  if (read.data)
    return (
      <ReviewPane
        key={id}
        latest={read.data}
        {...{ header, outcomes }}
        colleague={inTurn ? undefined : queue.colleague}
        isLast={queue.exhausted}
        untouched={state.shownId === id && !!state.untouched}
        onApprove={(agent) => {
          void approve(agent)
          showNext()
        }}
        onDecided={(agent, text, notified) => {
          dispatch({ type: "decided", agent, text, notified })
          showNext()
        }}
        onDocumentReviewed={(agent, morePending) =>
          dispatch({ type: "documentReviewed", agent, morePending })
        }
        onNext={showNext}
      />
    )

  const deleted = isRefusal(read.failure, 404)
  const finished = !id && queue.exhausted
  const leave = deleted
    ? { label: t(queue.exhausted ? "review.finish" : "review.next"), onPress: showNext }
    : { label: t(finished ? "common.done" : "common.close"), onPress: navigation.goBack }
  const empty: EmptyStateProps = { icon: "checkmark-done-outline", ...t("review.empty") }
  const withColleagues: EmptyStateProps = {
    icon: "people-outline",
    ...t("review.withColleagues"),
    action: { label: t("review.queue"), onPress: () => navigation.navigate("ReviewQueue") },
  }
  return (
    <Screen
      {...header}
      footer={
        <>
          {outcomes}
          {finished && <RoundCard kind="decision" />}
          <Button
            preset={deleted || finished ? "primary" : "outline"}
            guardKey={id ?? ""}
            {...leave}
          />
        </>
      }
    >
      {deleted ? (
        <EmptyState icon="trash-outline" {...t("review.deleted")} />
      ) : finished ? (
        <EmptyState {...(queue.count ? withColleagues : empty)} />
      ) : (
        <LoadingState read={id ? read : queue.pages} />
      )}
    </Screen>
  )
}
