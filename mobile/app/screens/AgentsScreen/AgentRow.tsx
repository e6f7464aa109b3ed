import { type Agent, type AgentStatus, codeOrPhone } from "@field-agency/core"
import { memo, type ReactElement } from "react"

import { type EmptyStateProps, ListRow, type ListRowProps, StatusLabel } from "@/components"
import { t } from "@/i18n"
import type { IconName } from "@/theme"

const ICONS: Record<AgentStatus, IconName> = {
  invited: "mail-outline",
  documents_submitted: "document-text",
  active: "checkmark-circle-outline",
  rejected: "close-circle-outline",
  inactive: "pause-circle-outline",
}

// A scrolling list reuses its rows, and the next agent usually has the same status.
export const AgentStatusLabel = memo(function AgentStatusLabel({
  status,
}: {
  status: AgentStatus
}) {
  return (
    <StatusLabel
      icon={ICONS[status]}
      label={t(`agents.status.${status}`)}
      attention={status === "documents_submitted"}
    />
  )
})

export function AgentRow({
  agent,
  ...row
}: { agent: Agent } & Partial<ListRowProps>): ReactElement {
  const sentUpdate = agent.status === "active" && !!agent.queuedAt
  return (
    <ListRow
      title={agent.name}
      subtitle={codeOrPhone(agent)}
      attention={!!agent.queuedAt}
      value={
        sentUpdate ? (
          <StatusLabel attention icon={ICONS.documents_submitted} label={t("agents.sentUpdate")} />
        ) : (
          <AgentStatusLabel status={agent.status} />
        )
      }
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
