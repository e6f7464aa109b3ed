import { type AgentFilter, AgentStatus, api } from "@field-agency/core"
import type { ReactElement } from "react"

import { Chips } from "@/components"
import { useRead } from "@/hooks"
import { t } from "@/i18n"

interface StatusFilterProps {
  filter: AgentFilter
  onChange(choice: { status: AgentStatus | undefined; expiring: true | undefined }): void
}

/** Each status, and those with a document running out, with how many match the search. */
export function StatusFilter({ filter, onChange }: StatusFilterProps): ReactElement {
  const { q, groupId } = filter
  const counts = useRead(api.agents.counts, { query: { q, groupId } }, { keepPrevious: true }).data
  const expiring = useRead(
    api.agents.counts,
    { query: { q, groupId, expiring: true } },
    { keepPrevious: true },
  ).data
  return (
    <Chips<AgentStatus | "expiring" | undefined>
      label={t("agents.statusFilter")}
      options={[
        { value: undefined, label: t("common.all"), count: counts?.total },
        ...AgentStatus.options.map((value) => ({
          value,
          label: t(`agents.status.${value}`),
          count: counts?.byStatus[value],
        })),
        { value: "expiring", label: t("agents.expiring"), count: expiring?.total },
      ]}
      value={filter.expiring ? "expiring" : filter.status}
      onChange={(value) =>
        onChange(
          value === "expiring"
            ? { status: undefined, expiring: true }
            : { status: value, expiring: undefined },
        )
      }
    />
  )
}
