import { api, Problem } from "@field-agency/core"

import { db } from "../../../platform/database/query-builder"
import type { Router } from "../../../platform/http/router"
import { bearerToken, revokeToken } from "../../../platform/tokens"
import { joinAgency } from "../actions/invitations"
import { previewLink, signInByLink } from "../actions/links"
import { Passwords } from "../actions/passwords"
import { checkMayRegister } from "../actions/registration"
import { sendSignInLink } from "../actions/send-link"
import { describeAccount } from "../queries"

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

  router.serveDirectly(api.auth.logout, ({ caller }) => revokeToken(services, caller.tokenHash))

  router.serveDirectly(api.me.get, ({ caller }) =>
    database.asOwner((tx) => describeAccount(tx, services, caller.actor.id)),
  )

  router.serveDirectly(api.me.update, ({ caller: { actor }, body: { name } }) =>
    database.asOwner(async (tx) => {
      await tx.run(db.updateTable("private.accounts").set({ name }).where("id", "=", actor.id))
      const members = db.updateTable("members").where("joinedAt", "is not", null)
      await tx.run(members.set({ name }).where("id", "=", actor.id))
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
