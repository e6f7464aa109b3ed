import { type Agent, api, type Audience } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { Button, ListControls, PagedList, Row, SearchField, Text } from "@/components"
import { usePages } from "@/hooks"
import { t } from "@/i18n"

import { AgentRow } from "./AgentRow"
import { countAgents, hasAgent, toggleAgent } from "./audience"
import { noAgents } from "./noAgents"

export interface PickerProps {
  value: Audience
  onChange(audience: Audience): void
  /** Why an agent cannot be picked, in a word or two. */
  unavailable?(agent: Agent): string | undefined
}

export function AgentPicker({ value, onChange, unavailable }: PickerProps): ReactElement {
  const [typed, setTyped] = useState("")
  // "All" is sent as a filter, not as ids, so the search holds still for as long as it is picked.
  const q = value.matching ? (value.matching.q ?? "") : typed
  const agents = usePages(api.agents.list, { query: { q } }, { keepPrevious: true })
  const total = agents.total ?? 0
  const count = countAgents(value, total)
  const { groupIds } = value

  return (
    <>
      <ListControls>
        {value.matching ? (
          !!q && <Text tone="secondary">{t("agents.picker.matching", { q })}</Text>
        ) : (
          <SearchField label={t("agents.search")} initial={typed} onSearch={setTyped} />
        )}
        <Row>
          <Text role="status" preset="caption" tone="dim" fill>
            {t("agents.picker.selected", { count })}
          </Text>
          {count > 0 || value.matching ? (
            <Button
              preset="quiet"
              label={t("agents.picker.clear")}
              onPress={() => onChange({ groupIds })}
            />
          ) : (
            <Button
              preset="quiet"
              label={t("agents.picker.selectAll", { count: total })}
              disabled={total === 0 || agents.outdated}
              onPress={() => onChange({ groupIds, matching: q ? { q } : {} })}
            />
          )}
        </Row>
      </ListControls>
      <PagedList
        pages={agents}
        empty={noAgents(!!q)}
        renderItem={(agent) => {
          const reason = unavailable?.(agent)
          return (
            <AgentRow
              agent={agent}
              {...(reason && { value: reason, disabled: true })}
              selected={!reason && hasAgent(value, agent.id)}
              onPress={() => onChange(toggleAgent(value, agent.id))}
            />
          )
        }}
      />
    </>
  )
}
