import { NavigationContext } from "@react-navigation/native"
import { useContext, useEffect } from "react"

import { t } from "@/i18n"
import { palettes } from "@/theme"

import { CoveredContext } from "../Covered"
import { restoreFocus, rememberFocus } from "./focus"
import { onKey } from "./keys"
import { onWheel } from "./scrolling"
import type { BrowserSupport } from "./types"

/** In these fields Enter runs the search or opens the picker. */
const OWN_ENTER = "[role=searchbox], [type=date], [type=time]"

export const Browser: BrowserSupport = {
  Form: ({ children }) => (
    <form noValidate style={$noBox} onSubmit={(event) => event.preventDefault()}>
      {children}
    </form>
  ),

  HiddenSubmit({ disabled, onSubmit }) {
    const submit = (): unknown => document.activeElement?.matches(OWN_ENTER) || onSubmit()
    return <input type="submit" hidden disabled={disabled} onClick={submit} />
  },

  restoreFocus,

  usePageSetup(scheme) {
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

  useTitleAndFocus(title) {
    const navigation = useContext(NavigationContext)
    const covered = useContext(CoveredContext)
    useEffect(() => {
      if (covered) return
      const onFocus = (): void => {
        document.title = [title, t("common.appName")].filter(Boolean).join(" · ")
        restoreFocus()
      }
      const before = document.title
      if (!navigation || navigation.isFocused()) onFocus()
      const stop = navigation?.addListener("focus", onFocus)
      return () => {
        stop?.()
        // The screen under a closing sheet gets no focus event, so its title is put back here.
        if (navigation?.isFocused()) document.title = before
      }
    }, [navigation, covered, title])
  },
}

const $noBox = { display: "contents" }
