import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, type ButtonProps, useDialogs } from "@/components"
import { t } from "@/i18n"
import { useDevice } from "@/models"
import { useServices } from "@/services"

export function SignOutButton({ preset }: Pick<ButtonProps, "preset">): ReactElement {
  const device = useDevice()
  const services = useServices()
  const dialogs = useDialogs()

  async function signOut(): Promise<void> {
    const { action: confirm, ...words } = t("account.signOut", { returnObjects: true })
    const count = device.personal.drafts.unsaved.length
    const warning = count > 0 && {
      message: t("programs.lostOnSignOut", { count }),
      destructive: true,
    }
    if (!(await dialogs.confirm({ ...words, ...warning, confirm }))) return
    // The device is wiped whether or not the server can be told.
    void services.api.call(api.auth.logout)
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
