import type { ReactElement } from "react"

import { Banner, Caption } from "@/components"
import { t } from "@/i18n"

import type { FailedShare } from "./useMessenger"

/** Says that the app is missing, or shows the message for copying by hand. */
export function ShareFailure({ channel, message }: FailedShare): ReactElement {
  return (
    <Banner preset="error" message={t(`rounds.failed.${channel}`)}>
      {channel === "copy" && (
        <Caption selectable tone="text">
          {message.text}
        </Caption>
      )}
    </Banner>
  )
}
