import type { AgentDetail } from "@field-agency/core"
import type { ReactElement } from "react"

import { Banner, Caption, Column, ListRow, Row, Subheading, Text } from "@/components"
import { useExternalAction } from "@/hooks"
import { t } from "@/i18n"
import { AgentStatusLabel } from "@/screens/AgentsScreen/AgentRow"
import { MailFailureLabel } from "@/screens/MailScreen/MailFailureNote"
import { useServices } from "@/services"
import { formatDay } from "@/utils/format"

import { describeGaps } from "./gaps"

function Readiness({ agent }: { agent: AgentDetail }): ReactElement {
  const { status, readinessGaps, rejectReason, leavingReason, lastDay } = agent
  const ready = readinessGaps.length === 0
  return (
    <Banner
      icon={ready ? "shield-checkmark-outline" : "hourglass-outline"}
      title={t(ready ? "agent.ready" : "agent.notReady")}
      message={
        status === "active" && !ready
          ? describeGaps(readinessGaps)
          : t(`agent.statusText.${status}`, { reason: rejectReason ?? "" })
      }
    >
      {!!leavingReason && (
        <Text tone="secondary">{t("agent.leavingReason", { reason: leavingReason })}</Text>
      )}
      {!!lastDay && <Text tone="secondary">{t("agent.lastDay", { day: formatDay(lastDay) })}</Text>}
    </Banner>
  )
}

export function Profile({ agent }: { agent: AgentDetail }): ReactElement {
  const { name, code, email, phone, status, createdAt, approvedAt } = agent
  const { sharing } = useServices()
  const external = useExternalAction()
  const open = (url: string) => () => external.run(() => sharing.open(url))
  return (
    <Column gap="sm">
      <Column gap="xxs">
        <Subheading selectable>{name}</Subheading>
        {!!code && (
          <Text selectable tone="secondary">
            {code}
          </Text>
        )}
        <Row wrap gap="sm">
          <AgentStatusLabel status={status} />
          <Caption>
            {approvedAt
              ? t("agent.admittedOn", { day: formatDay(approvedAt) })
              : t("agent.added", { day: formatDay(createdAt) })}
          </Caption>
        </Row>
      </Column>
      <Readiness agent={agent} />
      <Column gap="none">
        <ListRow flush icon="call-outline" title={phone} onPress={open(`tel:${phone}`)} />
        <ListRow flush icon="mail-outline" title={email} onPress={open(`mailto:${email}`)}>
          {agent.mailFailure && <MailFailureLabel failure={agent.mailFailure} />}
        </ListRow>
      </Column>
    </Column>
  )
}
