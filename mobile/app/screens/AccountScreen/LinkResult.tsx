import type { ReactElement } from "react"

import { Button, Screen } from "@/components/basics"
import { t } from "@/i18n"

import { AuthHeader } from "./AuthHeader"
import { PasswordForm } from "./PasswordForm"

export type LinkOutcome =
  "choosePassword" | "replacePassword" | "passwordKept" | "passwordReplaced" | "mailReleased"

interface LinkResultProps {
  outcome: LinkOutcome
  /** The agency that the link was an invitation to. */
  joined?: string | null
  onLeave(): void
}

/** Follows a link that has signed someone in: says what it did, or offers to set a password. */
export function LinkResult({ outcome, joined, onLeave }: LinkResultProps): ReactElement {
  const title = joined && t("account.join.done", { agency: joined })
  const message = t(`account.link.${outcome}`)
  if (outcome === "choosePassword" || outcome === "replacePassword") {
    return (
      <PasswordForm
        onDone={onLeave}
        secondary={<Button preset="quiet" label={t("account.link.skip")} onPress={onLeave} />}
      >
        <AuthHeader title={title ?? t("account.link.signedIn")} message={message} />
      </PasswordForm>
    )
  }
  return (
    <Screen mainAction={{ label: t("common.done"), onPress: onLeave }}>
      <AuthHeader title={title ?? t("account.confirm.done")} message={message} />
    </Screen>
  )
}
