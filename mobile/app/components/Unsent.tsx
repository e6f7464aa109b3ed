import { createContext, type ReactElement } from "react"

import { useUnsent } from "@/hooks/useOutbox"
import { t } from "@/i18n"
import { type Edit, recordIdOf } from "@/services/outbox/edits"

import { StatusLabel } from "./StatusLabel"

/** The id of the record that a list's row shows. */
export const RowIdContext = createContext<string | undefined>(undefined)

export function EditLabel({ refused }: { refused: boolean }): ReactElement {
  return refused ? (
    <StatusLabel icon="alert-circle-outline" tone="danger" label={t("outbox.refused")} />
  ) : (
    <StatusLabel icon="time-outline" label={t("outbox.unsent")} />
  )
}

export const isRefused = ({ refusal }: Edit): boolean => !!refusal

/** Marks a record whose edits the server does not have. */
export function UnsentLabel({ id }: { id: string }): ReactElement | null {
  const edits = useUnsent().filter((edit) => recordIdOf(edit) === id)
  return edits.length > 0 ? <EditLabel refused={edits.some(isRefused)} /> : null
}
