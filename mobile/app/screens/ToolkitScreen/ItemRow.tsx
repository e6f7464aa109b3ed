import type { ToolkitItem, ToolkitItemDetail, ToolkitKind } from "@field-agency/core"
import type { ReactElement } from "react"

import { ListRow, type ListRowProps } from "@/components"
import { t } from "@/i18n"
import type { IconName } from "@/theme"
import { formatSize, joinParts } from "@/utils/format"

export const ITEM_ICONS: Record<ToolkitKind, IconName> = {
  pdf: "document-text-outline",
  video: "play-circle-outline",
  document: "document-outline",
  link: "link-outline",
}

/** "PDF · 2 MB · 14 views" */
export const describeItem = ({ kind, sizeBytes, viewCount }: ToolkitItem): string =>
  joinParts([
    t(`toolkit.kind.${kind}`),
    sizeBytes && formatSize(sizeBytes),
    t("toolkit.views", { count: viewCount }),
  ])

type ItemRowProps = { item: ToolkitItem } & Pick<
  ListRowProps,
  "onPress" | "action" | "flush" | "children"
>

export function ItemRow({ item, ...row }: ItemRowProps): ReactElement {
  return (
    <ListRow
      icon={ITEM_ICONS[item.kind]}
      title={item.title}
      subtitle={describeItem(item)}
      {...row}
    />
  )
}

/** The programs and FAQ entries that point to an item, by name. */
export const usesOf = ({ usedIn, usedInFaq }: ToolkitItemDetail): string[] => [
  ...usedIn.map(({ title }) => title),
  ...usedInFaq.map(({ question }) => t("toolkit.faqEntry", { question })),
]
