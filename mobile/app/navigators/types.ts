import type { PathConfig } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { ComponentType } from "react"

import type { IconName } from "@/theme"

import type { AgentParams } from "./agents"
import type { GroupParams } from "./groups"
import type { HomeParams } from "./home"
import type { MoreParams } from "./more"
import type { ChecklistParams, ReviewParams } from "./onboarding"
import type { ProgramParams } from "./programs"
import type { ResultParams } from "./results"
import type { ToolkitParams } from "./toolkit"
import type { WorkParams } from "./work"

/** Every screen under the tabs. Any of them can be opened from any other. */
export type AppParams = HomeParams &
  AgentParams &
  ReviewParams &
  ChecklistParams &
  GroupParams &
  WorkParams &
  MoreParams &
  ProgramParams &
  ResultParams &
  ToolkitParams

type ScreenName = keyof AppParams
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<AppParams, Name>

/** An area's screens, each with its URL. Parameters that the path does not name go in the query. */
export type Screens<Params> = {
  [Name in keyof Params & ScreenName]: {
    component: ComponentType<ScreenProps<Name>>
    path: string
    /** For parameters that are not strings. */
    parse?: PathConfig<AppParams>["parse"]
  }
}

export interface Tab {
  label: string
  icon: IconName
  activeIcon: IconName
  root: ScreenName
  /** The screens whose URLs open in this tab, over its root. */
  screens: Partial<Screens<AppParams>>
}

export type RootParams = { Main: undefined; Link: { code?: string } | undefined }
