import { type AgentDetail, api } from "@field-agency/core"

import { deleteAction } from "@/components"
import { useConfirmedWrite, useDialogs } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

type Counted = "documents" | "programs" | "targets" | "payouts" | "groups"

function describeDeletion({
  documents,
  training,
  targetCount,
  payoutLines,
  groups,
}: AgentDetail): string {
  const counted = (key: Counted, count: number): string[] =>
    count > 0 ? [t(`agent.remove.${key}`, { count })] : []
  return [
    t("agent.remove.intro"),
    t("agent.remove.profile"),
    ...counted("documents", documents.length),
    ...counted("programs", training.assigned),
    ...counted("targets", targetCount),
    ...counted("payouts", payoutLines.draft),
    ...counted("groups", groups.length),
    t("agent.remove.history"),
  ].join("\n· ")
}

/** Opens the menu that deactivates or deletes an agent. */
export function useAgentMenu(agent: AgentDetail): () => void {
  const { id, name, status } = agent
  const navigation = useAppNavigation()
  const dialogs = useDialogs()
  const paid = agent.payoutLines.finalised > 0
  const remove = useConfirmedWrite(api.agents.remove, {
    title: t(paid ? "agent.remove.paidTitle" : "agent.remove.title", { name }),
    message: paid
      ? t("agent.remove.paid")
      : `${describeDeletion(agent)}\n\n${t("agent.remove.shares")}`,
    confirm: t(paid ? "agent.deactivate.action" : "common.delete"),
    needsConnection: paid,
    // Deleting a paid agent deactivates them, which is a decision and so never queues.
    now: paid,
    saved: ({ outcome }) =>
      t(outcome === "deleted" ? "agent.remove.done" : "agent.remove.kept", { name }),
    onDone(answer) {
      if (answer?.outcome !== "deactivated") navigation.goBack()
    },
  })

  return () =>
    dialogs.menu({
      title: name,
      actions: [
        status !== "inactive" && {
          icon: "pause-circle-outline",
          label: t("agent.deactivate.action"),
          needsConnection: true,
          onPress: () => navigation.navigate("DeactivateAgent", { agentId: id }),
        },
        deleteAction(t("common.delete"), () => remove.run({ params: { id }, seen: agent })),
      ],
    })
}
