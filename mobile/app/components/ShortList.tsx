import { Fragment, type ReactElement } from "react"

import type { Pages } from "@/hooks"

import { Loaded } from "./Loaded"
import { LoadMore } from "./LoadMore"
import { Section } from "./Section"
import { Text } from "./Text"

/** The page size that suits a `ShortList`. */
export const FEW = 5

interface ShortListProps<Item> {
  title: string
  pages: Pages<Item>
  renderItem(item: Item): ReactElement
  none: string
  more: string
}

/** A section of a scrolling screen that shows a few rows, and more on request. */
export function ShortList<Item extends { id: string }>(props: ShortListProps<Item>): ReactElement {
  const { title, pages, renderItem, none, more } = props
  return (
    <Section title={title} gap="none">
      {pages.total === 0 && <Text tone="dim">{none}</Text>}
      <Loaded read={pages}>
        {(items) => items.map((item) => <Fragment key={item.id}>{renderItem(item)}</Fragment>)}
      </Loaded>
      <LoadMore pages={pages} label={more} />
    </Section>
  )
}
