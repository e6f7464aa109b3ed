import * as z from "zod"

import { AgentCounts } from "./agents"
import { Count, Id } from "./common"
import { ProgressFigures } from "./programs"

export const Dashboard = z.object({
  agents: AgentCounts,
  pendingApprovals: Count,
  pendingRenewals: Count,
  nextToReview: Id.nullable().describe("The agent at the head of the review queue."),
  expiringDocuments: Count.describe(
    "Active agents with a document that has expired or is about to.",
  ),
  openTasks: Count.describe("Tasks that are not done: open or in progress."),
  checklistSize: Count,
  programCount: Count,
  training: ProgressFigures,
  induction: ProgressFigures,
})
export type Dashboard = z.infer<typeof Dashboard>
