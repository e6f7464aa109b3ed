import { api, type LinkUse, type SignedIn } from "@field-agency/core"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import { observer } from "mobx-react-lite"
import { useState } from "react"

import { Button, LoadingScreen, Screen } from "@/components/basics"
import { useRead } from "@/hooks"
import { t } from "@/i18n"
import { useDevice } from "@/models"
import type { RootParams } from "@/navigators/types"

import { AuthHeader } from "./AuthHeader"
import { LinkForm } from "./LinkForm"
import { type LinkOutcome, LinkResult } from "./LinkResult"
import { ServerScreen } from "./ServerScreen"

/** Mail scanners open links too, so the code is spent only when a person submits the form. */
export const LinkScreen = observer(function LinkScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootParams, "Link">) {
  const device = useDevice()
  const code = route.params?.code ?? ""
  const [outcome, setOutcome] = useState<LinkOutcome>()
  const [joined, setJoined] = useState<string | null>()
  const enabled = !!code && !!device.address
  const preview = useRead(api.auth.previewLink, { body: { code } }, { enabled })
  const me = useRead(api.me.get, {}, { enabled: !!device.token })

  function enter(answer: SignedIn & { hasPassword: boolean }, sent: LinkUse): void {
    const mailWasHeld = me.data?.mailHeld && me.data.member.uid === answer.member.uid
    const joins = preview.data?.joins
    setJoined(joins)
    navigation.setParams({ code: undefined })
    device.signIn(answer)
    if (!answer.hasPassword) setOutcome("choosePassword")
    else if (sent.newPassword) setOutcome("passwordReplaced")
    else if (sent.password || joins) setOutcome("passwordKept")
    else setOutcome(mailWasHeld ? "mailReleased" : "replacePassword")
  }
  // Screens that wait under this one may hold what was typed before the sign-in expired.
  const leave = (): void =>
    navigation.canGoBack()
      ? navigation.popTo("Main")
      : navigation.reset({ routes: [{ name: "Main" }] })

  if (!device.address) return <ServerScreen />
  if (outcome && !code) return <LinkResult outcome={outcome} joined={joined} onLeave={leave} />

  const refusal = preview.failure?.kind === "refused" ? preview.failure : undefined
  if (!code || refusal) {
    const label = t(device.token ? "common.close" : "account.link.leave")
    return (
      <Screen mainAction={{ label, onPress: leave }}>
        <AuthHeader
          title={t("account.link.unusable")}
          message={refusal?.detail ?? t("account.link.incomplete")}
        />
      </Screen>
    )
  }

  const cancel = <Button preset="quiet" label={t("common.cancel")} onPress={leave} />
  if (!preview.data || (device.token && !me.data)) {
    return <LoadingScreen footer={cancel} read={preview.data ? me : preview} />
  }
  return (
    <LinkForm
      key={code}
      code={code}
      link={preview.data}
      signedInAs={me.data?.member.email}
      cancel={cancel}
      onSignedIn={enter}
    />
  )
})
