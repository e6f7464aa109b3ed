import { api, NewGroup } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, ListRow, PagedList, Screen, useDialogs } from "@/components"
import { usePages, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

export function GroupsScreen({ navigation }: ScreenProps<"Groups">): ReactElement {
  const dialogs = useDialogs()
  const groups = usePages(api.groups.list)
  const open = ({ id }: { id: string }): void => navigation.navigate("Group", { groupId: id })
  const create = useWrite(api.groups.create, { quiet: true, onDone: open })

  const askName = (): Promise<unknown> =>
    dialogs.ask({
      title: t("groups.create"),
      label: t("groups.name"),
      schema: NewGroup.shape.name,
      confirm: t("common.create"),
      save: (name) => create.run({ body: { name } }),
    })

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
