import { canWithdraw, isSameKind, type Submission } from "@field-agency/core"

import type { IconButtonProps } from "@/components"
import { type MenuAction, useDialogs } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

import type { ChecklistSectionProps } from "./SubmissionRows"
import { versionsOf } from "./submissions"
import { verdictActions } from "./verdicts"

type Actions = (MenuAction | false | undefined)[]

/** Gives a current document or answer its menu: the verdicts, then `changes`, then Ask and Withdraw. */
export function useSubmissionMenu(
  props: ChecklistSectionProps,
): (submission: Submission, changes: Actions) => IconButtonProps | undefined {
  const { seen, checklist, decisions, shown } = props
  const { agent } = seen
  const navigation = useAppNavigation()
  const dialogs = useDialogs()

  function actionsOf(one: Submission, changes: Actions): Actions {
    const gaps = checklist.entries.some((entry) => isSameKind(entry, one))
      ? checklist.lacking(one.kind)
      : []
    const unaccepted = one.review !== "accepted"
    return [
      unaccepted &&
        !shown.canAccept(one) && {
          icon: "eye-outline",
          label: t(one.type === "file" ? "documents.lookFirst" : "answers.show"),
          onPress: () =>
            one.type === "file" ? navigation.push("Review", { id: agent.id }) : shown.open(one),
        },
      ...verdictActions(one, shown, (verdict) => decisions[verdict](one)),
      ...changes,
      gaps.length > 0 && {
        icon: "paper-plane-outline",
        label: t(gaps[0]?.cause === "no_expiry" ? "documents.askExpiry" : "documents.askAgain"),
        needsConnection: true,
        onPress: () => decisions.request(gaps, one.kind),
      },
      canWithdraw(one, versionsOf(agent), checklist.entries) && {
        icon: "close-circle-outline",
        label: t("documents.withdraw"),
        destructive: true,
        needsConnection: true,
        onPress: () => decisions.withdraw(one),
      },
    ]
  }

  return (one, changes) =>
    agent.status === "inactive" || one.replacedAt
      ? undefined
      : {
          icon: "ellipsis-horizontal",
          label: t("documents.actions", { label: one.label }),
          disabled: decisions.busy,
          onPress: () =>
            dialogs.menu({
              title: one.label,
              message:
                one.type === "file" ? one.pages.map((page) => page.fileName).join(", ") : undefined,
              actions: actionsOf(one, changes),
            }),
        }
}
