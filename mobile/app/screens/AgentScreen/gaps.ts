import type { Gap } from "@field-agency/core"

import { t } from "@/i18n"

/** What is missing, in sentences: at most `most` of them, and a count of the rest. */
export function describeGaps(gaps: Gap[], most = Infinity): string {
  const named = gaps
    .slice(0, most)
    .map(({ cause, label }) => t(`agent.gap.${cause}`, { label: label ?? "" }))
  const rest = gaps.length - named.length
  return [...named, ...(rest > 0 ? [t("agent.moreGaps", { count: rest })] : [])].join(" ")
}
