import { Fragment, type ReactElement, useRef } from "react"
import { ScrollView, type ScrollViewProps, View } from "react-native"

import type { KeyboardViews } from "./types"

/** Tab stops on a scroller that holds no control, so that the arrow keys can move it. */
function Reachable(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null)
  function offer(): void {
    const element = scroller.current?.getScrollableNode() as HTMLElement | undefined
    if (element?.querySelector("[tabindex='0'], input, textarea"))
      element.removeAttribute("tabindex")
    else element?.setAttribute("tabindex", "0")
  }
  return <ScrollView ref={scroller} onContentSizeChange={offer} {...props} />
}

export const Keyboard: KeyboardViews = {
  Provider: Fragment,
  Scroll: ({ clearance: _, ...rest }) => <Reachable {...rest} />,
  Footer: ({ below: _, ...rest }) => <View {...rest} />,
  Avoider: View,
  Panel: ScrollView,
}
