import { type Agent, api } from "@field-agency/core"

import { useDialogs, useHasMailServer, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useRoundOffer } from "@/screens/RoundScreen/useRoundOffer"

/** After a phone number was corrected: the old one may have been a stranger's, who now has a link. */
export function useEndLinks(): (before: Agent) => Promise<void> {
  const dialogs = useDialogs()
  const rounds = useRoundOffer()
  const hasMailServer = useHasMailServer()
  const revoke = useWrite(api.invitations.revoke)
  const invite = useWrite(api.invitations.sendMany)

  return async ({ id, name, phone, status, invitation: { state } }) => {
    const hasNone = ["none", "revoked", "not_mailed"].includes(state) || status === "inactive"
    if (hasNone || (state === "queued" && !hasMailServer)) return
    const sure = await dialogs.confirm({
      ...t("rounds.endLinks", { name, phone }),
      destructive: true,
      needsConnection: true,
    })
    if (!sure || !(await revoke.run({ params: { id } })).ok) return
    if ((await invite.run({ body: { agentIds: [id] } })).ok)
      rounds.offer(t("rounds.endLinks.done", { name }), { agentId: id })
  }
}
