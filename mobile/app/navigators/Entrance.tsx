import { api } from "@field-agency/core"
import { observer } from "mobx-react-lite"
import { useEffect, useMemo } from "react"

import { LoadingState, Covered, Screen } from "@/components"
import { MeContext, useNotices, useRead } from "@/hooks"
import { useLiveUpdates } from "@/hooks/useLiveUpdates"
import { useDevice } from "@/models"
import { NoAgencyScreen } from "@/screens/AccountScreen/NoAgencyScreen"
import { ServerScreen } from "@/screens/AccountScreen/ServerScreen"
import { SignInScreen } from "@/screens/AccountScreen/SignInScreen"
import { SignOutButton } from "@/screens/AccountScreen/SignOutButton"

import { KeptReady } from "./KeptReady"
import { TabNavigator } from "./TabNavigator"

/** Asks for whatever the tabs still need. A URL opened meanwhile waits, and shows after sign-in. */
export const Entrance = observer(function Entrance() {
  const device = useDevice()
  if (!device.address) return <ServerScreen />
  // An expired member's screens wait under Sign-in, so that they find each form as they left it.
  return (
    <>
      {(!!device.token || device.expired) && (
        <Covered key={device.personal.id} covered={!device.token}>
          <SignedIn />
        </Covered>
      )}
      {!device.token && <SignInScreen />}
    </>
  )
})

const SignedIn = observer(function SignedIn() {
  const device = useDevice()
  const read = useRead(api.me.get)
  const me = read.data
  const manager = useMemo(() => me?.agency && { ...me, agency: me.agency }, [me])
  const token = manager ? device.token : null

  useLiveUpdates(token, useNotices(!!token))
  useEffect(() => {
    if (me) device.identify(me.member)
  }, [device, me])

  if (!me) {
    return (
      <Screen footer={read.failure && <SignOutButton preset="quiet" />}>
        <LoadingState read={read} />
      </Screen>
    )
  }
  if (!manager) return <NoAgencyScreen me={me} />
  return (
    <MeContext value={manager}>
      <KeptReady />
      <TabNavigator />
    </MeContext>
  )
})
