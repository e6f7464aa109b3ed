import { api, type StageSummary } from "@field-agency/core"
import type { ReactElement } from "react"

import { Column, ListRow, Loaded, ProgressBar, Screen, StatusLabel, Text } from "@/components"
import { useMe, useRead } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { isTextLarge, spacing } from "@/theme"
import { daysSince, formatCount } from "@/utils/format"

export function StuckScreen(): ReactElement {
  const read = useRead(api.onboarding.stages)
  return (
    <Screen title={t("stuck.title")} refreshes>
      <Loaded read={read}>
        {({ stages }) => {
          const total = stages.reduce((sum, { count }) => sum + count, 0)
          return (
            <Column gap="none">
              {stages.map((summary) => (
                <StageRow key={summary.stage} summary={summary} total={total} />
              ))}
            </Column>
          )
        }}
      </Loaded>
    </Screen>
  )
}

const MOVE_ICONS = { agent: "person-outline", manager: "hand-right" } as const

function StageRow({ summary, total }: { summary: StageSummary; total: number }): ReactElement {
  const { stage, count, oldestSince, move, withoutLink } = summary
  const navigation = useAppNavigation()
  const awaitsConfirmation = useMe().mailHeld && stage === "invited" && count > 0
  const mover = awaitsConfirmation ? "manager" : move
  const name = t(`stuck.stage.${stage}`)
  return (
    <ListRow
      flush
      prominent
      title={name}
      value={
        <Text preset="heading" tone={count > 0 ? "text" : "dim"} style={!isTextLarge() && $count}>
          {formatCount(count)}
        </Text>
      }
      chevron
      onPress={() => navigation.navigate("Stage", { stage })}
    >
      {(!withoutLink || withoutLink < count) && (
        <StatusLabel
          icon={mover ? MOVE_ICONS[mover] : "checkmark-done"}
          attention={mover === "manager" && count > 0}
          label={t(awaitsConfirmation ? "stuck.held" : `stuck.step.${stage}`)}
        />
      )}
      {withoutLink > 0 && (
        <StatusLabel
          icon={MOVE_ICONS.manager}
          attention
          label={t("stuck.withoutLink", { count: withoutLink })}
        />
      )}
      {move && oldestSince && (
        <StatusLabel
          icon="time-outline"
          label={t("stuck.longest", { days: t("stuck.days", { count: daysSince(oldestSince) }) })}
        />
      )}
      <Column style={$bar}>
        <ProgressBar percent={total && (100 * count) / total} label={name} />
      </Column>
    </ListRow>
  )
}

const $count = { minWidth: 56, textAlign: "right" } as const
const $bar = { paddingVertical: spacing.xxs }
