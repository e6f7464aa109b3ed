import type { ReactElement } from "react"

import { Button, type ButtonProps } from "@/components/basics"
import { useDialogs, useOutbox } from "@/hooks"
import { t } from "@/i18n"
import { useDevice } from "@/models"

export function SignOutButton({ preset }: Pick<ButtonProps, "preset">): ReactElement {
  const device = useDevice()
  const outbox = useOutbox()
  const dialogs = useDialogs()

  async function signOut(): Promise<void> {
    const { action: confirm, ...words } = t("account.signOut")
    const [edits, drafts] = [outbox.list().length, device.personal.drafts.unsaved.length]
    const losses = [
      edits > 0 && t("outbox.lostOnSignOut", { count: edits }),
      drafts > 0 && t("programs.lostOnSignOut", { count: drafts }),
    ].filter(Boolean)
    const warning = losses.length > 0 && { message: losses.join("\n\n"), destructive: true }
    if (!(await dialogs.confirm({ ...words, ...warning, confirm }))) return
    device.signOut()
  }

  return (
    <Button
      preset={preset}
      icon="log-out-outline"
      label={t("account.signOut.action")}
      onPress={signOut}
    />
  )
}
