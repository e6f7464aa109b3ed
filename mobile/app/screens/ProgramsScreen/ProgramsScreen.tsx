import { api, ProgramType } from "@field-agency/core"
import type { ReactElement } from "react"

import { addAction, ListControls, ListScreen, optionsOf, Segments } from "@/components"
import { usePages } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { FilterNote } from "@/screens/HomeScreen/FilterNote"

import { ProgramRow } from "./ProgramRow"
import { UnsavedDrafts } from "./UnsavedDrafts"

export const TYPE_OPTIONS = optionsOf(ProgramType.options, (one) => t(`programs.type.${one}`))

export function ProgramsScreen({ navigation, route }: ScreenProps<"Programs">): ReactElement {
  const { type = "training", ...filter } = route.params ?? {}
  const programs = usePages(api.programs.list, { query: { ...filter, type, archived: false } })

  return (
    <ListScreen
      title={t("programs.title")}
      actions={[
        {
          icon: "archive-outline",
          label: t("programs.archived"),
          onPress: () => navigation.navigate("ArchivedPrograms"),
        },
      ]}
      mainAction={addAction(t("programs.start.title"), () =>
        navigation.navigate("StartProgram", { type }),
      )}
      pages={programs}
      header={<UnsavedDrafts />}
      empty={{ icon: "school-outline", ...t(`programs.empty.${type}`) }}
      renderItem={(program) => (
        <ProgramRow
          program={program}
          onPress={() =>
            navigation.navigate(program.status === "draft" ? "ProgramEditor" : "ProgramProgress", {
              programId: program.id,
            })
          }
        />
      )}
    >
      <FilterNote />
      <ListControls>
        <Segments
          label={t("programs.typeLabel")}
          options={TYPE_OPTIONS}
          value={type}
          onChange={(next) => navigation.setParams({ type: next })}
        />
      </ListControls>
    </ListScreen>
  )
}
