import type { Stage } from "@field-agency/core"

import { ChecklistScreen } from "@/screens/ChecklistScreen/ChecklistScreen"
import { RequirementScreen } from "@/screens/ChecklistScreen/RequirementScreen"
import { ReviewQueueScreen } from "@/screens/ReviewScreen/ReviewQueueScreen"
import { ReviewScreen } from "@/screens/ReviewScreen/ReviewScreen"
import { StageScreen } from "@/screens/StuckScreen/StageScreen"
import { StuckScreen } from "@/screens/StuckScreen/StuckScreen"

import type { Screens } from "./types"

export type ReviewParams = {
  ReviewQueue: undefined
  /** With `only`, it goes through the Agents list's submitted agents that match `q`. */
  Review: { id?: string; only?: "submitted"; q?: string; groupId?: string } | undefined
  Stuck: undefined
  Stage: { stage: Stage }
}

export const reviewScreens: Screens<ReviewParams> = {
  ReviewQueue: { component: ReviewQueueScreen, path: "queue" },
  Review: { component: ReviewScreen, path: "review" },
  Stuck: { component: StuckScreen, path: "stuck" },
  Stage: { component: StageScreen, path: "stuck/:stage" },
}

export type ChecklistParams = {
  Checklist: undefined
  Requirement: { id?: string } | undefined
}

export const checklistScreens: Screens<ChecklistParams> = {
  Checklist: { component: ChecklistScreen, path: "checklist" },
  Requirement: { component: RequirementScreen, path: "checklist/document" },
}
