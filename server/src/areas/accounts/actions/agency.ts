import { randomUUID } from "node:crypto"
import { countryOfCurrency, Problem, type Agency, type api } from "@field-agency/core"
import { sql } from "kysely"

import { db, NEXT_VERSION } from "#database"
import { checkTimeZone, type Call, type RequestContext, type Services } from "#platform"
import { lockRecord } from "#records"
import { checkCurrencyChange } from "../../payouts/actions"
import { ACCOUNTS, AGENCY_COLUMNS } from "../queries"
import { checkMayRegister, isLocalCaller } from "./registration"

export async function createAgency(
  services: Services,
  { caller, body, request, transact }: Call<typeof api.agency.create>,
): Promise<Agency> {
  const { database, policy } = services
  const { name, currency, timeZone = "UTC", language = "en" } = body
  checkTimeZone(timeZone)
  if (!caller.agency) await checkMayRegister(services, request, "newAgencies")
  const country = body.country ?? countryOfCurrency(currency)
  const { email, confirmedAt } = await database.asOwner((tx) =>
    tx.one(ACCOUNTS.where("id", "=", caller.actor.id)),
  )

  // A repeat of a request that succeeded runs in the agency it made, and finds its first answer there.
  const info = caller.agency ?? { id: body.id ?? randomUUID(), name, country, timeZone, language }
  return transact(async (ctx) => {
    if (caller.agency) throw new Problem("duplicate", "You already belong to an agency.")
    const { first } = await ctx.one(db.selectNoFrom(sql<boolean>`is_first_agency()`.as("first")))
    const limited = !first && !isLocalCaller(policy, request)
    // Another agency may have become the first since the check above.
    if (limited && policy.registration !== "open") throw new Problem("registration_closed")
    const row = {
      id: info.id,
      name,
      currency,
      country,
      timeZone,
      language,
      createdAt: ctx.now,
      limited,
    }
    const insert = db.insertInto("agencies").values({ ...row, confirmed: !!confirmedAt })
    const agency = await ctx.one(insert.returning(AGENCY_COLUMNS))
    const owner = { id: ctx.actor.id, name: ctx.actor.name, email, joinedAt: ctx.now }
    await ctx.run(db.insertInto("members").values({ ...owner, role: "owner" }))
    return agency
  }, info)
}

export async function editAgency(ctx: RequestContext, change: Partial<Agency>): Promise<Agency> {
  const { name, currency, country, timeZone, language, version } = change
  if (timeZone) checkTimeZone(timeZone)
  await lockRecord(ctx, "agencies", ctx.agency.id, version)
  if (currency) await checkCurrencyChange(ctx, currency)
  ctx.publish({ type: "agency.changed" })
  const changes = { name, currency, country, timeZone, language, version: NEXT_VERSION }
  return ctx.one(db.updateTable("agencies").set(changes).returning(AGENCY_COLUMNS))
}
