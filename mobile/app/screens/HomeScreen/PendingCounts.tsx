import type { ReactElement } from "react"

import { Figure, Row, Tile, Touchable } from "@/components"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { formatCount } from "@/utils/format"

import type { HomeProps } from "./types"

export function PendingCounts({ dashboard, filter: { groupId } }: HomeProps): ReactElement {
  const navigation = useAppNavigation()
  return (
    <>
      <Touchable
        onPress={() => navigation.navigate("Agents", { status: "documents_submitted", groupId })}
      >
        <Figure
          value={formatCount(dashboard.pendingApprovals)}
          label={t("home.pendingApprovals")}
        />
      </Touchable>
      <Row wrap>
        <Tile
          label={t("targets.awaiting")}
          value={formatCount(dashboard.targetsAwaitingReview)}
          onPress={() => navigation.navigate("Targets", { stage: "review", groupId })}
        />
        <Tile
          label={t("tasks.open")}
          value={formatCount(dashboard.openTasks)}
          onPress={() => navigation.navigate("Tasks", { groupId })}
        />
      </Row>
    </>
  )
}
