import { PERIODS, type Agency, type HistoryEntry, type Role } from "@field-agency/core"
import { sql } from "kysely"

import type { Database } from "./database/database"
import { batched } from "./system/batched"
import { afterDays, type Clock } from "./system/time"

export type AgencyInfo = Pick<Agency, "id" | "name" | "country" | "timeZone">
export type Actor = HistoryEntry["actor"]

/** Whoever holds a valid token. An account has no agency or role until it creates or joins one. */
export interface Caller {
  tokenHash: Buffer
  checkedAt: Date
  actor: Actor
  role: Role | "agent" | null
  agency: AgencyInfo | null
}

export type AgencyCaller = Caller & { agency: AgencyInfo }

export const AGENCY_INFO = sql`json_build_object('id', g.id, 'name', g.name, 'country', g.country, 'timeZone', g.time_zone)`

type Holder = Pick<Caller, "role" | "agency"> & Actor & { hash: string; aging: boolean }
export type FindHolders = (hash: string) => Promise<Holder[]>

/** Gives the holder of a token's hash, in hex, among those of other requests that came with it. */
export const holderFinder = (database: Database, clock: Clock): FindHolders =>
  batched((hashes: string[]) => {
    const now = clock()
    // The subquery hides how many there are, or the statement would be planned anew each time.
    return database.lookUp(sql`
      select wanted as hash, holder.* from unnest((select string_to_array(${hashes.join()}, ','))) as wanted, lateral (
        select coalesce(c.id, a.id) as id, coalesce(c.name, a.name collate "default") as name,
          case when a.id is null then 'manager' else 'agent' end as kind,
          case when a.id is null then m.role else 'agent' end as role,
          case when g.id is not null then ${AGENCY_INFO} end as agency,
          t.expires_at < ${afterDays(now, PERIODS.tokenIdleDays - 1)} as aging
        from private.tokens t
          left join private.accounts c on c.id = t.account_id
          left join members m on m.id = t.account_id and m.joined_at is not null
          left join agents a on a.id = t.agent_id
          left join agencies g on g.id = coalesce(m.agency_id, a.agency_id)
        where t.hash = decode(wanted, 'hex') and t.expires_at > ${now} and a.status is distinct from 'inactive'
        offset 0) holder`)
  })
