import * as z from "zod"

import { AgentDetail, Audience, Outreach } from "../schemas/agents"
import { pageOf, Versioned } from "../schemas/common"
import * as d from "../schemas/documents"
import { creation, deletion, manager, paged } from "./endpoint"

const DocumentWithAgent = d.AgentDocument.extend({ agent: AgentDetail })
const AnswerWithAgent = d.AgentAnswer.extend({ agent: AgentDetail })

export const documents = {
  list: manager(
    "GET /agents/:id/documents",
    "An agent's current documents",
    paged(d.AgentDocument),
  ),
  create: manager(
    "POST /agents/:id/documents",
    "Add or replace a document on the agent's behalf",
    creation(d.NewDocument, DocumentWithAgent),
  ),
  setExpiry: manager(
    "POST /agents/:id/documents/:documentId/expiry",
    "Give a document's expiry date, as a new version with the same pages",
    creation(d.DocumentExpiry.extend(Versioned.shape), DocumentWithAgent),
  ),
  answer: manager(
    "POST /agents/:id/answers",
    "Give a text or a date, or record an agreement, on the agent's behalf",
    { ...creation(d.NewAnswer.extend(Versioned.shape), AnswerWithAgent), privateValue: true },
  ),
  reveal: manager("GET /agents/:id/answers", "Every version of an agent's answers, unmasked", {
    answer: z.object({ answers: z.array(d.AgentAnswer) }),
    secret: true,
  }),
  review: manager(
    "POST /agents/:id/documents/:documentId/review",
    "Accept a document or an answer, or send it back; `version` is the agent's",
    { body: d.DocumentReview, answer: z.union([DocumentWithAgent, AnswerWithAgent]) },
  ),
  withdraw: manager(
    "POST /agents/:id/documents/:documentId/withdraw",
    "Take back a document or an answer that is not accepted",
    { body: Versioned, answer: AgentDetail },
  ),
  request: manager(
    "POST /agents/:id/document-requests",
    "Ask an agent for what is lacking; a submission that cannot be approved goes back to them",
    { body: d.DocumentRequest.extend(Versioned.shape), answer: AgentDetail },
  ),
  requestMany: manager(
    "POST /onboarding/document-requests",
    "Ask each picked agent for what they lack",
    { body: Audience.extend(d.DocumentRequest.shape), answer: Outreach },
  ),
}

export const checklist = {
  list: manager(
    "GET /document-requirements",
    "The files, texts, dates and agreements that the agency asks for",
    paged(d.Requirement),
  ),
  get: manager("GET /document-requirements/:id", "One checklist entry", { answer: d.Requirement }),
  create: manager(
    "POST /document-requirements",
    "Add a checklist entry",
    creation(d.RequirementRequest, d.Requirement),
  ),
  update: manager("PATCH /document-requirements/:id", "Edit a checklist entry", {
    body: d.RequirementChange,
    answer: d.Requirement,
  }),
  remove: manager("DELETE /document-requirements/:id", "Remove a checklist entry", deletion),
  addStarter: manager(
    "POST /document-requirements/starter",
    "Add the starter set, leaving what is there",
    { answer: pageOf(d.Requirement) },
  ),
}
