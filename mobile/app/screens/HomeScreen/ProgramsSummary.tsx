import { ProgramType } from "@field-agency/core"
import type { ReactElement } from "react"

import { Card, Column, Ring, Row, Section, Text, Touchable } from "@/components/basics"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { CompletionCounts } from "@/screens/ProgressScreen/Completion"

import type { HomeProps } from "./types"

export function ProgramsSummary({ dashboard, filter }: HomeProps): ReactElement {
  const navigation = useAppNavigation()
  return (
    <Section title={t("home.programs")}>
      {ProgramType.options.map((type) => (
        <Touchable
          key={type}
          filled
          onPress={() => navigation.navigate("Programs", { ...filter, type })}
        >
          <Card>
            <Row gap="md">
              <Ring percent={dashboard[type].percent} />
              <Column gap="hair" fill>
                <Text preset="strong">{t(`programs.type.${type}`)}</Text>
                <CompletionCounts figures={dashboard[type]} />
              </Column>
            </Row>
          </Card>
        </Touchable>
      ))}
    </Section>
  )
}
