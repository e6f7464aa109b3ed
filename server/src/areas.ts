import { serveAgency } from "./accounts/agency-routes"
import { serveMembers } from "./accounts/member-routes"
import { serveSignIn } from "./accounts/sign-in-routes"
import { serveAgentPage } from "./agent-page/routes"
import { serveChecklist } from "./agents/checklist"
import { serveAgents } from "./agents/routes"
import { serveLessons } from "./companion/lesson-routes"
import { serveCompanion } from "./companion/routes"
import { serveDashboard } from "./dashboard/routes"
import { serveFaq } from "./faq/routes"
import { serveFiles } from "./files/routes"
import { serveGroups } from "./groups/routes"
import type { Router } from "./http/router"
import { serveSocket } from "./live/routes"
import { serveMeetings } from "./meetings/routes"
import { serveMail } from "./notices/routes"
import { servePayouts } from "./payouts/routes"
import { serveAssignments } from "./programs/assignment-routes"
import { servePrograms } from "./programs/routes"
import { serveTasks } from "./tasks/routes"
import { serveTargets } from "./targets/routes"
import { serveFolders } from "./toolkit/folders"
import { serveToolkit } from "./toolkit/routes"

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
  serveAgentPage,
  serveDashboard,
  serveSocket,
]
