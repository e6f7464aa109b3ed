import type { EmptyStateProps } from "@/components"
import { t } from "@/i18n"

/** What an empty list of agents says, by whether a search or filter emptied it. */
export function noAgents(filtered: boolean): EmptyStateProps {
  return filtered
    ? { icon: "search-outline", title: t("agents.noMatch"), message: t("agents.noMatchHint") }
    : { icon: "people-outline", title: t("agents.empty") }
}
