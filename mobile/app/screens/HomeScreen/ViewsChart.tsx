import type { Dashboard } from "@field-agency/core"
import type { ReactElement } from "react"

import { Card, Columns, Row, Section, Text, Touchable } from "@/components"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { formatDay, formatPeriod } from "@/utils/format"

export function ViewsChart({ views }: { views: Dashboard["toolkitViews"] }): ReactElement {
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
      <Touchable filled aria-label={spoken} onPress={() => navigation.navigate("Toolkit")}>
        <Card gap="xs">
          <Row wrap justify="space-between">
            <Text preset="title">{total}</Text>
            <Text preset="caption" tone="dim">
              {peak === 0
                ? t("dashboard.views.none")
                : t(days > 1 ? "dashboard.views.peakOfDays" : "dashboard.views.peak", {
                    days,
                    peak,
                  })}
            </Text>
          </Row>
          {peak > 0 && <Columns counts={counts} />}
          <Row justify="space-between">
            {[from, to].map((day, end) => (
              <Text key={end} preset="caption" tone="dim">
                {formatDay(day)}
              </Text>
            ))}
          </Row>
          {peak > 0 && (
            <Text preset="caption" tone="dim">
              {t("dashboard.views.legend")}
            </Text>
          )}
        </Card>
      </Touchable>
    </Section>
  )
}
