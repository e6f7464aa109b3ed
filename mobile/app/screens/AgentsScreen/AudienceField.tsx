import type { Audience } from "@field-agency/core"
import { type ReactElement, useState } from "react"
import { type FieldValues, useController } from "react-hook-form"

import { type Bound, Field, type FieldProps, MenuCard } from "@/components"
import { t } from "@/i18n"

import { AudienceSheet } from "./AudienceSheet"

function describeAudience({
  agentIds = [],
  groupIds = [],
  matching,
  exceptIds = [],
}: Audience): string {
  const everyone = matching?.q
    ? t("agents.picker.matching", { q: matching.q })
    : t("agents.picker.everyone")
  return [
    matching ? everyone : agentIds.length > 0 && t("agents.count", { count: agentIds.length }),
    exceptIds.length > 0 && t("agents.picker.except", { count: exceptIds.length }),
    groupIds.length > 0 && t("agents.picker.groups", { count: groupIds.length }),
  ]
    .filter(Boolean)
    .join(" · ")
}

/** A form's `Audience`, as a card that opens the picker. `action` names both. */
export function AudienceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  action,
}: Bound<FieldProps & { action: string }, Values, Output>): ReactElement {
  const [picking, setPicking] = useState(false)
  const { field, fieldState } = useController({ control, name })
  return (
    <Field label={label} error={fieldState.error?.message}>
      <MenuCard
        icon="people-outline"
        label={action}
        detail={describeAudience(field.value)}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <AudienceSheet
          title={action}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  )
}
