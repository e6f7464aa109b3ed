import { AgentDetail } from "../schemas/agents"
import { pageOf } from "../schemas/common"
import * as d from "../schemas/documents"
import { creation, deletion, manager, paged } from "./endpoint"

const DocumentWithAgent = d.AgentDocument.extend({ agent: AgentDetail })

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
  review: manager(
    "POST /agents/:id/documents/:documentId/review",
    "Accept a document or send it back; `version` is the agent's",
    {
      body: d.DocumentReview,
      answer: DocumentWithAgent,
    },
  ),
}

export const checklist = {
  list: manager(
    "GET /document-requirements",
    "The documents that the agency asks for",
    paged(d.Requirement),
  ),
  get: manager("GET /document-requirements/:id", "One checklist entry", { answer: d.Requirement }),
  create: manager(
    "POST /document-requirements",
    "Ask for a document",
    creation(d.NewRequirement, d.Requirement),
  ),
  update: manager("PATCH /document-requirements/:id", "Edit a checklist entry", {
    body: d.RequirementChange,
    answer: d.Requirement,
  }),
  remove: manager("DELETE /document-requirements/:id", "Stop asking for a document", deletion),
  addStarter: manager(
    "POST /document-requirements/starter",
    "Add the starter set, leaving what is there",
    { answer: pageOf(d.Requirement) },
  ),
}
