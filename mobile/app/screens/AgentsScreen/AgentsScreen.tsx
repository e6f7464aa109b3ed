import { type Agent, type AgentFilter, api, type Audience } from "@field-agency/core"
import { type ReactElement, useCallback, useEffect, useMemo, useState } from "react"

import { addAction, ListControls, ListScreen, moreAction, SearchField } from "@/components"
import { useDialogs, useDownload, useMe } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { InvitationLabel } from "@/screens/AgentScreen/InvitationLabel"
import { GroupChips } from "@/screens/GroupsScreen/GroupChips"
import { isRefusal } from "@/services/api"

import { AgentRow, noAgents } from "./AgentRow"
import { countAgents, hasAgent, toggleAgent } from "./audience"
import { BulkActions } from "./BulkActions"
import { SelectionBar } from "./SelectionBar"
import { StatusFilter } from "./StatusFilter"
import { useAgentList } from "./useAgentList"

export function AgentsScreen({ navigation, route }: ScreenProps<"Agents">): ReactElement {
  const { status, expiring, groupId } = route.params ?? {}
  const { today } = useMe()
  const dialogs = useDialogs()
  const download = useDownload(api.roster.export)
  const [q, setQ] = useState("")
  const filter = useMemo<AgentFilter>(
    () => ({ q: q || undefined, status, expiring, groupId }),
    [q, status, expiring, groupId],
  )
  const filtered = !!(q || status || expiring || groupId)
  const agents = useAgentList(filter, { keepPrevious: true })
  // A deleted group has no chip, and the agency's last one takes "All groups" with it.
  const groupGone = !!groupId && isRefusal(agents.failure, 404)
  useEffect(() => {
    if (groupGone) navigation.setParams({ groupId: undefined })
  }, [groupGone, navigation])

  const [picked, setPicked] = useState<Audience>()
  // "All that match" means the list on screen, so it ends when another list takes its place.
  if (picked?.matching && JSON.stringify(picked.matching) !== JSON.stringify(filter)) setPicked({})
  const stopPicking = (): void => setPicked(undefined)

  const renderAgent = useCallback(
    (agent: Agent) => {
      const { id } = agent
      const toggle = (): void => setPicked(toggleAgent(picked ?? {}, id))
      const open = (): void =>
        status === "documents_submitted"
          ? navigation.navigate("Review", { id, only: "submitted", q: q || undefined, groupId })
          : navigation.navigate("Agent", { id })
      return (
        <AgentRow
          agent={agent}
          {...(status === "invited" && {
            value: null,
            children: <InvitationLabel invitation={agent.invitation} />,
          })}
          selected={picked && hasAgent(picked, id)}
          onPress={picked ? toggle : open}
          onLongPress={toggle}
        />
      )
    },
    [navigation, picked, status, q, groupId],
  )

  // Each further page draws this screen twice in mid-scroll, and the chips are most of that work.
  const chips = useMemo(
    () => (
      <>
        <GroupChips value={groupId} onChange={(id) => navigation.setParams({ groupId: id })} />
        <StatusFilter filter={filter} onChange={(choice) => navigation.setParams(choice)} />
      </>
    ),
    [navigation, filter, groupId],
  )

  const importing = {
    icon: "cloud-upload-outline",
    label: t("roster.title"),
    onPress: () => navigation.navigate("ImportAgents"),
  } as const
  const openMenu = (): unknown =>
    dialogs.menu({
      title: t("agents.title"),
      actions: [
        importing,
        {
          icon: "download-outline",
          label: t(filtered ? "agents.exportMatching" : "agents.export"),
          onPress: () => download.save(`agents-${today}.csv`, { query: filter }),
        },
      ],
    })

  return (
    <ListScreen
      title={t("agents.title")}
      actions={[
        picked
          ? { icon: "close", label: t("agents.stopSelecting"), onPress: stopPicking }
          : { icon: "checkbox-outline", label: t("agents.select"), onPress: () => setPicked({}) },
        moreAction(t("common.moreActions"), openMenu),
      ]}
      mainAction={addAction(t("agents.add"), () => navigation.navigate("AddAgent"))}
      footer={
        picked && (
          <BulkActions
            audience={picked}
            count={countAgents(picked, agents.total ?? 0)}
            onDone={stopPicking}
          />
        )
      }
      pages={agents}
      empty={{ ...noAgents(filtered), action: filtered ? undefined : importing }}
      renderItem={renderAgent}
    >
      <ListControls>
        <SearchField label={t("agents.search")} onSearch={setQ} />
        {chips}
        {picked && <SelectionBar value={picked} onChange={setPicked} {...{ agents, filter }} />}
      </ListControls>
    </ListScreen>
  )
}
