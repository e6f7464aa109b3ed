import { api } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { Caption, Field, ListRow, Screen, Section, SwitchEntry } from "@/components"
import { useAllGroups, useDownload, useMe } from "@/hooks"
import { t } from "@/i18n"
import { GroupChips } from "@/screens/GroupsScreen/GroupChips"

const SHEETS = [
  { name: "agents", icon: "people-outline" },
  { name: "checklist", icon: "checkbox-outline" },
  { name: "programs", icon: "school-outline" },
] as const

export function AuditScreen(): ReactElement {
  const { today } = useMe()
  const groups = useAllGroups() ?? []
  const workbook = useDownload(api.audit.workbook)
  const [groupId, setGroupId] = useState<string>()
  const [includePrivate, setIncludePrivate] = useState(false)

  return (
    <Screen
      snug
      title={t("audit.title")}
      mainAction={{
        icon: "download-outline",
        label: t("audit.download"),
        loading: workbook.pending,
        needsConnection: true,
        onPress: () => workbook.save(`audit-${today}.xlsx`, { body: { groupId, includePrivate } }),
      }}
    >
      <Section title={t("audit.contents")} gap="none">
        {SHEETS.map(({ name, icon }) => (
          <ListRow key={name} flush icon={icon} title={t(`audit.sheets.${name}.title`)}>
            <Caption>{t(`audit.sheets.${name}.detail`)}</Caption>
          </ListRow>
        ))}
      </Section>
      {groups.length > 0 && (
        <Field label={t("audit.who")}>
          <GroupChips
            label={t("audit.who")}
            all={t("audit.everyone")}
            value={groupId}
            onChange={setGroupId}
          />
        </Field>
      )}
      <SwitchEntry
        label={t("audit.includePrivate")}
        hint={t("audit.includePrivateHint")}
        value={includePrivate}
        onChange={setIncludePrivate}
      />
      <Caption>{t("audit.recorded")}</Caption>
    </Screen>
  )
}
