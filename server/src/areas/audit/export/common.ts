import { AGENT_LABELS } from "@field-agency/core"

import type { WorkbookColumn } from "../../../shared/workbook/writer"
import type { AuditedAgent } from "../queries/agents"

/** Turn an instant into the agency's day, or its day and time. */
export interface LocalTime {
  day(at: string | null): string | null
  time(at: string | null): string | null
}

/** Each sheet starts with these, so that people of one name can be told apart. */
export const WHO: WorkbookColumn<{ agent: AuditedAgent }>[] = [
  { heading: AGENT_LABELS.name, width: 26, value: ({ agent }) => agent.name },
  { heading: AGENT_LABELS.code, width: 14, value: ({ agent }) => agent.code },
  { heading: AGENT_LABELS.email, width: 30, value: ({ agent }) => agent.email },
]
