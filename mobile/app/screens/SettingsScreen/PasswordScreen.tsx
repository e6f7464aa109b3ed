import type { ReactElement } from "react"

import { Text } from "@/components"
import { useMe } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { PasswordForm } from "@/screens/AccountScreen/PasswordForm"

export function PasswordScreen({ navigation }: ScreenProps<"Password">): ReactElement {
  return (
    <PasswordForm
      title={t("account.newPassword.title")}
      askCurrent={useMe().hasPassword}
      onDone={navigation.goBack}
    >
      <Text tone="dim">{t("account.newPassword.effect")}</Text>
    </PasswordForm>
  )
}
