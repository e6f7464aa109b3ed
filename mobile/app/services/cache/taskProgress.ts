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
 * Writes agents' reports into the task on show, whose thousands of shares would otherwise be fetched
 * again for each. Gives its key if that leaves it current.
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
    // After a gap, the screen has missed a change, and must not claim to have seen it.
    if (versions?.task === version + 1) version = versions.task
  }
  const next = withShares([...shares.values()])
  // Whether it is overdue goes with its status, and only the server knows the agency's day.
  if (next.status !== task.status) return undefined
  client.setQueryData(shown.queryKey, { ...task, ...next, version })
  return shown.queryKey
}
