import { AgentStatus, api } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { Button, Chips, ListControls, PagedList, Screen, SearchField } from "@/components"
import { usePages, useRead } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

import { AgentRow } from "./AgentRow"
import { noAgents } from "./noAgents"

export function AgentsScreen({ navigation, route }: ScreenProps<"Agents">): ReactElement {
  const status = route.params?.status
  const [q, setQ] = useState("")
  const agents = usePages(api.agents.list, { query: { q, status } }, { keepPrevious: true })
  const counts = useRead(api.agents.counts, { query: { q } }, { keepPrevious: true }).data

  return (
    <Screen
      preset="fixed"
      title={t("agents.title")}
      footer={
        <Button
          preset="primary"
          icon="add"
          label={t("agents.add")}
          onPress={() => navigation.navigate("AddAgent")}
        />
      }
    >
      <ListControls>
        <SearchField label={t("agents.search")} onSearch={setQ} />
        <Chips
          label={t("agents.statusFilter")}
          options={[
            { value: undefined, label: t("common.all"), count: counts?.total },
            ...AgentStatus.options.map((value) => ({
              value,
              label: t(`agents.status.${value}`),
              count: counts?.byStatus[value],
            })),
          ]}
          value={status}
          onChange={(next) => navigation.setParams({ status: next })}
        />
      </ListControls>
      <PagedList
        pages={agents}
        empty={noAgents(!!q || !!status)}
        renderItem={(agent) => (
          <AgentRow agent={agent} onPress={() => navigation.navigate("Agent", { id: agent.id })} />
        )}
      />
    </Screen>
  )
}
