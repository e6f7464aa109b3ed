import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, ListRow, PagedList, Screen } from "@/components"
import { usePages } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { formatCount } from "@/utils/format"

import { emptyQueue } from "./emptyQueue"
import { usePrefetchReview } from "./usePrefetchReview"
import { describeWait } from "./describeWait"

export function ReviewQueueScreen({ navigation }: ScreenProps<"ReviewQueue">): ReactElement {
  const queue = usePages(api.onboarding.queue)
  const first = queue.data?.[0]
  usePrefetchReview(first?.id, "viewer")
  const open = (id: string): void => navigation.navigate("Review", { id })
  return (
    <Screen
      preset="fixed"
      title={queue.total ? t("review.waiting", { count: queue.total }) : t("review.queue")}
      footer={
        first && (
          <Button preset="primary" label={t("review.start")} onPress={() => open(first.id)} />
        )
      }
    >
      <PagedList
        pages={queue}
        empty={emptyQueue()}
        renderItem={(agent, index) => (
          <ListRow
            title={agent.name}
            subtitle={describeWait(agent)}
            value={formatCount(index + 1)}
            onPress={() => open(agent.id)}
          />
        )}
      />
    </Screen>
  )
}
