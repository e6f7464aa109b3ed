import type { ReactElement } from "react"
import { api, type Requirement } from "@field-agency/core"

import { ListRow } from "@/components"
import { useConfirmedWrite } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

const rulesOf = ({ required, expires }: Requirement): string =>
  [t(required ? "checklist.required" : "checklist.optional"), expires && t("checklist.expires")]
    .filter(Boolean)
    .join(" · ")

export function RequirementRow({ entry }: { entry: Requirement }): ReactElement {
  const { id, label } = entry
  const navigation = useAppNavigation()
  const remove = useConfirmedWrite(
    api.checklist.remove,
    {
      title: t("checklist.removeTitle", { label }),
      message: t("checklist.removeMessage"),
      confirm: t("common.remove"),
    },
    { saved: t("checklist.removed") },
  )
  return (
    <ListRow
      title={label}
      subtitle={rulesOf(entry)}
      onPress={() => navigation.navigate("Requirement", { id })}
      action={{
        icon: "trash-outline",
        label: t("checklist.remove", { label }),
        onPress: () => remove.run({ params: { id }, seen: entry }),
      }}
    />
  )
}
