import { type AgentFields, api } from "@field-agency/core"
import { toE164 } from "@field-agency/core/phone"
import type { ReactElement } from "react"
import { type Control, useWatch } from "react-hook-form"

import { Banner } from "@/components"
import { useMe, useRead } from "@/hooks"
import { t } from "@/i18n"

interface SamePhoneNoticeProps {
  control: Control<AgentFields, unknown, AgentFields>
  /** The phone that the agent has already, which needs no warning. */
  savedPhone?: string
}

/** Warns as soon as the typed phone is another agent's. It stops nothing: a family may share one. */
export function SamePhoneNotice({
  control,
  savedPhone,
}: SamePhoneNoticeProps): ReactElement | null {
  const phone = toE164(useWatch({ control, name: "phone" }), useMe().agency.country)
  const enabled = !!phone && phone !== savedPhone
  const found = useRead(api.agents.list, { query: { q: phone ?? "+" } }, { enabled }).data
  const other = enabled && found?.items.find((agent) => agent.phone === phone)
  if (!other) return null
  return (
    <Banner
      icon="warning-outline"
      title={t("agents.samePhone.title", { name: other.name })}
      message={t("agents.samePhone.message", { email: other.email })}
    />
  )
}
