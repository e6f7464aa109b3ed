import { serveAgency } from "./accounts/routes/agency"
import { serveMembers } from "./accounts/routes/members"
import { serveSignIn } from "./accounts/routes/sign-in"
import { serveChecklist } from "./agents/routes/checklist"
import { serveAgents } from "./agents/routes/agents"
import { serveLessons } from "./companion/routes/lessons"
import { serveCompanion } from "./companion/routes/companion"
import { serveDashboard } from "./dashboard/routes"
import { serveFaq } from "./faq/routes"
import { serveFiles } from "./files/routes"
import { serveGroups } from "./groups/routes"
import type { Router } from "../platform/http/router"
import { serveSocket } from "./live/routes"
import { serveMeetings } from "./meetings/routes"
import { serveMail } from "./mail/routes"
import { servePayouts } from "./payouts/routes"
import { serveAssignments } from "./programs/routes/assignments"
import { servePrograms } from "./programs/routes/programs"
import { serveTasks } from "./tasks/routes"
import { serveTargets } from "./targets/routes"
import { serveFolders, serveToolkit } from "./toolkit/routes"

export const AREAS: ((router: Router) => void | Promise<void>)[] = [
  serveSignIn,
  serveAgency,
  serveMembers,
  serveMail,
  serveAgents,
  serveChecklist,
  serveGroups,
  servePrograms,
  serveAssignments,
  serveTargets,
  servePayouts,
  serveFiles,
  serveFolders,
  serveToolkit,
  serveCompanion,
  serveLessons,
  serveMeetings,
  serveTasks,
  serveFaq,
  serveDashboard,
  serveSocket,
]
