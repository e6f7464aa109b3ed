import { api, DoneQuantity, type TaskShare, TaskStatus } from "@field-agency/core"

import { editAction } from "@/components"
import { type MenuAction, useDialogs, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { TypedWhole } from "@/utils/typed"

import { STATUS_ICONS } from "./TaskParts"

/** Opens the menu that records a share's progress on its agent's behalf, or reassigns it. */
export function useShareMenu(
  onReassign: (share: TaskShare) => void,
): (share: TaskShare, name: string) => void {
  const dialogs = useDialogs()
  const count = useWrite(api.tasks.report, { quiet: true })
  const mark = useWrite(api.tasks.report)

  return (seen, title) => {
    const { id, qty, doneQty } = seen
    const params = { id }
    const markAs = (status: TaskStatus): MenuAction | false =>
      status !== seen.status && {
        icon: STATUS_ICONS[status],
        label: t(`tasks.mark.${status}`),
        onPress: () =>
          mark.run({
            params,
            body: { status, doneQty: status === "open" ? 0 : (qty ?? undefined) },
            seen,
          }),
      }
    const record: MenuAction = editAction(t("tasks.record"), () =>
      dialogs.ask({
        title,
        label: t("tasks.doneSoFar", { qty: qty! }),
        preset: "number",
        initial: String(doneQty),
        schema: TypedWhole.pipe(DoneQuantity).transform(String),
        confirm: t("common.save"),
        save: (typed) => count.run({ params, body: { doneQty: Number(typed) }, seen }),
      }),
    )
    void dialogs.menu({
      title,
      actions: [
        ...(qty ? [record, markAs("done"), markAs("open")] : TaskStatus.options.map(markAs)),
        seen.status !== "done" && {
          icon: "swap-horizontal-outline",
          label: t("tasks.reassign"),
          needsConnection: true,
          onPress: () => onReassign(seen),
        },
      ],
    })
  }
}
