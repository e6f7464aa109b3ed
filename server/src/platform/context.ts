import type { Access, Actor, Day, LiveEvent } from "@field-agency/core"
import { sql } from "kysely"

import type { AgencyCaller, AgencyInfo } from "./callers"
import type { ChangeNote } from "./database/column-types"
import type { Queries } from "./database/database"
import { AGENT_PAGE } from "./database/wording"
import type { Services } from "./services"
import { dayIn } from "./system/time"
import { authorize, refreshCaller } from "./tokens"

/** A transaction that can see only one agency's rows. */
export interface AgencyContext extends Queries {
  agency: AgencyInfo
  now: Date
  /** The day it is in the agency's time zone. */
  today: Day
  /** For effects outside the database, which must not happen if the transaction fails. */
  afterCommit(effect: (services: Services) => void): void
  publish(event: LiveEvent): void
  /** Runs ANALYZE after a bulk insert, which leaves the planner's statistics out of date. */
  analyzeAfterCommit(count: number, ...tables: string[]): void
}

/** The transaction of a request, with the manager or agent who made it. */
export interface RequestContext extends AgencyContext {
  actor: Actor
}

const MANY_ROWS = 500

export async function withAgency<Result>(
  services: Services,
  agency: AgencyInfo,
  mode: "read" | "write",
  work: (ctx: AgencyContext) => Promise<Result>,
  { change, lowPriority }: { change?: ChangeNote; lowPriority?: boolean } = {},
): Promise<Result> {
  const { database, clock, live, logError } = services
  const attempt = async (tx: Queries) => {
    const effects: ((services: Services) => void)[] = []
    const toAnalyze = new Set<string>()
    const now = clock()
    const result = await work({
      ...tx,
      agency,
      now,
      today: dayIn(agency.timeZone, now),
      afterCommit: (effect) => effects.push(effect),
      publish: (event) => effects.push(() => live.publish(agency.id, event)),
      analyzeAfterCommit(count, ...tables) {
        if (count >= MANY_ROWS) for (const table of tables) toAnalyze.add(table)
      },
    })
    return { result, effects, toAnalyze }
  }
  const transaction = () => database.forAgency(agency.id, mode, attempt, change)
  const { result, effects, toAnalyze } = await (lowPriority
    ? database.atLowPriority(transaction)
    : transaction())
  if (toAnalyze.size) {
    const analyze = sql`analyze (skip_locked) ${sql.raw([...toAnalyze].join())}`
    await database.atLowPriority(() => database.asOwner((tx) => tx.run(analyze))).catch(logError)
  }
  for (const effect of effects) effect(services)
  return result
}

/** `withAgency` for a person. Changed rows store `actor` and `action`, for a `stale` refusal to name. */
export function withActor<Result>(
  services: Services,
  { agency, actor }: { agency: AgencyInfo; actor: Actor },
  mode: "read" | "write",
  work: (ctx: RequestContext) => Promise<Result>,
  action: string = AGENT_PAGE,
): Promise<Result> {
  const at = services.clock().toISOString()
  const change = mode === "write" ? { kind: actor.kind, actorId: actor.id, action, at } : undefined
  // Hundreds of agents can arrive at once, and a manager must not wait behind them all.
  const options = { change, lowPriority: actor.kind === "agent" }
  return withAgency(services, agency, mode, (ctx) => work({ ...ctx, actor }), options)
}

/** A request's transaction. A body can take minutes to arrive, so the token is checked again first. */
export async function withCaller<Result>(
  services: Services,
  caller: AgencyCaller,
  mode: "read" | "write",
  work: (ctx: RequestContext) => Promise<Result>,
  { action, access = "agency" }: { action?: string; access?: Access } = {},
): Promise<Result> {
  authorize(await refreshCaller(services, caller), access)
  return withActor(services, caller, mode, work, action)
}
