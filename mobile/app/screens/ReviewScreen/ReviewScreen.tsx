import { api } from "@field-agency/core"
import { type ReactElement, useEffect } from "react"

import { LoadingState, Button, EmptyState, type HeaderProps, Screen } from "@/components"
import { useLatest, useNoMailServer, useRead } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

import { emptyQueue } from "./emptyQueue"
import { Outcomes } from "./Outcomes"
import { ReviewPane } from "./ReviewPane"
import { useApprovals } from "./useApprovals"
import { useQueue } from "./useQueue"
import { useReadyForReview } from "./useReadyForReview"

export function ReviewScreen({ navigation, route }: ScreenProps<"Review">): ReactElement {
  const params = route.params ?? {}
  const { id } = params
  const read = useRead(api.agents.get, { params: { id: id ?? "" } }, { enabled: !!id })
  const queue = useQueue(params, read.data)
  const approvals = useApprovals(queue)
  const nextId = queue.next?.id
  const latestNextId = useLatest(nextId)
  useReadyForReview(nextId, "viewer")
  // For the pane, which is drawn only once the agent has come.
  useNoMailServer()

  const show = (next: string | undefined): void => navigation.setParams({ id: next })
  const goOn = (): void => show(latestNextId())
  useEffect(() => {
    if (!id && nextId) navigation.setParams({ id: nextId })
  }, [navigation, id, nextId])

  const header: HeaderProps = {
    title: queue.count ? t("review.waiting", { count: queue.count }) : t("review.title"),
    actions: [
      !!id &&
        !queue.exhausted && {
          icon: "play-skip-forward-outline",
          label: t("review.skip"),
          onPress: goOn,
        },
    ],
  }
  const outcomes = <Outcomes approvals={approvals} shownId={id} onOpen={show} />

  if (read.data)
    return (
      <ReviewPane
        key={id}
        live={read.data}
        {...{ header, outcomes }}
        isLast={queue.exhausted}
        onApprove={(agent) => {
          approvals.send(agent)
          goOn()
        }}
        onDecided={(agent, outcome) => {
          queue.drop(agent)
          approvals.note(outcome)
          goOn()
        }}
        onActed={approvals.note}
        onNext={(overtaken) => (overtaken && queue.apart ? show(queue.apart.id) : goOn())}
      />
    )

  if (read.failure?.kind === "refused" && read.failure.status === 404)
    return (
      <Screen
        {...header}
        footer={
          <>
            {outcomes}
            <Button
              preset="primary"
              label={t(queue.exhausted ? "review.finish" : "review.next")}
              subject={id}
              onPress={goOn}
            />
          </>
        }
      >
        <EmptyState icon="trash-outline" {...t("review.deleted", { returnObjects: true })} />
      </Screen>
    )

  const finished = !id && queue.exhausted
  return (
    <Screen
      {...header}
      footer={
        <>
          {outcomes}
          <Button
            preset={finished ? "primary" : "outline"}
            label={t(finished ? "common.done" : "common.close")}
            subject={id ?? ""}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      {finished ? (
        <EmptyState {...emptyQueue()} />
      ) : (
        <LoadingState read={id ? read : queue.pages} />
      )}
    </Screen>
  )
}
