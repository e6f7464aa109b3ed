import { type Dashboard, ProgramType } from "@field-agency/core"
import type { ReactElement } from "react"

import { Card, MenuCard, Row, Section, Text, Touchable } from "@/components"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { Completion } from "@/screens/ProgressScreen/Completion"

export function ProgramsSummary({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const navigation = useAppNavigation()
  return (
    <Section title={t("home.programs")}>
      {dashboard.programCount === 0 && (
        <MenuCard
          icon="school-outline"
          label={t("home.noPrograms")}
          detail={t("home.noProgramsDetail")}
          onPress={() => navigation.navigate("StartProgram")}
        />
      )}
      {ProgramType.options.map((type) => {
        const label = t(`programs.type.${type}`)
        return (
          <Touchable key={type} filled onPress={() => navigation.navigate("Programs", { type })}>
            <Card gap="xxs">
              <Row>
                <Text fill>{label}</Text>
                <Text preset="title">{t("progress.percent", dashboard[type])}</Text>
              </Row>
              <Completion label={label} figures={dashboard[type]} />
            </Card>
          </Touchable>
        )
      })}
    </Section>
  )
}
