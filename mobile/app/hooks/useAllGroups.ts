import { api, type GroupSummary, LIMITS } from "@field-agency/core"

import { usePages } from "./usePages"

/** The groups to choose from. Screens share the one answer, which Home has loaded. */
export const useAllGroups = (): GroupSummary[] | undefined =>
  usePages(api.groups.list, { query: { limit: LIMITS.largestPage } }).data
