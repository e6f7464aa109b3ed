import { api, type Endpoint, type Page } from "@field-agency/core"
import type { InfiniteData, QueryClient } from "@tanstack/react-query"

import type { AnyInput } from "@/services/api"

import { bodyOf, type Edit, endpointOf, type Fields, kindOf, recordIdOf } from "./edits"
import { QUEUED_AREAS, type QueuedArea } from "./queuedAreas"

export type Row = Fields & { id: string }

/** The cached records by id, gathered from every list and detail query. */
export interface RecordIndex {
  cached(area: QueuedArea): Map<string, Row>
  /** With the plain fields of unsent edits, such as a new name, and with unsent new records. */
  latest(area: QueuedArea): Map<string, Row>
}

const PLAIN = new WeakMap<Edit, Fields>()

/** Those of an edit's fields that its record has too, tidied as the server will tidy them. */
export function plainFields(edit: Edit): Fields {
  const { shape } = api[edit.area].get.answer
  if (!PLAIN.has(edit)) {
    const body = endpointOf(edit).body?.safeParse(bodyOf(edit)).data ?? {}
    const own = Object.entries(body).filter(([name]) => name in shape && name !== "version")
    PLAIN.set(edit, Object.fromEntries(own))
  }
  return PLAIN.get(edit)!
}

function once<Value>(make: (area: QueuedArea) => Value): (area: QueuedArea) => Value {
  const made: Partial<Record<QueuedArea, Value>> = {}
  return (area) => (made[area] ??= make(area))
}

export function indexRecords(client: QueryClient, edits: readonly Edit[]): RecordIndex {
  const cached = once((area) => {
    const answers = ({ path }: { path: string }): unknown[] =>
      client.getQueriesData({ queryKey: [area, path] }).flatMap(([, data]) => data ?? [])
    const rows = (answers(api[area].list) as (Page<Row> | InfiniteData<Page<Row>>)[])
      .flatMap((data) => ("pages" in data ? data.pages : data))
      .flatMap(({ items }) => items)
    return new Map([...rows, ...(answers(api[area].get) as Row[])].map((row) => [row.id, row]))
  })

  const latest = once((area) => {
    const rows = new Map(cached(area))
    for (const edit of edits) {
      const id = recordIdOf(edit)
      if (id && edit.area === area) rows.set(id, { ...rows.get(id), ...plainFields(edit), id })
    }
    return rows
  })

  return { cached, latest }
}

/** What to call a write among the unsent: the name that it gives, or else its record's. */
export function titleOfWrite(
  index: RecordIndex,
  endpoint: Endpoint,
  input: AnyInput,
): string | undefined {
  const kind = kindOf(endpoint, input)
  if (!kind) return undefined
  const body = bodyOf({ input })
  const record = index.latest(kind.area).get(recordIdOf({ input }) ?? "")
  const program = index.latest("programs").get(body.programId as string)
  const { titleField } = QUEUED_AREAS[kind.area]
  return (body[titleField] || record?.[titleField] || program?.title) as string | undefined
}
