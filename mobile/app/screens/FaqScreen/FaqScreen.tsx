import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { addAction, ListRow, ListScreen, StatusLabel } from "@/components"
import { usePages } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

export function FaqScreen({ navigation }: ScreenProps<"Faq">): ReactElement {
  const entries = usePages(api.faq.list)
  return (
    <ListScreen
      title={t("faq.title")}
      mainAction={addAction(t("faq.create"), () => navigation.navigate("NewFaq"))}
      pages={entries}
      empty={{ icon: "help-circle-outline", ...t("faq.empty") }}
      renderItem={({ id, question, keywords, forAgents }) => (
        <ListRow
          title={question}
          subtitle={keywords.join(", ")}
          onPress={() => navigation.navigate("EditFaq", { id })}
        >
          {forAgents && <StatusLabel icon="eye-outline" label={t("faq.shown")} />}
        </ListRow>
      )}
    />
  )
}
