import { type AgentDetail, api } from "@field-agency/core"
import type { ReactElement } from "react"

import { ListRow, removeAction, Section, Text } from "@/components"
import { useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { useAddToGroup } from "@/screens/AgentsScreen/useAddToGroup"
import { removing } from "@/screens/GroupsScreen/members"

export function Groups({ agent }: { agent: AgentDetail }): ReactElement {
  const navigation = useAppNavigation()
  const addToGroup = useAddToGroup()
  const update = useWrite(api.groups.update)
  return (
    <Section
      title={t("groups.title")}
      gap="none"
      action={{
        icon: "add",
        label: t("agent.groups.add"),
        spokenLabel: t("agent.groups.addTitle"),
        onPress: () => addToGroup({ agentIds: [agent.id] }, agent.groupIds),
      }}
    >
      {agent.groups.length === 0 && <Text tone="dim">{t("agent.groups.none")}</Text>}
      {agent.groups.map(({ id, name }) => (
        <ListRow
          key={id}
          flush
          icon="albums-outline"
          title={name}
          onPress={() => navigation.navigate("Group", { groupId: id })}
          action={removeAction(t("agent.groups.leave", { name }), () =>
            update.run({ params: { id }, body: removing([agent.id]) }),
          )}
        />
      ))}
    </Section>
  )
}
