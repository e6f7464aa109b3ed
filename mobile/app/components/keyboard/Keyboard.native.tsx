import { type ReactElement, type RefObject, useRef } from "react"
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from "react-native"
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from "react-native-keyboard-controller"

import { spacing } from "@/theme"

import type { KeyboardViews } from "./types"

/** Android scrolls to the focused field when a scroll view shrinks. iOS does not. */
function Panel(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null)
  const content = useRef<View>(null) as RefObject<View>

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _w, height) => {
        const y = Math.min(top, top + height + spacing.xl - layout.height)
        if (y > 0) scroller.current?.scrollTo({ y, animated: false })
      },
    )
  }
  return <ScrollView ref={scroller} innerViewRef={content} onLayout={reveal} {...props} />
}

export const Keyboard: KeyboardViews = {
  Provider: ({ children }) => <KeyboardProvider>{children}</KeyboardProvider>,
  Scroll: ({ clearance, ...rest }) => (
    <KeyboardAwareScrollView bottomOffset={clearance} {...rest} />
  ),
  Footer: ({ below, ...rest }) => <KeyboardStickyView offset={{ opened: below }} {...rest} />,
  Avoider: (props) => <KeyboardAvoidingView behavior="padding" {...props} />,
  Panel,
}
