import { FlashList } from "@shopify/flash-list"
import { type ReactElement, type ReactNode, useMemo, useState } from "react"

import { t } from "@/i18n"
import { spacing, type Tone } from "@/theme"
import { formatCount } from "@/utils/format"
import { toggled } from "@/utils/lists"

import { Button } from "../Button"
import { Chips } from "../Chips"
import { EmptyState } from "../EmptyState"
import { Column, Row } from "../Layout"
import { ListRow } from "../ListRow"
import { ListControls } from "../PagedList"
import { smoothScrolling } from "../smoothScrolling"
import { Caption, Subheading, Text } from "../Text"
import { type CauseLine, countRows, linesByCause, type Remark } from "./causes"
import { describePlace } from "./words"

/** One chip of a report: either the caller's own `items`, or `remarks` to group by cause. */
interface ReportView<Item> {
  name: string
  label: string
  /** What it says when it has no rows. Without this, it is then not offered. */
  empty?: string
  /** Drawn above its rows. */
  intro?: ReactNode
  items?: Item[]
  remarks?: Remark[]
  tone?: Tone
}

interface ReportListProps<Item> {
  views: ReportView<Item>[]
  /** The view to open with, unless it has no rows. */
  first: string
  renderItem(item: Item): ReactElement
  /** Scrolls away with the rows. */
  children: ReactNode
}

type Line<Item> = CauseLine | { kind: "item"; item: Item }

const sizeOf = ({ items, remarks }: ReportView<unknown>): number => (items ?? remarks)?.length ?? 0

function ViewChips(props: {
  views: ReportView<unknown>[]
  value: string | undefined
  onChange(name: string): void
}): ReactElement {
  const options = props.views.map(({ name, label, items, remarks = [] }) => ({
    value: name,
    label,
    count: items?.length ?? countRows(remarks),
  }))
  return (
    <Chips
      wrap
      label={t("sheet.views")}
      options={options}
      value={props.value ?? ""}
      onChange={props.onChange}
    />
  )
}

/** What an import will do, or has done, row by row. Only the rows in view are drawn. */
export function ReportList<Item>(props: ReportListProps<Item>): ReactElement {
  const { first, renderItem, children } = props
  const [picked, setPicked] = useState<string>()
  const [opened, setOpened] = useState<string[]>([])
  const views = props.views.filter((one) => one.empty || sizeOf(one) > 0)
  const filled = views.filter((one) => sizeOf(one) > 0)
  const view =
    views.find(({ name }) => name === picked) ??
    filled.find(({ name }) => name === first) ??
    filled[0] ??
    views[0]

  const { items, remarks } = view ?? {}
  const lines = useMemo(
    (): Line<Item>[] =>
      items?.map((item) => ({ kind: "item", item })) ?? linesByCause(remarks ?? [], opened),
    [items, remarks, opened],
  )

  function renderLine(line: Line<Item>): ReactElement {
    if (line.kind === "item") return renderItem(line.item)
    if (line.kind === "remark") {
      const { name, detail } = line.remark
      const place = describePlace(line.remark)
      return (
        <ListRow title={name || place} subtitle={name && place}>
          <Caption tone={view?.tone ?? "secondary"}>{detail}</Caption>
        </ListRow>
      )
    }
    const { title, count } = line
    if (line.kind === "cause")
      return (
        <Row accessible align="baseline" style={$cause}>
          <Subheading preset="strong" fill>
            {title}
          </Subheading>
          <Text tone="dim">{formatCount(count)}</Text>
        </Row>
      )
    const label = line.open ? t("common.showFewer") : t("common.showAll", { count })
    return (
      <Button
        preset="quiet"
        label={label}
        spokenLabel={`${label}: ${title}`}
        onPress={() => setOpened(toggled(opened, title))}
      />
    )
  }

  return (
    <Column fill>
      <FlashList<Line<Item>>
        {...smoothScrolling}
        data={lines}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => renderLine(item)}
        maintainVisibleContentPosition={$unanchored}
        ListHeaderComponent={
          <ListControls>
            {children}
            <ViewChips views={views} value={view?.name} onChange={setPicked} />
            {view?.intro}
          </ListControls>
        }
        ListEmptyComponent={<EmptyState icon="checkmark-done-outline" title={view?.empty ?? ""} />}
      />
    </Column>
  )
}

const $cause = { paddingHorizontal: spacing.md, paddingTop: spacing.md }
const $unanchored = { disabled: true }
