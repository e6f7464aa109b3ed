import { type Agent, api, type Audience } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { ListControls, PagedList, SearchField, Text } from "@/components"
import { usePages } from "@/hooks"
import { t } from "@/i18n"

import { AgentRow, noAgents } from "./AgentRow"
import { hasAgent, toggleAgent } from "./audience"
import { SelectionBar } from "./SelectionBar"

export interface PickerProps {
  value: Audience
  onChange(audience: Audience): void
  /** Why an agent cannot be picked, in a word or two. */
  unavailable?(agent: Agent): string | undefined
  /** A word or two about an agent who can still be picked. */
  mark?(agent: Agent): string | undefined
  /** For a caller that needs more of a tapped agent than their id. */
  onToggle?(agent: Agent): void
  /** The caller asks the server who is in a group, or in "all", as soon as the picker closes. */
  groupsNeedConnection?: boolean
}

export function AgentPicker(props: PickerProps & { oneByOne?: boolean }): ReactElement {
  const { value, onChange, unavailable, mark, onToggle, oneByOne } = props
  const [typed, setTyped] = useState("")
  // An agent who was picked before becoming unavailable can still be unticked.
  const [before] = useState(value.agentIds)
  // "All" is sent as a filter, not as ids, so the search is locked while it is picked.
  const q = value.matching ? (value.matching.q ?? "") : typed
  const agents = usePages(api.agents.list, { query: { q } }, { keepPrevious: true })

  return (
    <>
      <ListControls>
        {value.matching ? (
          !!q && <Text tone="secondary">{t("agents.picker.matching", { q })}</Text>
        ) : (
          <SearchField label={t("agents.search")} initial={typed} onSearch={setTyped} />
        )}
        <SelectionBar {...{ value, onChange, agents, oneByOne }} filter={q ? { q } : {}} />
      </ListControls>
      <PagedList
        pages={agents}
        empty={noAgents(!!q)}
        renderItem={(agent) => {
          const reason = before?.includes(agent.id) ? undefined : unavailable?.(agent)
          const remark = reason ?? mark?.(agent)
          return (
            <AgentRow
              agent={agent}
              {...(remark && { value: remark, disabled: !!reason })}
              selected={!reason && hasAgent(value, agent.id)}
              onPress={() => {
                onToggle?.(agent)
                onChange(toggleAgent(value, agent.id))
              }}
            />
          )
        }}
      />
    </>
  )
}
