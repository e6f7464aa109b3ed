import { randomUUID } from "node:crypto"
import { api, countryOfCurrency, Problem, type Agency } from "@field-agency/core"
import sql from "sql-template-tag"

import { edited } from "../database/fragments"
import { hold } from "../database/records"
import type { Router } from "../http/router"
import { checkCurrencyChange } from "../payouts/batches"
import { checkTimeZone } from "../system/time"
import { AGENCY_COLUMNS } from "./queries"
import { checkMayRegister, isLocalCaller } from "./registration"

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
    const scope = caller.agency ?? { id: body.id ?? randomUUID(), name, country, timeZone }
    return transact(async (act) => {
      if (caller.agency) throw new Problem("duplicate", "You already belong to an agency.")
      const { first } = await act.one<{ first: boolean }>(sql`select is_first_agency() as first`)
      const limited = !first && !isLocalCaller(policy, request)
      // Another agency may have become the first since the check above.
      if (limited && policy.registration !== "open") throw new Problem("registration_closed")
      const agency = await act.one<Agency>(sql`
        insert into agencies (id, name, currency, country, time_zone, created_at, confirmed, limited)
        values (${scope.id}, ${name}, ${currency}, ${country}, ${timeZone}, ${act.now}, ${account.confirmed}, ${limited})
        returning ${AGENCY_COLUMNS}`)
      await act.run(sql`
        insert into members (id, role, name, email, joined_at)
        values (${act.actor.id}, 'owner', ${act.actor.name}, ${account.email}, ${act.now})`)
      return agency
    }, scope)
  })

  router.serve(api.agency.get, (act) =>
    act.one<Agency>(sql`select ${AGENCY_COLUMNS} from agencies`),
  )

  router.serve(api.agency.update, async (act, { body }) => {
    const { name, currency, country, timeZone, version } = body
    if (timeZone) checkTimeZone(timeZone)
    await hold(act, "agencies", act.agency.id, version)
    if (currency) await checkCurrencyChange(act, currency)
    act.announce({ type: "agency.changed" })
    return act.one<Agency>(
      sql`update agencies set ${edited({ name, currency, country, time_zone: timeZone })} returning ${AGENCY_COLUMNS}`,
    )
  })
}
