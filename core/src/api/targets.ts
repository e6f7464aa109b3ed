import { pageOf, PageQuery, Versioned, VersionQuery } from "../schemas/common"
import * as s from "../schemas/targets"
import { manager } from "./endpoint"

export const targets = {
  list: manager("GET /targets", "List targets, the latest to end first", {
    query: PageQuery,
    answer: pageOf(s.Target),
  }),
  get: manager("GET /targets/:id", "One target", { answer: s.Target }),
  create: manager("POST /targets", "Set a target, once for each agent picked", {
    body: s.NewTarget,
    answer: s.SavedTarget,
    status: 201,
  }),
  update: manager("PATCH /targets/:id", "Edit a target, or give it to more agents", {
    body: s.TargetChange,
    answer: s.SavedTarget,
  }),
  remove: manager("DELETE /targets/:id", "Delete a target, with its submissions and evidence", {
    query: VersionQuery,
  }),
}

export const targetAssignments = {
  list: manager("GET /target-assignments", "List agents' targets", {
    query: s.TargetAssignmentQuery,
    answer: pageOf(s.TargetAssignment),
  }),
  get: manager("GET /target-assignments/:id", "One agent's target", { answer: s.TargetAssignment }),
  approve: manager("POST /target-assignments/:id/approve", "Count the submitted value", {
    body: Versioned,
    answer: s.TargetAssignment,
  }),
  reject: manager("POST /target-assignments/:id/reject", "Return a submission with a note", {
    body: s.TargetRejection,
    answer: s.TargetAssignment,
  }),
}
