import * as z from "zod"

import { LIMITS } from "../limits"
import { NamedAgent } from "./agents"
import {
  CalendarDay,
  CodeOrPhone,
  Count,
  Flag,
  Id,
  intBetween,
  itemChangesOf,
  line,
  OwnId,
  PageQuery,
  prose,
  recordSchema,
  Version,
  Versioned,
} from "./common"

export const TaskStatus = z.enum(["open", "in_progress", "done"])
export type TaskStatus = z.infer<typeof TaskStatus>

export const TaskShare = recordSchema({
  taskId: Id,
  agentId: Id.nullable().describe("Null once its agent is deleted, until it is reassigned."),
  agentName: z.string().nullable(),
  agentCodeOrPhone: CodeOrPhone.nullable(),
  qty: Count.nullable(),
  doneQty: Count,
  status: TaskStatus,
})
export type TaskShare = z.infer<typeof TaskShare>

const Brief = z.object({
  title: z.string(),
  description: z.string(),
  dueDate: CalendarDay.nullable(),
  totalQty: Count.nullable(),
  overdue: z.boolean(),
})

/** A share with what its task asks, as one agent's list shows it. */
export const AgentTask = TaskShare.extend({ ...Brief.shape, taskVersion: Version })
export type AgentTask = z.infer<typeof AgentTask>

export const TaskSummary = recordSchema({
  ...Brief.shape,
  status: TaskStatus,
  doneQty: Count,
  shareCount: Count,
  doneShareCount: Count,
  unassignedCount: Count.describe("Unfinished shares whose agent was deleted."),
})
export type TaskSummary = z.infer<typeof TaskSummary>

export const Task = TaskSummary.extend({ shares: z.array(TaskShare) })
export type Task = z.infer<typeof Task>

const wholeFrom = (least: number): z.ZodInt => {
  const message = `Enter a whole number from ${least} to ${LIMITS.taskQuantity.toLocaleString("en")}.`
  return intBetween(least, LIMITS.taskQuantity, message)
}
export const Quantity = wholeFrom(1)
export const DoneQuantity = wholeFrom(0)

export const sharesOf = <Share extends z.ZodType>(share: Share): z.ZodArray<Share> =>
  z
    .array(share, "Choose at least one agent.")
    .min(1, "Choose at least one agent.")
    .max(
      LIMITS.sharesPerTask,
      `Choose at most ${LIMITS.sharesPerTask.toLocaleString("en")} agents.`,
    )

export const TaskFields = z.object({
  title: line(200, "Give it a title."),
  description: prose(2000).optional(),
  dueDate: CalendarDay.nullish(),
  totalQty: Quantity.nullish(),
})

export const NewTask = TaskFields.extend({
  ...OwnId.shape,
  shares: sharesOf(z.object({ agentId: Id, qty: Quantity.nullish(), ...OwnId.shape })),
})
export type NewTask = z.infer<typeof NewTask>

const shareFields = { agentId: Id.nullable(), qty: Quantity.nullish() }
const GivenShare = OwnId.extend(shareFields)
export type GivenShare = z.infer<typeof GivenShare>

export const TaskChange = TaskFields.partial().extend({
  ...Versioned.shape,
  shares: sharesOf(GivenShare)
    .optional()
    .describe("Replaces the list. A share keeps its progress by its agent, or else by its id."),
  itemChanges: itemChangesOf(shareFields, LIMITS.sharesPerTask),
})
export type TaskChange = z.infer<typeof TaskChange>

export const ShareProgress = z.object({
  doneQty: DoneQuantity.optional(),
  status: TaskStatus.optional(),
  version: Version.optional().describe("The share's version."),
})
export type ShareProgress = z.infer<typeof ShareProgress>

export const TaskQuery = PageQuery.extend({
  status: TaskStatus.optional(),
  groupId: Id.optional(),
  unfinished: Flag.optional().describe("True leaves out the tasks that are done."),
})

export const AgentTaskQuery = PageQuery.extend({
  unfinished: Flag.optional().describe("True leaves out the shares that are done."),
})

export const Assignees = z.object({
  agents: z.array(NamedAgent),
  leftOut: Count.describe("Rejected or inactive agents."),
})
export type Assignees = z.infer<typeof Assignees>
