import * as z from "zod"

import { LinkCode } from "../schemas/accounts"
import * as s from "../schemas/companion"
import { AnswerState, DocumentExpiry, NewAnswer, NewDocument } from "../schemas/documents"
import { HelpEntry, HelpQuery } from "../schemas/faq"
import { MeetingQuery, OwnMeeting } from "../schemas/meetings"
import { TargetAssignment, TargetSubmission } from "../schemas/targets"
import { AgentTask, ShareProgress } from "../schemas/tasks"
import {
  FolderQuery,
  ToolkitFolder,
  ToolkitItem,
  ToolkitQuery,
  ToolkitView,
} from "../schemas/toolkit"
import { agent, anyone, creation, paged } from "./endpoint"

export const companion = {
  openSession: anyone("POST /companion/session", "Trade an invitation's code for a token", {
    body: LinkCode,
    answer: z.object({ token: z.string(), agent: s.OwnProfile }),
    secret: true,
  }),
  me: agent("GET /companion/me", "Your status and checklist", { answer: s.OwnProfile }),
  addDocument: agent(
    "POST /companion/documents",
    "Add a document, replacing one of its kind",
    creation(NewDocument, s.OwnDocument),
  ),
  setExpiry: agent(
    "POST /companion/documents/:id/expiry",
    "Give a document's expiry date, as a new version with the same pages",
    creation(DocumentExpiry, s.OwnDocument),
  ),
  answer: agent("POST /companion/answers", "Give a text or a date, or accept an agreement", {
    ...creation(NewAnswer, AnswerState),
    privateValue: true,
  }),
  withdraw: agent(
    "POST /companion/documents/:id/withdraw",
    "Take back a document or an answer that is not accepted",
    { answer: s.OwnProfile },
  ),
  submit: agent("POST /companion/submit", "Submit your documents for review", {
    answer: s.OwnProfile,
  }),
  assignments: agent(
    "GET /companion/assignments",
    "Your programs, with their modules",
    paged(s.OwnAssignment),
  ),
  outlines: agent(
    "GET /companion/assignments/outlines",
    "Your programs, without lesson bodies",
    paged(s.OwnOutline),
  ),
  assignment: agent("GET /companion/assignments/:id", "One of your programs, with its modules", {
    answer: s.OwnAssignment,
  }),
  certificate: agent(
    "GET /companion/assignments/:id/certificate",
    "The certificate of your latest completion, as a page to print",
    { download: "text/html" },
  ),
  completeModule: agent(
    "PUT /companion/assignments/:id/modules/:moduleId",
    "Complete a module, or attempt its quiz",
    {
      body: s.ModuleCompletion,
      answer: s.GradedAssignment,
    },
  ),
  targets: agent(
    "GET /companion/targets",
    "Your targets, the latest to end first",
    paged(TargetAssignment),
  ),
  submitTarget: agent("POST /companion/targets/:id/submit", "Submit what you achieved", {
    body: TargetSubmission,
    answer: TargetAssignment,
  }),
  toolkit: agent(
    "GET /companion/toolkit",
    "The toolkit items that you may open",
    paged(ToolkitItem, ToolkitQuery),
  ),
  folders: agent(
    "GET /companion/toolkit/folders",
    "The toolkit's folders, once you are approved",
    paged(ToolkitFolder, FolderQuery),
  ),
  recordView: agent("POST /companion/toolkit/:id/views", "Count a view of a toolkit item", {
    answer: ToolkitView,
    status: 201,
  }),
  tasks: agent("GET /companion/tasks", "Your shares of tasks, unfinished first", paged(AgentTask)),
  reportTask: agent("PATCH /companion/tasks/:id", "Report progress on your share", {
    body: ShareProgress,
    answer: AgentTask,
  }),
  meetings: agent(
    "GET /companion/meetings",
    "The meetings that you are invited to",
    paged(OwnMeeting, MeetingQuery),
  ),
  help: agent(
    "GET /companion/help",
    "The FAQ entries marked for agents, once you are approved",
    paged(HelpEntry, HelpQuery),
  ),
  notices: agent(
    "GET /companion/notices",
    "All that was sent to you, newest first",
    paged(s.Notice),
  ),
}
