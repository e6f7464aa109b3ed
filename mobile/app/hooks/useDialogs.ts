import { createContext, type ReactElement } from "react"
import type { ZodType } from "zod"

import type { Result } from "@/services/api"
import type { Choice, Conflict } from "@/services/outbox/conflicts"
import type { IconName } from "@/theme"
import { useRequiredContext } from "@/utils/useRequiredContext"

import type { ConnectionProps } from "./useOnline"

export interface Choices extends ConnectionProps {
  /** The verb on the confirming button. */
  confirm: string
  cancel?: string
  destructive?: boolean
  /** See `ButtonProps.guardKey`. */
  guardKey?: string
}

export interface Confirmation extends Choices {
  title: string
  message?: string
}

export interface Question extends Confirmation {
  label: string
  /** The field's rule from core, such as `Rejection.shape.reason`. */
  schema: ZodType<string>
  initial?: string
  preset?: "name" | "number" | "decimal" | "url" | "exact" | "private" | "date"
  /** Ready answers, each one tap. */
  suggestions?: readonly string[]
  /** Runs before the dialog closes, and a failure keeps it open with the text. Use a `quiet` write. */
  save?(text: string): Promise<Result<unknown>>
}

export interface MenuAction extends ConnectionProps {
  icon: IconName
  label: string
  destructive?: boolean
  onPress(): void
}

export interface Menu {
  title: string
  message?: string
  /** A false entry is left out. */
  actions: (MenuAction | false | undefined)[]
}

export interface Dialogs {
  /** Shows a custom dialog, and resolves once it has closed, so that another may follow. */
  show<Answer>(draw: (onAnswer: (answer: Answer) => void) => ReactElement): Promise<Answer>
  confirm(confirmation: Confirmation): Promise<boolean>
  /** Asks for one piece of text, such as a reason or a name. Null if cancelled. */
  ask(question: Question): Promise<string | null>
  /** Runs the chosen action once the menu has closed. */
  menu(menu: Menu): Promise<void>
  /** Asks whose values to keep. If a dialog is open, it asks there, and that dialog keeps its text. */
  compare(conflicts: Conflict[]): Promise<Choice | null>
}

export const DialogsContext = createContext<Dialogs | null>(null)
export const useDialogs = (): Dialogs => useRequiredContext(DialogsContext)
