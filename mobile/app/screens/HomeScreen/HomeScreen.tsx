import { api, type ReportFilter } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { Column, Loaded, Row, Screen, Spinner, Subheading } from "@/components/basics"
import { useHasMailServer, useMe, useRead } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { ConfirmEmailBanner } from "@/screens/AccountScreen/ConfirmEmailBanner"
import { GroupChips } from "@/screens/GroupsScreen/GroupChips"
import { MailAlert } from "@/screens/MailScreen/MailAlert"
import { usePrefetchReview } from "@/screens/ReviewScreen/usePrefetchReview"
import { RoundCard } from "@/screens/RoundScreen/RoundCard"
import { isRefusal } from "@/services/api"

import { AgentsSummary } from "./AgentsSummary"
import { OnboardingSteps } from "./OnboardingSteps"
import { PendingCounts } from "./PendingCounts"
import { ProgramsSummary } from "./ProgramsSummary"
import { RangeFilter } from "./RangeFilter"
import { AchievementChart, ProductChart } from "./TargetCharts"
import { useCardsLoaded } from "./useCardsLoaded"
import { ViewsChart } from "./ViewsChart"

/** What needs the manager comes first. Each filter sits above what it narrows. */
export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
  const { agency } = useMe()
  const hasMailServer = useHasMailServer()
  const [filter, setFilter] = useState<ReportFilter>({})
  const narrow = (change: ReportFilter): void => setFilter({ ...filter, ...change })
  const read = useRead(api.dashboard.get, { query: filter }, { keepPrevious: true })
  const groupGone = isRefusal(read.failure, 404)
  if (groupGone && filter.groupId) narrow({ groupId: undefined })
  const next = read.data?.nextToReview
  usePrefetchReview(next, "bytes")
  if (!useCardsLoaded(!!read.data))
    return (
      <Screen title={agency.name} refreshes>
        <Spinner />
      </Screen>
    )

  const range = (
    <Row wrap justify="space-between">
      <Subheading>{t("dashboard.performance")}</Subheading>
      <RangeFilter value={filter} onChange={narrow} />
    </Row>
  )

  return (
    <Screen
      title={agency.name}
      refreshes
      mainAction={
        !!next && {
          label: t("home.review"),
          onPress: () =>
            navigation.navigate("Review", { id: next, inTurn: true, groupId: filter.groupId }),
        }
      }
    >
      <MailAlert />
      <ConfirmEmailBanner />
      {hasMailServer === false && <RoundCard />}
      <GroupChips value={filter.groupId} onChange={(groupId) => narrow({ groupId })} />
      {!read.data && !!(filter.from || filter.to) && range}
      <Loaded read={read}>
        {(dashboard) => (
          <Column gap="lg" aria-busy={read.outdated} style={read.outdated && $outdated}>
            <Column gap="xs">
              <PendingCounts {...{ dashboard, filter }} />
              <OnboardingSteps {...{ dashboard, filter }} />
            </Column>
            <AgentsSummary {...{ dashboard, filter }} />
            {range}
            <AchievementChart {...{ dashboard, filter }} />
            <ProductChart {...{ dashboard, filter }} />
            <ProgramsSummary {...{ dashboard, filter }} />
            <ViewsChart {...{ dashboard, filter }} />
          </Column>
        )}
      </Loaded>
    </Screen>
  )
}

const $outdated = { opacity: 0.5 }
