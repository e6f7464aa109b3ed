import type { RoundPerson } from "@field-agency/core"
import type { ReactElement } from "react"

import { Caption, ListRow, moreAction } from "@/components"
import { t } from "@/i18n"
import { formatAge, joinParts } from "@/utils/format"

interface RoundRowProps {
  person: RoundPerson
  disabled: boolean
  onPress(): void
  onMenu(): void
}

export function RoundRow({ person, disabled, onPress, onMenu }: RoundRowProps): ReactElement {
  const { name, phone, kinds, told } = person
  const topics = kinds.map((kind) => t(`rounds.kinds.${kind}`))
  return (
    <ListRow
      icon={told ? "checkmark-circle" : "ellipse-outline"}
      title={name}
      roomFor={2}
      subtitle={told ? t(`rounds.via.${told.via}`) : phone}
      action={moreAction(t("rounds.menu", { name }), onMenu)}
      {...{ disabled, onPress }}
    >
      <Caption>{joinParts(told ? [told.by, formatAge(told.at)] : topics)}</Caption>
    </ListRow>
  )
}
