import { api } from "@field-agency/core"
import type { ReactElement } from "react"
import * as z from "zod"

import { Button, FormScreen, TextField } from "@/components/basics"
import { useSchemaForm } from "@/hooks"
import { t } from "@/i18n"
import { useDevice } from "@/models"
import { useServices } from "@/services"
import { bundledAddress, isPlainHttpRefused, ServerAddress } from "@/services/address/address"

import { AuthHeader } from "./AuthHeader"

const Fields = z.object({ address: ServerAddress })

/** `onClose` is given when there is already a server to go back to. */
export function ServerScreen({ onClose }: { onClose?(): void }): ReactElement {
  const device = useDevice()
  const services = useServices()
  const form = useSchemaForm(
    Fields,
    { address: device.address ?? bundledAddress() },
    { guarded: false },
  )

  const submit = form.handleSubmit(async ({ address }) => {
    const result = await services.api.call(api.server.health, {}, { address })
    if (!result.ok || !api.server.health.answer.safeParse(result.data).success) {
      const reason = isPlainHttpRefused(address) ? "needsHttps" : "notFound"
      return form.setError("address", { message: t(`account.server.${reason}`, { address }) })
    }
    device.chooseAddress(address)
    onClose?.()
  })

  return (
    <FormScreen
      form={form}
      submitLabel={t("account.server.connect")}
      onSubmit={submit}
      secondary={onClose && <Button preset="quiet" label={t("common.cancel")} onPress={onClose} />}
    >
      <AuthHeader message={t("account.server.intro")} />
      <TextField
        control={form.control}
        name="address"
        preset="url"
        label={t("account.server.label")}
        placeholder={t("account.server.example")}
        onSubmitEditing={() => submit()}
      />
    </FormScreen>
  )
}
