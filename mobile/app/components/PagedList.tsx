import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list"
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from "react"
import { Platform, View } from "react-native"

import type { Pages } from "@/hooks/usePages"
import { $fill, spacing } from "@/theme"

import { EmptyState, type EmptyStateProps } from "./EmptyState"
import { Column } from "./Layout"
import { LoadingState, Spinner, StaleNotice } from "./Loaded"
import { PullToRefresh } from "./refresh/PullToRefresh"
import { smoothScrolling } from "./smoothScrolling"
import { RowIdContext } from "./Unsent"

export interface PagedListProps<Item> {
  pages: Pages<Item>
  /** While it stays the same function, a further page leaves the rows on screen alone. */
  renderItem(item: Item, index: number): ReactElement
  empty: EmptyStateProps
  /** Scrolls away with the rows. */
  header?: ReactNode
}

const idOf = ({ id }: { id: string }): string => id

/** A long list with its loading, empty and failed states. It belongs in a `fixed` screen. */
export function PagedList<Item extends { id: string }>({
  pages,
  renderItem,
  empty,
  header,
}: PagedListProps<Item>): ReactElement {
  const stale = pages.data && pages.failure && pages.failure.kind !== "offline"
  const renderRow = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => <RowIdContext value={item.id}>{renderItem(item, index)}</RowIdContext>,
    [renderItem],
  )
  // The matches of a new search or filter start at the first, however far the last were scrolled.
  const list = useRef<FlashListRef<Item>>(null)
  useEffect(() => {
    if (!list.current) return
    const offset = list.current.getFirstItemOffset()
    if (list.current.getAbsoluteLastScrollOffset() > offset) list.current.scrollToOffset({ offset })
  }, [pages.queryHash])

  return (
    <View style={$fill}>
      {stale && (
        <Column padded>
          <StaleNotice read={pages} />
        </Column>
      )}
      <FlashList
        {...smoothScrolling}
        ref={list}
        data={pages.data}
        keyExtractor={idOf}
        renderItem={renderRow}
        ListHeaderComponent={<>{header}</>}
        ListEmptyComponent={pages.data ? <EmptyState {...empty} /> : <LoadingState read={pages} />}
        ListFooterComponent={pages.loadingMore ? <Spinner /> : null}
        contentContainerStyle={pages.data?.length ? undefined : $grown}
        onEndReached={pages.loadMore}
        onEndReachedThreshold={1.5}
        refreshControl={<PullToRefresh />}
        maintainVisibleContentPosition={$unanchored}
        keyboardShouldPersistTaps="handled"
        // The keyboard would hide the last rows. A browser would drop the focus at any scroll.
        keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      />
    </View>
  )
}

/** Search and filters, pinned above a `PagedList`. */
export function ListControls({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs" style={$controls}>
      {children}
    </Column>
  )
}

const $controls = {
  paddingHorizontal: spacing.md,
  paddingTop: spacing.xxs,
  paddingBottom: spacing.xs,
}
const $grown = { flexGrow: 1 }
// Anchoring to the first visible row would hide a row that arrives above it.
const $unanchored = { disabled: true }
