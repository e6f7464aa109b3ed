import type { ReactElement } from "react"

import { Button, type ButtonProps } from "./Button"
import { PagedList, type PagedListProps } from "./PagedList"
import { Screen, type ScreenProps } from "./Screen"

interface ListScreenProps<Item> extends ScreenProps, PagedListProps<Item> {
  /** The primary button, shown unless there is a `footer`. */
  mainAction?: ButtonProps | false
  /** The list starts again from its top when this changes. */
  listKey?: string
}

/** A screen that one `PagedList` fills. Its children are pinned above the list. */
export function ListScreen<Item extends { id: string }>(
  props: ListScreenProps<Item>,
): ReactElement {
  const { pages, renderItem, empty, header, listKey, mainAction, children, ...screen } = props
  const footer = screen.footer || (mainAction && <Button preset="primary" {...mainAction} />)
  return (
    <Screen preset="fixed" {...screen} footer={footer}>
      {children}
      <PagedList key={listKey} {...{ pages, renderItem, empty, header }} />
    </Screen>
  )
}
