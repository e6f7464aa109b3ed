import { randomUUID } from "node:crypto"
import { api, countryOfCurrency, Problem, type Agency } from "@field-agency/core"
import { sql } from "kysely"

import { edited } from "../../../platform/database/fragments"
import { lockRecord } from "../../../platform/database/records"
import type { Router } from "../../../platform/http/router"
import { checkCurrencyChange } from "../../payouts/actions"
import { checkTimeZone } from "../../../platform/system/time"
import { AGENCY_COLUMNS } from "../queries"
import { checkMayRegister, isLocalCaller } from "../actions/registration"

export function serveAgency(router: Router): void {
  const { database, policy } = router.services

  router.serveDirectly(api.agency.create, async ({ caller, body, request, transact }) => {
    const { name, currency, timeZone = "UTC" } = body
    checkTimeZone(timeZone)
    if (!caller.agency) await checkMayRegister(router.services, request, "newAgencies")
    const country = body.country ?? countryOfCurrency(currency)
    const account = await database.asOwner((tx) =>
      tx.one<{ email: string; confirmed: boolean }>(
        sql`select email, confirmed_at is not null as confirmed from private.accounts where id = ${caller.actor.id}`,
      ),
    )

    // A repeat of a request that succeeded runs in the agency it made, and finds its first answer there.
    const info = caller.agency ?? { id: body.id ?? randomUUID(), name, country, timeZone }
    return transact(async (ctx) => {
      if (caller.agency) throw new Problem("duplicate", "You already belong to an agency.")
      const { first } = await ctx.one<{ first: boolean }>(sql`select is_first_agency() as first`)
      const limited = !first && !isLocalCaller(policy, request)
      // Another agency may have become the first since the check above.
      if (limited && policy.registration !== "open") throw new Problem("registration_closed")
      const agency = await ctx.one<Agency>(sql`
        insert into agencies (id, name, currency, country, time_zone, created_at, confirmed, limited)
        values (${info.id}, ${name}, ${currency}, ${country}, ${timeZone}, ${ctx.now}, ${account.confirmed}, ${limited})
        returning ${AGENCY_COLUMNS}`)
      await ctx.run(sql`
        insert into members (id, role, name, email, joined_at)
        values (${ctx.actor.id}, 'owner', ${ctx.actor.name}, ${account.email}, ${ctx.now})`)
      return agency
    }, info)
  })

  router.serve(api.agency.get, (ctx) =>
    ctx.one<Agency>(sql`select ${AGENCY_COLUMNS} from agencies`),
  )

  router.serve(api.agency.update, async (ctx, { body }) => {
    const { name, currency, country, timeZone, version } = body
    if (timeZone) checkTimeZone(timeZone)
    await lockRecord(ctx, "agencies", ctx.agency.id, version)
    if (currency) await checkCurrencyChange(ctx, currency)
    ctx.publish({ type: "agency.changed" })
    return ctx.one<Agency>(
      sql`update agencies set ${edited({ name, currency, country, time_zone: timeZone })} returning ${AGENCY_COLUMNS}`,
    )
  })
}
