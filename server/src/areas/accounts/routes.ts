import { api } from "@field-agency/core"

import { bearerToken, revokeToken, type Router } from "#platform"
import { createAgency, editAgency } from "./actions/agency"
import { acceptInvitation } from "./actions/invitations"
import { previewLink, signInByLink } from "./actions/links"
import { editMember, inviteMember, removeMember, renameAccount } from "./actions/members"
import { Passwords } from "./actions/passwords"
import { checkMayRegister, sendSignInLink } from "./actions/registration"
import { AGENCIES, describeAccount, listMembers, readMember } from "./queries"

export function serveAccounts(router: Router): void {
  const { services } = router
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
    services.database.asOwner((tx) => describeAccount(tx, services, caller.actor.id)),
  )
  router.serveDirectly(api.me.update, ({ caller, body }) =>
    renameAccount(services, caller.actor.id, body.name),
  )
  router.serveDirectly(api.me.join, ({ caller, body }) =>
    acceptInvitation(services, caller.actor.id, body.agencyId),
  )
  router.serveDirectly(api.me.setPassword, ({ caller, body }) =>
    passwords.change(caller, body.password, body.current),
  )

  router.serveDirectly(api.agency.create, (call) => createAgency(services, call))
  router.serve(api.agency.get, (ctx) => ctx.one(AGENCIES))
  router.serve(api.agency.update, (ctx, { body }) => editAgency(ctx, body))

  router.serve(api.members.list, (ctx, { query }) => listMembers(ctx, query))
  router.serve(api.members.get, (ctx, { params }) => readMember(ctx, params.id))
  router.serve(api.members.create, (ctx, { body }) => inviteMember(ctx, services.policy, body))
  router.serve(api.members.update, (ctx, { params, body }) => editMember(ctx, params.id, body))
  router.serve(api.members.remove, (ctx, { params, query }) =>
    removeMember(ctx, params.id, query.version),
  )
}
