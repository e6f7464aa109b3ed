import { onlineManager } from "@tanstack/react-query"
import { useState } from "react"

import { useToast } from "@/components/ToastHost"
import { t } from "@/i18n"
import { CallError, describeFailure } from "@/services/api"

/** Runs something that ends outside the app, and shows its failure in a toast that offers retry. */
export function useHandOver(): {
  run(act: () => Promise<unknown>): Promise<void>
  pending: boolean
} {
  const toast = useToast()
  const [pending, setPending] = useState(false)

  async function run(act: () => Promise<unknown>): Promise<void> {
    setPending(true)
    try {
      await act()
    } catch (error) {
      const reason = error instanceof CallError ? error.message : t("files.handOverFailed")
      toast(onlineManager.isOnline() ? reason : describeFailure({ kind: "offline" }), {
        failed: true,
        action: { label: t("common.retry"), onPress: () => run(act) },
      })
    }
    setPending(false)
  }

  return { run, pending }
}
