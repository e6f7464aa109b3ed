import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from "react"

import { useLatest } from "@/hooks/useLatest"
import { t } from "@/i18n"
import type { Choice, Clash } from "@/services/outbox/clashes"
import { useProvided } from "@/utils/useProvided"

import { CoveredContext } from "../Covered"
import { AskDialog, type Question } from "./AskDialog"
import { Comparison } from "./Comparison"
import { type Confirmation, ConfirmDialog } from "./ConfirmDialog"
import { Dialog, DialogExit, type Interrupt, type Interruption, OpenDialogs } from "./Dialog"
import { type Menu, type MenuAction, MenuDialog } from "./MenuDialog"

export interface Dialogs {
  /** Any other dialog whose answer may lead to the next. */
  show<Answer>(draw: (onAnswer: (answer: Answer) => void) => ReactElement): Promise<Answer>
  confirm(confirmation: Confirmation): Promise<boolean>
  /** Asks for one piece of text, such as a reason or a name. Null if cancelled. */
  ask(question: Question): Promise<string | null>
  /** Runs the chosen action once the menu has closed. */
  menu(menu: Menu): Promise<void>
  /** Asks whose values to keep. If a dialog is open, it asks there, and that dialog keeps its text. */
  compare(clashes: Clash[]): Promise<Choice | null>
}

const DialogsContext = createContext<Dialogs | null>(null)
export const useDialogs = (): Dialogs => useProvided(DialogsContext)

export interface HostProps extends PropsWithChildren {
  /** What is on show goes when this changes, so that nothing outlives the member it was for. */
  scope: string | null
}

interface DialogHostProps extends HostProps {
  /** The sign-in has expired. A dialog that was open waits, with its text, until it is renewed. */
  expired: boolean
}

interface Asked {
  key: number
  dialog: ReactElement
  /** It was opened before any expiry. */
  waits: boolean
  /** Set once it is answered. */
  settle?(): void
}

const comparing = (clashes: Clash[], onAnswer: (choice: Choice | null) => void): Interruption => ({
  title: t("changes.title"),
  message: t("changes.message"),
  onClose: () => onAnswer(null),
  children: <Comparison clashes={clashes} onAnswer={onAnswer} />,
})

/**
 * iOS presents nothing while a dialog is leaving, be it the next dialog, the file picker or the
 * share sheet. So an answer is given only once its dialog has gone.
 */
export function DialogHost({ scope, expired, children }: DialogHostProps): ReactElement {
  const isExpired = useLatest(expired)
  // The one on show, then any that is to take its place.
  const [[open, next], setAsked] = useState<Asked[]>([])
  useEffect(() => setAsked([]), [scope])
  const [onShow] = useState(() => new Set<Interrupt>())

  const dialogs = useMemo((): Dialogs => {
    let opened = 0
    function show<Answer>(
      draw: (onAnswer: (answer: Answer) => void) => ReactElement,
    ): Promise<Answer> {
      const key = ++opened
      return new Promise((resolve) => {
        const dialog = draw((answer) => {
          const settle = (): void => resolve(answer)
          setAsked((all) => all.map((one) => (one.key === key ? { settle, ...one } : one)))
        })
        setAsked((all) => [...all.slice(0, 1), { key, dialog, waits: !isExpired() }])
      })
    }
    return {
      show,
      confirm: (props) => show((onAnswer) => <ConfirmDialog {...props} onAnswer={onAnswer} />),
      ask: (props) => show((onAnswer) => <AskDialog {...props} onAnswer={onAnswer} />),
      async menu(props) {
        const chosen = await show<MenuAction | null>((onAnswer) => (
          <MenuDialog {...props} onAnswer={onAnswer} />
        ))
        chosen?.onPress()
      },
      compare(clashes) {
        const interrupt = [...onShow].at(-1)
        if (!interrupt)
          return show((onAnswer) => <Dialog holdsInput {...comparing(clashes, onAnswer)} />)
        return new Promise<Choice | null>((resolve) =>
          interrupt(comparing(clashes, resolve)),
        ).finally(() => interrupt(undefined))
      },
    }
  }, [isExpired, onShow])

  function onGone(): void {
    setAsked((all) => all.filter(({ key }) => key !== open?.key))
    open?.settle?.()
  }

  return (
    <DialogsContext value={dialogs}>
      <OpenDialogs value={onShow}>
        {children}
        {open && (
          <DialogExit key={open.key} value={open.settle || next ? onGone : null}>
            <CoveredContext value={expired && open.waits}>{open.dialog}</CoveredContext>
          </DialogExit>
        )}
      </OpenDialogs>
    </DialogsContext>
  )
}
