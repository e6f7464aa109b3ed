import type { Dashboard, ReportFilter } from "@field-agency/core"

/** What each part of Home is drawn from. A tap passes the filter on to the list that it opens. */
export interface HomeProps {
  dashboard: Dashboard
  filter: ReportFilter
}
