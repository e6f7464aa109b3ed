// A row is one line: a JSON array of each column's text, or null. COPY is not used, since the
// embedded database would hold a whole table's output in memory.
import { promisify } from "node:util"
import { gunzip, gzip } from "node:zlib"
import { MB } from "@field-agency/core"
import pg from "pg"

import type { Table } from "./catalogue"

const ROWS_AT_ONCE = 2000
/** A longer row is fetched alone, which bounds what one fetch can bring. */
const SHORT_ROW_BYTES = 8192
const PART_CHARACTERS = MB

/** A query's rows, a few thousand at a time. Its transaction must be open. */
export async function* batchesOf<Row>(client: pg.ClientBase, query: string): AsyncGenerator<Row[]> {
  await client.query(`declare batches no scroll cursor for ${query}`)
  const fetch = (): Promise<pg.QueryResult> => client.query(`fetch ${ROWS_AT_ONCE} from batches`)
  let { rows } = await fetch()
  while (rows.length) {
    // The database works on the next batch while this one is used. A failure is thrown at the await.
    const next = fetch()
    next.catch(() => {})
    yield rows
    rows = (await next).rows
  }
  await client.query("close batches")
}

/** A table's lines, in parts of about a megabyte. */
export async function* readRows(client: pg.ClientBase, table: Table): AsyncGenerator<string[]> {
  const values = table.columns.map(({ name }) => `${pg.escapeIdentifier(name)}::text`)
  const lines = `select array_to_json(array[${values}])::text as line, ctid as place from only ${table.name}`
  const linesOrPlaces = `
    select case when octet_length(line) <= ${SHORT_ROW_BYTES} then line else place::text end as found
    from (${lines} offset 0) as once`

  let part: string[] = []
  let characters = 0
  for await (const rows of batchesOf<{ found: string }>(client, linesOrPlaces)) {
    for (const { found } of rows) {
      const line: string = found.startsWith("[")
        ? found
        : (await client.query(`${lines} where ctid = $1`, [found])).rows[0].line
      part.push(line)
      characters += line.length
      if (characters < PART_CHARACTERS) continue
      yield part
      part = []
      characters = 0
    }
  }
  if (part.length) yield part
}

export const packRows = (lines: string[]): Promise<Buffer> =>
  promisify(gzip)(`${lines.join("\n")}\n`, { level: 3 })

/** Inserts a packed part, whose values are in the order of `table.columns`. Returns how many rows. */
export async function insertRows(
  client: pg.ClientBase,
  table: Table,
  packed: Buffer,
): Promise<number> {
  const lines = String(await promisify(gunzip)(packed, { maxOutputLength: 256 * MB }))
  const names = table.columns.map(({ name }) => pg.escapeIdentifier(name))
  const values = table.columns.map(({ type }, index) => `(line ->> ${index})::${type}`)
  const { rowCount } = await client.query(
    `insert into ${table.name} (${names}) overriding system value
    select ${values} from jsonb_array_elements($1) as line`,
    [`[${lines.trimEnd().replaceAll("\n", ",")}]`],
  )
  return rowCount!
}
