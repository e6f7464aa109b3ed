import type { ReactElement } from "react"

import { toggled } from "@/utils/lists"

import { ListRow, type ListRowProps } from "./ListRow"

interface CheckListProps {
  rows: ({ id: string } & Pick<ListRowProps, "title" | "subtitle" | "value">)[]
  ticked: string[]
  onChange(ticked: string[]): void
}

/** Rows to tick, for a dialog. They belong in a `Column` with no gap. */
export function CheckList({ rows, ticked, onChange }: CheckListProps): ReactElement[] {
  return rows.map(({ id, title, subtitle, value }) => (
    <ListRow
      key={id}
      flush
      {...{ title, subtitle, value }}
      selected={ticked.includes(id)}
      onPress={() => onChange(toggled(ticked, id))}
    />
  ))
}
