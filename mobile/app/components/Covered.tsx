import { createContext, type PropsWithChildren, type ReactElement, useEffect } from "react"
import { BackHandler, Keyboard, Platform, StyleSheet, View, type ViewStyle } from "react-native"

import { $fill } from "@/theme"

/** A modal is drawn outside its parent, so it must hide itself while this is true. */
export const CoveredContext = createContext(false)

/** While `covered`, its children keep their state but cannot be seen, heard or touched. */
export function Covered({
  covered,
  children,
}: PropsWithChildren<{ covered: boolean }>): ReactElement {
  useEffect(() => {
    if (!covered) return
    Keyboard.dismiss()
    if (Platform.OS !== "android") return
    // Back would otherwise close the hidden screens.
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp()
      return true
    })
    return () => back.remove()
  }, [covered])

  return (
    <View aria-hidden={covered} collapsable={false} style={covered ? $hidden : $fill}>
      <CoveredContext value={covered}>{children}</CoveredContext>
    </View>
  )
}

// It stays laid out, as a list with no height would mount every row.
const $hidden: ViewStyle = {
  ...StyleSheet.absoluteFill,
  pointerEvents: "none",
  ...(Platform.OS === "web" ? { visibility: "hidden" } : { opacity: 0 }),
}
