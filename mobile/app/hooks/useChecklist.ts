import { api, LIMITS, type Requirement } from "@field-agency/core"

import { type Pages, usePages } from "./usePages"

/** The agency's whole document checklist, which fits in one page. */
export const useChecklist = (): Pages<Requirement> =>
  usePages(api.checklist.list, { query: { limit: LIMITS.documentKinds } })
