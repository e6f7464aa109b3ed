import type { ReactElement } from "react"

import { Caption, Figure, Row, Tile, Touchable } from "@/components/basics"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { spacing } from "@/theme"
import { formatCount } from "@/utils/format"

import type { HomeProps } from "./types"

export function PendingCounts({ dashboard, filter: { groupId } }: HomeProps): ReactElement {
  const navigation = useAppNavigation()
  const { pendingApprovals, pendingRenewals } = dashboard
  return (
    <>
      <Touchable onPress={() => navigation.navigate("ReviewQueue", { groupId })}>
        <Figure value={formatCount(pendingApprovals + pendingRenewals)} label={t("review.queue")} />
        {pendingRenewals > 0 && (
          <Caption centered style={$underFigure}>
            {t("home.renewals", { count: pendingRenewals })}
          </Caption>
        )}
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
          onPress={() => navigation.navigate("Tasks", { groupId, unfinished: true })}
        />
      </Row>
    </>
  )
}

const $underFigure = { marginTop: -spacing.sm, marginBottom: spacing.sm }
