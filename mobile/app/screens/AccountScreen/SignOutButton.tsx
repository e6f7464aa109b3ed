import type { ReactElement } from "react"

import { Button, type ButtonProps } from "@/components/basics"
import { useDialogs, useOutbox } from "@/hooks"
import { t } from "@/i18n"
import { useDevice } from "@/models"
import { inputKey, keysStarting } from "@/models/persistDrafts"
import { useServices } from "@/services"

export function SignOutButton({ preset }: Pick<ButtonProps, "preset">): ReactElement {
  const device = useDevice()
  const { storage } = useServices()
  const outbox = useOutbox()
  const dialogs = useDialogs()

  async function signOut(): Promise<void> {
    const { action: confirm, ...words } = t("account.signOut")
    const { uid, drafts } = device.personal
    const payouts = (await keysStarting([inputKey(uid, "payout:")], storage)).length
    const [edits, programs] = [outbox.list().length, drafts.unsaved.length]
    const losses = [
      edits > 0 && t("outbox.lostOnSignOut", { count: edits }),
      programs > 0 && t("programs.lostOnSignOut", { count: programs }),
      payouts > 0 && t("payouts.lostOnSignOut", { count: payouts }),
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
