import * as z from "zod"

import { LIMITS } from "../limits"
import { AgentCounts } from "./agents"
import { Count, Id } from "./common"
import { ProgressFigures } from "./programs"
import { Achievement } from "./targets"
import { ToolkitItem } from "./toolkit"

/** The mean of one agent's approved achievements. */
export const AgentAchievement = z.object({ agentId: Id, name: z.string(), percent: Achievement })
export type AgentAchievement = z.infer<typeof AgentAchievement>

const ProductTotal = z.object({
  product: z.string(),
  unit: z.string(),
  total: z.number().describe("The sum of the approved values."),
  goal: z.number().describe("The sum of their goals."),
  percent: Achievement,
})

export const ViewedItem = ToolkitItem.pick({ id: true, title: true, kind: true }).extend({
  views: Count,
})
export type ViewedItem = z.infer<typeof ViewedItem>

const ToolkitViews = z.object({
  from: z.iso.date(),
  to: z.iso.date(),
  total: Count,
  daysPerBar: Count,
  bars: z.array(z.object({ day: z.iso.date().describe("The bar's first day."), count: Count })),
})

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
  checklistFiles: Count.describe("The checklist's entries that ask for a file."),
  programCount: Count,
  training: ProgressFigures,
  induction: ProgressFigures,
  targetCount: Count,
  targetsAwaitingReview: Count,
  targetAchievement: z
    .array(AgentAchievement)
    .describe(`Highest first. Past ${LIMITS.dashboardAgents} agents, only the top and the bottom.`),
  rankedAgents: Count.describe("How many agents have an approved value."),
  productTotals: z.array(ProductTotal),
  toolkitViews: ToolkitViews,
})
export type Dashboard = z.infer<typeof Dashboard>
