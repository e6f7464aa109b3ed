import {
  api,
  type LiveEvent,
  type Task,
  type TaskShare,
  TaskStatus,
  withShares,
} from "@field-agency/core"
import type { QueryClient, QueryKey } from "@tanstack/react-query"

const stageOf = ({ status }: TaskShare): number => TaskStatus.options.indexOf(status)
const goesBack = (from: TaskShare, to: TaskShare): boolean =>
  to.doneQty < from.doneQty || stageOf(to) < stageOf(from)

/**
 * Writes agents' reports into the open task, to avoid refetching thousands of shares for each.
 * Returns the task's query key if it then needs no refetch.
 */
export function applyTaskProgress(client: QueryClient, events: LiveEvent[]): QueryKey | undefined {
  const reports = events.flatMap((event) =>
    event.type === "task.share_updated" && event.agentId && event.progress ? event : [],
  )
  if (reports.length < events.length) return undefined
  const [shown] = client
    .getQueryCache()
    .findAll({ queryKey: ["tasks", api.tasks.get.path], type: "active", fetchStatus: "idle" })
  if (shown?.state.status !== "success" || shown.state.isInvalidated) return undefined

  const task = shown.state.data as Task
  const shares = new Map(task.shares.map((share) => [share.id, share]))
  let { version } = task
  for (const { shareId: id, progress, versions } of reports) {
    const share = shares.get(id)
    if (!share) continue
    const reported = { ...share, ...progress, version: versions?.share ?? share.version }
    // Events from two servers can cross, so only a fetch can tell a correction from a late one.
    if (goesBack(share, reported)) return undefined
    shares.set(id, reported)
    // A skipped version is a missed change, so the old version stays and an edit will merge.
    if (versions?.task === version + 1) version = versions.task
  }
  const next = withShares([...shares.values()])
  // A new status can change `overdue`, which needs the agency's date from the server.
  if (next.status !== task.status) return undefined
  client.setQueryData(shown.queryKey, { ...task, ...next, version })
  return shown.queryKey
}
