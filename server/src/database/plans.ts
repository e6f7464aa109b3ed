import type pg from "pg"
import sql, { type Sql } from "sql-template-tag"

/**
 * Marks a condition that matches few rows for one value and most for another, such as a group or a
 * range of days. A statement that holds one is planned for its values each time.
 */
export const varies = (condition: Sql): Sql => sql`${condition} /* varies */`

const LONGEST_LIST = 20
const MOST_PLANS = 200

let named = 0

/**
 * One connection's prepared statements. Planning costs more than running most of ours. A plan is
 * never shared between agencies, since one that suits twenty agents can be ruinous for ten thousand.
 */
export class Plans {
  private readonly names = new Map<string, string>()

  constructor(private readonly client: pg.PoolClient) {}

  /** To be called between transactions. */
  async trim(): Promise<void> {
    if (this.names.size < MOST_PLANS) return
    this.names.clear()
    // `pg` would otherwise keep the text of every statement that the connection ever prepared.
    Object.assign(this.client.connection, { parsedStatements: {} })
    await this.client.query("deallocate all")
  }

  run(agencyId: string, { text, values }: Sql): Promise<pg.QueryResult> {
    const bulk = values.some((value) => Array.isArray(value) && value.length > LONGEST_LIST)
    if (bulk || text.includes("/* varies */")) return this.client.query(text, values)
    const key = agencyId + text
    const name = this.names.get(key) ?? `s${named++}`
    this.names.set(key, name)
    return this.client.query({ name, text, values })
  }
}
