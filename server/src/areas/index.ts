import type { api } from "@field-agency/core"

import type { Router } from "#platform"
import { serveAccounts } from "./accounts/routes"
import { serveAgents } from "./agents/routes"
import { serveAudit } from "./audit/routes"
import { serveCompanion } from "./companion/routes"
import { serveDashboard } from "./dashboard/routes"
import { serveFaq } from "./faq/routes"
import { serveFiles } from "./files/routes"
import { serveGroups } from "./groups/routes"
import { serveSocket } from "./live/routes"
import { serveMail } from "./mail/routes"
import { serveMeetings } from "./meetings/routes"
import { servePayouts } from "./payouts/routes"
import { servePrograms } from "./programs/routes"
import { serveRoster } from "./roster/routes"
import { serveRounds } from "./rounds/routes"
import { serveTargets } from "./targets/routes"
import { serveTasks } from "./tasks/routes"
import { serveToolkit } from "./toolkit/routes"

type Serve = (router: Router) => void | Promise<void>

/** Which area serves each part of the route table. Leaving a part out is a type error. */
const SERVED_BY: Record<Exclude<keyof typeof api, "server">, Serve> = {
  auth: serveAccounts,
  me: serveAccounts,
  agency: serveAccounts,
  members: serveAccounts,
  mail: serveMail,
  agents: serveAgents,
  roster: serveRoster,
  invitations: serveAgents,
  onboarding: serveAgents,
  rounds: serveRounds,
  documents: serveAgents,
  checklist: serveAgents,
  groups: serveGroups,
  audit: serveAudit,
  programs: servePrograms,
  assignments: servePrograms,
  trainingRecord: servePrograms,
  targets: serveTargets,
  targetAssignments: serveTargets,
  payouts: servePayouts,
  files: serveFiles,
  folders: serveToolkit,
  toolkit: serveToolkit,
  companion: serveCompanion,
  meetings: serveMeetings,
  tasks: serveTasks,
  faq: serveFaq,
  chatbot: serveFaq,
  dashboard: serveDashboard,
}

export const AREAS: Serve[] = [...new Set(Object.values(SERVED_BY)), serveSocket]
