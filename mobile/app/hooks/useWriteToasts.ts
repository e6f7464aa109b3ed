import { useEffect, useRef } from "react"

import { t } from "@/i18n"
import { describeFailure, type Failure, isTransient } from "@/services/api"
import { blockedEdits, requestKeyOf } from "@/services/outbox/edits"

import { useOutbox } from "./useOutbox"
import { useRetries, useToast } from "./useToast"

interface WriteToasts {
  /** Hides this caller's last error and any Try again, which would resend older input. */
  starting(): void
  saved(message: string): void
  queued(key: string): void
  /** `retry` is offered only while the caller is on screen, and only if it could help. */
  failed(failure: Failure, retry?: () => void): void
}

/** Says how a write ended. */
export function useWriteToasts(): WriteToasts {
  const toast = useToast()
  const retries = useRetries()
  const outbox = useOutbox()
  const shown = useRef<{ hide(): void; retry?(): void }>(undefined)
  const mounted = useRef(false)

  useEffect(() => {
    mounted.current = true
    return () => {
      mounted.current = false
      if (shown.current?.retry) retries.withdraw(shown.current.retry)
    }
  }, [retries])

  return {
    starting() {
      shown.current?.hide()
      retries.withdraw()
    },
    saved: toast,
    queued(key) {
      const isBlocked = blockedEdits(outbox.list()).some((edit) => requestKeyOf(edit) === key)
      toast(t(isBlocked ? "outbox.queuedBehind" : "outbox.queued"), { icon: "time-outline" })
    },
    failed(failure, again) {
      const retry = mounted.current && isTransient(failure) ? again : undefined
      shown.current = { retry, hide: toast(describeFailure(failure), { failed: true, retry }) }
    },
  }
}
