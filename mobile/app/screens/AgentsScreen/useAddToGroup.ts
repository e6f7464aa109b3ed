import { api, type Audience, type Group } from "@field-agency/core"

import { addAction } from "@/components"
import { type MenuAction, useAllGroups, useDialogs, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { adding } from "@/screens/GroupsScreen/members"
import { useNewGroup } from "@/screens/GroupsScreen/useNewGroup"

/** Asks which group, new or existing, and adds the agents to it. `except` are not offered. */
export function useAddToGroup(onDone?: () => void): (add: Audience, except?: string[]) => void {
  const dialogs = useDialogs()
  const groups = useAllGroups()
  const saved = ({ name, agentCount }: Group): string =>
    t("groups.nowHolds", { name, count: agentCount })
  const create = useNewGroup({ saved, onDone })
  const update = useWrite(api.groups.update, { saved, onDone })

  return (add, except = []) => {
    const askName = (): unknown => create(add)
    const existing = (groups ?? [])
      .filter(({ id }) => !except.includes(id))
      .map(({ id, name }): MenuAction => ({
        icon: "albums-outline",
        label: name,
        onPress: () => update.run({ params: { id }, body: adding(add) }),
      }))
    if (existing.length === 0) return askName()
    return dialogs.menu({
      title: t("agent.groups.addTitle"),
      actions: [addAction(t("groups.create"), askName), ...existing],
    })
  }
}
