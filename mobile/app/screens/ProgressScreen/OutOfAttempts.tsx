import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { Banner } from "@/components"
import { useWrite } from "@/hooks"
import { t } from "@/i18n"

interface OutOfAttemptsProps {
  assignmentId: string
  module: { id: string; title: string }
}

export function OutOfAttempts({ assignmentId, module }: OutOfAttemptsProps): ReactElement {
  const grant = useWrite(api.assignments.grantAttempt, { saved: t("progress.grant.saved") })
  const input = { params: { id: assignmentId, moduleId: module.id } }
  return (
    <Banner
      icon="lock-closed-outline"
      message={t("progress.grant.message", { title: module.title })}
      action={{ ...grant.button(input), label: t("progress.grant.action") }}
    />
  )
}
