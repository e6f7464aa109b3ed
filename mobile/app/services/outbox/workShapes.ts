import {
  type AssignmentDetail,
  type AssignmentFilter,
  type Audience,
  type FaqEntry,
  hasEnded,
  type LinkedItem,
  type Meeting,
  type PayoutBatch,
  type Program,
  progressOf,
  reportShare,
  type Requirement,
  type Target,
  type Task,
  type TaskShare,
  type ToolkitFolder,
  type ToolkitItemDetail,
  withShares,
  withWholeShare,
} from "@field-agency/core"

import { bodyOf, type Edit, recordOf } from "./edits"
import type { Known } from "./known"
import { agentsAmong, hasWords } from "./peopleShapes"
import { hasAll, nameIn, shapeOf } from "./shapes"

const sum = (numbers: number[]): number => numbers.reduce((total, one) => total + one, 0)

type Named = { agentId: string | null; agentName?: string | null; name?: string }

/** Names agents that no saved list holds, from the record as it was and from the edit's form. */
function namerFor(edit: Edit, known: Known, saved: Named[] = []): (id: string | null) => string {
  const { lines = [], shares = [] } = (edit.origin?.typed ?? {}) as Record<string, Named[]>
  const names = new Map(
    [...saved, ...lines, ...shares].map((one) => [one.agentId, one.agentName ?? one.name]),
  )
  return (id) => nameIn(known, "agents", id) || (names.get(id) ?? "")
}

export const checklist = shapeOf<Requirement>({ blank: { required: true, expires: false } })
export const folders = shapeOf<ToolkitFolder>({ blank: { parentId: null } })

export const programs = shapeOf<Program, object, Partial<Program> & { archived?: boolean }>({
  blank: {
    status: "draft",
    modules: [],
    figures: { assigned: 0, notStarted: 0, inProgress: 0, completed: 0, overdue: 0, percent: 0 },
  },
  derive: ({ modules, moduleCount }) => ({ moduleCount: modules?.length ?? moduleCount }),
  fits: (program, { type, status, archived }) =>
    hasAll(program, { type, status }) && (archived ?? false) === (program.status === "archived"),
})

export const assignments = shapeOf<AssignmentDetail, object, AssignmentFilter>({
  blank: {},
  derive({ completedModuleIds, moduleCount, modules }, _, __, { action, input }) {
    const moduleId = input.params?.moduleId
    if (!moduleId) return {}
    const marked = action === "mark"
    const done = [
      ...completedModuleIds.filter((id) => id !== moduleId),
      ...(marked ? [moduleId] : []),
    ]
    const completedAt = marked ? new Date().toISOString() : null
    return {
      ...progressOf(done.length, moduleCount),
      completedModuleIds: done,
      modules: modules?.map((one) => (one.id === moduleId ? { ...one, completedAt } : one)),
    }
  },
  fits: (one, { programId, agentId, status, overdue }) =>
    hasAll(one, { programId, agentId, status, overdue }),
})

export const toolkit = shapeOf<ToolkitItemDetail, object, { folderId?: string; q?: string }>({
  blank: {
    folderId: null,
    fileKey: null,
    sizeBytes: null,
    viewCount: 0,
    usedIn: [],
    usedInFaq: [],
  },
  fits: (item, { folderId, q }) =>
    (!folderId || folderId === (item.folderId ?? "top")) && hasWords(item.title, q),
})

export const faq = shapeOf<FaqEntry>({
  blank: { keywords: [], toolkitItemIds: [] },
  derive: ({ toolkitItemIds, toolkitItems = [] }, _, known) => ({
    toolkitItems: toolkitItemIds.flatMap((id) => {
      const item = known.latest("toolkit").get(id) as LinkedItem | undefined
      return item ?? toolkitItems.filter((linked) => linked.id === id)
    }),
  }),
})

export const targets = shapeOf<Target, Audience>({
  blank: {},
  derive: ({ agentCount }, audience, known) => ({
    agentCount: agentCount ?? agentsAmong(audience, known).length,
  }),
})

export const payouts = shapeOf<PayoutBatch, object, Partial<PayoutBatch>>({
  blank: { status: "draft", finalisedAt: null, lines: [] },
  derive({ lines }, _, known, edit, before) {
    if (!lines) return {}
    const nameOf = namerFor(edit, known, before.lines)
    return {
      lines: lines.map((line) => ({ ...line, agentName: nameOf(line.agentId) })),
      lineCount: lines.length,
      allocated: sum(lines.map(({ amount }) => amount)),
    }
  },
  fits: (batch, { period, status }) => hasAll(batch, { period, status }),
})

export const meetings = shapeOf<Meeting, Audience, Partial<Meeting> & { when?: string }>({
  blank: { status: "scheduled" },
  derive({ invitees: before = [] }, audience, known) {
    if (!audience.agentIds && !audience.groupIds && !audience.matching) return {}
    const { agentIds = [], exceptIds = [] } = audience
    const among = agentsAmong(audience, known).map(({ id, name }) => ({ id, name }))
    const ids = new Set([
      ...agentIds.filter((id) => !exceptIds.includes(id)),
      ...among.map(({ id }) => id),
    ])
    const named = new Map(
      [...before.filter(({ id }) => ids.has(id)), ...among].map((one) => [one.id, one]),
    )
    return {
      invitees: [...named.values()].slice(0, 50),
      inviteeAgentIds: [...ids],
      inviteeCount: ids.size,
    }
  },
  fits: (meeting, { when, status }) =>
    hasAll(meeting, { status }) && (!when || (when === "past") === hasEnded(meeting, new Date())),
})

/** A report that the server will refuse shows no change. */
function reported(share: TaskShare, report: object): TaskShare {
  try {
    return { ...share, ...reportShare(share, report) }
  } catch {
    return share
  }
}

export const tasks = shapeOf<Task, Partial<Task>, Partial<Task>>({
  blank: { description: "", dueDate: null, totalQty: null, overdue: false, unassignedCount: 0 },
  derive({ id, totalQty }, { shares }, known, edit, { shares: saved = [] }) {
    if (!shares) return {}
    const earlier = new Map(saved.map((share) => [share.agentId ?? share.id, share]))
    const nameOf = namerFor(edit, known, saved)
    return withShares(
      withWholeShare(totalQty, shares).map(({ id: shareId, agentId, qty = null }, at) =>
        reported(
          {
            id: `${id}/${at}`,
            taskId: id,
            doneQty: 0,
            status: "open",
            ...earlier.get(agentId ?? shareId),
            agentId,
            agentName: agentId && nameOf(agentId),
            qty,
          } as TaskShare,
          {},
        ),
      ),
    )
  },
  follow({ shares }, edit) {
    const share = edit.action === "report" && shares?.find(({ id }) => id === recordOf(edit))
    if (!share) return undefined
    return withShares(shares.map((one) => (one === share ? reported(one, bodyOf(edit)) : one)))
  },
  fits: (task, { status }) => hasAll(task, { status }),
})
