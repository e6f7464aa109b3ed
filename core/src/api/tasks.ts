import * as z from "zod"

import { Audience } from "../schemas/agents"
import { Id, Versioned } from "../schemas/common"
import * as s from "../schemas/tasks"
import { creation, deletion, manager, paged } from "./endpoint"

export const tasks = {
  list: manager(
    "GET /tasks",
    "List tasks by due date; done ones latest first",
    paged(s.TaskSummary, s.TaskQuery),
  ),
  get: manager("GET /tasks/:id", "One task, with its shares", { answer: s.Task }),
  create: manager(
    "POST /tasks",
    "Give a task to one agent, or split it across several",
    creation(s.NewTask, s.Task),
  ),
  update: manager("PATCH /tasks/:id", "Change a task or its split", {
    body: s.TaskChange,
    list: "shares",
    answer: s.Task,
  }),
  remove: manager("DELETE /tasks/:id", "Delete a task and its shares", deletion),
  assignees: manager("POST /tasks/assignees", "The agents of an audience who can take a share", {
    body: Audience,
    answer: s.Assignees,
  }),
  ofAgent: manager(
    "GET /agents/:id/tasks",
    "An agent's shares, unfinished first",
    paged(s.AgentTask, s.AgentTaskQuery),
  ),
  getShare: manager("GET /task-shares/:id", "One share", { answer: s.AgentTask }),
  report: manager("PATCH /task-shares/:id", "Record progress on an agent's behalf", {
    body: s.ShareProgress,
    answer: s.Task,
  }),
  reassign: manager(
    "POST /task-shares/:id/reassign",
    "Hand what is left of a share to another agent, adding it to any that they hold",
    { body: z.object({ agentId: Id, ...Versioned.shape }), answer: s.Task },
  ),
}
