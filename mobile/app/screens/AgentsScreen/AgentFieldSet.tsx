import type { AgentFields } from "@field-agency/core"
import type { ReactElement } from "react"

import { Column, TextField } from "@/components"
import { type SchemaForm, useMe } from "@/hooks"
import { t } from "@/i18n"

interface AgentFieldSetProps {
  form: SchemaForm<AgentFields, AgentFields>
  onSubmit(): void
}

export function AgentFieldSet({
  form: { control, setFocus },
  onSubmit,
}: AgentFieldSetProps): ReactElement {
  const { country } = useMe().agency
  return (
    <Column>
      <TextField
        control={control}
        name="name"
        preset="name"
        label={t("agents.name")}
        onSubmitEditing={() => setFocus("email")}
      />
      <TextField
        control={control}
        name="email"
        preset="email"
        label={t("agents.email")}
        onSubmitEditing={() => setFocus("phone")}
      />
      <TextField
        control={control}
        name="phone"
        preset="phone"
        label={t("agents.phone")}
        hint={country ? t("agents.phoneHint", { country }) : t("agents.phoneHintAbroad")}
        onSubmitEditing={() => onSubmit()}
      />
    </Column>
  )
}
