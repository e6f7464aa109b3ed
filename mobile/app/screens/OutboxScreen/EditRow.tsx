import type { ReactElement } from "react"

import { ListRow, type ListRowProps } from "@/components"
import { EditLabel, isRefused } from "@/components/Unsent"
import { useUnsent } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { bodyOf, type Edit } from "@/services/outbox/edits"
import type { QueuedArea } from "@/services/outbox/queuedAreas"

export const describeEdit = ({ action, area }: Edit): string =>
  t(`outbox.action.${action}`, { thing: t(`outbox.thing.${area}`) })

export function EditRow({ edit, ...row }: { edit: Edit } & Partial<ListRowProps>): ReactElement {
  const what = describeEdit(edit)
  return <ListRow title={edit.title ?? what} subtitle={edit.title && what} {...row} />
}

/** Lists unsent edits above a list whose rows, one for each agent, only the server can make. */
export function UnsentRows(props: { area: QueuedArea; programId?: string }): ReactElement[] {
  const navigation = useAppNavigation()
  return useUnsent()
    .filter((edit) => edit.area === props.area && bodyOf(edit).programId === props.programId)
    .map((edit) => (
      <EditRow key={edit.key} edit={edit} onPress={() => navigation.navigate("Outbox")}>
        <EditLabel refused={isRefused(edit)} />
      </EditRow>
    ))
}
