import { api, TargetStage } from "@field-agency/core"
import type { ReactElement } from "react"

import { addAction, ListControls, ListScreen, optionsOf, Segments } from "@/components"
import { usePages } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { FilterNote } from "@/screens/HomeScreen/FilterNote"

import { UnsentRows } from "../OutboxScreen/EditRow"
import { TargetRow } from "./TargetRow"

export function TargetsScreen({ navigation, route }: ScreenProps<"Targets">): ReactElement {
  const { stage = "active", ...filter } = route.params ?? {}
  const targets = usePages(api.targetAssignments.list, { query: { ...filter, stage } })
  return (
    <ListScreen
      title={t("targets.title")}
      mainAction={addAction(t("targets.create"), () => navigation.navigate("NewTarget"))}
      listKey={stage}
      pages={targets}
      header={<UnsentRows area="targets" />}
      empty={{ icon: "flag-outline", ...t(`targets.empty.${stage}`) }}
      renderItem={(target) => (
        <TargetRow target={target} among={stage === "review" ? filter : undefined} />
      )}
    >
      <FilterNote />
      <ListControls>
        <Segments
          label={t("targets.title")}
          options={optionsOf(TargetStage.options, (one) => t(`targets.stage.${one}`))}
          value={stage}
          onChange={(next) => navigation.setParams({ stage: next })}
        />
      </ListControls>
    </ListScreen>
  )
}
