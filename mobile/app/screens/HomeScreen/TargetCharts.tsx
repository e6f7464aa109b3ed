import type { AgentAchievement, ReportFilter } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { BarRow, Button, Caption, Card, MenuCard, scaleOf, Section } from "@/components/basics"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { formatPercent, formatQuantity } from "@/utils/format"

import type { HomeProps } from "./types"

const AT_EACH_END = 3
const PRODUCTS_AT_FIRST = 4
/** The results that the charts count. */
const APPROVED = { stage: "closed", status: "approved" } as const

export function AgentBar(props: {
  agent: AgentAchievement
  scale: number
  filter?: ReportFilter
}): ReactElement {
  const { agentId, name, percent } = props.agent
  const navigation = useAppNavigation()
  return (
    <BarRow
      label={name}
      value={formatPercent(percent)}
      percent={percent}
      scale={props.scale}
      onPress={() => navigation.navigate("Targets", { ...props.filter, ...APPROVED, agentId })}
    />
  )
}

export function AchievementChart({ dashboard, filter }: HomeProps): ReactElement {
  const { targetAchievement: agents, rankedAgents, targetCount } = dashboard
  const navigation = useAppNavigation()
  const words = t("dashboard.achievement")
  const scale = scaleOf(agents.map(({ percent }) => percent))
  const between = rankedAgents - 2 * AT_EACH_END
  const bars = (some: AgentAchievement[]): ReactElement[] =>
    some.map((agent) => <AgentBar key={agent.agentId} {...{ agent, scale, filter }} />)

  return (
    <Section
      title={words.title}
      action={
        rankedAgents > 0 && {
          label: t("dashboard.seeAll"),
          spokenLabel: words.seeAll,
          onPress: () => navigation.navigate("Achievement", filter),
        }
      }
    >
      {targetCount === 0 ? (
        <MenuCard
          icon="flag-outline"
          label={words.start}
          detail={t("targets.detail")}
          onPress={() => navigation.navigate("NewTarget")}
        />
      ) : (
        <Card gap="xxs">
          {between > 1 ? (
            <>
              {bars(agents.slice(0, AT_EACH_END))}
              <Caption centered>{t("dashboard.achievement.between", { count: between })}</Caption>
              {bars(agents.slice(-AT_EACH_END))}
            </>
          ) : (
            bars(agents)
          )}
          <Caption>{rankedAgents > 0 ? words.legend : words.none}</Caption>
        </Card>
      )}
    </Section>
  )
}

/** Units differ, so each bar shows a total against its own goal. */
export function ProductChart({ dashboard: { productTotals }, filter }: HomeProps): ReactElement {
  const navigation = useAppNavigation()
  const [all, setAll] = useState(false)
  const shown = all ? productTotals : productTotals.slice(0, PRODUCTS_AT_FIRST)
  const scale = scaleOf(shown.map(({ percent }) => percent))
  return (
    <Section title={t("dashboard.products.title")}>
      <Card gap="xxs">
        {shown.length === 0 && <Caption>{t("dashboard.achievement.none")}</Caption>}
        {shown.map(({ product, unit, total, goal, percent }) => (
          <BarRow
            key={`${product}\n${unit}`}
            label={product}
            value={t("targets.quantity", { value: formatQuantity(total), unit })}
            detail={t("dashboard.products.ofGoal", {
              percent: formatPercent(percent),
              goal: formatQuantity(goal),
            })}
            {...{ percent, scale }}
            onPress={() =>
              navigation.navigate("Targets", { ...filter, ...APPROVED, product, unit })
            }
          />
        ))}
        {shown.length < productTotals.length && (
          <Button
            preset="quiet"
            label={t("dashboard.products.more", { count: productTotals.length })}
            onPress={() => setAll(true)}
          />
        )}
      </Card>
    </Section>
  )
}
