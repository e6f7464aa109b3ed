import type { GroupSummary } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { useAllGroups } from "@/hooks/useLookups"
import { t } from "@/i18n"

import { Button } from "../Button"
import { CheckList } from "../CheckList"
import { Dialog } from "../dialogs/Dialog"
import { Column } from "../Layout"
import { ListRow } from "../ListRow"
import { MenuCard } from "../MenuCard"
import { bindToForm, type EntryProps, Field } from "./Field"

const NAMED_AT_MOST = 3

/** "Everyone", a few groups by name, or how many there are. */
export function describeGroups(ids: readonly string[], groups: GroupSummary[] = []): string {
  if (ids.length === 0) return t("groups.everyone")
  const names = groups.filter(({ id }) => ids.includes(id)).map(({ name }) => name)
  return names.length === ids.length && ids.length <= NAMED_AT_MOST
    ? names.join(", ")
    : t("groups.count", { count: ids.length })
}

/** The groups that something applies to. None means everyone. An agency with no groups never sees it. */
export function GroupsEntry(props: EntryProps<string[]>): ReactElement {
  const { label, hint, error, value, onChange } = props
  const groups = useAllGroups() ?? []
  const [picking, setPicking] = useState(false)
  const close = (): void => setPicking(false)
  // A group that was deleted meanwhile has no row to untick, so any new choice drops it.
  const listed = value.filter((id) => groups.some((group) => group.id === id))

  if (groups.length + value.length === 0) return <></>
  return (
    <Field {...{ label, hint, error }}>
      <MenuCard
        icon="albums-outline"
        label={describeGroups(value, groups)}
        detail={t("groups.choose")}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Dialog title={label} onClose={close}>
          <Column gap="none">
            <ListRow
              flush
              title={t("groups.everyone")}
              selected={value.length === 0}
              onPress={() => onChange([])}
            />
            <CheckList
              rows={groups.map(({ id, name }) => ({ id, title: name }))}
              ticked={listed}
              onChange={onChange}
            />
          </Column>
          <Button preset="primary" label={t("common.done")} onPress={close} />
        </Dialog>
      )}
    </Field>
  )
}

export const GroupsField = bindToForm(GroupsEntry)
