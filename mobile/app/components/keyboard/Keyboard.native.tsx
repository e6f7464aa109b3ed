import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from "react-native-keyboard-controller"

import type { KeyboardViews } from "./types"

export const Keyboard: KeyboardViews = {
  Provider: ({ children }) => <KeyboardProvider>{children}</KeyboardProvider>,
  Scroll: ({ clearance, ...rest }) => (
    <KeyboardAwareScrollView bottomOffset={clearance} {...rest} />
  ),
  Footer: ({ below, ...rest }) => <KeyboardStickyView offset={{ opened: below }} {...rest} />,
  Avoider: (props) => <KeyboardAvoidingView behavior="padding" {...props} />,
}
