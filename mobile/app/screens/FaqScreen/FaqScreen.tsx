import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, ListRow, PagedList, Screen } from "@/components"
import { usePages } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

export function FaqScreen({ navigation }: ScreenProps<"Faq">): ReactElement {
  const entries = usePages(api.faq.list)
  return (
    <Screen
      preset="fixed"
      title={t("faq.title")}
      footer={
        <Button
          preset="primary"
          icon="add"
          label={t("faq.create")}
          onPress={() => navigation.navigate("NewFaq")}
        />
      }
    >
      <PagedList
        pages={entries}
        empty={{ icon: "help-circle-outline", ...t("faq.empty", { returnObjects: true }) }}
        renderItem={({ id, question, keywords }) => (
          <ListRow
            title={question}
            subtitle={keywords.join(", ")}
            onPress={() => navigation.navigate("EditFaq", { id })}
          />
        )}
      />
    </Screen>
  )
}
