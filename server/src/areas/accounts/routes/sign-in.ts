import { api, Problem } from "@field-agency/core"
import { sql } from "kysely"

import { bearerToken } from "../../../platform/http/access"
import type { Router } from "../../../platform/http/router"
import { joinAgency } from "../actions/invitations"
import { previewLink, signInByLink } from "../actions/links"
import { Passwords } from "../actions/passwords"
import { describeAccount } from "../queries"
import { checkMayRegister } from "../actions/registration"
import { sendSignInLink } from "../actions/send-link"
import { endToken } from "../../../platform/tokens"

export function serveSignIn(router: Router): void {
  const { services } = router
  const { database, clock, live } = services
  const passwords = new Passwords(services)

  router.serveDirectly(api.auth.register, async ({ body, request }) => {
    await checkMayRegister(services, request, "newAccounts")
    return passwords.register(body.name, body.email, body.password)
  })

  router.serveDirectly(api.auth.login, ({ body }) => passwords.login(body.email, body.password))

  router.serveDirectly(api.auth.sendLink, ({ body, request }) =>
    sendSignInLink(services, request, body.email),
  )

  router.serveDirectly(api.auth.previewLink, ({ body, request }) =>
    previewLink(services, body.code, bearerToken(request)),
  )

  router.serveDirectly(api.auth.useLink, ({ body, request }) =>
    signInByLink(services, passwords, body, bearerToken(request)),
  )

  router.serveDirectly(api.auth.logout, ({ caller }) => endToken(services, caller.tokenHash))

  router.serveDirectly(api.me.get, ({ caller }) =>
    database.asOwner((tx) => describeAccount(tx, services, caller.actor.id)),
  )

  router.serveDirectly(api.me.update, ({ caller: { actor }, body }) =>
    database.asOwner(async (tx) => {
      await tx.run(sql`update private.accounts set name = ${body.name} where id = ${actor.id}`)
      await tx.run(
        sql`update members set name = ${body.name} where id = ${actor.id} and joined_at is not null`,
      )
      return describeAccount(tx, services, actor.id)
    }),
  )

  router.serveDirectly(api.me.join, async ({ caller: { actor }, body: { agencyId } }) => {
    const me = await database.asOwner(async (tx) => {
      const before = await describeAccount(tx, services, actor.id)
      if (before.agency?.id === agencyId) return before
      if (!before.invitations.some((one) => one.agencyId === agencyId && !one.expired))
        throw new Problem("not_found", "That invitation has expired or was withdrawn.")
      await joinAgency(tx, clock(), agencyId, actor.id, true)
      return describeAccount(tx, services, actor.id)
    })
    live.publish(agencyId, { type: "agency.changed" })
    return me
  })

  router.serveDirectly(api.me.setPassword, ({ caller, body }) =>
    passwords.change(caller, body.password, body.current),
  )
}
