import { api, type ReportFilter } from "@field-agency/core"
import { type NavigationProp, useNavigation, useRoute } from "@react-navigation/native"
import type { ReactElement } from "react"

import { Button, ListControls } from "@/components"
import { useRead } from "@/hooks"
import { t } from "@/i18n"
import { joinParts } from "@/utils/format"

import { describeRange } from "./RangeFilter"

/** Shows the dates and the group that Home passed to a list, with a button to clear them. */
export function FilterNote(): ReactElement | null {
  const navigation = useNavigation<NavigationProp<Record<string, ReportFilter>>>()
  const { from, to, groupId }: ReportFilter = useRoute().params ?? {}
  const group = useRead(api.groups.get, { params: { id: groupId! } }, { enabled: !!groupId }).data
  const filter = joinParts([
    groupId && (group?.name ?? t("dashboard.oneGroup")),
    (from || to) && describeRange({ from, to }),
  ])
  if (!filter) return null
  return (
    <ListControls>
      <Button
        compact
        icon="close"
        label={filter}
        spokenLabel={t("dashboard.clearFilter", { filter })}
        onPress={() => navigation.setParams({ from: undefined, to: undefined, groupId: undefined })}
      />
    </ListControls>
  )
}
