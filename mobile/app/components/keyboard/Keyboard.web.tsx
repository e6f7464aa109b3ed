import { Fragment } from "react"
import { ScrollView, View } from "react-native"

import { Scroller } from "../browser/Scroller"
import type { KeyboardViews } from "./types"

export const Keyboard: KeyboardViews = {
  Provider: Fragment,
  Scroll: ({ clearance: _, ...rest }) => <Scroller {...rest} />,
  Footer: ({ below: _, ...rest }) => <View {...rest} />,
  Avoider: View,
  Panel: ScrollView,
}
