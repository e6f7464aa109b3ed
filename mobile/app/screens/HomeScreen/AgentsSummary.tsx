import { AgentStatus } from "@field-agency/core"
import type { ReactElement } from "react"

import { Row, Section, Tile } from "@/components/basics"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { formatCount } from "@/utils/format"

import type { HomeProps } from "./types"

export function AgentsSummary({
  dashboard: { agents },
  filter: { groupId },
}: HomeProps): ReactElement {
  const navigation = useAppNavigation()
  return (
    <Section title={t("home.agents")}>
      <Row wrap>
        <Tile
          label={t("home.allAgents")}
          value={formatCount(agents.total)}
          onPress={() => navigation.navigate("Agents", { groupId })}
        />
        {AgentStatus.options.map((status) => (
          <Tile
            key={status}
            label={t(`agents.status.${status}`)}
            value={formatCount(agents.byStatus[status])}
            onPress={() => navigation.navigate("Agents", { status, groupId })}
          />
        ))}
      </Row>
    </Section>
  )
}
