import { type AgentDetail, api } from "@field-agency/core"

import { useDialogs, useToast } from "@/components"
import { useLatest, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

type Counted = "documents" | "programs" | "targets" | "payouts" | "groups"

function whatGoes({ documents, training, targetCount, payoutLines, groups }: AgentDetail): string {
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
  const toast = useToast()
  const latest = useLatest(agent)
  const deactivated = (): unknown => toast(t("agent.deactivate.done", { name }))
  const deactivate = useWrite(api.agents.deactivate, { onDone: deactivated })
  const remove = useWrite(api.agents.remove, {
    onDone({ outcome }) {
      if (outcome === "deactivated") return toast(t("agent.remove.kept", { name }))
      toast(t("agent.remove.done", { name }))
      navigation.goBack()
    },
  })

  async function confirmDeactivate(): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: t("agent.deactivate.title", { name }),
      message: t("agent.deactivate.message"),
      confirm: t("agent.deactivate.action"),
      destructive: true,
    })
    if (confirmed) await deactivate.run({ params: { id }, body: { version: latest().version } })
  }

  async function confirmDelete(): Promise<void> {
    const paid = latest().payoutLines.finalised > 0
    const confirmed = await dialogs.confirm({
      title: t(paid ? "agent.remove.paidTitle" : "agent.remove.title", { name }),
      message: paid
        ? t("agent.remove.paid")
        : `${whatGoes(latest())}\n\n${t("agent.remove.shares")}`,
      confirm: t(paid ? "agent.deactivate.action" : "common.delete"),
      destructive: true,
    })
    if (confirmed) await remove.run({ params: { id } })
  }

  return () =>
    dialogs.menu({
      title: name,
      actions: [
        status !== "inactive" && {
          icon: "pause-circle-outline",
          label: t("agent.deactivate.action"),
          needsConnection: true,
          onPress: confirmDeactivate,
        },
        {
          icon: "trash-outline",
          label: t("common.delete"),
          destructive: true,
          onPress: confirmDelete,
        },
      ],
    })
}
