import type { ReactElement } from "react"

import type { Pages } from "@/hooks"

import { Button } from "./Button"

/** The foot of a short list that grows on request, where a `PagedList` has no room to scroll. */
export function LoadMore({
  pages,
  label,
}: {
  pages: Pages<unknown>
  label: string
}): ReactElement | null {
  if (!pages.hasMore) return null
  return (
    <Button preset="quiet" label={label} loading={pages.loadingMore} onPress={pages.loadMore} />
  )
}
