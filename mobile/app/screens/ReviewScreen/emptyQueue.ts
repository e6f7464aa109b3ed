import type { EmptyStateProps } from "@/components"
import { t } from "@/i18n"

export const emptyQueue = (): EmptyStateProps => ({
  icon: "checkmark-done-outline",
  title: t("review.empty"),
  message: t("review.emptyHint"),
})
