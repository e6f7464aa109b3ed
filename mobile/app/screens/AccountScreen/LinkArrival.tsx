import type { ReactElement } from "react"

import { Button, Screen } from "@/components"
import { t } from "@/i18n"

import { Masthead } from "./Masthead"
import { PasswordForm } from "./PasswordForm"

export type Arrival =
  "choosePassword" | "replacePassword" | "passwordKept" | "passwordReplaced" | "mailReleased"

interface LinkArrivalProps {
  arrival: Arrival
  onLeave(): void
}

/** Follows a link that has signed someone in: says what it did, or offers to set a password. */
export function LinkArrival({ arrival, onLeave }: LinkArrivalProps): ReactElement {
  const message = t(`account.link.${arrival}`)
  if (arrival === "choosePassword" || arrival === "replacePassword") {
    return (
      <PasswordForm
        onDone={onLeave}
        secondary={<Button preset="quiet" label={t("account.link.skip")} onPress={onLeave} />}
      >
        <Masthead title={t("account.link.signedIn")} message={message} />
      </PasswordForm>
    )
  }
  return (
    <Screen footer={<Button preset="primary" label={t("common.done")} onPress={onLeave} />}>
      <Masthead title={t("account.confirm.done")} message={message} />
    </Screen>
  )
}
