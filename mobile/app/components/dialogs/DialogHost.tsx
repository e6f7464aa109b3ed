import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from "react"

import { type Dialogs, DialogsContext, type MenuAction } from "@/hooks/useDialogs"
import { useLatest } from "@/hooks/useLatest"
import { t } from "@/i18n"
import type { Choice, Conflict } from "@/services/outbox/conflicts"

import { CoveredContext } from "../Covered"
import { AskDialog } from "./AskDialog"
import { Comparison } from "./Comparison"
import { ConfirmDialog } from "./ConfirmDialog"
import {
  Dialog,
  DialogExitContext,
  type Interrupt,
  type Interruption,
  OpenDialogsContext,
} from "./Dialog"
import { MenuDialog } from "./MenuDialog"

export interface HostProps extends PropsWithChildren {
  /** All is closed when this changes, so that the next member sees none of the last one's. */
  resetKey: string | null
}

interface DialogHostProps extends HostProps {
  /** The sign-in has expired. A dialog that was open waits, with its text, until it is renewed. */
  expired: boolean
}

interface QueuedDialog {
  key: number
  dialog: ReactElement
  /** It was opened while signed in, so it is hidden while the sign-in is expired. */
  waits: boolean
  /** Set once it is answered. */
  resolveAnswer?(): void
}

const comparing = (
  conflicts: Conflict[],
  onAnswer: (choice: Choice | null) => void,
): Interruption => ({
  title: t("changes.title"),
  message: t("changes.message"),
  onClose: () => onAnswer(null),
  children: <Comparison conflicts={conflicts} onAnswer={onAnswer} />,
})

/**
 * iOS presents nothing while a dialog is leaving, be it the next dialog, the file picker or the
 * share sheet. So an answer is given only once its dialog has gone.
 */
export function DialogHost({ resetKey, expired, children }: DialogHostProps): ReactElement {
  const isExpired = useLatest(expired)
  // The one on screen, then any that is to take its place.
  const [[open, next], setQueue] = useState<QueuedDialog[]>([])
  useEffect(() => setQueue([]), [resetKey])
  const [openDialogs] = useState(() => new Set<Interrupt>())

  const dialogs = useMemo((): Dialogs => {
    let opened = 0
    function show<Answer>(
      draw: (onAnswer: (answer: Answer) => void) => ReactElement,
    ): Promise<Answer> {
      const key = ++opened
      return new Promise((resolve) => {
        const dialog = draw((answer) => {
          const resolveAnswer = (): void => resolve(answer)
          setQueue((all) => all.map((one) => (one.key === key ? { resolveAnswer, ...one } : one)))
        })
        setQueue((all) => [...all.slice(0, 1), { key, dialog, waits: !isExpired() }])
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
      compare(conflicts) {
        const interrupt = [...openDialogs].at(-1)
        if (!interrupt)
          return show((onAnswer) => <Dialog hasInput {...comparing(conflicts, onAnswer)} />)
        return new Promise<Choice | null>((resolve) =>
          interrupt(comparing(conflicts, resolve)),
        ).finally(() => interrupt(undefined))
      },
    }
  }, [isExpired, openDialogs])

  function onGone(): void {
    setQueue((all) => all.filter(({ key }) => key !== open?.key))
    open?.resolveAnswer?.()
  }

  return (
    <DialogsContext value={dialogs}>
      <OpenDialogsContext value={openDialogs}>
        {children}
        {open && (
          <DialogExitContext key={open.key} value={open.resolveAnswer || next ? onGone : null}>
            <CoveredContext value={expired && open.waits}>{open.dialog}</CoveredContext>
          </DialogExitContext>
        )}
      </OpenDialogsContext>
    </DialogsContext>
  )
}
