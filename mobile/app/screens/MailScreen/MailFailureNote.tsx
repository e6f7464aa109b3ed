import type { MailFailure } from "@field-agency/core"
import type { ReactElement } from "react"

import { Caption, StatusLabel } from "@/components"
import { t } from "@/i18n"
import { formatAge } from "@/utils/format"

export function MailFailureLabel({ failure: { outcome } }: { failure: MailFailure }): ReactElement {
  const delayed = outcome === "delayed"
  return (
    <StatusLabel
      icon={delayed ? "time-outline" : "warning-outline"}
      tone={delayed ? "secondary" : "danger"}
      label={t(`mail.outcome.${outcome}`)}
    />
  )
}

/** Which e-mail did not reach someone, and the mail server's reason. */
export function MailFailureNote({ failure }: { failure: MailFailure }): ReactElement {
  const { subject, at, reply } = failure
  return (
    <>
      <MailFailureLabel failure={failure} />
      <Caption tone="secondary">{t("mail.message", { subject, age: formatAge(at) })}</Caption>
      {!!reply && <Caption>{reply}</Caption>}
    </>
  )
}
