import type { Endpoint } from "@field-agency/core"

import { type Confirmation, useDialogs } from "./useDialogs"
import { useWrite, type WriteArgs, type WriteOptions } from "./useWrite"

/** A write that cannot be undone, and so is sent only after a yes. */
export function useConfirmedWrite<E extends Endpoint>(
  endpoint: E,
  confirmation: Confirmation,
  options?: NoInfer<Pick<WriteOptions<E>, "saved" | "onDone">>,
): { label: string; pending: boolean; run(...args: WriteArgs<E>): Promise<void> } {
  const dialogs = useDialogs()
  const { run, pending } = useWrite(endpoint, options)
  return {
    label: confirmation.confirm,
    pending,
    async run(...args) {
      if (await dialogs.confirm({ ...confirmation, destructive: true })) await run(...args)
    },
  }
}
