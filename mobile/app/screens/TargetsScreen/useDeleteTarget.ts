import { api } from "@field-agency/core"

import type { MenuAction } from "@/components"
import { useConfirmedWrite, useRead } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

/** The menu's Delete, offered once the target itself has been read: a result lacks its version. */
export function useDeleteTarget(id = ""): MenuAction | undefined {
  const navigation = useAppNavigation()
  const params = { id }
  const seen = useRead(api.targets.get, { params }, { enabled: !!id }).data
  const remove = useConfirmedWrite(
    api.targets.remove,
    t("targets.remove", { returnObjects: true }),
    { saved: t("targets.removed"), onDone: () => navigation.goBack() },
  )
  return (
    seen && {
      icon: "trash-outline",
      label: remove.label,
      destructive: true,
      onPress: () => remove.run({ params, seen }),
    }
  )
}
