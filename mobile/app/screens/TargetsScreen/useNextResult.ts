import { api, type TargetAssignmentFilter, type TargetAssignment } from "@field-agency/core"
import { useEffect } from "react"

import { usePrefetchFile } from "@/components"
import { usePages, usePrefetch } from "@/hooks"

/** Sorts as the server orders the results awaiting review. */
const placeOf = ({ submittedAt, id }: TargetAssignment): string => `${submittedAt} ${id}`

/** The id of the result that awaits review after `shown`, which is loaded ahead with its evidence. */
export function useNextResult(
  shown: TargetAssignment | undefined,
  among: TargetAssignmentFilter | undefined,
): string | undefined {
  const prefetch = usePrefetch()
  const prefetchFile = usePrefetchFile()
  const waiting = usePages(
    api.targetAssignments.list,
    { query: { ...among, stage: "review" } },
    { enabled: !!among },
  ).data
  const { id, evidenceKey } =
    (among && shown && waiting?.find((one) => placeOf(one) > placeOf(shown))) ?? {}
  useEffect(() => {
    if (id) void prefetch(api.targetAssignments.get, { params: { id } })
    if (evidenceKey) void prefetchFile(evidenceKey, "viewer")
  }, [prefetch, prefetchFile, id, evidenceKey])
  return id
}
