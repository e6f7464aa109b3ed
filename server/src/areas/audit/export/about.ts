import { formatDateTime, type RequestContext } from "#platform"
import type { WorkbookColumn } from "../../../shared/workbook/writer"

export type Fact = [item: string, value: string]

export const ABOUT_COLUMNS: WorkbookColumn<Fact>[] = [
  { heading: "Item", width: 22, value: ([item]) => item },
  { heading: "Value", width: 120, value: ([, value]) => value },
]

const MEANINGS: Fact[] = [
  [
    "Ready to work",
    "Active, with every required checklist entry in force and every induction finished.",
  ],
  [
    "In force",
    "Accepted or imported, and not expired. It counts until a later version is accepted.",
  ],
  [
    "Imported",
    "Taken from the agency's own spreadsheet by the manager who is named. Nobody reviewed it.",
  ],
  [
    "Completed earlier",
    "From the training record. The program has since gained modules, or was unassigned.",
  ],
  [
    "Score",
    "The mean, in percent, of the program's passed quizzes. A module that a manager marked has none.",
  ],
  [
    "Attempts",
    "Every try at the program's quizzes, passed or not. They are not kept once it is unassigned.",
  ],
]

export const aboutRows = (
  { agency, actor, now }: RequestContext,
  groupName: string | undefined,
  includePrivate: boolean,
): Fact[] => [
  ["Agency", agency.name],
  ["Agents", groupName ? `The group ${groupName}` : "Everyone"],
  ["Exported by", actor.name],
  ["Exported on", formatDateTime(now.toISOString(), agency.timeZone)],
  ["Time zone", agency.timeZone],
  ["Private answers", includePrivate ? "Included" : "Left out"],
  ...MEANINGS,
]
