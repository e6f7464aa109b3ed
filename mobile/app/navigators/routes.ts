import { type ProgramType, TargetStage } from "@field-agency/core"

import { t } from "@/i18n"

import type { ScreenName } from "./types"

/** A tab is known by its first screen, `root`. */
export const TABS = [
  { root: "Home", label: t("home.title"), icon: "home" },
  { root: "Agents", label: t("agents.title"), icon: "people" },
  { root: "Programs", label: t("programs.title"), icon: "school" },
  { root: "Toolkit", label: t("toolkit.title"), icon: "briefcase" },
  { root: "More", label: t("settings.more"), icon: "grid" },
] as const

export type TabRoot = (typeof TABS)[number]["root"]

export const tabRouteName = (root: TabRoot): string => `${root}Tab`

interface Route {
  /** The tab in which the screen's URL opens. */
  tab: TabRoot
  /** Parameters that it does not name go in the query. */
  path: string
  /** For parameters that are not strings. */
  parse?: Record<string, (text: string) => unknown>
}

const flag = (text: string): boolean => text === "true"
const type = (text: string): ProgramType => (text === "induction" ? text : "training")
const stage = (text: string): TargetStage => TargetStage.catch("active").parse(text)

const ROUTES: Record<ScreenName, Route> = {
  Home: { tab: "Home", path: "" },

  ReviewQueue: { tab: "Home", path: "queue" },
  Review: { tab: "Home", path: "review", parse: { inTurn: flag } },
  Stuck: { tab: "Home", path: "stuck" },
  Stage: { tab: "Home", path: "stuck/:stage" },
  Round: { tab: "Home", path: "round" },

  Agents: { tab: "Agents", path: "agents", parse: { expiring: flag } },
  ImportAgents: { tab: "Agents", path: "agents/import" },
  AddAgent: { tab: "Agents", path: "agents/new" },
  Agent: { tab: "Agents", path: "agents/:id" },
  EditAgent: { tab: "Agents", path: "agents/:agentId/edit" },
  DeactivateAgent: { tab: "Agents", path: "agents/:agentId/deactivate" },

  Programs: { tab: "Programs", path: "programs", parse: { type } },
  ArchivedPrograms: { tab: "Programs", path: "programs/archived" },
  StartProgram: { tab: "Programs", path: "programs/new", parse: { type } },
  PasteProgram: { tab: "Programs", path: "programs/new/paste", parse: { type } },
  CopyProgram: { tab: "Programs", path: "programs/new/copy" },
  ProgramEditor: { tab: "Programs", path: "programs/:programId/edit" },
  ModuleEditor: { tab: "Programs", path: "programs/:programId/edit/:moduleId" },
  AssignProgram: { tab: "Programs", path: "programs/assign" },
  ProgramProgress: { tab: "Programs", path: "programs/:programId" },
  MarkModule: { tab: "Programs", path: "programs/:programId/mark/:moduleId" },
  Assignment: { tab: "Programs", path: "assignments/:assignmentId" },
  TrainingRecord: { tab: "Programs", path: "agents/:agentId/training-record" },

  Toolkit: { tab: "Toolkit", path: "toolkit" },
  ToolkitFolder: { tab: "Toolkit", path: "toolkit/folders/:folderId" },
  ToolkitItem: { tab: "Toolkit", path: "toolkit/items/:itemId" },
  NewLink: { tab: "Toolkit", path: "toolkit/links/new" },
  File: { tab: "Toolkit", path: "files/:fileKey" },

  More: { tab: "More", path: "more" },
  Outbox: { tab: "More", path: "unsent" },
  Mail: { tab: "More", path: "mail" },
  Settings: { tab: "More", path: "settings" },
  Agency: { tab: "More", path: "settings/agency" },
  Managers: { tab: "More", path: "settings/managers" },
  InviteManager: { tab: "More", path: "settings/managers/new" },
  Password: { tab: "More", path: "settings/password" },

  Targets: { tab: "More", path: "targets", parse: { stage } },
  NewTarget: { tab: "More", path: "targets/new" },
  EditTarget: { tab: "More", path: "targets/:targetId/edit" },
  TargetReview: { tab: "More", path: "target-assignments/:id" },
  Achievement: { tab: "More", path: "achievement" },
  ToolkitViews: { tab: "Home", path: "views" },
  Payouts: { tab: "More", path: "payouts" },
  NewPayout: { tab: "More", path: "payouts/new" },
  Payout: { tab: "More", path: "payouts/:id" },

  Meetings: { tab: "More", path: "meetings" },
  NewMeeting: { tab: "More", path: "meetings/new" },
  Meeting: { tab: "More", path: "meetings/:id", parse: { leftOut: Number } },
  EditMeeting: { tab: "More", path: "meetings/:id/edit" },
  Tasks: { tab: "More", path: "tasks", parse: { unfinished: flag } },
  NewTask: { tab: "More", path: "tasks/new" },
  Task: { tab: "More", path: "tasks/:id" },
  EditTask: { tab: "More", path: "tasks/:id/edit" },
  Faq: { tab: "More", path: "faq" },
  NewFaq: { tab: "More", path: "faq/new" },
  EditFaq: { tab: "More", path: "faq/:id" },
  Chat: { tab: "More", path: "chat" },

  Groups: { tab: "More", path: "groups" },
  Group: { tab: "More", path: "groups/:groupId" },
  AddMembers: { tab: "More", path: "groups/:groupId/add" },

  Audit: { tab: "More", path: "audit" },
  Checklist: { tab: "More", path: "checklist" },
  Requirement: { tab: "More", path: "checklist/document" },
}

export const ALL_SCREENS = (Object.keys(ROUTES) as ScreenName[]).map((name) => ({
  name,
  ...ROUTES[name],
}))
