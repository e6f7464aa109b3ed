import type {
  AgentStatus,
  Audience,
  ProgramType,
  ReportFilter,
  RoundFilter,
  Stage,
  TargetAssignmentFilter,
} from "@field-agency/core"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

type OfType = { type?: ProgramType } | undefined

/** Every screen under the tabs, with its parameters. Any of them can be opened from any other. */
export type AppParams = {
  Home: undefined

  ReviewQueue: { groupId?: string } | undefined
  /**
   * With `only`, it goes through the Agents list's submitted agents that match `q`. An agent who came
   * up `inTurn` was not chosen by name, and is passed over if a colleague has them.
   */
  Review:
    { id?: string; inTurn?: boolean; only?: "submitted"; q?: string; groupId?: string } | undefined
  Stuck: undefined
  Stage: { stage: Stage }
  Round: RoundFilter | undefined

  Agents: { status?: AgentStatus; expiring?: boolean; groupId?: string } | undefined
  ImportAgents: undefined
  AddAgent: undefined
  Agent: { id: string }
  EditAgent: { agentId: string }
  DeactivateAgent: { agentId: string }

  Programs: (ReportFilter & { type?: ProgramType }) | undefined
  ArchivedPrograms: undefined
  StartProgram: OfType
  PasteProgram: OfType
  CopyProgram: undefined
  ProgramEditor: { programId: string }
  /** With `questionId`, it opens at that question of the quiz. */
  ModuleEditor: { programId: string; moduleId: string; questionId?: string }
  /** The screen asks for whichever of the two is left out. */
  AssignProgram: { programId?: string; audience?: Audience } | undefined
  ProgramProgress: { programId: string }
  MarkModule: { programId: string; moduleId: string; groupId?: string }
  Assignment: { assignmentId: string }
  TrainingRecord: { agentId: string }

  Toolkit: undefined
  ToolkitFolder: { folderId: string }
  ToolkitItem: { itemId: string }
  NewLink: { folderId?: string } | undefined
  File: { fileKey: string; title?: string }

  More: undefined
  Outbox: undefined
  Mail: undefined
  Settings: undefined
  Agency: undefined
  Managers: undefined
  InviteManager: undefined
  Password: undefined

  Targets: TargetAssignmentFilter | undefined
  NewTarget: undefined
  EditTarget: { targetId: string }
  /** `id` is the target assignment's. With `among`, a decision leads on through that list. */
  TargetReview: { id: string; among?: TargetAssignmentFilter }
  Achievement: ReportFilter | undefined
  ToolkitViews: ReportFilter | undefined
  Payouts: undefined
  NewPayout: undefined
  Payout: { id: string }

  Meetings: undefined
  NewMeeting: undefined
  Meeting: { id: string; leftOut?: number }
  EditMeeting: { id: string }
  Tasks: { groupId?: string; unfinished?: boolean } | undefined
  NewTask: undefined
  Task: { id: string }
  EditTask: { id: string }
  Faq: undefined
  NewFaq: undefined
  EditFaq: { id: string }
  Chat: undefined

  Groups: undefined
  Group: { groupId: string }
  AddMembers: { groupId: string }

  Audit: undefined
  Checklist: undefined
  Requirement: { id?: string } | undefined
}

export type ScreenName = keyof AppParams
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<AppParams, Name>

export type RootParams = { Main: undefined; Link: { code?: string } | undefined }
