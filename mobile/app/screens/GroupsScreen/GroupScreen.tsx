import { api } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import {
  addAction,
  Button,
  ListControls,
  ListScreen,
  LoadingScreen,
  moreAction,
  SearchField,
} from "@/components"
import { usePages, useRead, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { AgentRow, noAgents } from "@/screens/AgentsScreen/AgentRow"
import { toggled } from "@/utils/lists"

import { removing } from "./members"
import { useGroupMenu } from "./useGroupMenu"

export function GroupScreen({ navigation, route }: ScreenProps<"Group">): ReactElement {
  const { groupId } = route.params
  const params = { id: groupId }
  const [q, setQ] = useState("")
  const [ticked, setTicked] = useState<string[]>([])
  const read = useRead(api.groups.get, { params })
  const members = usePages(api.agents.list, { query: { groupId, q } }, { keepPrevious: true })
  const update = useWrite(api.groups.update, { onDone: () => setTicked([]) })
  const group = read.data
  const openMenu = useGroupMenu(group)

  if (!group) return <LoadingScreen title={t("groups.one")} read={read} />

  // Someone who has left the group has no row to untick. Offline, a group may come without its ids.
  const picked = ticked.filter((id) => group.agentIds?.includes(id) ?? true)
  const addMembers = (): void => navigation.navigate("AddMembers", { groupId })
  const footer = picked.length > 0 && (
    <Button
      preset="danger"
      label={t("groups.removePicked", { count: picked.length })}
      {...update.button({ params, body: removing(picked) })}
    />
  )

  return (
    <ListScreen
      title={group.name}
      actions={[moreAction(t("common.moreActions"), openMenu)]}
      mainAction={addAction(t("groups.addMembers"), addMembers)}
      footer={footer}
      pages={members}
      empty={q ? noAgents(true) : { icon: "people-outline", ...t("groups.noMembers") }}
      renderItem={(agent) => (
        <AgentRow
          agent={agent}
          selected={picked.includes(agent.id)}
          onPress={() => setTicked(toggled(picked, agent.id))}
        />
      )}
    >
      {(group.agentCount > 0 || !!q) && (
        <ListControls>
          <SearchField label={t("agents.search")} onSearch={setQ} />
        </ListControls>
      )}
    </ListScreen>
  )
}
