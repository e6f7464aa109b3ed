import type { Endpoint } from "@field-agency/core"

import { refusalOf } from "@/services/api"

import { type Confirmation, useDialogs } from "./useDialogs"
import { useWrite, type WriteArgs, type WriteButton, type WriteOptions } from "./useWrite"

export interface ConfirmedWrite<E extends Endpoint> {
  label: string
  pending: boolean
  run(...args: WriteArgs<E>): Promise<void>
  button(...args: WriteArgs<E>): WriteButton & { label: string }
}

interface ConfirmOptions extends Confirmation {
  skipConfirm?: boolean
  /** The record had changed. A form drops its input here, so that it shows the latest version. */
  onStale?(): void
}

/** A write that cannot be undone, and so is sent only once the user has confirmed it. */
export function useConfirmedWrite<E extends Endpoint>(
  endpoint: E,
  options: ConfirmOptions & NoInfer<WriteOptions<E>>,
): ConfirmedWrite<E> {
  const dialogs = useDialogs()
  const write = useWrite(endpoint, options)
  const label = options.confirm
  async function run(...args: WriteArgs<E>): Promise<void> {
    if (!options.skipConfirm && !(await dialogs.confirm({ destructive: true, ...options }))) return
    const outcome = await write.run(...args)
    if (refusalOf(outcome)?.code === "stale") options.onStale?.()
  }
  return {
    label,
    run,
    pending: write.pending,
    button: (...args) => ({ ...write.button(...args), label, onPress: () => run(...args) }),
  }
}
