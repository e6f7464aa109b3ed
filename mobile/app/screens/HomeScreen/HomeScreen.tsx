import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { Figure, Loaded, Screen } from "@/components"
import { useMe, useRead } from "@/hooks"
import { t } from "@/i18n"
import { formatCount } from "@/utils/format"

import { AgentsSummary } from "./AgentsSummary"
import { ProgramsSummary } from "./ProgramsSummary"

export function HomeScreen(): ReactElement {
  const { agency } = useMe()
  const read = useRead(api.dashboard.get)
  return (
    <Screen title={agency.name} onRefresh={read.refetch}>
      <Loaded read={read}>
        {(dashboard) => (
          <>
            <Figure
              value={formatCount(dashboard.pendingApprovals)}
              label={t("home.pendingApprovals")}
            />
            <AgentsSummary dashboard={dashboard} />
            <ProgramsSummary dashboard={dashboard} />
          </>
        )}
      </Loaded>
    </Screen>
  )
}
