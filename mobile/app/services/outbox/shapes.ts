import type { Edit, Fields, QueuedArea } from "./edits"
import type { Known, Row } from "./known"

/** How an area's records are expected to look once the server has their unsent edits. */
export interface Shape<Item = Row, Body = Fields, Query = Fields> {
  /** What the server gives a new record. */
  blank: Partial<Item>
  /** What follows from a record's own edit. `item` is `before` with the edit's plain fields. */
  derive?(item: Item, body: Body, known: Known, edit: Edit, before: Partial<Item>): Partial<Item>
  /** What an edit of some other record does to this one. */
  follow?(item: Item, edit: Edit, known: Known): Partial<Item> | undefined
  /** Whether a list with this query holds the record. */
  fits?(item: Item, query: Query): boolean
}

export const shapeOf = <Item, Body = Fields, Query = Fields>(
  shape: Shape<Item, Body, Query>,
): Shape => shape as unknown as Shape

export const nameIn = (known: Known, area: QueuedArea, id: string | null): string =>
  (known.latest(area).get(id ?? "")?.name as string | undefined) ?? ""

/** Whether the item has each value that the filter gives. */
export const hasAll = <Item>(item: Item, filter: Partial<Item>): boolean =>
  Object.entries(filter).every(([name, value]) => !value || item[name as keyof Item] === value)
