import type { ComponentType, PropsWithChildren } from "react"

import type { Scheme } from "@/theme"

/** What a browser needs for a keyboard and a mouse. On a phone each of these does nothing. */
export interface BrowserSupport {
  /** The `<form>` around each screen and each dialog. It takes no part in layout. */
  Form: ComponentType<PropsWithChildren>
  /** The form's submit button, which Enter in a field activates. A `Pressable` cannot be one. */
  HiddenSubmit: ComponentType<{ disabled: boolean; onSubmit(): void }>
  /** Listens to keys and the wheel, and gives the page around the app its colours. */
  usePageSetup(scheme: Scheme): void
  /** Whenever the calling screen comes to the front, it names the window and takes the focus. */
  useTitleAndFocus(title: string | undefined): void
  /** Call when the focused control may have gone. The focus returns to where it last was. */
  restoreFocus(): void
}
