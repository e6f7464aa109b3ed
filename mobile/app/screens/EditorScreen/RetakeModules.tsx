import type { Module } from "@field-agency/core"
import type { ReactElement } from "react"

import { Column, ListRow } from "@/components"
import { t } from "@/i18n"

interface RetakeModulesProps {
  modules: Pick<Module, "id" | "title">[]
  value: string[]
  onChange(moduleIds: string[]): void
}

/** Picks the modules that everyone takes again. */
export function RetakeModules({ modules, value, onChange }: RetakeModulesProps): ReactElement {
  const ids = modules.map(({ id }) => id)
  const all = value.length === ids.length
  const toggle = (id: string): void =>
    onChange(ids.filter((one) => (one === id) !== value.includes(one)))
  return (
    <Column gap="none" role="group" aria-label={t("editor.retake.modules")}>
      {modules.length > 1 && (
        <ListRow
          flush
          title={t("editor.retake.all")}
          selected={all}
          onPress={() => onChange(all ? [] : ids)}
        />
      )}
      {modules.map(({ id, title }) => (
        <ListRow
          key={id}
          flush
          title={title}
          selected={value.includes(id)}
          onPress={() => toggle(id)}
        />
      ))}
    </Column>
  )
}
