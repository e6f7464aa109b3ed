import { Versioned } from "../schemas/common"
import * as s from "../schemas/targets"
import { creation, deletion, manager, paged } from "./endpoint"

export const targets = {
  list: manager("GET /targets", "List targets, the latest to end first", paged(s.Target)),
  get: manager("GET /targets/:id", "One target", { answer: s.Target }),
  create: manager(
    "POST /targets",
    "Set a target, once for each agent picked",
    creation(s.NewTarget, s.SavedTarget),
  ),
  update: manager("PATCH /targets/:id", "Edit a target, or give it to more agents", {
    body: s.TargetChange,
    answer: s.SavedTarget,
  }),
  remove: manager(
    "DELETE /targets/:id",
    "Delete a target, with its submissions and evidence",
    deletion,
  ),
}

export const targetAssignments = {
  list: manager(
    "GET /target-assignments",
    "List agents' targets",
    paged(s.TargetAssignment, s.TargetAssignmentQuery),
  ),
  export: manager("GET /target-assignments/export", "The matching agents' targets as CSV", {
    query: s.TargetAssignmentFilter.check(s.rangeInOrder),
    download: "text/csv",
  }),
  get: manager("GET /target-assignments/:id", "One agent's target", { answer: s.TargetAssignment }),
  remove: manager(
    "DELETE /target-assignments/:id",
    "Take one agent off a target, which goes with its last agent",
    deletion,
  ),
  record: manager(
    "POST /target-assignments/:id/record",
    "Submit a result on its agent's behalf, to be reviewed like any other",
    { body: s.RecordedResult, answer: s.TargetAssignment },
  ),
  approve: manager("POST /target-assignments/:id/approve", "Count the submitted value", {
    body: Versioned,
    answer: s.TargetAssignment,
  }),
  reject: manager("POST /target-assignments/:id/reject", "Return a submission with a note", {
    body: s.TargetRejection,
    answer: s.TargetAssignment,
  }),
}
