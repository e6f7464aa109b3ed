import type { AnswerOf, Endpoint } from "@field-agency/core"

import type { Confirmation } from "@/components/dialogs/ConfirmDialog"
import { useDialogs } from "@/components/dialogs/DialogHost"
import type { Input, InputArgs } from "@/services/api"

import { useWrite } from "./useWrite"

/** A write that cannot be undone, and so is sent only after a yes. */
export function useConfirmedWrite<E extends Endpoint>(
  endpoint: E,
  confirmation: Confirmation,
  onDone?: (answer: AnswerOf<E>) => void,
): { label: string; pending: boolean; run(...args: InputArgs<Input<E>>): Promise<void> } {
  const dialogs = useDialogs()
  const { run, pending } = useWrite(endpoint, { onDone })
  return {
    label: confirmation.confirm,
    pending,
    async run(...args) {
      if (await dialogs.confirm({ ...confirmation, destructive: true })) await run(...args)
    },
  }
}
