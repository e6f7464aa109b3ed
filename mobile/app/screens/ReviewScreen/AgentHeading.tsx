import type { Agent } from "@field-agency/core"
import type { ReactElement } from "react"

import { Caption, ListRow } from "@/components"
import { useAppNavigation } from "@/navigators"
import { joinParts } from "@/utils/format"

import { describeWait } from "./describeWait"

/** What the documents are checked against. It stays in view while they scroll. */
export function AgentHeading({ agent }: { agent: Agent }): ReactElement {
  const { id, name, code, email, phone } = agent
  const navigation = useAppNavigation()
  return (
    <ListRow
      title={name}
      prominent
      subtitle={email}
      chevron
      onPress={() => navigation.navigate("Agent", { id })}
    >
      <Caption>{joinParts([code, phone, describeWait(agent)])}</Caption>
    </ListRow>
  )
}
