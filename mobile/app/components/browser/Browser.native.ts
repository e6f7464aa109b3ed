import { Fragment } from "react"

import type { BrowserSupport } from "./types"

export const Browser: BrowserSupport = {
  Form: Fragment,
  HiddenSubmit: () => null,
  usePageSetup() {},
  useTitleAndFocus() {},
  restoreFocus() {},
}
