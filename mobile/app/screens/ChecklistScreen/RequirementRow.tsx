import { api, type GroupSummary, type Requirement } from "@field-agency/core"
import type { ReactElement } from "react"

import { deleteAction, describeGroups, ListRow } from "@/components"
import { useAllGroups, useConfirmedWrite } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { joinParts } from "@/utils/format"

const rulesOf = (entry: Requirement, groups: GroupSummary[] | undefined): string =>
  joinParts([
    entry.type !== "file" && t(`checklist.types.${entry.type}`),
    t(entry.required ? "checklist.required" : "checklist.optional"),
    entry.expires && t("checklist.expires"),
    entry.private && t("checklist.private"),
    entry.groupIds.length > 0 && describeGroups(entry.groupIds, groups),
  ])

export function RequirementRow({ entry }: { entry: Requirement }): ReactElement {
  const { id, label } = entry
  const navigation = useAppNavigation()
  const groups = useAllGroups()
  const remove = useConfirmedWrite(api.checklist.remove, {
    title: t("checklist.removeTitle", { label }),
    message: t("checklist.removeMessage"),
    confirm: t("common.remove"),
    saved: t("checklist.removed"),
  })
  return (
    <ListRow
      title={label}
      subtitle={rulesOf(entry, groups)}
      onPress={() => navigation.navigate("Requirement", { id })}
      action={deleteAction(t("checklist.remove", { label }), () =>
        remove.run({ params: { id }, seen: entry }),
      )}
    />
  )
}
