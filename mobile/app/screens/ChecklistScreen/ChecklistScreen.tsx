import { api, type Requirement } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, ListRow, PagedList, Screen, useDialogs } from "@/components"
import { useChecklist, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

const rulesOf = ({ required, expires }: Requirement): string =>
  [t(required ? "checklist.required" : "checklist.optional"), expires && t("checklist.expires")]
    .filter(Boolean)
    .join(" · ")

export function ChecklistScreen({ navigation }: ScreenProps<"Checklist">): ReactElement {
  const dialogs = useDialogs()
  const checklist = useChecklist()
  const addStarter = useWrite(api.checklist.addStarter)
  const remove = useWrite(api.checklist.remove)
  const empty = checklist.total === 0

  async function confirmRemove({ id, label }: Requirement): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: t("checklist.removeTitle", { label }),
      message: t("checklist.removeMessage"),
      confirm: t("common.remove"),
      destructive: true,
    })
    if (confirmed) await remove.run({ params: { id } })
  }

  return (
    <Screen
      preset="fixed"
      title={t("checklist.title")}
      footer={
        <>
          {empty && (
            <Button
              preset="primary"
              label={t("checklist.starter")}
              needsConnection
              loading={addStarter.pending}
              onPress={() => addStarter.run()}
            />
          )}
          <Button
            preset={empty ? "quiet" : "primary"}
            icon="add"
            label={t("checklist.add")}
            onPress={() => navigation.navigate("Requirement")}
          />
        </>
      }
    >
      <PagedList
        pages={checklist}
        empty={{
          icon: "checkbox-outline",
          title: t("checklist.empty"),
          message: t("checklist.emptyHint"),
        }}
        renderItem={(entry) => (
          <ListRow
            title={entry.label}
            subtitle={rulesOf(entry)}
            onPress={() => navigation.navigate("Requirement", { id: entry.id })}
            action={{
              icon: "trash-outline",
              label: t("checklist.remove", { label: entry.label }),
              onPress: () => confirmRemove(entry),
            }}
          />
        )}
      />
    </Screen>
  )
}
