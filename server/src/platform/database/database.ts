import { Problem } from "@field-agency/core"
import pg from "pg"

import type { Connection } from "./open"
import { compile, toObjects, type Query } from "./query-builder"
import { Plans } from "./plans"

export interface Queries {
  rows<Row>(query: Query<Row>): Promise<Row[]>
  /** The first row, if there is one. */
  find<Row>(query: Query<Row>): Promise<Row | undefined>
  /** The first row of a query that always gives one. */
  one<Row>(query: Query<Row>): Promise<Row>
  /** How many rows a query changed or found. */
  run(query: Query<unknown>): Promise<number>
}

type Work<Result> = (tx: Queries) => Promise<Result>

/**
 * Two writes can deadlock, and a row can go between a check and the insert that points to it. Run
 * again, the loser sees the new state and either succeeds or refuses with the real reason.
 */
const WORTH_RETRYING = new Set(["40P01", "23503"])
const ATTEMPTS = 3

/** Statements that are sent in one turn then leave in one write, which is most of their cost here. */
function gather({ connection: { stream } }: pg.PoolClient): void {
  if (stream.writableCorked) return
  stream.cork()
  process.nextTick(() => stream.uncork())
}

function queriesOn(send: (statement: Query<unknown>) => Promise<pg.QueryResult>): Queries {
  return {
    rows: async (statement) => toObjects(await send(statement)),
    find: async (statement) => toObjects<never>(await send(statement))[0]!,
    one: async (statement) => toObjects<never>(await send(statement))[0]!,
    run: async (statement) => (await send(statement)).rowCount ?? 0,
  }
}

/** The only way in to the database. Work may run more than once, so it must touch nothing else. */
export class Database {
  /** How many statements transactions have sent, for tests and benchmarks that count them. */
  statements = 0
  private readonly plans = new WeakMap<pg.PoolClient, Plans>()

  constructor(
    private readonly connection: Connection,
    private readonly requestRole: string,
  ) {}

  /**
   * Runs as the request role, which sees and writes that agency's rows and no others. `change` is
   * noted on each row whose version moves.
   */
  forAgency<Result>(
    agencyId: string,
    mode: "read" | "write",
    work: Work<Result>,
    change?: object,
  ): Promise<Result> {
    const scope = `set local role ${this.requestRole}; set local app.agency_id = ${pg.escapeLiteral(agencyId)}`
    const begin = mode === "read" ? "begin isolation level repeatable read read only" : "begin"
    const note = change
      ? `; set local app.change = ${pg.escapeLiteral(JSON.stringify(change))}`
      : ""
    return this.transact(`${begin}; ${scope}${note}`, mode, work, agencyId)
  }

  /** Runs outside every agency's wall. Only for signing in and for the server's own jobs. */
  asOwner<Result>(work: Work<Result>): Promise<Result> {
    return this.transact("begin", "write", work)
  }

  /** One prepared read as the owner, for the token check that every request starts with. */
  async lookUp<Row>(statement: Query<Row>): Promise<Row[]> {
    const client = await this.acquire()
    const found = this.plansOf(client).run("", compile(statement))
    client.release()
    return toObjects(await found)
  }

  /** One statement as the owner, for a library that expects a `pg` pool. */
  async query({ text, values }: pg.QueryConfig): Promise<pg.QueryResult> {
    const client = await this.acquire()
    return client.query(text, values).finally(() => client.release())
  }

  close(): Promise<void> {
    return this.connection.close()
  }

  private acquire(): Promise<pg.PoolClient> {
    return this.connection.pool.connect().catch((cause: unknown) => {
      throw Object.assign(new Problem("unavailable"), { cause })
    })
  }

  private plansOf(client: pg.PoolClient): Plans {
    gather(client)
    const plans = this.plans.get(client) ?? new Plans(client)
    this.plans.set(client, plans)
    plans.trim()
    return plans
  }

  private async transact<Result>(
    begin: string,
    mode: "read" | "write",
    work: Work<Result>,
    agencyId?: string,
    attempt = 1,
  ): Promise<Result> {
    const client = await this.acquire()
    const plans = this.plansOf(client)
    let open = true
    const tx = queriesOn((statement) => {
      // A straggler from failed work would otherwise run outside the wall, or inside another's.
      if (!open) throw new Error("A statement was sent after its transaction ended.")
      this.statements++
      gather(client)
      return agencyId ? plans.run(agencyId, compile(statement)) : client.query(compile(statement))
    })
    const end = (command: "commit" | "rollback"): Promise<pg.QueryResult> => {
      open = false
      gather(client)
      const ended = client.query(command)
      if (command === "commit" && (mode === "read" || this.connection.pool.waitingCount > 0)) {
        // The next transaction follows down the line. A write's commit waits for the disk, so only
        // one that has no other connection to take is put behind it.
        // Failed work may have left statements on it that are slow, or that will never be prepared.
        ended.catch(() => {})
        client.release()
      } else
        ended.then(
          () => client.release(),
          (error: Error) => client.release(error),
        )
      return ended
    }

    let result: Result
    try {
      // Not awaited first: `begin` travels with the first statement, which fails too if it does.
      ;[, result] = await Promise.all([client.query(begin), work(tx)])
    } catch (error) {
      void end("rollback")
      const retry =
        error instanceof pg.DatabaseError &&
        WORTH_RETRYING.has(error.code ?? "") &&
        attempt < ATTEMPTS
      if (retry) return this.transact(begin, mode, work, agencyId, attempt + 1)
      throw error
    }

    const committed = end("commit")
    if (mode === "write" && (await committed).command !== "COMMIT")
      throw new Error("The transaction was rolled back.")
    return result
  }
}
