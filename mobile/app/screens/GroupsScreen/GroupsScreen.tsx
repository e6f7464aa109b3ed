import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { addAction, ListRow, ListScreen } from "@/components"
import { usePages } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

import { useNewGroup } from "./useNewGroup"

export function GroupsScreen({ navigation }: ScreenProps<"Groups">): ReactElement {
  const groups = usePages(api.groups.list)
  const open = ({ id }: { id: string }): void => navigation.navigate("Group", { groupId: id })
  const askName = useNewGroup({ onDone: (_, id) => open({ id }) })

  return (
    <ListScreen
      title={t("groups.title")}
      mainAction={addAction(t("groups.create"), askName)}
      pages={groups}
      empty={{ icon: "albums-outline", ...t("groups.empty") }}
      renderItem={(group) => (
        <ListRow
          title={group.name}
          value={t("agents.count", { count: group.agentCount })}
          onPress={() => open(group)}
        />
      )}
    />
  )
}
