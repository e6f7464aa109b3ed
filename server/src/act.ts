import type { Agency, Day, HistoryEntry, LiveEvent } from "@field-agency/core"
import sql, { raw } from "sql-template-tag"

import { AGENT_PAGE } from "./database/change-wording"
import type { Queries } from "./database/database"
import type { ChangeNote } from "./database/versions"
import type { Services } from "./services"
import { dayIn } from "./system/time"

export type AgencyFacts = Pick<Agency, "id" | "name" | "country" | "timeZone">
export type Actor = HistoryEntry["actor"]

/** One transaction inside one agency's wall. */
export interface Scope extends Queries {
  agency: AgencyFacts
  now: Date
  /** The day it is in the agency's time zone. */
  today: Day
  /** For effects outside the database, which must not happen if the transaction fails. */
  afterCommit(effect: (services: Services) => void): void
  announce(event: LiveEvent): void
  /** After many new rows the planner's figures are wrong, so they are refreshed before answering. */
  added(count: number, ...tables: string[]): void
}

/** A scope in which somebody is acting. */
export interface Act extends Scope {
  actor: Actor
}

const MANY_ROWS = 500

export async function inAgency<Result>(
  services: Services,
  agency: AgencyFacts,
  mode: "read" | "write",
  work: (scope: Scope) => Promise<Result>,
  change?: ChangeNote,
): Promise<Result> {
  const { database, clock, live, logError } = services
  const attempt = async (tx: Queries) => {
    const effects: ((services: Services) => void)[] = []
    const grown = new Set<string>()
    const now = clock()
    const result = await work({
      ...tx,
      agency,
      now,
      today: dayIn(agency.timeZone, now),
      afterCommit: (effect) => effects.push(effect),
      announce: (event) => effects.push(() => live.publish(agency.id, event)),
      added(count, ...tables) {
        if (count >= MANY_ROWS) for (const table of tables) grown.add(table)
      },
    })
    return { result, effects, grown }
  }
  const { result, effects, grown } = await database.forAgency(agency.id, mode, attempt, change)
  if (grown.size) {
    await database
      .asOwner((tx) => tx.run(sql`analyze (skip_locked) ${raw([...grown].join())}`))
      .catch(logError)
  }
  for (const effect of effects) effect(services)
  return result
}

export function actAs<Result>(
  services: Services,
  { agency, actor }: { agency: AgencyFacts; actor: Actor },
  mode: "read" | "write",
  work: (act: Act) => Promise<Result>,
  action: string = AGENT_PAGE,
): Promise<Result> {
  const at = services.clock().toISOString()
  const change = mode === "write" ? { kind: actor.kind, actorId: actor.id, action, at } : undefined
  return inAgency(services, agency, mode, (scope) => work({ ...scope, actor }), change)
}
