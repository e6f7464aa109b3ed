import { type Agent, codeOrPhone, type StageSummary } from "@field-agency/core"
import type { ReactElement } from "react"

import { type IconButtonProps, ListRow } from "@/components"
import { useHasMailServer } from "@/hooks"
import { t } from "@/i18n"
import { InvitationLabel } from "@/screens/AgentScreen/InvitationLabel"
import { UnsharedLink } from "@/screens/AgentScreen/UnsharedLink"
import { useInvitationLink } from "@/screens/AgentScreen/useInvitationLink"
import { daysSince } from "@/utils/format"

interface StuckAgentRowProps {
  agent: Agent
  move: StageSummary["move"] | undefined
  onPress(): void
  onNudge(): void
}

/** With no mail server a nudge would reach nobody, so the manager shares a reminder themselves. */
export function StuckAgentRow(props: StuckAgentRowProps): ReactElement {
  const { agent, move, onPress, onNudge } = props
  const { id, name, stage, stageSince, invitation } = agent
  const hasMailServer = useHasMailServer()
  const link = useInvitationLink(agent)
  const reminder: IconButtonProps = hasMailServer
    ? { icon: "notifications-outline", label: t("stuck.nudgeOne", { name }), onPress: onNudge }
    : { icon: "share-social-outline", label: t("stuck.shareOne", { name }), onPress: link.share }
  const canRemind = move === "agent" && hasMailServer !== undefined

  return (
    <ListRow
      title={name}
      subtitle={codeOrPhone(agent)}
      value={move && t("stuck.days", { count: daysSince(stageSince) })}
      onPress={onPress}
      action={canRemind ? { ...reminder, guardKey: id, needsConnection: true } : undefined}
    >
      {stage === "invited" && <InvitationLabel invitation={invitation} />}
      <UnsharedLink url={link.unshared} />
    </ListRow>
  )
}
