import * as z from "zod"

import { Audience } from "../schemas/agents"
import { Id, pageOf, PageQuery, Versioned, VersionQuery } from "../schemas/common"
import * as s from "../schemas/tasks"
import { manager } from "./endpoint"

export const tasks = {
  list: manager("GET /tasks", "List tasks by due date; done ones latest first", {
    query: s.TaskQuery,
    answer: pageOf(s.TaskSummary),
  }),
  get: manager("GET /tasks/:id", "One task, with its shares", { answer: s.Task }),
  create: manager("POST /tasks", "Give a task to one agent, or split it across several", {
    body: s.NewTask,
    answer: s.Task,
    status: 201,
  }),
  update: manager("PATCH /tasks/:id", "Change a task or its split", {
    body: s.TaskChange,
    list: "shares",
    answer: s.Task,
  }),
  remove: manager("DELETE /tasks/:id", "Delete a task and its shares", {
    query: VersionQuery,
  }),
  assignees: manager("POST /tasks/assignees", "The agents of an audience who can take a share", {
    body: Audience,
    answer: s.Assignees,
  }),
  ofAgent: manager("GET /agents/:id/tasks", "An agent's shares, unfinished first", {
    query: PageQuery,
    answer: pageOf(s.AgentTask),
  }),
  getShare: manager("GET /task-shares/:id", "One share", { answer: s.AgentTask }),
  report: manager("PATCH /task-shares/:id", "Record progress on an agent's behalf", {
    body: s.ShareProgress,
    answer: s.Task,
  }),
  reassign: manager(
    "POST /task-shares/:id/reassign",
    "Hand a share to another agent, adding it to any that they hold",
    { body: z.object({ agentId: Id, ...Versioned.shape }), answer: s.Task },
  ),
}
