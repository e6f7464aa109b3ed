import type { LiveEvent } from "@field-agency/core"

import type { AgencyCaller } from "../callers"

export interface Listener {
  caller: AgencyCaller
  send(message: string): void
  /** Checks the listener's token again, and closes the socket if it is no longer valid. */
  recheck(): void
  /** Closes the socket, so that the client connects again and fetches what it missed. */
  catchUp(): void
}

/** What servers tell each other. During an upgrade two releases talk, so only add to it. */
export type Signal =
  { agencyId: string; event: LiveEvent } | { recheck: string } | { catchUp: true }

/** Carries events to the open sockets of this server, and through a relay to those of others. */
export class LiveHub {
  onSignal?: (signal: Signal) => void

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

  publish(agencyId: string, event: LiveEvent): void {
    this.broadcast({ agencyId, event })
  }

  /** To be called after any of an account's or agent's tokens has ended. */
  recheck(callerId: string): void {
    this.broadcast({ recheck: callerId })
  }

  /** Acts on a signal from this server or another. */
  receive(signal: Signal): void {
    if ("event" in signal) this.send(signal.agencyId, signal.event)
    else if ("recheck" in signal)
      this.listeners.get(`caller ${signal.recheck}`)?.forEach(({ recheck }) => recheck())
    else if ("catchUp" in signal) {
      const everyone = new Set([...this.listeners.values()].flatMap((some) => [...some]))
      everyone.forEach(({ catchUp }) => catchUp())
    }
  }

  private broadcast(signal: Signal): void {
    this.receive(signal)
    this.onSignal?.(signal)
  }

  /** Managers get every event but notices. An agent gets only those with their id. */
  private send(agencyId: string, event: LiveEvent): void {
    const message = JSON.stringify(event)
    if (event.type !== "notice")
      this.listeners.get(`agency ${agencyId}`)?.forEach(({ send }) => send(message))
    if (!("agentId" in event)) return
    this.listeners.get(`caller ${event.agentId}`)?.forEach(({ caller, send }) => {
      if (caller.actor.kind === "agent" && caller.agency.id === agencyId) send(message)
    })
  }
}
