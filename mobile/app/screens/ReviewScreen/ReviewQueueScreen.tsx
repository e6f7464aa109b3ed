import { api, codeOrPhone } from "@field-agency/core"
import type { ReactElement } from "react"

import { ListRow, ListScreen } from "@/components"
import { usePages } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { FilterNote } from "@/screens/HomeScreen/FilterNote"
import { formatCount, joinParts } from "@/utils/format"

import { usePrefetchReview } from "./usePrefetchReview"
import { describeWait } from "./describeWait"

export function ReviewQueueScreen({ navigation, route }: ScreenProps<"ReviewQueue">): ReactElement {
  const groupId = route.params?.groupId
  const queue = usePages(api.onboarding.queue, { query: { groupId } })
  const first = queue.data?.[0]
  usePrefetchReview(first?.id, "viewer")
  return (
    <ListScreen
      title={queue.total ? t("review.waiting", { count: queue.total }) : t("review.queue")}
      mainAction={
        first && {
          label: t("review.start"),
          onPress: () => navigation.navigate("Review", { id: first.id, inTurn: true, groupId }),
        }
      }
      pages={queue}
      empty={{ icon: "checkmark-done-outline", ...t("review.empty") }}
      renderItem={(agent, index) => (
        <ListRow
          title={agent.name}
          subtitle={joinParts([codeOrPhone(agent), describeWait(agent)])}
          value={formatCount(index + 1)}
          onPress={() => navigation.navigate("Review", { id: agent.id, groupId })}
        />
      )}
    >
      <FilterNote />
    </ListScreen>
  )
}
