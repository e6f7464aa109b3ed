import { api, type TargetAssignment } from "@field-agency/core"

import { deleteAction } from "@/components"
import { type MenuAction, useDialogs, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { useServices } from "@/services"

/** The menu's entries that take one agent off a target, and that delete it for all. */
export function useTargetRemovals(): (shown: TargetAssignment) => MenuAction[] {
  const { api: client } = useServices()
  const dialogs = useDialogs()
  const onDone = useAppNavigation().goBack
  const takeOff = useWrite(api.targetAssignments.remove, { saved: t("targets.takenOff"), onDone })
  const remove = useWrite(api.targets.remove, { saved: t("targets.removed"), onDone })

  async function confirmTakeOff({ id, version, agentName: name, status }: TargetAssignment) {
    const sure = await dialogs.confirm({
      title: t("targets.takeOff.title", { name }),
      message: t(status === "approved" ? "targets.takeOff.approved" : "targets.takeOff.message"),
      confirm: t("targets.takeOff.confirm"),
      destructive: true,
    })
    if (sure) await takeOff.run({ params: { id }, seen: { version } })
  }

  async function confirmDelete({ targetId: id, targetVersion }: TargetAssignment): Promise<void> {
    const latest = await client.call(api.targets.get, { params: { id } })
    const words = t("targets.remove")
    const count = latest.ok ? latest.data.approvedCount : 0
    const lost = count ? ` ${t("targets.approvedLost", { count })}` : ""
    if (await dialogs.confirm({ ...words, message: words.message + lost, destructive: true }))
      await remove.run({ params: { id }, seen: { version: targetVersion } })
  }

  return (shown) => [
    {
      icon: "person-remove-outline",
      label: t("targets.takeOff.action", { name: shown.agentName }),
      needsConnection: true,
      onPress: () => confirmTakeOff(shown),
    },
    deleteAction(t("targets.remove.confirm"), () => confirmDelete(shown)),
  ]
}
