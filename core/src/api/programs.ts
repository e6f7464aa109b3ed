import * as z from "zod"

import { Outreach } from "../schemas/agents"
import * as a from "../schemas/assignments"
import { Count, Id, Versioned, VersionQuery } from "../schemas/common"
import { Outline, OutlineFields } from "../schemas/outline"
import * as s from "../schemas/programs"
import { creation, deletion, manager, paged } from "./endpoint"

const decision = { body: Versioned, answer: s.Program }

export const programs = {
  list: manager("GET /programs", "List programs", paged(s.ProgramSummary, s.ProgramQuery)),
  get: manager("GET /programs/:id", "One program, with its modules", { answer: s.Program }),
  create: manager("POST /programs", "Create a draft", creation(s.NewProgram, s.Program)),
  update: manager("PATCH /programs/:id", "Edit a program and recount everyone's progress", {
    body: s.ProgramChange,
    answer: s.Program,
  }),
  previewEdit: manager("POST /programs/:id/preview", "What an edit would do, without saving it", {
    body: s.ProgramChange,
    answer: s.EditEffect,
  }),
  retake: manager("POST /programs/:id/retakes", "Have everyone take some modules again", {
    body: s.Retake,
    answer: s.EditEffect,
  }),
  previewRetake: manager(
    "POST /programs/:id/retakes/preview",
    "What a retake would do, without asking for it",
    { body: s.Retake, answer: s.EditEffect },
  ),
  heldBack: manager(
    "GET /programs/:id/held-back",
    "How many agents are ready to work if this induction is archived, and not if it is published",
    { answer: z.object({ agents: Count }) },
  ),
  remove: manager("DELETE /programs/:id", "Delete a program that nobody holds", deletion),
  publish: manager("POST /programs/:id/publish", "Publish a finished program", decision),
  archive: manager(
    "POST /programs/:id/archive",
    "Stop new assignments and keep progress",
    decision,
  ),
  restore: manager(
    "POST /programs/:id/restore",
    "Return an archived program to the status it had",
    decision,
  ),
  readOutline: manager(
    "POST /programs/outline",
    "Make modules and quizzes of a Word, PowerPoint or PDF file; only its pictures are stored",
    { upload: true, fields: OutlineFields, answer: Outline },
  ),
  progress: manager("GET /programs/:id/progress", "Completion overall and by module", {
    query: z.object({ groupId: Id.optional() }),
    answer: s.ProgramProgress,
  }),
  missedQuestions: manager(
    "GET /programs/:id/missed-questions",
    "The 20 questions that most agents miss",
    {
      query: z.object({ groupId: Id.optional() }),
      answer: z.object({ questions: z.array(s.MissedQuestion) }),
    },
  ),
  markMany: manager(
    "POST /programs/:id/modules/:moduleId/marks",
    "Mark one module done for many agents, without its quiz",
    { body: a.ClassroomSession, answer: z.object({ marked: Count }) },
  ),
  reschedule: manager(
    "POST /programs/:id/due-dates",
    "Change the due date of many who have not finished",
    { body: a.NewDueDates, answer: z.object({ changed: Count }) },
  ),
  remind: manager(
    "POST /programs/:id/reminders",
    "Remind those who have not finished, at most once a day",
    { body: a.Learners, answer: Outreach },
  ),
}

export const assignments = {
  list: manager(
    "GET /assignments",
    "List assignments by agent name",
    paged(a.Assignment, a.AssignmentQuery),
  ),
  export: manager("GET /assignments/export", "The matching assignments as CSV", {
    query: a.AssignmentFilter,
    download: "text/csv",
  }),
  get: manager("GET /assignments/:id", "One assignment, module by module", {
    answer: a.AssignmentDetail,
  }),
  create: manager(
    "POST /assignments",
    "Assign a published program, once per agent",
    creation(a.NewAssignments, a.AssignmentOutcome),
  ),
  preview: manager("POST /assignments/preview", "What assigning would do, without doing it", {
    body: a.NewAssignments,
    answer: a.AssignmentOutcome,
  }),
  update: manager("PATCH /assignments/:id", "Change the due date", {
    body: a.AssignmentChange,
    answer: a.AssignmentDetail,
  }),
  remove: manager(
    "DELETE /assignments/:id",
    "Unassign; earlier completions stay on record",
    deletion,
  ),
  mark: manager("PUT /assignments/:id/modules/:moduleId", "Mark a module done, without its quiz", {
    answer: a.AssignmentDetail,
  }),
  unmark: manager("DELETE /assignments/:id/modules/:moduleId", "Mark a module not done", {
    query: VersionQuery,
    answer: a.AssignmentDetail,
  }),
  grantAttempt: manager(
    "POST /assignments/:id/modules/:moduleId/attempts",
    "Grant another attempt at a quiz to an agent who has none left",
    { answer: a.AssignmentDetail },
  ),
}

export const trainingRecord = {
  get: manager(
    "GET /agents/:id/training-record",
    "An agent's completed programs, as they then stood",
    { answer: a.TrainingRecord },
  ),
  page: manager("GET /agents/:id/training-record/page", "The training record as a page to print", {
    download: "text/html",
  }),
}
