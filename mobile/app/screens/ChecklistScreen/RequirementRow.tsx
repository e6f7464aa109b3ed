import { api, type Requirement } from "@field-agency/core"
import type { ReactElement } from "react"

import { deleteAction, ListRow } from "@/components"
import { useConfirmedWrite } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { joinParts } from "@/utils/format"

const rulesOf = ({ required, expires }: Requirement): string =>
  joinParts([
    t(required ? "checklist.required" : "checklist.optional"),
    expires && t("checklist.expires"),
  ])

export function RequirementRow({ entry }: { entry: Requirement }): ReactElement {
  const { id, label } = entry
  const navigation = useAppNavigation()
  const remove = useConfirmedWrite(api.checklist.remove, {
    title: t("checklist.removeTitle", { label }),
    message: t("checklist.removeMessage"),
    confirm: t("common.remove"),
    saved: t("checklist.removed"),
  })
  return (
    <ListRow
      title={label}
      subtitle={rulesOf(entry)}
      onPress={() => navigation.navigate("Requirement", { id })}
      action={deleteAction(t("checklist.remove", { label }), () =>
        remove.run({ params: { id }, seen: entry }),
      )}
    />
  )
}
