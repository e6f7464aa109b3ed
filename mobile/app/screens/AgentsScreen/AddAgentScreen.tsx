import { agentFieldsIn, api } from "@field-agency/core"
import type { ReactElement } from "react"

import { FormScreen, useToast } from "@/components"
import { useMe, useSchemaForm, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

import { AgentFieldSet } from "./AgentFieldSet"

export function AddAgentScreen({ navigation }: ScreenProps<"AddAgent">): ReactElement {
  const toast = useToast()
  const form = useSchemaForm(agentFieldsIn(useMe().agency.country), {
    name: "",
    email: "",
    phone: "",
  })
  const create = useWrite(api.agents.create, {
    form,
    onDone({ name }) {
      toast(t("agents.added", { name }))
      form.release()
      navigation.goBack()
    },
  })
  const submit = form.handleSubmit((body) => create.run({ body }))

  return (
    <FormScreen
      title={t("agents.add")}
      form={form}
      submitLabel={t("common.save")}
      onSubmit={submit}
    >
      <AgentFieldSet form={form} onSubmit={submit} />
    </FormScreen>
  )
}
