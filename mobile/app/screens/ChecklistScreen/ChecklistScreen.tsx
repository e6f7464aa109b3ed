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
  // An imported roster may have filled the list with details, and still no document is asked for.
  const lacksFiles = checklist.data?.every(({ type }) => type !== "file")

  return (
    <ListScreen
      title={t("checklist.title")}
      footer={
        <>
          {lacksFiles && (
            <Button preset="primary" label={t("checklist.starter")} {...addStarter.button()} />
          )}
          <Button
            preset={lacksFiles ? "quiet" : "primary"}
            icon="add"
            label={t("checklist.add")}
            onPress={() => navigation.navigate("Requirement")}
          />
        </>
      }
      pages={checklist}
      empty={{ icon: "checkbox-outline", ...t("checklist.empty") }}
      renderItem={(entry) => <RequirementRow entry={entry} />}
    />
  )
}
