import type { Agent, AgentFilter, Audience } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, Row, StatusText } from "@/components"
import type { Pages } from "@/hooks"
import { t } from "@/i18n"

import { countAgents } from "./audience"

interface SelectionBarProps {
  value: Audience
  onChange(audience: Audience): void
  /** The list on screen, and the filter that gives it. */
  agents: Pages<Agent>
  filter: AgentFilter
  /** "All" cannot be picked for now. */
  oneByOne?: boolean
}

/** How many agents are ticked, with a way to tick all that match, or none. */
export function SelectionBar(props: SelectionBarProps): ReactElement {
  const { value, onChange, agents, filter, oneByOne } = props
  const { groupIds } = value
  const total = agents.total ?? 0
  const count = countAgents(value, total)
  return (
    <Row gap="none">
      <StatusText tone="dim" fill>
        {t("agents.picker.selected", { count })}
      </StatusText>
      {(count > 0 || !!value.matching) && (
        <Button
          preset="quiet"
          label={t("agents.picker.clear")}
          onPress={() => onChange({ groupIds })}
        />
      )}
      {!value.matching && (
        <Button
          preset="quiet"
          label={t("agents.picker.selectAll", { count: total })}
          disabled={oneByOne || total === 0 || agents.outdated}
          onPress={() => onChange({ groupIds, matching: filter })}
        />
      )}
    </Row>
  )
}
