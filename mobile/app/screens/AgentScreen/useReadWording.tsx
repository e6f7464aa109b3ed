import type { AgentAnswer } from "@field-agency/core"

import { Button, Dialog } from "@/components"
import { useDialogs } from "@/hooks"
import { t } from "@/i18n"

/** Shows an agreement as it read when it was agreed to. */
export function useReadWording(): (agreement: AgentAnswer) => void {
  const dialogs = useDialogs()
  return ({ label, value }) =>
    void dialogs.show<void>((close) => (
      <Dialog title={label} message={value} onClose={close}>
        <Button preset="quiet" label={t("common.close")} onPress={close} />
      </Dialog>
    ))
}
