import { type ReportFilter, TargetStage } from "@field-agency/core"

import { AchievementScreen } from "@/screens/HomeScreen/AchievementScreen"
import { NewPayoutScreen, PayoutScreen } from "@/screens/PayoutsScreen/PayoutScreen"
import { PayoutsScreen } from "@/screens/PayoutsScreen/PayoutsScreen"
import { EditTargetScreen, NewTargetScreen } from "@/screens/TargetsScreen/TargetForm"
import { TargetReviewScreen } from "@/screens/TargetsScreen/TargetReviewScreen"
import { TargetsScreen } from "@/screens/TargetsScreen/TargetsScreen"

import type { Screens } from "./types"

export type ResultParams = {
  Targets: (ReportFilter & { stage?: TargetStage }) | undefined
  NewTarget: undefined
  EditTarget: { targetId: string }
  /** `id` is the target assignment's. With `among`, a decision leads on through that list. */
  TargetReview: { id: string; among?: ReportFilter }
  Achievement: ReportFilter | undefined
  Payouts: undefined
  NewPayout: undefined
  Payout: { id: string }
}

export const resultScreens: Screens<ResultParams> = {
  Targets: {
    component: TargetsScreen,
    path: "targets",
    parse: { stage: (text) => TargetStage.catch("active").parse(text) },
  },
  NewTarget: { component: NewTargetScreen, path: "targets/new" },
  EditTarget: { component: EditTargetScreen, path: "targets/:targetId/edit" },
  TargetReview: { component: TargetReviewScreen, path: "target-assignments/:id" },
  Achievement: { component: AchievementScreen, path: "achievement" },
  Payouts: { component: PayoutsScreen, path: "payouts" },
  NewPayout: { component: NewPayoutScreen, path: "payouts/new" },
  Payout: { component: PayoutScreen, path: "payouts/:id" },
}
