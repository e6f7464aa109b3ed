import { api, LIMITS } from "@field-agency/core"
import type { ReactElement } from "react"

import { Chips } from "@/components"
import { usePages } from "@/hooks"
import { t } from "@/i18n"

interface GroupChipsProps {
  value: string | undefined
  onChange(groupId: string | undefined): void
}

/** Narrows a list to one group. An agency without groups sees nothing. */
export function GroupChips(props: GroupChipsProps): ReactElement | null {
  const groups = usePages(api.groups.list, { query: { limit: LIMITS.largestPage } }).data
  if (!groups?.length) return null
  const options = [
    { value: undefined, label: t("progress.allGroups") },
    ...groups.map(({ id, name }) => ({ value: id, label: name })),
  ]
  return <Chips label={t("progress.groupFilter")} options={options} {...props} />
}
