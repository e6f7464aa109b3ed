import { api } from "@field-agency/core"
import { observer } from "mobx-react-lite"
import { useEffect, useMemo } from "react"

import { Covered, LoadingState, Screen } from "@/components/basics"
import { MeContext, useNotices, useRead } from "@/hooks"
import { useLiveUpdates } from "@/hooks/useLiveUpdates"
import { useDevice } from "@/models"
import { NoAgencyScreen } from "@/screens/AccountScreen/NoAgencyScreen"
import { ServerScreen } from "@/screens/AccountScreen/ServerScreen"
import { SignInScreen } from "@/screens/AccountScreen/SignInScreen"
import { SignOutButton } from "@/screens/AccountScreen/SignOutButton"

import { OfflinePrefetch } from "./OfflinePrefetch"
import { TabNavigator } from "./TabNavigator"

/** Shows the tabs once there is a server, a member and an agency. A URL opened earlier shows then. */
export const AuthGate = observer(function AuthGate() {
  const device = useDevice()
  if (!device.address) return <ServerScreen />
  // When a token expires the screens stay mounted under Sign-in, so that no form loses its input.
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
      <OfflinePrefetch />
      <TabNavigator />
    </MeContext>
  )
})
