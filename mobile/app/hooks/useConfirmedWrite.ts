import type { Endpoint } from "@field-agency/core"

import { type Confirmation, useDialogs } from "./useDialogs"
import { useWrite, type WriteArgs, type WriteOptions } from "./useWrite"

/** A write that cannot be undone, and so is sent only after a yes. */
export function useConfirmedWrite<E extends Endpoint>(
  endpoint: E,
  options: Confirmation & NoInfer<WriteOptions<E>>,
): { label: string; pending: boolean; run(...args: WriteArgs<E>): Promise<void> } {
  const dialogs = useDialogs()
  const { run, pending } = useWrite(endpoint, options)
  return {
    label: options.confirm,
    pending,
    async run(...args) {
      if (await dialogs.confirm({ ...options, destructive: true })) await run(...args)
    },
  }
}
