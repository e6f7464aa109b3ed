import { onlineManager } from "@tanstack/react-query"
import { useState } from "react"

import { t } from "@/i18n"
import { CallError, describeFailure } from "@/services/api"

import { useToast } from "./useToast"

/** Runs a share, a print or a link to another app. A failure shows in a toast that offers retry. */
export function useExternalAction(): {
  run(task: () => Promise<unknown>): Promise<void>
  pending: boolean
} {
  const toast = useToast()
  const [pending, setPending] = useState(false)

  async function run(task: () => Promise<unknown>): Promise<void> {
    setPending(true)
    try {
      await task()
    } catch (error) {
      const reason = error instanceof CallError ? error.message : t("files.externalActionFailed")
      toast(onlineManager.isOnline() ? reason : describeFailure({ kind: "offline" }), {
        failed: true,
        action: { label: t("common.retry"), onPress: () => run(task) },
      })
    }
    setPending(false)
  }

  return { run, pending }
}
