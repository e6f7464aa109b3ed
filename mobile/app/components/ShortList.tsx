import { Fragment, type ReactElement } from "react"

import type { Pages } from "@/hooks"

import { Button } from "./Button"
import { Loaded } from "./Loaded"
import { Section } from "./Section"
import { Text } from "./Text"

/** The page size that suits a `ShortList`. */
export const FEW = 5

interface PagedRowsProps<Item> {
  pages: Pages<Item>
  renderItem(item: Item): ReactElement
  empty?: ReactElement
  /** The label of the button that loads the next page. */
  more: string
}

/** A few rows, and more on request, where a `PagedList` has no room to scroll. */
export function PagedRows<Item extends { id: string }>(props: PagedRowsProps<Item>): ReactElement {
  const { pages, renderItem, empty, more } = props
  return (
    <>
      {pages.data?.length === 0 && empty}
      <Loaded read={pages}>
        {(items) => items.map((item) => <Fragment key={item.id}>{renderItem(item)}</Fragment>)}
      </Loaded>
      {pages.hasMore && (
        <Button preset="quiet" label={more} loading={pages.loadingMore} onPress={pages.loadMore} />
      )}
    </>
  )
}

type ShortListProps<Item> = PagedRowsProps<Item> & { title: string; none: string }

/** `PagedRows` as a section of a scrolling screen. */
export function ShortList<Item extends { id: string }>(props: ShortListProps<Item>): ReactElement {
  return (
    <Section title={props.title} gap="none">
      <PagedRows {...props} empty={<Text tone="dim">{props.none}</Text>} />
    </Section>
  )
}
