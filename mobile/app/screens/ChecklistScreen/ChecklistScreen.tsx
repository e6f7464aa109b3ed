import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, ListScreen } from "@/components"
import { useChecklist, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

import { RequirementRow } from "./RequirementRow"

export function ChecklistScreen({ navigation }: ScreenProps<"Checklist">): ReactElement {
  const checklist = useChecklist()
  const addStarter = useWrite(api.checklist.addStarter)
  const empty = checklist.total === 0

  return (
    <ListScreen
      title={t("checklist.title")}
      footer={
        <>
          {empty && (
            <Button preset="primary" label={t("checklist.starter")} {...addStarter.button()} />
          )}
          <Button
            preset={empty ? "quiet" : "primary"}
            icon="add"
            label={t("checklist.add")}
            onPress={() => navigation.navigate("Requirement")}
          />
        </>
      }
      pages={checklist}
      empty={{
        icon: "checkbox-outline",
        title: t("checklist.empty"),
        message: t("checklist.emptyHint"),
      }}
      renderItem={(entry) => <RequirementRow entry={entry} />}
    />
  )
}
