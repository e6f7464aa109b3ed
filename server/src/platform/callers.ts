import { PERIODS, type Actor, type Agency, type Role } from "@field-agency/core"
import { sql, type Expression, type InferResult } from "kysely"

import type { Database } from "./database/database"
import { jsonRow } from "./database/fragments"
import { compileOnce, db } from "./database/query-builder"
import { batched } from "./system/batched"
import { afterDays, type Clock } from "./system/time"

export type AgencyInfo = Pick<Agency, "id" | "name" | "country" | "timeZone" | "language">

/** The account or agent behind a valid token. An account has no agency or role until it creates or joins one. */
export interface Caller {
  tokenHash: Buffer
  checkedAt: Date
  actor: Actor
  role: Role | "agent" | null
  agency: AgencyInfo | null
  /** An agent's own choice, if they have made one. */
  language: string | null
}

export type AgencyCaller = Caller & { agency: AgencyInfo }

export const AGENCY_INFO = jsonRow("agencies as g", [
  "id",
  "name",
  "country",
  "timeZone",
  "language",
])

const TOKENS = db
  .selectFrom("private.tokens as t")
  .leftJoin("private.accounts as c", "c.id", "t.accountId")
  .leftJoin("members as m", (join) =>
    join.onRef("m.id", "=", "t.accountId").on("m.joinedAt", "is not", null),
  )
  .leftJoin("agents as a", "a.id", "t.agentId")
  .leftJoin("agencies as g", (join) =>
    join.on((eb) => eb("g.id", "=", eb.fn.coalesce("m.agencyId", "a.agencyId"))),
  )
  .select(({ fn, ref }) => [
    fn.coalesce("c.id", "a.id").$notNull().as("id"),
    fn.coalesce("c.name", sql<string>`${ref("a.name")} collate "default"`).as("name"),
    sql<Caller["role"]>`case when a.id is null then ${ref("m.role")} else 'agent' end`.as("role"),
    sql<AgencyInfo | null>`case when g.id is not null then ${AGENCY_INFO} end`.as("agency"),
    "a.language",
  ])
  .where("a.status", "is distinct from", "inactive")
  .where("t.hash", "=", sql<Buffer>`decode(wanted, 'hex')`)
  .offset(sql.lit(0))

type TokenRow = InferResult<typeof TOKENS>[0] & { hash: string; needsRenewal: boolean }
export type TokenLookup = (hash: string) => Promise<TokenRow[]>

const selectTokens = compileOnce(
  (hashes: Expression<string>, now: Expression<string>, renewBefore: Expression<string>) => {
    const token = TOKENS.where("t.expiresAt", ">", now).select((eb) =>
      eb("t.expiresAt", "<", renewBefore).as("needsRenewal"),
    )
    // The subquery hides how many hashes there are, or PostgreSQL would plan the statement each time.
    return sql<TokenRow>`
      select wanted as hash, token.*
      from unnest((select string_to_array(${hashes}, ','))) as wanted, lateral ${token} token`
  },
)

/** Looks up a token's hash, in hex, together with those of requests that arrived at the same time. */
export const createTokenLookup = (database: Database, clock: Clock): TokenLookup =>
  batched((hashes: string[]) => {
    const now = clock()
    const renewBefore = afterDays(now, PERIODS.tokenIdleDays - 1)
    return database.lookUp(
      selectTokens(hashes.join(), now.toISOString(), renewBefore.toISOString()),
    )
  })
