import { type AgentDetail, api, CalendarDay, codeOrPhone, Rejection } from "@field-agency/core"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"

import {
  Caption,
  Chips,
  Column,
  DateField,
  fieldsOf,
  FormScreen,
  LoadingScreen,
  Row,
  Subheading,
  Text,
  TextField,
} from "@/components"
import { useMe, useRead, useSchemaForm, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { type ScreenProps, useAppNavigation } from "@/navigators"
import { AgentStatusLabel } from "@/screens/AgentsScreen/AgentRow"

import { Handover, useOpenWork } from "./Handover"

const LeavingForm = Rejection.pick({ reason: true }).extend({ lastDay: CalendarDay.nullable() })

export function DeactivateScreen({ route }: ScreenProps<"DeactivateAgent">): ReactElement {
  const { agentId } = route.params
  const read = useRead(api.agents.get, { params: { id: agentId } })
  useOpenWork(agentId)
  if (read.data) return <DeactivateForm agent={read.data} />
  return <LoadingScreen title={t("agent.deactivate.action")} read={read} />
}

function DeactivateForm({ agent }: { agent: AgentDetail }): ReactElement {
  const { id, name, version } = agent
  const navigation = useAppNavigation()
  const form = useSchemaForm(LeavingForm, { reason: "", lastDay: useMe().today })
  const field = fieldsOf(form, t("agent.deactivate.field"))
  const reason = useWatch({ control: form.control, name: "reason" })
  const deactivate = useWrite(api.agents.deactivate, {
    form,
    saved: t("agent.deactivate.done", { name }),
    onDone: navigation.goBack,
  })
  const submit = form.handleSubmit((leaving) =>
    deactivate.run({ params: { id }, body: { ...leaving, version } }),
  )

  return (
    <FormScreen
      title={t("agent.deactivate.action")}
      form={form}
      submitLabel={t("agent.deactivate.action")}
      needsConnection
      onSubmit={submit}
    >
      <Column gap="xxs">
        <Subheading>{name}</Subheading>
        <Row wrap gap="sm">
          <AgentStatusLabel status={agent.status} />
          <Caption>{codeOrPhone(agent)}</Caption>
        </Row>
        <Text tone="secondary">{t("agent.deactivate.message")}</Text>
      </Column>
      <Handover agentId={id} />
      <DateField {...field("lastDay")} />
      <Column gap="xs">
        <TextField {...field("reason")} />
        <Chips
          wrap
          label={t("agent.deactivate.usualReasons")}
          options={t("agent.deactivate.reasons").map((value) => ({ value, label: value }))}
          value={reason}
          onChange={(value) =>
            form.setValue("reason", value, { shouldDirty: true, shouldValidate: true })
          }
        />
      </Column>
    </FormScreen>
  )
}
