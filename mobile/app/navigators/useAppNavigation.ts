import { useNavigation } from "@react-navigation/native"
import type { NativeStackNavigationProp } from "@react-navigation/native-stack"

import type { AppParams } from "./types"

/** The current tab's stack, for a part of a screen that is not handed `navigation`. */
export const useAppNavigation = (): NativeStackNavigationProp<AppParams> =>
  useNavigation<NativeStackNavigationProp<AppParams>>()
