import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { ListRow, ListScreen } from "@/components"
import { usePages } from "@/hooks"
import { t } from "@/i18n"

import { describeProgram } from "./ProgramRow"

interface ProgramPickerProps {
  title: string
  status?: "published" | "archived"
  onPick(programId: string): void
}

/** A screen that lists programs of both types, to pick one. */
export function ProgramPicker({ title, status, onPick }: ProgramPickerProps): ReactElement {
  const programs = usePages(api.programs.list, { query: { status } })
  const empty = t(`programs.empty.${status ?? "any"}`)
  return (
    <ListScreen
      title={title}
      pages={programs}
      empty={{ icon: status === "archived" ? "archive-outline" : "school-outline", ...empty }}
      renderItem={(program) => (
        <ListRow
          title={program.title}
          subtitle={describeProgram(program)}
          onPress={() => onPick(program.id)}
        />
      )}
    />
  )
}
