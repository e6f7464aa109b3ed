import type { RowPlace } from "@field-agency/core"

/** A row of the file, with what there is to say about it. */
export interface Remark extends RowPlace {
  name: string
  title: string
  detail: string
}

export type CauseLine =
  | { kind: "cause"; title: string; count: number }
  | { kind: "remark"; remark: Remark }
  | { kind: "fold"; title: string; count: number; open: boolean }

/** So that a thousand rows of one cause do not bury the next. */
const SHOWN_AT_FIRST = 3

/** The lines of a list that is grouped by cause, the commonest first. */
export function linesByCause(remarks: Remark[], opened: string[]): CauseLine[] {
  const causes = new Map<string, Remark[]>()
  for (const remark of remarks) {
    const same = causes.get(remark.title)
    if (same) same.push(remark)
    else causes.set(remark.title, [remark])
  }
  return [...causes]
    .sort(([, one], [, other]) => other.length - one.length)
    .flatMap(([title, all]): CauseLine[] => {
      const count = all.length
      const folds = causes.size > 1 && count > SHOWN_AT_FIRST + 1
      const open = opened.includes(title)
      const shown = folds && !open ? all.slice(0, SHOWN_AT_FIRST) : all
      const lines = shown.map((remark): CauseLine => ({ kind: "remark", remark }))
      const fold: CauseLine[] = folds ? [{ kind: "fold", title, count, open }] : []
      // Once open, the way to fold it again stays at the top.
      return [
        { kind: "cause", title, count },
        ...(open ? fold : []),
        ...lines,
        ...(open ? [] : fold),
      ]
    })
}

/** A row may have several problems. */
export const countRows = (places: RowPlace[]): number =>
  new Set(places.map(({ sheet, row }) => `${row} ${sheet}`)).size
