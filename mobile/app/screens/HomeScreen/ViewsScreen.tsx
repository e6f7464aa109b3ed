import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { ListRow, ListScreen } from "@/components"
import { usePages } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { ITEM_ICONS } from "@/screens/ToolkitScreen/ItemRow"

import { FilterNote } from "./FilterNote"

/** The toolkit items behind Home's count of views. */
export function ViewsScreen({ navigation, route }: ScreenProps<"ToolkitViews">): ReactElement {
  const items = usePages(api.dashboard.views, { query: { ...route.params } })
  const words = t("dashboard.views")
  return (
    <ListScreen
      title={words.title}
      pages={items}
      empty={{ icon: "eye-outline", title: words.noneTitle, message: words.none }}
      renderItem={({ id, title, kind, views }) => (
        <ListRow
          icon={ITEM_ICONS[kind]}
          title={title}
          value={t("dashboard.views.total", { count: views })}
          onPress={() => navigation.navigate("ToolkitItem", { itemId: id })}
        />
      )}
    >
      <FilterNote />
    </ListScreen>
  )
}
