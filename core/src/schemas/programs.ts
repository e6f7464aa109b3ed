import * as z from "zod"

import { LIMITS } from "../limits"
import {
  CalendarDay,
  Count,
  Flag,
  haveDistinctIds,
  Id,
  IdList,
  intBetween,
  line,
  OwnId,
  PageQuery,
  prose,
  recordSchema,
  Timestamp,
  Versioned,
} from "./common"
import { withinMarkdownLimits } from "./markdown"
import { ReportFilter } from "./targets"

export const ProgramType = z.enum(["training", "induction"])
export type ProgramType = z.infer<typeof ProgramType>

export const ProgramStatus = z.enum(["draft", "published", "archived"])
export type ProgramStatus = z.infer<typeof ProgramStatus>

export const QuizOption = z.object({ id: Id, text: line(500), correct: z.boolean() })
export const Question = z.object({
  id: Id,
  text: line(1000),
  kind: z.enum(["single", "multiple"]),
  options: z.array(QuizOption),
  explanation: prose(1000).optional().describe("Shown to an agent once they have passed."),
})
export type Question = z.infer<typeof Question>

export const Quiz = z.object({
  passMark: intBetween(1, 100, "Use a whole number from 1 to 100."),
  maxAttempts: intBetween(1, 99, "Use a whole number from 1 to 99, or leave it empty.")
    .optional()
    .describe("Left out where there is no limit."),
  questions: z.array(Question),
})
export type Quiz = z.infer<typeof Quiz>

export const Module = z.object({
  id: Id,
  title: line(200),
  body: prose(LIMITS.programBytes).describe("Markdown."),
  toolkitItemId: Id.nullable(),
  quiz: Quiz.nullable(),
})
export type Module = z.infer<typeof Module>

/** At most `max` parts, no two with one id. */
const partsOf = <Part extends z.ZodType<{ id?: string }>>(part: Part, max: number, name: string) =>
  z
    .array(part)
    .max(max, `Use at most ${max} ${name}.`)
    .refine(haveDistinctIds, `Two ${name} have the same id.`)

const QuestionInput = Question.extend({
  ...OwnId.shape,
  options: partsOf(QuizOption.extend(OwnId.shape), LIMITS.optionsPerQuestion, "options"),
})
export const ModuleInput = Module.extend({
  ...OwnId.shape,
  body: withinMarkdownLimits(Module.shape.body).default(""),
  toolkitItemId: Id.nullish(),
  quiz: Quiz.extend({
    questions: partsOf(QuestionInput, LIMITS.questionsPerModule, "questions"),
  }).nullish(),
})
export type ModuleInput = z.infer<typeof ModuleInput>

const ProgramFields = z.object({
  type: ProgramType,
  title: line(200, "Give the program a title."),
  modules: partsOf(ModuleInput, LIMITS.modulesPerProgram, "modules").optional(),
  sequential: z.boolean().optional().describe("Agents take the modules in order."),
  assignOnApproval: z
    .boolean()
    .optional()
    .describe("For an induction: given to each agent when approved."),
  groupIds: IdList.optional().describe(
    "With `assignOnApproval`: only for those who are then in one of these groups. None means everyone.",
  ),
  dueInDays: intBetween(1, 365, "Use a whole number of days from 1 to 365.")
    .nullish()
    .describe("Counted from approval."),
  repeatMonths: intBetween(1, 60, "Use a whole number of months from 1 to 60.")
    .nullish()
    .describe("Each agent is due to take it again this long after completing it."),
})
export const NewProgram = ProgramFields.extend(OwnId.shape)
export type NewProgram = z.infer<typeof NewProgram>

/** What an edit or a retake does to progress. Inactive and rejected agents are not counted. */
export const ProgressEffect = z.object({
  assigned: Count,
  becomeComplete: Count,
  reopened: Count,
  percentChanges: Count.describe("Others whose percent moves."),
})
export type ProgressEffect = z.infer<typeof ProgressEffect>

export const EditEffect = ProgressEffect.extend({
  becomeReady: Count.describe("Agents who become ready to work."),
  stopBeingReady: Count.describe("Agents who are not ready to work until they finish."),
})
export type EditEffect = z.infer<typeof EditEffect>

const ShownEffect = ProgressEffect.optional().describe(
  "The preview's answer. If progress would now change in any other way, the request is refused.",
)
const ModuleIds = z.array(Id).max(LIMITS.modulesPerProgram)
const NewDueDate = CalendarDay.nullish().describe(
  "For those who are reopened or take a module again. If absent, the reopened keep only a date that has not passed.",
)

export const Retake = Versioned.extend({
  moduleIds: ModuleIds.min(1, "Pick at least one module."),
  dueDate: NewDueDate,
  effect: ShownEffect,
})
export type Retake = z.infer<typeof Retake>

export const ProgramChange = ProgramFields.partial().extend({
  ...Versioned.shape,
  retakeModuleIds: ModuleIds.optional().describe("Everyone takes these again, as in a retake."),
  reopenedDueDate: NewDueDate,
  effect: ShownEffect,
})
export type ProgramChange = z.infer<typeof ProgramChange>

/** Overdue assignments also count under their status. */
export const ProgressFigures = z.object({
  assigned: Count,
  notStarted: Count,
  inProgress: Count,
  completed: Count,
  overdue: Count,
  leftOut: Count.describe("Held by inactive or rejected agents, and in no other figure."),
  percent: Count.describe("The share of assignments that are completed, rounded down."),
})
export type ProgressFigures = z.infer<typeof ProgressFigures>

export const ProgramSummary = recordSchema({
  type: ProgramType,
  title: z.string(),
  status: ProgramStatus,
  sequential: z.boolean(),
  assignOnApproval: z.boolean(),
  groupIds: z.array(Id),
  dueInDays: z.int().nullable(),
  repeatMonths: z.int().nullable(),
  moduleCount: Count,
  figures: ProgressFigures,
  updatedAt: Timestamp,
})
export type ProgramSummary = z.infer<typeof ProgramSummary>

export const Program = ProgramSummary.extend({ modules: z.array(Module) })
export type Program = z.infer<typeof Program>

/** The days and the group narrow each program's `figures`, not the list. */
export const ProgramQuery = PageQuery.extend({
  ...ReportFilter.shape,
  type: ProgramType.optional(),
  status: ProgramStatus.optional(),
  archived: Flag.optional().describe("False leaves archived programs out."),
})

export const ProgramProgress = z.object({
  program: ProgramSummary,
  figures: ProgressFigures.describe("Within the group, where one is asked for."),
  modules: z.array(z.object({ id: Id, title: z.string(), hasQuiz: z.boolean(), completed: Count })),
  outOfAttempts: Count.describe("Agents who cannot go on until they are granted another attempt."),
})
export type ProgramProgress = z.infer<typeof ProgramProgress>

export const MissedQuestion = Question.pick({ id: true, text: true }).extend({
  moduleId: Id,
  moduleTitle: z.string(),
  answered: Count.describe(
    "Agents who have answered it since it was last edited, among a random 1,000 at most.",
  ),
  missed: Count.describe("Those of them whose first answer was wrong."),
})
export type MissedQuestion = z.infer<typeof MissedQuestion>
