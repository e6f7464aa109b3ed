import type { Submission } from "@field-agency/core"

import type { MenuAction } from "@/hooks"
import { t } from "@/i18n"

import type { Shown } from "./useShown"

export type Verdict = "accept" | "sendBack"

/** Accept and Send back, as far as they apply, for a menu. */
export const verdictActions = (
  one: Submission,
  shown: Shown,
  decide: (verdict: Verdict) => void,
): (MenuAction | false)[] => [
  one.review !== "accepted" &&
    shown.canAccept(one) && {
      icon: "checkmark",
      label: t("documents.accept"),
      needsConnection: true,
      onPress: () => decide("accept"),
    },
  one.review !== "sent_back" && {
    icon: "arrow-undo-outline",
    label: t("documents.sendBack"),
    needsConnection: true,
    onPress: () => decide("sendBack"),
  },
]
