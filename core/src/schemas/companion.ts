import * as z from "zod"

import { Agent, StoredAgentFields } from "./agents"
import { Answers, Assignment, AttemptsLeft, Grade } from "./assignments"
import { Id, Timestamp } from "./common"
import { AnswerState, DocumentState, Gap, Requirement } from "./documents"
import { Module, Question, Quiz, QuizOption } from "./programs"

const OwnEntry = Requirement.pick({ kind: true, label: true, hint: true, required: true }).extend({
  requested: z.boolean().describe("A manager has asked for it, and it has not come since."),
})
const Withdrawable = { withdrawable: z.boolean() }

export const OwnDocument = DocumentState.extend(Withdrawable)
export type OwnDocument = z.infer<typeof OwnDocument>

/** An agent as they see themselves. */
export const OwnProfile = Agent.pick({
  id: true,
  agencyId: true,
  status: true,
  rejectReason: true,
  approvedAt: true,
  version: true,
}).extend({
  ...StoredAgentFields.shape,
  agencyName: z.string(),
  checklist: z
    .array(
      OwnEntry.extend({ expires: Requirement.shape.expires, document: OwnDocument.nullable() }),
    )
    .describe("The files that are asked of this agent."),
  documents: z.array(OwnDocument).describe("The current version of each, on the checklist or not."),
  gaps: z.array(Gap).describe("The files that the agent still has to add or replace."),
  details: z
    .array(
      OwnEntry.extend({
        type: AnswerState.shape.type,
        ...Requirement.pick({ private: true, wording: true }).shape,
        answer: AnswerState.extend(Withdrawable).nullable().describe("The current version."),
        inForce: AnswerState.nullable().describe("The version that counts, which may be earlier."),
      }),
    )
    .describe("The texts, dates and agreements that are asked of this agent."),
  detailGaps: z.array(Gap).describe("The details that the agent still has to give or correct."),
  requestNotes: z.array(z.string()).describe("What managers wrote with the requests still open."),
})
export type OwnProfile = z.infer<typeof OwnProfile>

/** A module without its right answers, and without its explanations until its quiz is passed. */
export const Lesson = Module.extend({
  quiz: Quiz.extend({
    revision: z.string().describe("Send it back with the answers."),
    attemptsLeft: AttemptsLeft,
    questions: z.array(Question.extend({ options: z.array(QuizOption.omit({ correct: true })) })),
  }).nullable(),
})
export type Lesson = z.infer<typeof Lesson>

export const OwnAssignment = Assignment.extend({
  certifiedAt: Timestamp.nullable().describe(
    "The latest completion, which has a certificate. It stays while the program is taken again.",
  ),
  sequential: z.boolean(),
  modules: z.array(Lesson),
})
export type OwnAssignment = z.infer<typeof OwnAssignment>

export const OwnOutline = OwnAssignment.extend({
  modules: z.array(Module.omit({ body: true, quiz: true }).extend({ hasQuiz: z.boolean() })),
})
export type OwnOutline = z.infer<typeof OwnOutline>

export const ModuleCompletion = z.object({
  answers: Answers.nullish(),
  revision: z
    .string()
    .max(100)
    .optional()
    .describe(
      "The quiz's. If it has been edited since, the answers are refused and no attempt is used.",
    ),
})
export type ModuleCompletion = z.infer<typeof ModuleCompletion>

export const GradedAssignment = Assignment.extend({
  grade: Grade.nullable().describe("Set where a quiz was graded."),
})
export type GradedAssignment = z.infer<typeof GradedAssignment>

export const Notice = z.object({ id: Id, title: z.string(), body: z.string(), at: Timestamp })
export type Notice = z.infer<typeof Notice>
