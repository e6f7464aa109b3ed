import { type Dashboard, ProgramType } from "@field-agency/core"
import type { ReactElement } from "react"

import { Banner, Card, ProgressBar, Row, Section, StatusLabel, Text } from "@/components"
import { t } from "@/i18n"

export function ProgramsSummary({ dashboard }: { dashboard: Dashboard }): ReactElement {
  return (
    <Section title={t("home.programs")}>
      {dashboard.programCount === 0 && (
        <Banner icon="school-outline" message={t("home.noPrograms")} />
      )}
      {ProgramType.options.map((type) => {
        const { percent, completed, assigned, overdue } = dashboard[type]
        return (
          <Card key={type} gap="xs">
            <Row>
              <Text fill>{t(`home.${type}`)}</Text>
              <Text preset="title">{t("home.percent", { percent })}</Text>
            </Row>
            <ProgressBar percent={percent} label={t(`home.${type}`)} />
            <Row wrap justify="space-between">
              <Text preset="caption" tone="dim">
                {t("home.completed", { completed, assigned })}
              </Text>
              {overdue > 0 && (
                <StatusLabel icon="alarm-outline" label={t("home.overdue", { count: overdue })} />
              )}
            </Row>
          </Card>
        )
      })}
    </Section>
  )
}
