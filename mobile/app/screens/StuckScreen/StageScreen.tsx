import { api, type Outreach, type RoundFilter, Stage } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, Column, ListScreen, Text } from "@/components"
import { useMe, useRead, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { useAgentList } from "@/screens/AgentsScreen/useAgentList"
import { useMailing } from "@/screens/AgentsScreen/useMailing"
import { useRoundOffer } from "@/screens/RoundScreen/useRoundOffer"
import { joinParts } from "@/utils/format"

import { StuckAgentRow } from "./StuckAgentRow"

/** The agents at one step, longest wait first. */
export function StageScreen({ navigation, route }: ScreenProps<"Stage">): ReactElement {
  const stage = Stage.catch("invited").parse(route.params.stage)
  const rounds = useRoundOffer()
  const awaitsConfirmation = useMe().mailHeld && stage === "invited"
  const { move, withoutLink = 0 } =
    useRead(api.onboarding.stages).data?.stages.find((one) => one.stage === stage) ?? {}
  const agents = useAgentList({ stage })
  const count = agents.total ?? 0
  const first = agents.data?.[0]

  function onReminded(outreach: Outreach, round: RoundFilter): void {
    const { sent, skipped } = outreach
    const notReminded = skipped > 0 && t("stuck.notReminded", { count: skipped })
    rounds.start(
      outreach,
      joinParts([t("progress.reminded", { count: sent }), notReminded], " "),
      round,
    )
  }
  const remindAll = useMailing(api.onboarding.nudge, {
    title: t("progress.remindTitle", { count }),
    message: t("stuck.remindMessage"),
    confirm: t("progress.remindConfirm"),
    onDone: (outreach) => onReminded(outreach, { stage }),
  })
  const remind = useWrite(api.onboarding.nudge)
  async function remindOne(agentId: string): Promise<void> {
    const result = await remind.run({ body: { agentIds: [agentId] } })
    if (result.ok) onReminded(result.data, { agentId })
  }

  function advice(): string {
    if (withoutLink > 0) return t("stuck.giveLinks", { count: withoutLink })
    return t(awaitsConfirmation ? "stuck.held" : `stuck.step.${stage}`)
  }

  const open = (id: string, inTurn?: true): void =>
    move === "manager"
      ? navigation.navigate("Review", { id, inTurn, only: "submitted" })
      : navigation.navigate("Agent", { id })

  return (
    <ListScreen
      title={t(`stuck.stage.${stage}`)}
      footer={
        first &&
        move &&
        (move === "manager" ? (
          <Button preset="primary" label={t("review.start")} onPress={() => open(first.id, true)} />
        ) : (
          <Button
            preset="primary"
            {...remindAll.button({ body: { matching: { stage } } })}
            icon="notifications-outline"
            label={t("stuck.remindAll", { count })}
          />
        ))
      }
      pages={agents}
      header={
        <Column padded>
          <Text tone="dim">{advice()}</Text>
        </Column>
      }
      empty={{ icon: "checkmark-done-outline", title: t("stuck.nobody") }}
      renderItem={(agent) => (
        <StuckAgentRow
          key={agent.id}
          {...{ agent, move }}
          onPress={() => open(agent.id)}
          onRemind={() => remindOne(agent.id)}
        />
      )}
    />
  )
}
