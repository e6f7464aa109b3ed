import { onlineManager, QueryClientProvider } from "@tanstack/react-query"
import { useFonts } from "expo-font"
import { StatusBar } from "expo-status-bar"
import { observer } from "mobx-react-lite"
import { type ReactElement, useEffect, useState } from "react"
import { View } from "react-native"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"

import { DialogHost, iconFont, ToastHost } from "@/components/basics"
import { Browser } from "@/components/browser/Browser"
import { Keyboard } from "@/components/keyboard/Keyboard"
import { OutboxContext } from "@/hooks/useOutbox"
import { DeviceContext } from "@/models"
import { RootNavigator } from "@/navigators/RootNavigator"
import { type Runtime, startRuntime } from "@/runtime"
import { CrashBoundary } from "@/screens/CrashScreen/CrashBoundary"
import { type Services, ServicesContext } from "@/services"
import { $fill, fontFiles, palettes, SchemeContext, useScheme } from "@/theme"

interface AppProps {
  /** Stand-ins for some of the services. */
  services?: Partial<Services>
}

export function App({ services }: AppProps): ReactElement {
  const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...iconFont })
  const [runtime, setRuntime] = useState<Runtime>()

  useEffect(() => {
    const starting = startRuntime(services)
    void starting.then(setRuntime)
    return () => void starting.then((started) => started.stop())
  }, [services])

  if (!runtime || !(fontsLoaded || fontError)) return <View style={$blank} />
  return <Providers {...runtime} />
}

const Providers = observer(function Providers({ device, services, queries, outbox }: Runtime) {
  const [afterCrash, setAfterCrash] = useState(false)
  function onRestart(): void {
    // A saved answer that cannot be drawn would crash every start. Offline, it cannot be replaced.
    if (afterCrash && onlineManager.isOnline()) queries.clear()
    setAfterCrash(true)
  }
  const scheme = useScheme(device.scheme)
  Browser.usePageSetup(scheme)
  return (
    <DeviceContext value={device}>
      <ServicesContext value={services}>
        <QueryClientProvider client={queries}>
          <OutboxContext value={outbox}>
            <SchemeContext value={scheme}>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <StatusBar style={scheme === "dark" ? "light" : "dark"} />
                <Keyboard.Provider>
                  <View role="main" style={$fill}>
                    <CrashBoundary drafts={device.personal.formDrafts} onRestart={onRestart}>
                      <ToastHost resetKey={device.token}>
                        <DialogHost resetKey={device.personal.id} expired={device.expired}>
                          <RootNavigator afterCrash={afterCrash} />
                        </DialogHost>
                      </ToastHost>
                    </CrashBoundary>
                  </View>
                </Keyboard.Provider>
              </SafeAreaProvider>
            </SchemeContext>
          </OutboxContext>
        </QueryClientProvider>
      </ServicesContext>
    </DeviceContext>
  )
})

const $blank = { flex: 1, backgroundColor: palettes.dark.ground }
