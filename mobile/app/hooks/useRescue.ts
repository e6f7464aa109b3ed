import { type Route, useRoute } from "@react-navigation/native"
import { createContext, useContext, useEffect } from "react"

import { useLatest } from "./useLatest"

/** How to read a screen's unsaved input, and to put it back. */
export interface Typing<Typed> {
  typed(): Typed
  retype(typed: Typed): void
}

interface Rescued {
  route: Route<string>
  typed: unknown
}

/** What the error boundary holds while the screens under it are rebuilt. */
export interface Rescue {
  restarted: boolean
  /** Each mounted form's way to give up its input, if it has any. */
  forms: Set<() => Rescued | undefined>
  /** By route key. */
  held: Map<string, Rescued>
}

export const RescueContext = createContext<Rescue | null>(null)

/** Carries a screen's unsaved input across a crash. */
export function useRescue<Typed>(unsaved: boolean, typing: Typing<Typed> | undefined): void {
  const rescue = useContext(RescueContext)
  const latest = useLatest({ unsaved, typing, route: useRoute() })

  useEffect(() => {
    const { typing, route } = latest()
    if (!rescue || !typing) return
    const before = rescue.held.get(route.key)
    rescue.held.delete(route.key)
    if (before) typing.retype(before.typed as Typed)

    function giveUp(): Rescued | undefined {
      const { unsaved, typing, route } = latest()
      return unsaved ? { route, typed: typing?.typed() } : undefined
    }
    rescue.forms.add(giveUp)
    return () => void rescue.forms.delete(giveUp)
  }, [rescue, latest])
}
