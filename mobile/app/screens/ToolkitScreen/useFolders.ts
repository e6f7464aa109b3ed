import { api, LIMITS, type ToolkitFolder } from "@field-agency/core"
import { useEffect } from "react"

import { type Pages, useLatest, usePages } from "@/hooks"

/** Every folder at every depth: a move needs the whole tree. */
export function useFolders(): Pages<ToolkitFolder> {
  const pages = usePages(api.folders.list, { query: { limit: LIMITS.largestPage } })
  const latest = useLatest(pages)
  useEffect(() => {
    if (pages.hasMore) latest().loadMore()
  }, [latest, pages.hasMore, pages.data])
  return pages
}

export interface Place {
  /** Null is the top level. */
  id: string | null
  path: string
}

/** The folders under `parent`, depth first, without the branch that starts at `skippedId`. */
export function placesUnder(parent: Place, folders: ToolkitFolder[], skippedId?: string): Place[] {
  return folders
    .filter(({ id, parentId }) => parentId === parent.id && id !== skippedId)
    .flatMap(({ id, name }) => {
      const place = { id, path: parent.id ? `${parent.path} / ${name}` : name }
      return [place, ...placesUnder(place, folders, skippedId)]
    })
}
