import type { Agent } from "@field-agency/core"
import type { ReactElement } from "react"

import { Icon, ListRow, Text } from "@/components"
import { useAppNavigation } from "@/navigators"

import { describeWait } from "./describeWait"

/** What the documents are checked against. It stays in view while they scroll. */
export function AgentHeading({ agent }: { agent: Agent }): ReactElement {
  const { id, name, email, phone } = agent
  const navigation = useAppNavigation()
  return (
    <ListRow
      title={name}
      prominent
      subtitle={email}
      value={<Icon name="chevron-forward" size={16} tone="dim" />}
      onPress={() => navigation.navigate("Agent", { id })}
    >
      <Text preset="caption" tone="dim">
        {[phone, describeWait(agent)].filter(Boolean).join(" · ")}
      </Text>
    </ListRow>
  )
}
