import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, Figure, Loaded, Row, Screen, Section, Tile } from "@/components"
import { useMe, useRead } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { useReadyForReview } from "@/screens/ReviewScreen/useReadyForReview"
import { formatCount } from "@/utils/format"

import { AgentsSummary } from "./AgentsSummary"
import { OnboardingSteps } from "./OnboardingSteps"
import { ProgramsSummary } from "./ProgramsSummary"

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
  const { agency } = useMe()
  const read = useRead(api.dashboard.get)
  const next = read.data?.nextToReview
  useReadyForReview(next)
  return (
    <Screen
      title={agency.name}
      onRefresh={read.refetch}
      footer={
        next && (
          <Button
            preset="primary"
            label={t("home.review")}
            onPress={() => navigation.navigate("Review", { id: next })}
          />
        )
      }
    >
      <Loaded read={read}>
        {(dashboard) => (
          <>
            <Figure
              value={formatCount(dashboard.pendingApprovals)}
              label={t("home.pendingApprovals")}
            />
            <OnboardingSteps dashboard={dashboard} />
            <AgentsSummary dashboard={dashboard} />
            <Section title={t("tasks.title")}>
              <Row>
                <Tile
                  label={t("tasks.open")}
                  value={formatCount(dashboard.openTasks)}
                  onPress={() => navigation.navigate("Tasks")}
                />
              </Row>
            </Section>
            <ProgramsSummary dashboard={dashboard} />
          </>
        )}
      </Loaded>
    </Screen>
  )
}
