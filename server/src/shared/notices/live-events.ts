import type { LiveEvent } from "@field-agency/core"

import type { LiveHub } from "../../platform/live/hub"
import type { Delivery } from "./messages"

const PUBLISH_EVERY_MS = 3000

/** Gathers what delivery changes for managers, so that a large mailing raises few live events. */
export class BatchedEvents {
  private readonly waiting = new Map<string, { agencyId: string; event: LiveEvent }>()
  private publishedAt = performance.now()

  constructor(private readonly live: LiveHub) {}

  add({ kind, agencyId, agentId }: Delivery, failuresChanged: boolean): void {
    if (!agencyId) return
    const [mail, agent] = [`mail ${agencyId}`, `agent ${agencyId}`]
    if (failuresChanged || kind === "membership")
      this.waiting.set(mail, { agencyId, event: { type: "mail.changed" } })
    if (kind === "invitation") {
      // The event names the agent only if there was just one.
      const only = this.waiting.has(agent) ? undefined : agentId!
      this.waiting.set(agent, { agencyId, event: { type: "agent.changed", agentId: only } })
    }
    if (performance.now() - this.publishedAt > PUBLISH_EVERY_MS) this.flush()
  }

  flush(): void {
    for (const { agencyId, event } of this.waiting.values()) this.live.publish(agencyId, event)
    this.waiting.clear()
    this.publishedAt = performance.now()
  }
}
