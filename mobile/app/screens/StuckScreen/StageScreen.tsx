import { api, Stage } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, Column, ListScreen, Text } from "@/components"
import { useHasMailServer, useMailWarning, useMe, useRead, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { useAgentList } from "@/screens/AgentsScreen/useAgentList"
import { useMailing } from "@/screens/AgentsScreen/useMailing"
import { joinParts } from "@/utils/format"

import { StuckAgentRow } from "./StuckAgentRow"

/** The agents at one step, longest wait first. */
export function StageScreen({ navigation, route }: ScreenProps<"Stage">): ReactElement {
  const stage = Stage.catch("invited").parse(route.params.stage)
  const hasMailServer = useHasMailServer()
  const mailWarning = useMailWarning()
  const awaitsConfirmation = useMe().mailHeld && stage === "invited"
  const { move, withoutLink = 0 } =
    useRead(api.onboarding.stages).data?.stages.find((one) => one.stage === stage) ?? {}
  const agents = useAgentList({ stage })
  const count = agents.total ?? 0
  const first = agents.data?.[0]

  function saved({ sent, skipped }: { sent: number; skipped: number }): string {
    const notNudged = skipped > 0 && t("stuck.notNudged", { count: skipped })
    return joinParts([t("stuck.nudged", { count: sent }), notNudged, sent > 0 && mailWarning], " ")
  }
  const nudgeAll = useMailing(api.onboarding.nudge, {
    title: t("stuck.nudgeTitle", { count }),
    message: t("stuck.nudgeMessage"),
    confirm: t("stuck.nudge"),
    saved,
  })
  const nudge = useWrite(api.onboarding.nudge, { saved })

  function advice(): string {
    if (move === "agent" && hasMailServer === false && count > 0) return t("stuck.noMail")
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
          hasMailServer && (
            <Button
              preset="primary"
              {...nudgeAll.button({ body: { matching: { stage } } })}
              icon="notifications-outline"
              label={t("stuck.nudgeAll", { count })}
            />
          )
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
          onNudge={() => nudge.run({ body: { agentIds: [agent.id] } })}
        />
      )}
    />
  )
}
