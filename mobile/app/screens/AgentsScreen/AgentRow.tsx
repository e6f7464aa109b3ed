import type { Agent, AgentStatus } from "@field-agency/core"
import type { ReactElement } from "react"

import { ListRow, type ListRowProps, StatusLabel } from "@/components"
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
      subtitle={agent.email}
      value={<AgentStatusLabel status={agent.status} />}
      {...row}
    />
  )
}
