import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import {
  Caption,
  Column,
  EmptyState,
  Loaded,
  Screen,
  StatusLabel,
  Subheading,
  Text,
} from "@/components"
import { useDownload, useRead } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { formatDay, inZone } from "@/utils/format"

import { ModuleResultRow } from "./ModuleResultRow"

export function TrainingRecordScreen({ route }: ScreenProps<"TrainingRecord">): ReactElement {
  const params = { id: route.params.agentId }
  const read = useRead(api.trainingRecord.get, { params })
  const page = useDownload(api.trainingRecord.page)

  return (
    <Screen
      title={t("progress.record.title")}
      refreshes
      mainAction={
        !!read.data?.completions.length && {
          icon: "print-outline",
          label: t("progress.record.print"),
          loading: page.pending,
          onPress: () => page.print({ params }),
        }
      }
    >
      <Loaded read={read}>
        {({ agent, completions, timeZone }) => (
          <>
            <Column gap="xxs">
              <Text preset="subheading">{agent.name}</Text>
              <Caption>{t("progress.record.note")}</Caption>
            </Column>
            {completions.length === 0 && (
              <EmptyState icon="ribbon-outline" {...t("progress.record.empty")} />
            )}
            {completions.map(({ title, type, completedAt, modules }, at) => (
              <Column key={at} gap="hair">
                <Subheading preset="title">{title}</Subheading>
                <StatusLabel
                  icon="ribbon-outline"
                  label={`${t(`programs.type.${type}`)} · ${t("progress.completedOn", { day: formatDay(inZone(completedAt, timeZone)) })}`}
                />
                {modules.map((module) => (
                  <ModuleResultRow key={module.id} module={module} />
                ))}
              </Column>
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  )
}
