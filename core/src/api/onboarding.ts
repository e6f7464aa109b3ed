import * as z from "zod"

import * as s from "../schemas/agents"
import { ClaimRequest, ReviewClaim } from "../schemas/claims"
import { Id, PageQuery, Versioned, VersionQuery } from "../schemas/common"
import * as g from "../schemas/groups"
import { HistoryEntry } from "../schemas/history"
import { creation, deletion, manager, paged } from "./endpoint"

const decision = { body: Versioned, answer: s.AgentDetail }

export const agents = {
  list: manager("GET /agents", "List agents", paged(s.Agent, s.AgentQuery)),
  counts: manager("GET /agents/counts", "Count the matching agents by status", {
    query: s.AgentFilter,
    answer: s.AgentCounts,
  }),
  get: manager("GET /agents/:id", "One agent, with documents", { answer: s.AgentDetail }),
  create: manager(
    "POST /agents",
    "Add an agent and invite them",
    creation(s.NewAgent, s.AgentDetail),
  ),
  update: manager("PATCH /agents/:id", "Edit an agent; a new e-mail ends their links and tokens", {
    body: s.AgentChange,
    answer: s.AgentDetail,
  }),
  remove: manager(
    "DELETE /agents/:id",
    "Delete an agent, or deactivate one with a finalised payout",
    {
      query: VersionQuery,
      answer: z.object({ outcome: z.enum(["deleted", "deactivated"]) }),
    },
  ),
  submit: manager("POST /agents/:id/submit", "Submit on the agent's behalf", decision),
  approve: manager(
    "POST /agents/:id/approve",
    "Approve, accepting the documents not yet reviewed",
    decision,
  ),
  acceptRenewals: manager(
    "POST /agents/:id/accept-renewals",
    "Accept all of an active agent's unreviewed documents, or none",
    decision,
  ),
  reject: manager("POST /agents/:id/reject", "Reject, with a reason", {
    ...decision,
    body: s.Rejection,
  }),
  deactivate: manager("POST /agents/:id/deactivate", "Deactivate an agent", {
    ...decision,
    body: s.Leaving.extend(Versioned.shape),
  }),
  reactivate: manager(
    "POST /agents/:id/reactivate",
    "Return an agent to the status, and the place in the queue, that they had",
    decision,
  ),
  history: manager("GET /agents/:id/history", "Who did what, newest first", paged(HistoryEntry)),
}

export const invitations = {
  create: manager(
    "POST /agents/:id/invitation",
    "Make a new link, and e-mail one unless told not to",
    {
      body: s.InvitationRequest,
      answer: s.InvitationLink,
      secret: true,
    },
  ),
  revoke: manager("DELETE /agents/:id/invitation", "End all of an agent's links and tokens"),
  sendMany: manager(
    "POST /agents/invitations",
    "E-mail a new link to each picked agent who is not inactive; only the invited are asked for documents",
    { body: s.Audience, answer: s.Outreach },
  ),
}

export const onboarding = {
  queue: manager(
    "GET /onboarding/queue",
    "Submissions and renewals to review, oldest first",
    paged(s.Agent, PageQuery.extend({ groupId: Id.optional() })),
  ),
  claim: manager(
    "PUT /onboarding/claims",
    "Say whom you are reviewing, so that colleagues are given others; an empty body lets go",
    { body: ClaimRequest, answer: z.object({ colleagues: z.array(ReviewClaim) }) },
  ),
  stages: manager("GET /onboarding/stages", "How many agents are at each step", {
    answer: z.object({ stages: z.array(s.StageSummary) }),
  }),
  nudge: manager(
    "POST /onboarding/nudges",
    "Remind the picked agents whose move it is, at most once a day",
    { body: s.Audience, answer: s.Outreach },
  ),
}

export const groups = {
  list: manager("GET /groups", "List groups", paged(g.GroupSummary)),
  get: manager("GET /groups/:id", "One group", { answer: g.Group }),
  create: manager("POST /groups", "Create a group", creation(g.NewGroup, g.Group)),
  update: manager("PATCH /groups/:id", "Rename a group or change its members", {
    body: g.GroupChange,
    list: "agentIds",
    answer: g.Group,
  }),
  remove: manager(
    "DELETE /groups/:id",
    "Delete a group that no checklist entry or induction names; its agents stay",
    deletion,
  ),
}
