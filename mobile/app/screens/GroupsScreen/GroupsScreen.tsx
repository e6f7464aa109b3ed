import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, ListRow, PagedList, Screen } from "@/components"
import { usePages } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

import { useNewGroup } from "./useNewGroup"

export function GroupsScreen({ navigation }: ScreenProps<"Groups">): ReactElement {
  const groups = usePages(api.groups.list)
  const open = ({ id }: { id: string }): void => navigation.navigate("Group", { groupId: id })
  const askName = useNewGroup({ onDone: (_, id) => open({ id }) })

  return (
    <Screen
      preset="fixed"
      title={t("groups.title")}
      footer={<Button preset="primary" icon="add" label={t("groups.create")} onPress={askName} />}
    >
      <PagedList
        pages={groups}
        empty={{ icon: "albums-outline", title: t("groups.empty"), message: t("groups.emptyHint") }}
        renderItem={(group) => (
          <ListRow
            title={group.name}
            value={t("agents.count", { count: group.agentCount })}
            onPress={() => open(group)}
          />
        )}
      />
    </Screen>
  )
}
