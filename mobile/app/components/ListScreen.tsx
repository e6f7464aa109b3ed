import type { ReactElement } from "react"

import { PagedList, type PagedListProps } from "./PagedList"
import { Screen, type ScreenProps } from "./Screen"

interface ListScreenProps<Item> extends ScreenProps, PagedListProps<Item> {
  /** The list starts again from its top when this changes. */
  listKey?: string
}

/** A screen that one `PagedList` fills. Its children are pinned above the list. */
export function ListScreen<Item extends { id: string }>(
  props: ListScreenProps<Item>,
): ReactElement {
  const { pages, renderItem, empty, header, listKey, children, ...screen } = props
  return (
    <Screen preset="fixed" {...screen}>
      {children}
      <PagedList key={listKey} {...{ pages, renderItem, empty, header }} />
    </Screen>
  )
}
