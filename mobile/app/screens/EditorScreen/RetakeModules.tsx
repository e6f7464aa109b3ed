import type { Module } from "@field-agency/core"
import type { ReactElement } from "react"

import { CheckList, Column, ListRow } from "@/components"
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
      <CheckList
        rows={modules}
        ticked={value}
        onChange={(ticked) => onChange(ids.filter((id) => ticked.includes(id)))}
      />
    </Column>
  )
}
