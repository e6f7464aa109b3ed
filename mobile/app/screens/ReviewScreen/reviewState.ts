import type { Agent } from "@field-agency/core"

export interface Refusal {
  id: string
  title: string
  message: string
}

export interface ReviewState {
  shownId?: string
  /** The shown agent was in the queue when opened, and the manager has done nothing about them. */
  untouched?: boolean
  /** The manager's place in the queue. It stays when that agent leaves, so Next goes on from it. */
  position: string
  /** The version at which each agent was decided. One who submits again has a later version. */
  decided: Record<string, number>
  /** The latest decision's message, with its agent's id while it saves or if they have a notice. */
  outcome?: { text: string; savingId?: string; notifiedId?: string }
  /** Each stays until it is dismissed, as the manager has moved on by the time it comes. */
  refusals: Refusal[]
}

export type ReviewAction =
  | { type: "shown"; agent: Agent | undefined; focused: boolean }
  | { type: "documentReviewed"; agent: Agent; morePending: boolean }
  | { type: "decided" | "approving" | "approved"; agent: Agent; text: string; notified?: boolean }
  | { type: "refused"; refusal: Refusal }
  | { type: "dismissed"; id: string }

export const INITIAL_REVIEW: ReviewState = { position: "", decided: {}, refusals: [] }

/** Sorts as the server orders the queue. An agent who is not in it has no position. */
export const positionOf = (agent: Agent | undefined): string | undefined =>
  agent?.queuedAt ? `${agent.queuedAt} ${agent.id}` : undefined

export function reviewReducer(state: ReviewState, action: ReviewAction): ReviewState {
  switch (action.type) {
    case "shown": {
      const { agent, focused } = action
      const queued = !!agent?.queuedAt
      // What happens while another screen covers this one may be the manager's own doing.
      const untouched =
        agent?.id === state.shownId ? state.untouched && (focused || queued) : queued
      const position = positionOf(agent) ?? state.position
      return { ...state, shownId: agent?.id, untouched, position }
    }
    case "documentReviewed": {
      const untouched = state.untouched && action.agent.id !== state.shownId
      return { ...state, untouched, outcome: action.morePending ? undefined : state.outcome }
    }
    case "decided":
    case "approving": {
      const { type, agent, text, notified } = action
      const outcome = {
        text,
        savingId: type === "approving" ? agent.id : undefined,
        notifiedId: notified ? agent.id : undefined,
      }
      return { ...state, outcome, decided: { ...state.decided, [agent.id]: agent.version } }
    }
    case "approved": {
      const isLatest = state.outcome?.savingId === action.agent.id
      return isLatest ? { ...state, outcome: { text: action.text } } : state
    }
    case "refused": {
      const { id } = action.refusal
      const outcome = state.outcome?.savingId === id ? undefined : state.outcome
      const refusals = [...state.refusals, action.refusal]
      return { ...state, outcome, refusals, decided: { ...state.decided, [id]: 0 } }
    }
    case "dismissed":
      return { ...state, refusals: state.refusals.filter(({ id }) => id !== action.id) }
  }
}
