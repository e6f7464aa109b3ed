import type { Audience } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { bindToForm, type EntryProps, Field, MenuCard } from "@/components"
import { t } from "@/i18n"
import { joinParts } from "@/utils/format"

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
  return joinParts([
    matching ? everyone : agentIds.length > 0 && t("agents.count", { count: agentIds.length }),
    exceptIds.length > 0 && t("agents.picker.except", { count: exceptIds.length }),
    groupIds.length > 0 && t("agents.picker.groups", { count: groupIds.length }),
  ])
}

/** A form's `Audience`, as a card that opens the picker. */
export const AudienceField = bindToForm(AudienceEntry)

function AudienceEntry(props: EntryProps<Audience>): ReactElement {
  const { label, error, ...input } = props
  const action = t("agents.picker.choose")
  const [picking, setPicking] = useState(false)
  return (
    <Field label={label} error={error}>
      <MenuCard
        icon="people-outline"
        label={action}
        detail={describeAudience(input.value)}
        onPress={() => setPicking(true)}
      />
      {picking && <AudienceSheet title={action} {...input} onClose={() => setPicking(false)} />}
    </Field>
  )
}
