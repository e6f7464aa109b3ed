import { type Agent, codeOrPhone, type StageSummary } from "@field-agency/core"
import type { ReactElement } from "react"

import { type IconButtonProps, ListRow } from "@/components"
import { t } from "@/i18n"
import { InvitationLabel } from "@/screens/AgentScreen/InvitationLabel"
import { daysSince } from "@/utils/format"

interface StuckAgentRowProps {
  agent: Agent
  move: StageSummary["move"] | undefined
  onPress(): void
  onRemind(): void
}

export function StuckAgentRow(props: StuckAgentRowProps): ReactElement {
  const { agent, move, onPress, onRemind } = props
  const { id, name, stage, stageSince, invitation } = agent
  const remind: IconButtonProps = {
    icon: "notifications-outline",
    label: t("stuck.remindOne", { name }),
    guardKey: id,
    needsConnection: true,
    onPress: onRemind,
  }

  return (
    <ListRow
      title={name}
      subtitle={codeOrPhone(agent)}
      value={move && t("stuck.days", { count: daysSince(stageSince) })}
      onPress={onPress}
      action={move === "agent" ? remind : undefined}
    >
      {stage === "invited" && <InvitationLabel invitation={invitation} />}
    </ListRow>
  )
}
