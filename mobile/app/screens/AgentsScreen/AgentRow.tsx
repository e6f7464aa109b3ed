import { type Agent, type AgentStatus, codeOrPhone } from "@field-agency/core"
import type { ReactElement } from "react"

import { type EmptyStateProps, ListRow, type ListRowProps, StatusLabel } from "@/components"
import { t } from "@/i18n"
import type { IconName } from "@/theme"

const ICONS: Record<AgentStatus, IconName> = {
  invited: "mail-outline",
  documents_submitted: "document-text-outline",
  active: "checkmark-circle-outline",
  rejected: "close-circle-outline",
  inactive: "pause-circle-outline",
}

export function AgentStatusLabel({ status }: { status: AgentStatus }): ReactElement {
  return <StatusLabel icon={ICONS[status]} label={t(`agents.status.${status}`)} />
}

export function AgentRow({
  agent,
  ...row
}: { agent: Agent } & Partial<ListRowProps>): ReactElement {
  return (
    <ListRow
      title={agent.name}
      subtitle={codeOrPhone(agent)}
      value={<AgentStatusLabel status={agent.status} />}
      {...row}
    />
  )
}

/** What an empty list of agents says, by whether a search or filter emptied it. */
export function noAgents(filtered: boolean): EmptyStateProps {
  return filtered
    ? { icon: "search-outline", title: t("agents.noMatch"), message: t("agents.noMatchHint") }
    : { icon: "people-outline", title: t("agents.empty") }
}
