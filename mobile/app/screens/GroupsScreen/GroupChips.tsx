import type { ReactElement } from "react"

import { Chips } from "@/components/basics"
import { useAllGroups } from "@/hooks"
import { t } from "@/i18n"

interface GroupChipsProps {
  value: string | undefined
  label?: string
  /** The words on the chip for no group. */
  all?: string
  onChange(groupId: string | undefined): void
}

/** Narrows a list to one group. An agency without groups sees nothing. */
export function GroupChips({
  all = t("progress.allGroups"),
  ...chips
}: GroupChipsProps): ReactElement | null {
  const groups = useAllGroups()
  if (!groups?.length) return null
  const options = [
    { value: undefined, label: all },
    ...groups.map(({ id, name }) => ({ value: id, label: name })),
  ]
  return <Chips label={t("progress.groupFilter")} options={options} {...chips} />
}
