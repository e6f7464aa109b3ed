import type { LiveEvent } from "@field-agency/core"

import type { AgencyCaller } from "../accounts/tokens"

export interface Listener {
  caller: AgencyCaller
  send(message: string): void
  /** Checks the listener's token again, and hangs up if it is no longer valid. */
  recheck(): void
}

/** Carries events to the open sockets of this server. */
export class LiveHub {
  /** Each listener is filed under their own id and, for a manager, under the agency's too. */
  private readonly listeners = new Map<string, Set<Listener>>()

  listen(listener: Listener): () => void {
    const { actor, agency } = listener.caller
    const keys =
      actor.kind === "agent"
        ? [`caller ${actor.id}`]
        : [`caller ${actor.id}`, `agency ${agency.id}`]
    for (const key of keys)
      this.listeners.set(key, (this.listeners.get(key) ?? new Set()).add(listener))
    return () => {
      for (const key of keys) {
        this.listeners.get(key)?.delete(listener)
        if (this.listeners.get(key)?.size === 0) this.listeners.delete(key)
      }
    }
  }

  /** Managers hear all but notices. An agent hears only what names them. */
  publish(agencyId: string, event: LiveEvent): void {
    const message = JSON.stringify(event)
    if (event.type !== "notice")
      this.listeners.get(`agency ${agencyId}`)?.forEach(({ send }) => send(message))
    if (!("agentId" in event)) return
    this.listeners.get(`caller ${event.agentId}`)?.forEach(({ caller, send }) => {
      if (caller.actor.kind === "agent" && caller.agency.id === agencyId) send(message)
    })
  }

  /** To be called after any of an account's or agent's tokens has ended. */
  recheck(callerId: string): void {
    this.listeners.get(`caller ${callerId}`)?.forEach((listener) => listener.recheck())
  }
}
