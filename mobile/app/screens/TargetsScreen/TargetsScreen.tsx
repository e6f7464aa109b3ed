import { api, LIMITS, TargetStage } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import {
  addAction,
  Chips,
  ListControls,
  ListScreen,
  optionsOf,
  SearchField,
  Segments,
} from "@/components"
import { useDownload, useMe, usePages } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { FilterNote } from "@/screens/HomeScreen/FilterNote"

import { UnsentRows } from "../OutboxScreen/EditRow"
import { TargetRow } from "./TargetRow"

export function TargetsScreen({ navigation, route }: ScreenProps<"Targets">): ReactElement {
  const { stage = "active", ...narrowing } = route.params ?? {}
  const { product, unit, status, agentId } = narrowing
  const { today } = useMe()
  const [q, setQ] = useState("")
  const filter = { ...narrowing, ...(q && { q }) }
  const query = { ...filter, stage }
  const targets = usePages(api.targetAssignments.list, { query }, { keepPrevious: !!q })
  const latest = usePages(api.targets.list, { query: { limit: LIMITS.largestPage } }).data ?? []
  const products = [
    ...new Map(latest.map((one) => [one.product.toLowerCase(), one.product])).values(),
  ].sort((one, other) => one.localeCompare(other))
  const chosen = products.find((one) => one.toLowerCase() === product?.toLowerCase())
  const hasChips = products.length > 1
  const csv = useDownload(api.targetAssignments.export)

  return (
    <ListScreen
      title={t("targets.title")}
      actions={[
        !!targets.total && {
          icon: "download-outline",
          label: t("targets.export"),
          needsConnection: true,
          onPress: () => csv.save(`targets-${today}.csv`, { query }),
        },
      ]}
      mainAction={addAction(t("targets.create"), () => navigation.navigate("NewTarget"))}
      listKey={stage}
      pages={targets}
      header={<UnsentRows area="targets" />}
      empty={
        Object.values(filter).some(Boolean)
          ? { icon: "search-outline", ...t("targets.noMatch") }
          : { icon: "flag-outline", ...t(`targets.empty.${stage}`) }
      }
      renderItem={(target) => (
        <TargetRow target={target} among={stage === "review" ? filter : undefined} />
      )}
    >
      <FilterNote
        more={{
          status: status && t("targets.statusText.approved"),
          agentId: agentId && (targets.data?.[0]?.agentName ?? t("targets.oneAgent")),
          product: !(hasChips && chosen) && product,
          unit,
        }}
      />
      <ListControls>
        <Segments
          label={t("targets.title")}
          options={optionsOf(TargetStage.options, (one) => t(`targets.stage.${one}`))}
          value={stage}
          onChange={(next) => navigation.setParams({ stage: next, status: undefined })}
        />
        <SearchField label={t("targets.search")} onSearch={setQ} />
        {hasChips && (
          <Chips
            label={t("targets.byProduct")}
            options={optionsOf([undefined, ...products], (one) => one ?? t("targets.allProducts"))}
            value={chosen ?? product}
            onChange={(next) => navigation.setParams({ product: next, unit: undefined })}
          />
        )}
      </ListControls>
    </ListScreen>
  )
}
