import { api, type ReportFilter } from "@field-agency/core"
import { type NavigationProp, useNavigation, useRoute } from "@react-navigation/native"
import type { ReactElement } from "react"

import { Button, ListControls } from "@/components"
import { useRead } from "@/hooks"
import { t } from "@/i18n"
import { joinParts } from "@/utils/format"

import { describeRange } from "./RangeFilter"

interface FilterNoteProps {
  /** The screen's other parameters that narrow it, by name, with the words for those that are set. */
  more?: Record<string, string | false | undefined>
}

/** Shows what Home narrowed a list to, with a button to clear it. */
export function FilterNote({ more = {} }: FilterNoteProps): ReactElement | null {
  const navigation = useNavigation<NavigationProp<Record<string, object>>>()
  const { from, to, groupId }: ReportFilter = useRoute().params ?? {}
  const group = useRead(api.groups.get, { params: { id: groupId! } }, { enabled: !!groupId }).data
  const filter = joinParts([
    ...Object.values(more),
    groupId && (group?.name ?? t("dashboard.oneGroup")),
    (from || to) && describeRange({ from, to }),
  ])
  if (!filter) return null
  const names = ["from", "to", "groupId", ...Object.keys(more)]
  return (
    <ListControls>
      <Button
        compact
        icon="close"
        label={filter}
        spokenLabel={t("dashboard.clearFilter", { filter })}
        onPress={() =>
          navigation.setParams(Object.fromEntries(names.map((name) => [name, undefined])))
        }
      />
    </ListControls>
  )
}
