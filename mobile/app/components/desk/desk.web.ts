import { NavigationContext } from "@react-navigation/native"
import { useContext, useEffect } from "react"

import { t } from "@/i18n"
import { palettes } from "@/theme"

import { CoveredContext } from "../Covered"
import { recoverFocus, rememberFocus } from "./focus"
import { onKey } from "./keys"
import { onWheel } from "./scrolling"
import type { Desk } from "./types"

export const desk: Desk = {
  recoverFocus,

  useWindow(scheme) {
    useEffect(() => {
      const { ground } = palettes[scheme]
      document.documentElement.style.colorScheme = scheme
      document.body.style.background = ground
      document.querySelector("[name=theme-color]")?.setAttribute("content", ground)
    }, [scheme])

    useEffect(() => {
      const listening = new AbortController()
      // react-native-web keeps key presses from bubbling.
      const options = { capture: true, signal: listening.signal }
      document.addEventListener("keydown", onKey, options)
      document.addEventListener("focusin", rememberFocus, options)
      document.addEventListener("wheel", onWheel, { ...options, passive: true })
      return () => listening.abort()
    }, [])
  },

  useArrival(title) {
    const navigation = useContext(NavigationContext)
    const covered = useContext(CoveredContext)
    useEffect(() => {
      if (covered) return
      const arrive = (): void => {
        document.title = [title, t("common.appName")].filter(Boolean).join(" · ")
        recoverFocus()
      }
      const before = document.title
      const isSheet = !!document.querySelector("[aria-modal] [data-testid=screen]")
      if (!navigation || navigation.isFocused()) arrive()
      const stop = navigation?.addListener("focus", arrive)
      return () => {
        stop?.()
        if (isSheet) document.title = before
      }
    }, [navigation, covered, title])
  },
}
