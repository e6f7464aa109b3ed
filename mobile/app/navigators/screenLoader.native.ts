import type { ComponentType } from "react"

import { HomeScreen } from "@/screens/HomeScreen/HomeScreen"
import * as others from "@/screens/screens"

import type { ScreenName, ScreenProps } from "./types"

const screens: { [Name in ScreenName]: ComponentType<ScreenProps<Name>> } = {
  Home: HomeScreen,
  ...others,
}

export const componentFor = (name: ScreenName): ComponentType => screens[name] as ComponentType

/** A phone app is installed with all its code, so there is nothing to download. */
export function useDownloadApp(): void {}
