import type { ReactElement } from "react"

import { Caption, Card, Columns, Row, Section, Text, Touchable } from "@/components/basics"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { formatDay, formatPeriod } from "@/utils/format"

import type { HomeProps } from "./types"

export function ViewsChart({ dashboard, filter: { groupId } }: HomeProps): ReactElement {
  const views = dashboard.toolkitViews
  const { from, to, bars, daysPerBar: days } = views
  const navigation = useAppNavigation()
  const counts = bars.map(({ count }) => count)
  const peak = Math.max(...counts)
  const total = t("dashboard.views.total", { count: views.total })
  const spoken = t("dashboard.views.spoken", {
    range: formatPeriod(from, to),
    total,
    bars: bars.flatMap(({ day, count }) => (count ? `${formatDay(day)}: ${count}` : [])).join(", "),
  })
  return (
    <Section title={t("dashboard.views.title")}>
      <Touchable
        filled
        aria-label={spoken}
        onPress={() => navigation.navigate("ToolkitViews", { from, to, groupId })}
      >
        <Card gap="xs">
          <Row wrap justify="space-between">
            <Text preset="title">{total}</Text>
            <Caption>
              {peak === 0
                ? t("dashboard.views.none")
                : t(days > 1 ? "dashboard.views.peakOfDays" : "dashboard.views.peak", {
                    days,
                    peak,
                  })}
            </Caption>
          </Row>
          {peak > 0 && <Columns counts={counts} />}
          <Row justify="space-between">
            {[from, to].map((day, end) => (
              <Caption key={end}>{formatDay(day)}</Caption>
            ))}
          </Row>
        </Card>
      </Touchable>
    </Section>
  )
}
