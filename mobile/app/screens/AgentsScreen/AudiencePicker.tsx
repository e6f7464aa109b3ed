import { api } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { Caption, ListControls, ListRow, PagedList, Segments } from "@/components"
import { useOnline, usePages } from "@/hooks"
import { t } from "@/i18n"
import { toggled } from "@/utils/lists"

import { AgentPicker, type PickerProps } from "./AgentPicker"

const counted = (label: string, count = 0): string =>
  count > 0 ? t("agents.picker.withCount", { label, count }) : label

/** Picks agents and groups as core's `Audience`. It fills a `fixed` screen. */
export function AudiencePicker(props: PickerProps): ReactElement {
  const { value, onChange } = props
  const [view, setView] = useState<"agents" | "groups">("agents")
  const groups = usePages(api.groups.list)
  const blockedOffline = !useOnline() && props.groupsNeedConnection

  return (
    <>
      <ListControls>
        <Segments<typeof view>
          label={t("agents.picker.views")}
          options={[
            { value: "agents", label: counted(t("agents.title"), value.agentIds?.length) },
            { value: "groups", label: counted(t("groups.title"), value.groupIds?.length) },
          ]}
          value={view}
          onChange={setView}
        />
        {blockedOffline && <Caption tone="secondary">{t("agents.picker.oneByOne")}</Caption>}
      </ListControls>
      {view === "agents" ? (
        <AgentPicker {...props} oneByOne={blockedOffline} />
      ) : (
        <PagedList
          pages={groups}
          empty={{ icon: "albums-outline", ...t("groups.empty") }}
          renderItem={({ id, name, agentCount }) => (
            <ListRow
              title={name}
              subtitle={t("agents.count", { count: agentCount })}
              disabled={blockedOffline && !value.groupIds?.includes(id)}
              selected={!!value.groupIds?.includes(id)}
              onPress={() => onChange({ ...value, groupIds: toggled(value.groupIds, id) })}
            />
          )}
        />
      )}
    </>
  )
}
