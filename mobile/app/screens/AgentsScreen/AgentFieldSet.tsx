import { AGENT_LABELS, type AgentFields } from "@field-agency/core"
import type { ReactElement } from "react"

import { Column, fieldsOf, TextField } from "@/components"
import { type SchemaForm, useMe } from "@/hooks"
import { t } from "@/i18n"
import { COUNTRY_NAMES } from "@/i18n/places/names"

import { SamePhoneNotice } from "./SamePhoneNotice"

interface AgentFieldSetProps {
  form: SchemaForm<AgentFields, AgentFields>
  savedPhone?: string
  onSubmit(): void
}

export function AgentFieldSet({ form, savedPhone, onSubmit }: AgentFieldSetProps): ReactElement {
  const { country } = useMe().agency
  const field = fieldsOf(form, AGENT_LABELS)
  return (
    <Column>
      <TextField {...field("name")} preset="name" onSubmitEditing={() => form.setFocus("email")} />
      <TextField
        {...field("email")}
        preset="email"
        onSubmitEditing={() => form.setFocus("phone")}
      />
      <TextField
        {...field("phone")}
        preset="phone"
        hint={
          country
            ? t("agents.phoneHint", { country: COUNTRY_NAMES[country] ?? country })
            : t("agents.phoneHintAbroad")
        }
        onSubmitEditing={() => onSubmit()}
      />
      <SamePhoneNotice control={form.control} savedPhone={savedPhone} />
      <TextField
        {...field("code")}
        label={t("agents.codeOptional")}
        preset="code"
        hint={t("agents.codeHint")}
        onSubmitEditing={() => onSubmit()}
      />
    </Column>
  )
}
