import type {
  Actor,
  Agent,
  Colleague,
  HistoryEntry,
  MailFailure,
  Module,
  ModuleResult,
  OwnOutline,
  ProgramType,
} from "@field-agency/core"
import type { ColumnType, InsertType, SelectType, UpdateType } from "kysely"

/** Read as ISO text. */
export type Instant = ColumnType<string, Date | string, Date | string>

/** Read as text, which keeps every digit. */
export type Numeric = ColumnType<string, number | string, number | string>

export type HasDefault<Type> = ColumnType<
  SelectType<Type>,
  InsertType<Type> | undefined,
  UpdateType<Type>
>

/** An agent's result for each module, by the module's id. */
export type Marks = Record<string, Omit<ModuleResult, "id">>

/** What the trigger `note_change` stores. It holds no name, so none outlives a deleted person. */
export interface ChangeNote {
  kind: Actor["kind"]
  actorId: string
  action: string
  at: string
}

/** The contents of JSON columns, by the column's name. */
export interface JsonColumns {
  actor: HistoryEntry["actor"]
  addedBy: Actor
  answer: unknown
  kinds: string[]
  lastChange: ChangeNote
  lastIndirectChange: ChangeNote
  mailFailure: MailFailure
  marks: Marks
  modules: Module[]
  outline: OwnOutline["modules"]
  recordedBy: Actor
  reviewedBy: Actor
}

/** Text columns with a fixed set of values that no check constraint lists. */
export interface ChoiceColumns {
  "agents.invite_state": Agent["invitation"]["state"]
  "completions.type": ProgramType
  "history.action": HistoryEntry["action"]
  "members.invite_state": Colleague["invitationState"]
}
