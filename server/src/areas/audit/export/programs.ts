import { PROGRAM_TYPE_WORDS, STATUS_WORDS, yesOrNo } from "../../../shared/export-words"
import type { WorkbookColumn } from "../../../shared/workbook/writer"
import { describeMarkers, meanScore } from "../../programs/queries/results"
import type { AuditedAgent } from "../queries/agents"
import type { ProgramResult } from "../queries/programs"
import { WHO, type LocalTime } from "./common"

interface ProgramRow {
  agent: AuditedAgent
  result: ProgramResult
}

export const programRows = (agent: AuditedAgent): ProgramRow[] =>
  agent.programs.map((result) => ({ agent, result }))

const STATUSES = { ...STATUS_WORDS.assignment, completed_earlier: "Completed earlier" }

export const programColumns = ({ day }: LocalTime): WorkbookColumn<ProgramRow>[] => [
  ...WHO,
  { heading: "Program", width: 30, value: ({ result }) => result.title },
  { heading: "Type", width: 11, value: ({ result }) => PROGRAM_TYPE_WORDS[result.type] },
  { heading: "Status", width: 18, value: ({ result }) => STATUSES[result.status] },
  { heading: "Percent", width: 10, value: ({ result }) => result.percent },
  { heading: "Assigned", width: 12, format: "day", value: ({ result }) => day(result.assignedAt) },
  { heading: "Due", width: 12, format: "day", value: ({ result }) => result.dueDate },
  { heading: "Overdue", width: 11, value: ({ result }) => yesOrNo(result.overdue) },
  {
    heading: "Completed",
    width: 13,
    format: "day",
    value: ({ result }) => day(result.completedAt),
  },
  { heading: "Score", width: 9, value: ({ result }) => meanScore(result) },
  { heading: "Attempts", width: 11, value: ({ result }) => result.attempts },
  { heading: "Marked by", width: 30, value: ({ result }) => describeMarkers(result) },
]
