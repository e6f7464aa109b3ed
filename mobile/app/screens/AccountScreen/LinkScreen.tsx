import { api, type Me } from "@field-agency/core"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import { useQueryClient } from "@tanstack/react-query"
import { observer } from "mobx-react-lite"
import { useState } from "react"
import { Platform } from "react-native"

import { Banner, Button, Screen } from "@/components"
import { config } from "@/config"
import { useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useDevice } from "@/models"
import type { RootParams } from "@/navigators/types"
import { describeFailure, isTransient } from "@/services/api"
import { keyOf } from "@/services/cache/keys"

import { Masthead } from "./Masthead"
import { PasswordForm } from "./PasswordForm"
import { ServerScreen } from "./ServerScreen"

const inPhoneBrowser = (): boolean =>
  Platform.OS === "web" && /Android|iPhone|iPad/.test(navigator.userAgent)

/** Mail scanners open links too, so the code is spent only when a person taps Continue. */
export const LinkScreen = observer(function LinkScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootParams, "Link">) {
  const device = useDevice()
  const code = route.params?.code
  const queries = useQueryClient()
  const [arrived, setArrived] = useState<{ hasPassword: boolean; confirmed: boolean }>()
  const spend = useWrite(api.auth.useLink, {
    quiet: true,
    onDone({ hasPassword, ...signedIn }) {
      const before = queries.getQueryData<Me>(keyOf(api.me.get))
      const confirmed = !!before?.mailHeld && before.member.uid === signedIn.member.uid
      device.signIn(signedIn)
      setArrived({ hasPassword, confirmed })
      navigation.setParams({ code: undefined })
    },
  })
  // Screens that wait under this one may hold what was typed before the sign-in expired.
  const leave = (): void =>
    navigation.canGoBack()
      ? navigation.popTo("Main")
      : navigation.reset({ routes: [{ name: "Main" }] })

  if (!device.address) return <ServerScreen />

  if (arrived?.confirmed && arrived.hasPassword) {
    return (
      <Screen footer={<Button preset="primary" label={t("common.done")} onPress={leave} />}>
        <Masthead title={t("account.confirm.done")} message={t("account.confirm.released")} />
      </Screen>
    )
  }

  if (arrived) {
    return (
      <PasswordForm
        onDone={leave}
        secondary={<Button preset="quiet" label={t("account.link.skip")} onPress={leave} />}
      >
        <Masthead
          title={t("account.link.signedIn")}
          message={t(
            arrived.hasPassword ? "account.link.replacePassword" : "account.link.choosePassword",
          )}
        />
      </PasswordForm>
    )
  }

  const { failure } = spend
  const usable = code && (!failure || isTransient(failure))
  const footer = usable ? (
    <>
      <Button
        preset="primary"
        label={t("common.continue")}
        needsConnection
        loading={spend.pending}
        onPress={() => spend.run({ body: { code } })}
      />
      {inPhoneBrowser() && (
        <Button
          label={t("account.link.openApp")}
          onPress={() =>
            window.location.assign(`${config.linkPrefix}link?code=${encodeURIComponent(code)}`)
          }
        />
      )}
      <Button preset="quiet" label={t("common.cancel")} onPress={leave} />
    </>
  ) : (
    <Button
      preset="primary"
      label={t(device.token ? "common.close" : "account.link.leave")}
      onPress={leave}
    />
  )

  return (
    <Screen footer={footer}>
      <Masthead
        title={t("account.link.title")}
        message={t(usable ? "account.link.once" : "account.link.unusable")}
      />
      {failure && <Banner preset="error" message={describeFailure(failure)} />}
    </Screen>
  )
})
