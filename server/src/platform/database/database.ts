import { Problem } from "@field-agency/core"
import pg from "pg"

import type { ChangeNote } from "./column-types"
import { lowPriorityOn, type LowPriority } from "./low-priority"
import { hasTooManyPlans, prepared } from "./plans"
import { compile, toObjects, type Query } from "./query-builder"

export interface Queries {
  rows<Row>(query: Query<Row>): Promise<Row[]>
  /** The first row, if there is one. */
  find<Row>(query: Query<Row>): Promise<Row | undefined>
  /** The first row of a query that always gives one. */
  one<Row>(query: Query<Row>): Promise<Row>
  /** The `id` of each row. */
  ids(query: Query<{ id: string }>): Promise<string[]>
  /** How many rows a query changed or found. */
  run(query: Query<unknown>): Promise<number>
}

export interface Connection {
  pool: pg.Pool
  close(): Promise<void>
}

type Work<Result> = (tx: Queries) => Promise<Result>

/**
 * A deadlock, and a row that was deleted between a check and the insert that refers to it. A second
 * attempt sees the new state, and either succeeds or fails with the real reason.
 */
const RETRIED_ERRORS = new Set(["40P01", "23503"])
const ATTEMPTS = 3

function queriesOn(send: (query: Query<unknown>) => Promise<pg.QueryArrayResult>): Queries {
  const rows = async <Row>(query: Query<Row>): Promise<Row[]> => toObjects(await send(query))
  return {
    rows,
    find: async (query) => (await rows(query))[0],
    one: async (query) => (await rows(query))[0]!,
    ids: async (query) => (await rows(query)).map(({ id }) => id),
    run: async (query) => (await send(query)).rowCount ?? 0,
  }
}

/** All access to the database. A transaction may be retried, so it must have no other effects. */
export class Database {
  /** How many statements transactions have sent, for tests and benchmarks that count them. */
  statements = 0
  readonly atLowPriority: LowPriority

  constructor(
    private readonly connection: Connection,
    private readonly requestRole: string,
  ) {
    this.atLowPriority = lowPriorityOn(connection.pool)
  }

  /**
   * Runs as the request role, which row-level security limits to this agency's rows. A trigger
   * stores `change` on each row whose version moves.
   */
  forAgency<Result>(
    agencyId: string,
    mode: "read" | "write",
    work: Work<Result>,
    change?: ChangeNote,
  ): Promise<Result> {
    const begin = [
      mode === "read" ? "begin isolation level repeatable read read only" : "begin",
      `set local role ${this.requestRole}`,
      `set local app.agency_id = ${pg.escapeLiteral(agencyId)}`,
    ]
    if (change) begin.push(`set local app.change = ${pg.escapeLiteral(JSON.stringify(change))}`)
    return this.withRetries((client) => this.transact(client, begin.join("; "), work, agencyId))
  }

  /** Sees every agency's rows. Only for signing in and for background jobs. */
  asOwner<Result>(work: Work<Result>): Promise<Result> {
    return this.withRetries((client) => this.transact(client, "begin", work))
  }

  /** One prepared read as the owner, with no transaction. */
  async lookUp<Row>(query: Query<Row>): Promise<Row[]> {
    return toObjects(
      await this.withClient((client) => client.query(prepared(client, "", compile(query)))),
    )
  }

  /** One statement as the owner, for a library that expects a `pg` pool. */
  query({ text, values }: pg.QueryConfig): Promise<pg.QueryResult> {
    return this.withClient((client) => client.query(text, values))
  }

  close(): Promise<void> {
    return this.connection.close()
  }

  private async withClient<Result>(
    use: (client: pg.PoolClient) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.connection.pool.connect().catch((cause: unknown) => {
      throw Object.assign(new Problem("unavailable"), { cause })
    })
    try {
      return await use(client)
    } finally {
      // Closing the connection is the only way that `pg` offers to drop its prepared statements.
      client.release(hasTooManyPlans(client))
    }
  }

  private async withRetries<Result>(
    use: (client: pg.PoolClient) => Promise<Result>,
  ): Promise<Result> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await this.withClient(use)
      } catch (error) {
        const retried = error instanceof pg.DatabaseError && RETRIED_ERRORS.has(error.code ?? "")
        if (!retried || attempt === ATTEMPTS) throw error
      }
    }
  }

  private async transact<Result>(
    client: pg.PoolClient,
    begin: string,
    work: Work<Result>,
    agencyId?: string,
  ): Promise<Result> {
    let open = true
    const tx = queriesOn((query) => {
      // It would otherwise run as the owner, or inside another agency's transaction.
      if (!open) throw new Error("A statement was sent after its transaction ended.")
      this.statements++
      return client.query(agencyId ? prepared(client, agencyId, compile(query)) : compile(query))
    })
    try {
      await client.query(begin)
      const result = await work(tx).finally(() => (open = false))
      const { command } = await client.query("commit")
      if (command !== "COMMIT") throw new Error("The transaction was rolled back.")
      return result
    } catch (error) {
      // A connection that cannot roll back must not be used again.
      await client.query("rollback").catch(() => client.end())
      throw error
    }
  }
}
