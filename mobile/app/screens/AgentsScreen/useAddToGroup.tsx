import { api, type Audience, type Group } from "@field-agency/core"
import type { ReactElement } from "react"

import { addAction, MenuDialog } from "@/components"
import { type MenuAction, useAllGroups, useDialogs, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { adding } from "@/screens/GroupsScreen/members"
import { useNewGroup } from "@/screens/GroupsScreen/useNewGroup"

interface GroupMenuProps {
  except: string[]
  onNew(): void
  onPick(id: string): void
  onAnswer(action: MenuAction | null): void
}

/** Reads the groups itself, so that those which load while it is open are offered too. */
function GroupMenu({ except, onNew, onPick, onAnswer }: GroupMenuProps): ReactElement {
  const existing = (useAllGroups() ?? [])
    .filter(({ id }) => !except.includes(id))
    .map(({ id, name }): MenuAction => ({
      icon: "albums-outline",
      label: name,
      onPress: () => onPick(id),
    }))
  return (
    <MenuDialog
      title={t("agent.groups.addTitle")}
      actions={[addAction(t("groups.create"), onNew), ...existing]}
      onAnswer={onAnswer}
    />
  )
}

/** Asks which group, new or existing, and adds the agents to it. `except` are not offered. */
export function useAddToGroup(onDone?: () => void): (add: Audience, except?: string[]) => void {
  const dialogs = useDialogs()
  // Loaded ahead, so that the menu opens full.
  useAllGroups()
  const saved = ({ name, agentCount }: Group): string =>
    t("groups.nowHolds", { name, count: agentCount })
  const create = useNewGroup({ saved, onDone })
  const update = useWrite(api.groups.update, { saved, onDone })

  return async (add, except = []) => {
    const chosen = await dialogs.show<MenuAction | null>((onAnswer) => (
      <GroupMenu
        except={except}
        onNew={() => create(add)}
        onPick={(id) => update.run({ params: { id }, body: adding(add) })}
        onAnswer={onAnswer}
      />
    ))
    chosen?.onPress()
  }
}
