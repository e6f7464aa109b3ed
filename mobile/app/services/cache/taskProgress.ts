import { api, type LiveEvent, type Task, withShares } from "@field-agency/core"
import type { QueryClient, QueryKey } from "@tanstack/react-query"

/**
 * Writes agents' reports into the task on show, whose thousands of shares would otherwise be fetched
 * again for each. Gives its key if that leaves it current.
 */
export function keepProgress(client: QueryClient, events: LiveEvent[]): QueryKey | undefined {
  const reports = events.flatMap((event) =>
    event.type === "task.share_updated" && event.agentId && event.progress
      ? [[event.shareId, event.progress] as const]
      : [],
  )
  if (reports.length < events.length) return undefined
  const [shown] = client
    .getQueryCache()
    .findAll({ queryKey: ["tasks", api.tasks.get.path], type: "active", fetchStatus: "idle" })
  if (shown?.state.status !== "success" || shown.state.isInvalidated) return undefined

  const task = shown.state.data as Task
  const progress = new Map(reports)
  const next = withShares(task.shares.map((share) => ({ ...share, ...progress.get(share.id) })))
  // Whether it is overdue goes with its status, and only the server knows the agency's day.
  if (next.status !== task.status) return undefined
  client.setQueryData(shown.queryKey, { ...task, ...next })
  return shown.queryKey
}
