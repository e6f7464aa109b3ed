import { type AgentDetail, api, eachAgentField } from "@field-agency/core"
import { agentFieldsIn } from "@field-agency/core/phone"
import type { ReactElement } from "react"

import { FormScreen, LoadingScreen } from "@/components"
import { useMe, useRead, useSchemaForm, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { type ScreenProps, useAppNavigation } from "@/navigators"

import { AgentFieldSet } from "./AgentFieldSet"
import { useEndLinks } from "./useEndLinks"

export function EditAgentScreen({ route }: ScreenProps<"EditAgent">): ReactElement {
  const read = useRead(api.agents.get, { params: { id: route.params.agentId } }, { editing: true })
  if (read.data) return <EditAgentForm agent={read.data} />
  return <LoadingScreen title={t("agents.edit")} read={read} />
}

function EditAgentForm({ agent }: { agent: AgentDetail }): ReactElement {
  const navigation = useAppNavigation()
  const form = useSchemaForm(
    agentFieldsIn(useMe().agency.country),
    eachAgentField((field) => agent[field]),
    { record: agent },
  )
  const offerToEndLinks = useEndLinks()
  const update = useWrite(api.agents.update, {
    form,
    saved: t("common.saved"),
    onDone: navigation.goBack,
  })
  const submit = form.handleSubmit(async (body) => {
    const { seen = agent } = form
    const { ok } = await update.run({ params: { id: agent.id }, body, seen })
    // A new e-mail address ends the links by itself.
    if (ok && body.phone !== seen.phone && body.email === seen.email) void offerToEndLinks(agent)
  })

  return (
    <FormScreen title={t("agents.edit")} form={form} onSubmit={submit}>
      <AgentFieldSet form={form} savedPhone={agent.phone} onSubmit={submit} />
    </FormScreen>
  )
}
