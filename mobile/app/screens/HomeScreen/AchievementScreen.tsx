import { api } from "@field-agency/core"
import type { ReactElement } from "react"
import { View } from "react-native"

import { ListScreen, scaleOf } from "@/components"
import { usePages } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { spacing } from "@/theme"

import { FilterNote } from "./FilterNote"
import { AgentBar } from "./TargetCharts"

export function AchievementScreen({ route }: ScreenProps<"Achievement">): ReactElement {
  const agents = usePages(api.dashboard.achievement, { query: { ...route.params } })
  const scale = scaleOf([agents.data?.[0]?.percent ?? 0])
  return (
    <ListScreen
      title={t("dashboard.achievement.title")}
      pages={agents}
      empty={{ icon: "stats-chart-outline", ...t("dashboard.achievement.empty") }}
      renderItem={(agent) => (
        <View style={$bar}>
          <AgentBar agent={agent} scale={scale} filter={route.params} />
        </View>
      )}
    >
      <FilterNote />
    </ListScreen>
  )
}

const $bar = { paddingHorizontal: spacing.md, paddingVertical: spacing.xxs }
