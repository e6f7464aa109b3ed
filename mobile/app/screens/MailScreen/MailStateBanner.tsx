import { LIMITS, type MailStatus } from "@field-agency/core"
import type { ReactElement } from "react"

import { Banner, Caption } from "@/components"
import { t } from "@/i18n"
import { ConfirmEmailBanner } from "@/screens/AccountScreen/ConfirmEmailBanner"
import { formatMoment } from "@/utils/format"

/** Whether e-mail is going out and, if not, why and until when. */
export function MailStateBanner({ status }: { status: MailStatus }): ReactElement {
  const { state, pause, limitedUntil } = status
  if (state === "unconfirmed") return <ConfirmEmailBanner />
  const title = t(`mail.state.${state}`)
  const waiting = t("mail.waiting", { count: status.waiting })

  if (state === "no_server")
    return <Banner icon="folder-outline" title={title} message={t("mail.withoutMail")} />
  if (pause)
    return (
      <Banner
        preset="error"
        icon="pause-circle-outline"
        title={title}
        message={`${t(`mail.cause.${pause.cause}`)} ${waiting}`}
      >
        <Caption tone="secondary">
          {t("mail.resumes", { moment: formatMoment(pause.since) })}
        </Caption>
        {!!pause.reply && <Caption selectable>{t("mail.reply", { reply: pause.reply })}</Caption>}
      </Banner>
    )
  if (limitedUntil) {
    const limit = { limit: LIMITS.newAgencyMailsPerDay, moment: formatMoment(limitedUntil) }
    return (
      <Banner
        icon="time-outline"
        title={title}
        message={`${waiting} ${t("mail.limited", limit)}`}
      />
    )
  }
  return <Banner icon="checkmark-circle-outline" title={title} message={waiting} />
}
