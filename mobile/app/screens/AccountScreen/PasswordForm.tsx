import { api, LIMITS, PasswordChange } from "@field-agency/core"
import type { ReactElement, ReactNode } from "react"

import { Column, FormScreen, TextField } from "@/components/basics"
import { useSchemaForm, useWrite } from "@/hooks"
import { t } from "@/i18n"

interface PasswordFormProps {
  title?: string
  askCurrent?: boolean
  onDone(): void
  secondary?: ReactNode
  children: ReactNode
}

export function PasswordForm({
  askCurrent,
  onDone,
  children,
  ...screen
}: PasswordFormProps): ReactElement {
  const form = useSchemaForm(
    PasswordChange,
    { password: "", ...(askCurrent && { current: "" }) },
    { guarded: false },
  )
  const save = useWrite(api.me.setPassword, {
    form,
    saved: t("account.newPassword.saved"),
    onDone: () => onDone(),
  })
  const submit = form.handleSubmit(({ password, current }) =>
    save.run({ body: { password, current: current || undefined } }),
  )

  return (
    <FormScreen
      {...screen}
      form={form}
      submitLabel={t("account.newPassword.save")}
      needsConnection
      onSubmit={submit}
    >
      {children}
      <Column>
        {askCurrent && (
          <TextField
            control={form.control}
            name="current"
            preset="password"
            label={t("account.newPassword.current")}
          />
        )}
        <TextField
          control={form.control}
          name="password"
          preset="newPassword"
          label={t("account.newPassword.label")}
          hint={t("account.passwordHint", { count: LIMITS.shortestPassword })}
          onSubmitEditing={() => submit()}
        />
      </Column>
    </FormScreen>
  )
}
