import { type AgentDetail, api } from "@field-agency/core"
import type { ReactElement } from "react"

import { editAction, LoadingScreen, moreAction, Screen, Section, StaleNotice } from "@/components"
import { type Read, useMailWarning, useRead } from "@/hooks"
import { t } from "@/i18n"
import { type ScreenProps, useAppNavigation } from "@/navigators"
import { AgentPayouts } from "@/screens/PayoutsScreen/AgentPayouts"
import { AgentTraining } from "@/screens/ProgressScreen/AgentTraining"
import { RoundCard } from "@/screens/RoundScreen/RoundCard"
import { useRoundOffer } from "@/screens/RoundScreen/useRoundOffer"
import { AgentTargets } from "@/screens/TargetsScreen/AgentTargets"
import { AgentTasks } from "@/screens/TasksScreen/AgentTasks"

import { ChecklistSections } from "./ChecklistSections"
import { Groups } from "./Groups"
import { History } from "./History"
import { InvitationCard } from "./InvitationCard"
import { PrefetchSections } from "./PrefetchSections"
import { Profile } from "./Profile"
import { pendingOf } from "./submissions"
import { useAgentFooter } from "./useAgentFooter"
import { useAgentMenu } from "./useAgentMenu"
import { useDecisions } from "./useDecisions"
import { useSeenAgent } from "./useSeenAgent"
import { useShown } from "./useShown"

export function AgentScreen({ route }: ScreenProps<"Agent">): ReactElement {
  const { id } = route.params
  const read = useRead(api.agents.get, { params: { id } })
  return (
    <>
      {read.data ? (
        <Detail key={id} latest={read.data} read={read} />
      ) : (
        <LoadingScreen title={t("agent.title")} read={read} />
      )}
      <PrefetchSections agentId={id} />
    </>
  )
}

function Detail({ latest, read }: { latest: AgentDetail; read: Read<unknown> }): ReactElement {
  const navigation = useAppNavigation()
  const seen = useSeenAgent(latest)
  const { agent } = seen
  const rounds = useRoundOffer()
  const decisions = useDecisions(agent, (outcome) => rounds.offer(outcome, { agentId: agent.id }))
  const openMenu = useAgentMenu(latest)
  // What Approve would accept is drawn on the page.
  const toApprove = agent.status === "documents_submitted" ? pendingOf(agent) : []
  const shown = useShown(agent, toApprove)
  const footer = useAgentFooter(seen, decisions, shown)
  // Until the link has been opened, getting it to the agent is the next thing to do.
  const unreached = agent.stage === "invited"
  const unmailed = !!useMailWarning() || !!agent.mailFailure
  const invitation = agent.status !== "inactive" && (
    <Section title={t("invitations.title")}>
      <InvitationCard agent={latest} />
    </Section>
  )

  return (
    <Screen
      title={t("agent.title")}
      actions={[
        editAction(t("agents.edit"), () => navigation.navigate("EditAgent", { agentId: agent.id })),
        moreAction(t("common.moreActions"), openMenu),
      ]}
      footer={footer}
      refreshes
    >
      <StaleNotice read={read} />
      <Profile agent={agent} />
      {unreached && invitation}
      <ChecklistSections {...{ seen, decisions, shown, toApprove }} />
      {!unreached && unmailed && <RoundCard agentId={agent.id} />}
      <AgentTraining agentId={agent.id} />
      <AgentTargets agentId={agent.id} />
      <AgentTasks agentId={agent.id} />
      <AgentPayouts agentId={agent.id} />
      <Groups agent={latest} />
      {!unreached && invitation}
      <History agentId={agent.id} />
    </Screen>
  )
}
