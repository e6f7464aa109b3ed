import type { TaskShare } from "./schemas/tasks"

/** A WebSocket message. It names what changed; the listener fetches the rest. */
export type LiveEvent =
  | { type: "agent.documents_submitted"; agentId: string }
  /** Without `agentId`, any number of agents changed. */
  | { type: "agent.changed"; agentId?: string }
  /** Without `agentId`, any number of the program's assignments changed. */
  | { type: "program.progress"; programId: string; agentId?: string; assignmentId?: string }
  | { type: "program.changed"; programId: string }
  | { type: "target.submitted"; targetId: string; agentId: string; assignmentId: string }
  | { type: "target.changed"; targetId: string; agentId?: string }
  | { type: "payout.changed" }
  | { type: "group.changed"; groupId: string }
  | { type: "checklist.changed" }
  | { type: "toolkit.changed" }
  | { type: "agency.changed" }
  | { type: "mail.changed" }
  | { type: "meeting.changed"; meetingId: string }
  | { type: "task.changed"; taskId: string }
  /** Without `agentId`, the share is unassigned. With `progress`, nothing else changed. */
  | {
      type: "task.share_updated"
      taskId: string
      shareId: string
      agentId?: string
      progress?: Pick<TaskShare, "doneQty" | "status">
      /** The versions after that progress report. */
      versions?: { task: number; share: number }
    }
  | { type: "faq.changed" }
  /** Sent only to that agent. */
  | { type: "notice"; agentId: string; id: string; title: string; body: string }

/** Apps cannot see the protocol's own pings, so a client may send this text and is sent it back. */
export const SOCKET_HEARTBEAT = '{"type":"heartbeat"}'

/** The socket closes with this code when its token stops being valid. */
export const SOCKET_SIGNED_OUT = 4401
