import type { Endpoint } from "@field-agency/core"

import { type Confirmation, useDialogs } from "./useDialogs"
import { useWrite, type WriteArgs, type WriteButton, type WriteOptions } from "./useWrite"

export interface ConfirmedWrite<E extends Endpoint> {
  label: string
  pending: boolean
  run(...args: WriteArgs<E>): Promise<void>
  button(...args: WriteArgs<E>): WriteButton & { label: string }
}

/** A write that cannot be undone, and so is sent only once the user has confirmed it. */
export function useConfirmedWrite<E extends Endpoint>(
  endpoint: E,
  options: Confirmation & NoInfer<WriteOptions<E>> & { skipConfirm?: boolean },
): ConfirmedWrite<E> {
  const dialogs = useDialogs()
  const write = useWrite(endpoint, options)
  const label = options.confirm
  async function run(...args: WriteArgs<E>): Promise<void> {
    if (options.skipConfirm || (await dialogs.confirm({ destructive: true, ...options })))
      await write.run(...args)
  }
  return {
    label,
    run,
    pending: write.pending,
    button: (...args) => ({ ...write.button(...args), label, onPress: () => run(...args) }),
  }
}
