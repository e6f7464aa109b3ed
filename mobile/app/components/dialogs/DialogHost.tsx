import {
  createContext,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from "react"

import { useProvided } from "@/utils/useProvided"

import { AskDialog, type Question } from "./AskDialog"
import { type Confirmation, ConfirmDialog } from "./ConfirmDialog"
import { type Menu, type MenuAction, MenuDialog } from "./MenuDialog"

export interface Dialogs {
  confirm(confirmation: Confirmation): Promise<boolean>
  /** Asks for one piece of text, such as a reason or a name. Null if cancelled. */
  ask(question: Question): Promise<string | null>
  /** Runs the chosen action once the menu has closed. */
  menu(menu: Menu): Promise<void>
}

const DialogsContext = createContext<Dialogs | null>(null)
export const useDialogs = (): Dialogs => useProvided(DialogsContext)

export interface HostProps extends PropsWithChildren {
  /** What is on show goes when this changes, so that nothing outlives the member it was for. */
  scope: string | null
}

export function DialogHost({ scope, children }: HostProps): ReactElement {
  const [open, setOpen] = useState<{ key: number; dialog: ReactElement }>()
  useEffect(() => setOpen(undefined), [scope])

  const dialogs = useMemo((): Dialogs => {
    let opened = 0
    function show<Answer>(
      draw: (onAnswer: (answer: Answer) => void) => ReactElement,
    ): Promise<Answer> {
      const key = ++opened
      return new Promise((resolve) => {
        const dialog = draw((answer) => {
          setOpen((current) => (current?.key === key ? undefined : current))
          resolve(answer)
        })
        setOpen({ key, dialog })
      })
    }
    return {
      confirm: (props) => show((onAnswer) => <ConfirmDialog {...props} onAnswer={onAnswer} />),
      ask: (props) => show((onAnswer) => <AskDialog {...props} onAnswer={onAnswer} />),
      async menu(props) {
        const chosen = await show<MenuAction | null>((onAnswer) => (
          <MenuDialog {...props} onAnswer={onAnswer} />
        ))
        chosen?.onPress()
      },
    }
  }, [])

  return (
    <DialogsContext value={dialogs}>
      {children}
      {open && <Fragment key={open.key}>{open.dialog}</Fragment>}
    </DialogsContext>
  )
}
