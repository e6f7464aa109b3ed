import * as z from "zod"

import { LIMITS } from "../limits"
import { readDecimal } from "../rules/money"
import { Audience } from "./agents"
import {
  CalendarDay,
  CodeOrPhone,
  Count,
  Id,
  line,
  OwnId,
  PageQuery,
  recordSchema,
  Timestamp,
  Version,
  Versioned,
} from "./common"
import { Actor } from "./history"

const A_NUMBER = "Enter a number, such as 100."
const Quantity = z.number(A_NUMBER).max(LIMITS.targetValue, "That number is too large.")
const Goal = Quantity.min(0.000001, "The goal must be above zero.")
const Achieved = Quantity.min(0, "The value cannot be negative.")

/** Text that is no number becomes NaN, which every number's schema refuses. */
export const TypedNumber = z.string().transform((typed) => {
  const digits = readDecimal(typed)
  return digits ? Number(`${digits.whole}.${digits.fraction}`) : NaN
})
export const TypedGoal = TypedNumber.pipe(Goal)
export const TypedResult = TypedNumber.pipe(Achieved)

export const TargetFields = z.object({
  product: line(200, "Name the product or metric."),
  unit: line(50, "Enter a unit, such as sales."),
  goalValue: Goal.describe("For each agent."),
  periodStart: CalendarDay,
  periodEnd: CalendarDay,
})
export type TargetFields = z.infer<typeof TargetFields>

export const periodInOrder = z.refine<Pick<TargetFields, "periodStart" | "periodEnd">>(
  ({ periodStart, periodEnd }) => periodEnd >= periodStart,
  { path: ["periodEnd"], message: "The period must end on or after its start." },
)

export const NewTarget = TargetFields.extend({ ...OwnId.shape, ...Audience.shape }).check(
  periodInOrder,
)
export type NewTarget = z.infer<typeof NewTarget>
export const TargetChange = TargetFields.partial().extend({ ...Versioned.shape, ...Audience.shape })
export type TargetChange = z.infer<typeof TargetChange>

export const Target = recordSchema({
  ...TargetFields.shape,
  agentCount: Count,
  approvedCount: Count.describe("Its approved results."),
})
export type Target = z.infer<typeof Target>

export const SavedTarget = Target.extend({
  leftOut: Count.describe("Rejected or inactive agents among those picked."),
})
export type SavedTarget = z.infer<typeof SavedTarget>

const TargetStatus = z
  .enum(["assigned", "submitted", "approved", "rejected"])
  .describe("No record stays `rejected`: it returns to `assigned`, with a `reviewNote`.")

export const TargetStage = z
  .enum(["active", "review", "closed"])
  .describe("`closed`: approved, or past its period with nothing to review.")
export type TargetStage = z.infer<typeof TargetStage>

export const Achievement = z
  .number()
  .describe("Percent of the goal, rounded down to two places. May pass 100.")

export const TargetAssignment = recordSchema({
  ...TargetFields.shape,
  targetId: Id,
  targetVersion: Version.describe("The target's own version, to send when deleting it."),
  agentId: Id,
  agentName: z.string(),
  agentCodeOrPhone: CodeOrPhone,
  achievedValue: z.number().nullable(),
  percent: Achievement.nullable(),
  evidenceKey: Id.nullable(),
  status: TargetStatus,
  stage: TargetStage,
  submittedAt: Timestamp.nullable(),
  recordedBy: Actor.nullable().describe(
    "The manager who entered the result for the agent, if one did.",
  ),
  reviewNote: z.string().nullable(),
  reviewedBy: Id.nullable(),
  reviewedAt: Timestamp.nullable(),
})
export type TargetAssignment = z.infer<typeof TargetAssignment>

/** Narrows figures and lists to some days and one group's present members. */
export const ReportFilter = z.object({
  from: CalendarDay.optional(),
  to: CalendarDay.optional(),
  groupId: Id.optional(),
})
export type ReportFilter = z.infer<typeof ReportFilter>

export const rangeInOrder = z.refine<ReportFilter>(({ from, to }) => !from || !to || from <= to, {
  path: ["to"],
  message: "The range must end on or after its start.",
})

export const TargetAssignmentFilter = ReportFilter.extend({
  q: line(200).optional().describe("Part of the product, or of an agent's name, code or phone."),
  product: line(200).optional().describe("Whatever its case, as for `unit`."),
  unit: line(50).optional(),
  targetId: Id.optional(),
  agentId: Id.optional(),
  status: TargetStatus.optional(),
  stage: TargetStage.optional(),
})
export type TargetAssignmentFilter = z.infer<typeof TargetAssignmentFilter>
export const TargetAssignmentQuery = TargetAssignmentFilter.extend(PageQuery.shape).check(
  rangeInOrder,
)

export const TargetSubmission = z.object({
  achievedValue: Achieved,
  evidenceKey: Id.nullish(),
})

export const RecordedResult = TargetSubmission.extend(Versioned.shape)
export type RecordedResult = z.infer<typeof RecordedResult>

export const TargetRejection = Versioned.extend({ note: line(1000, "Give a reason.") })
