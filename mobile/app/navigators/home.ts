import { HomeScreen } from "@/screens/HomeScreen/HomeScreen"

import type { Screens } from "./types"

export type HomeParams = { Home: undefined }

export const homeScreens: Screens<HomeParams> = {
  Home: { component: HomeScreen, path: "" },
}
