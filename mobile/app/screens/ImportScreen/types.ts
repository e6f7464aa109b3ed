import type { RosterOptions, RosterReport } from "@field-agency/core"

import type { SheetImport } from "@/hooks/useSheetImport"

type RosterImport = SheetImport<RosterOptions, RosterReport>

/** For the parts that are drawn once there is a report. */
export interface ReportProps {
  roster: RosterImport
  report: RosterReport
}
