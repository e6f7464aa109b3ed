import type { AgentTask } from "@field-agency/core"
import type { ComponentProps, ReactElement } from "react"

import { ListRow } from "@/components"
import { useAppNavigation } from "@/navigators"

import { DueLabel, progressOfShare } from "./TaskParts"

type Props = { share: AgentTask } & Pick<ComponentProps<typeof ListRow>, "action" | "children">

/** One agent's share, which opens its task. `children` are drawn above the due date. */
export function AgentTaskRow({ share, action, children }: Props): ReactElement {
  const navigation = useAppNavigation()
  return (
    <ListRow
      flush
      title={share.title}
      value={progressOfShare(share)}
      onPress={() => navigation.navigate("Task", { id: share.taskId })}
      action={action}
    >
      {children}
      <DueLabel {...share} />
    </ListRow>
  )
}
