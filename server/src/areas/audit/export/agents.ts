import { AGENT_LABELS, describeGap } from "@field-agency/core"

import { STATUS_WORDS, yesOrNo } from "../../../shared/export-words"
import type { WorkbookColumn } from "../../../shared/workbook/writer"
import type { AuditedAgent } from "../queries/agents"
import { WHO, type LocalTime } from "./common"

function describeAdmission({ admission, approvedAt }: AuditedAgent): string | null {
  if (admission?.action === "agent.imported") return "Imported as working, nothing reviewed"
  return approvedAt && "Approved"
}

export const agentColumns = ({
  day,
  time,
}: LocalTime): WorkbookColumn<{ agent: AuditedAgent }>[] => [
  ...WHO,
  { heading: AGENT_LABELS.phone, width: 16, value: ({ agent }) => agent.phone },
  { heading: "Groups", width: 20, value: ({ agent }) => agent.groups.join(", ") },
  { heading: "Status", width: 20, value: ({ agent }) => STATUS_WORDS.agent[agent.status] },
  {
    heading: "Ready to work",
    width: 16,
    value: ({ agent }) => yesOrNo(agent.readinessGaps.length === 0),
  },
  {
    heading: "Why not",
    width: 44,
    value: ({ agent }) => agent.readinessGaps.map(describeGap).join(" "),
  },
  { heading: "Added", width: 12, format: "day", value: ({ agent }) => day(agent.createdAt) },
  { heading: "Admitted", width: 36, value: ({ agent }) => describeAdmission(agent) },
  { heading: "Admitted by", width: 20, value: ({ agent }) => agent.admission?.actor.name ?? null },
  {
    heading: "Admitted at",
    width: 17,
    format: "time",
    value: ({ agent }) => time(agent.approvedAt),
  },
  { heading: "Why rejected", width: 24, value: ({ agent }) => agent.rejectReason },
  { heading: "Why they left", width: 24, value: ({ agent }) => agent.leavingReason },
  { heading: "Last day", width: 12, format: "day", value: ({ agent }) => agent.lastDay },
]
