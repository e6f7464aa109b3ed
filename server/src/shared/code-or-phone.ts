import { sql, type Expression, type RawBuilder } from "kysely"

import { db, expressionsOn, scalar } from "#database"

const eb = expressionsOn<{ a: "agents" }>()

/** Core's `codeOrPhone`, on `agents a`. */
export const CODE_OR_PHONE = sql<string>`coalesce(nullif(${eb.ref("a.code")}, ''), ${eb.ref("a.phone")})`

const agentWith = (agentId: Expression<string | null>) =>
  db.selectFrom("agents as a").where("a.id", "=", agentId)

/** For a row that keeps its own copy of the agent's name. */
export const codeOrPhoneOf = (agentId: Expression<string>): RawBuilder<string> =>
  scalar(agentWith(agentId).select(CODE_OR_PHONE.as("codeOrPhone")))

/** For a lateral join. `offset 0` keeps it one lookup for each row, however large the agency. */
export const namesOf = (agentId: Expression<string | null>) =>
  agentWith(agentId)
    .select(["a.name as agentName", CODE_OR_PHONE.as("agentCodeOrPhone")])
    .offset(sql.lit(0))
