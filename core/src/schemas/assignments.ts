import * as z from "zod"

import { LIMITS } from "../limits"
import { AgentFilter, AgentStatus, Audience, NamedAgent } from "./agents"
import {
  CalendarDay,
  CodeOrPhone,
  Count,
  Flag,
  Id,
  IdList,
  PageQuery,
  recordSchema,
  Timestamp,
  Versioned,
} from "./common"
import { ProgramType } from "./programs"

export const AssignmentStatus = z.enum(["assigned", "in_progress", "completed"])
export type AssignmentStatus = z.infer<typeof AssignmentStatus>

export const Assignment = recordSchema({
  programId: Id,
  programTitle: z.string(),
  programType: ProgramType,
  programArchived: z.boolean().describe("If so, the agent is not asked to finish it."),
  agentId: Id,
  agentName: z.string(),
  agentCodeOrPhone: CodeOrPhone,
  dueDate: CalendarDay.nullable(),
  completedModuleIds: z.array(Id),
  moduleCount: Count,
  percent: Count,
  status: AssignmentStatus,
  overdue: z.boolean(),
  leftOut: z.boolean().describe("The agent is inactive or rejected, and is in no figure."),
  assignedAt: Timestamp,
  completedAt: Timestamp.nullable(),
})
export type Assignment = z.infer<typeof Assignment>

export const ModuleResult = z.object({
  id: Id,
  title: z.string(),
  completedAt: Timestamp.nullable(),
  score: Count.nullable(),
  markedBy: z
    .string()
    .nullable()
    .describe("The manager who marked it; null where the agent did it."),
})
export type ModuleResult = z.infer<typeof ModuleResult>

const Attempt = z.object({ at: Timestamp, score: Count, passed: z.boolean() })

export const AttemptsLeft = Count.nullable().describe(
  "Null with no limit, and once the module is done.",
)

export const AssignmentDetail = Assignment.extend({
  modules: z.array(
    ModuleResult.extend({
      hasQuiz: z.boolean(),
      attempts: z.array(Attempt),
      attemptsLeft: AttemptsLeft,
    }),
  ),
})
export type AssignmentDetail = z.infer<typeof AssignmentDetail>

export const NewAssignments = Audience.extend({ programId: Id, dueDate: CalendarDay.nullish() })
export type NewAssignments = z.infer<typeof NewAssignments>

export const AssignmentOutcome = z.object({
  created: Count,
  alreadyAssigned: Count,
  leftOut: Count.describe("Rejected or inactive agents."),
  leftOutAgents: z
    .array(NamedAgent.extend({ status: AgentStatus }))
    .describe("The first 50 by name."),
  at: Timestamp.optional().describe("The `since` of their round. A preview has none."),
})
export type AssignmentOutcome = z.infer<typeof AssignmentOutcome>

export const AssignmentChange = Versioned.extend({ dueDate: CalendarDay.nullish() })

export const AssignmentFilter = z.object({
  programId: Id.optional(),
  agentId: Id.optional(),
  groupId: Id.optional(),
  status: AssignmentStatus.optional(),
  overdue: Flag.optional(),
  leftOut: Flag.optional().describe("Whether the agent is inactive or rejected."),
  outOfAttempts: Flag.optional().describe("Whether a quiz has no attempts left."),
  q: AgentFilter.shape.q,
})
export type AssignmentFilter = z.infer<typeof AssignmentFilter>
export const AssignmentQuery = AssignmentFilter.extend(PageQuery.shape)

/** Some of one program's assignments: those that pass every condition given. */
export const Learners = AssignmentFilter.omit({ programId: true, agentId: true }).extend({
  agentIds: IdList.optional(),
  exceptIds: IdList.optional(),
})
export type Learners = z.infer<typeof Learners>

/** Marks are proof of training, so a forgotten or mistyped list must not mean everyone. */
const Attendees = Learners.extend({ all: z.boolean().optional() }).refine(
  ({ all, agentIds }) => all || agentIds,
  { path: ["agentIds"], message: "Name the agents, or send all: true." },
)

export const ClassroomSession = Attendees.safeExtend({
  heldOn: CalendarDay.optional().describe("Today, unless given."),
})

export const NewDueDates = Attendees.safeExtend({ dueDate: CalendarDay.nullable() })

/** The options picked, by question id. */
export const Answers = z.record(Id, z.array(Id).max(LIMITS.optionsPerQuestion))
export type Answers = z.infer<typeof Answers>

export const Grade = z.object({
  right: Count,
  total: Count,
  score: Count,
  passMark: Count,
  passed: z.boolean(),
  missedQuestionIds: z.array(Id).describe("The questions to study."),
  explanations: z
    .array(z.object({ questionId: Id, text: z.string() }))
    .describe("Empty unless passed."),
  attemptsLeft: AttemptsLeft,
})
export type Grade = z.infer<typeof Grade>

/** Each time an agent completed a program, with its title and modules at that time. */
export const TrainingRecord = z.object({
  agencyName: z.string(),
  timeZone: z.string(),
  agent: z.object({ id: Id, name: z.string(), email: z.string() }),
  completions: z.array(
    z.object({
      programId: Id,
      title: z.string(),
      type: ProgramType,
      completedAt: Timestamp,
      modules: z.array(ModuleResult),
    }),
  ),
})
export type TrainingRecord = z.infer<typeof TrainingRecord>
