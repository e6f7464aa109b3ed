import { api, LIMITS, type LinkPreview, LinkUse, type SignedIn } from "@field-agency/core"
import { type ReactElement, type ReactNode, useState } from "react"
import { Platform } from "react-native"
import * as z from "zod"

import { Banner, Button, Column, FormScreen, Text, TextField } from "@/components/basics"
import { config } from "@/config"
import { useSchemaForm, useUnsent, useWrite } from "@/hooks"
import { t } from "@/i18n"

import { AuthHeader } from "./AuthHeader"

type Typed = Omit<LinkUse, "code">

// Each drops the field that is not on screen.
const RULES: Record<"nothing" | keyof Typed, z.ZodType<Typed, Typed>> = {
  nothing: z.object({}),
  password: LinkUse.pick({ password: true }).required(),
  newPassword: LinkUse.pick({ newPassword: true }).required(),
}

const inPhoneBrowser = (): boolean =>
  Platform.OS === "web" && /Android|iPhone|iPad/.test(navigator.userAgent)

interface LinkFormProps {
  code: string
  link: LinkPreview
  /** The address of the account that this device holds, if any. */
  signedInAs: string | undefined
  cancel: ReactNode
  onSignedIn(answer: SignedIn & { hasPassword: boolean }, sent: LinkUse): void
}

/** Says what a link will do, asks for a password if the account needs one, and uses the link. */
export function LinkForm(props: LinkFormProps): ReactElement {
  const { code, link, signedInAs, cancel, onSignedIn } = props
  const { email, joins, leaves, needsPassword } = link
  const unsent = useUnsent().length
  const [forgot, setForgot] = useState(false)
  const asks = !needsPassword ? "nothing" : forgot ? "newPassword" : "password"
  const form = useSchemaForm(RULES[asks], { password: "", newPassword: "" }, { guarded: false })
  const redeem = useWrite(api.auth.useLink, { form })

  const submit = form.handleSubmit(async (typed) => {
    const body = { code, ...typed }
    const result = await redeem.run({ body })
    if (result.ok) onSignedIn(result.data, body)
  })
  const openInApp = (): void =>
    window.location.assign(`${config.linkPrefix}link?code=${encodeURIComponent(code)}`)

  return (
    <FormScreen
      form={form}
      submitLabel={t(asks === "newPassword" ? "account.newPassword.save" : "common.continue")}
      needsConnection
      onSubmit={submit}
      secondary={cancel}
    >
      <AuthHeader
        title={joins ? t("account.join.title", { agency: joins }) : t("account.link.title")}
        message={t(joins ? "account.link.joinAs" : "account.link.signInAs", { email })}
      />
      <Column>
        {!!signedInAs && signedInAs !== email && (
          <Banner
            icon="swap-horizontal-outline"
            title={t("account.link.switchTitle")}
            message={t("account.link.switchMessage", { email: signedInAs })}
          >
            {unsent > 0 && <Text>{t("account.link.unsent", { count: unsent })}</Text>}
          </Banner>
        )}
        {!!leaves && (
          <Banner icon="warning-outline" message={t("account.link.leaves", { agency: leaves })} />
        )}
        {asks === "password" && (
          <TextField
            control={form.control}
            name="password"
            preset="password"
            label={t("account.password")}
            hint={t("account.link.whyPassword")}
            onSubmitEditing={() => submit()}
          />
        )}
        {asks === "newPassword" && (
          <>
            <Banner icon="warning-outline" message={t("account.link.whatEnds")} />
            <TextField
              control={form.control}
              name="newPassword"
              preset="newPassword"
              label={t("account.newPassword.label")}
              hint={t("account.passwordHint", { count: LIMITS.shortestPassword })}
              onSubmitEditing={() => submit()}
            />
          </>
        )}
        {needsPassword && (
          <Button
            preset="quiet"
            label={t(forgot ? "account.link.remembered" : "account.link.forgot")}
            onPress={() => setForgot(!forgot)}
          />
        )}
        {inPhoneBrowser() && <Button label={t("account.link.openApp")} onPress={openInApp} />}
      </Column>
    </FormScreen>
  )
}
