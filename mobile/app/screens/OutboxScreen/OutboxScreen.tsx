import type { ReactElement } from "react"

import { Banner, Button, EmptyState, Row, Screen, Section, Text } from "@/components"
import { isRefused } from "@/components/Unsent"
import { useDialogs, useOnline, useOutbox, useUnsent } from "@/hooks"
import { t } from "@/i18n"
import { blockedEdits, type Edit } from "@/services/outbox/edits"

import { describeEdit, EditRow } from "./EditRow"
import { useEditSummary } from "./useEditSummary"
import { isConflict, useRecoveryAction } from "./useRecoveryAction"

export function OutboxScreen(): ReactElement {
  const outbox = useOutbox()
  const dialogs = useDialogs()
  const edits = useUnsent()
  const refused = edits.filter(isRefused)
  const waiting = edits.filter((edit) => !isRefused(edit))
  const online = useOnline()
  const blocked = blockedEdits(edits)

  async function discard({ key, tried }: Edit): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: t("outbox.discardTitle"),
      message: t(tried ? "outbox.discardTried" : "outbox.discardMessage"),
      confirm: t("outbox.discard"),
      destructive: true,
    })
    if (confirmed) await outbox.discard(key)
  }

  return (
    <Screen title={t("outbox.title")} refreshes>
      {edits.length === 0 && (
        <EmptyState icon="cloud-done-outline" {...t("outbox.empty", { returnObjects: true })} />
      )}
      {refused.length > 0 && (
        <Section title={t("outbox.refused")}>
          {refused.map((edit) => (
            <Refused key={edit.key} edit={edit} onDiscard={() => discard(edit)} />
          ))}
        </Section>
      )}
      {waiting.length > 0 && (
        <Section title={t("outbox.waiting")} gap="none">
          <Text preset="caption" tone="dim">
            {t("outbox.waitingHint")}
          </Text>
          {waiting.map((edit) => (
            <EditRow
              key={edit.key}
              edit={edit}
              flush
              action={{
                icon: "trash-outline",
                label: t("outbox.discardOne", { title: edit.title ?? describeEdit(edit) }),
                onPress: () => discard(edit),
              }}
            >
              <Summary edit={edit} />
              {online && edit.failing && (
                <Text preset="caption" tone="danger">
                  {t("outbox.failing")}
                </Text>
              )}
              {blocked.includes(edit) && (
                <Text preset="caption" tone="secondary">
                  {t("outbox.held")}
                </Text>
              )}
            </EditRow>
          ))}
        </Section>
      )}
    </Screen>
  )
}

function Summary({ edit }: { edit: Edit }): ReactElement[] {
  return useEditSummary(edit).map((line, at) => (
    <Text key={at} preset="caption" tone="secondary" numberOfLines={2}>
      {line}
    </Text>
  ))
}

function Refused({ edit, onDiscard }: { edit: Edit; onDiscard(): void }): ReactElement {
  const recoveryAction = useRecoveryAction(edit)
  return (
    <Banner
      preset="error"
      title={[describeEdit(edit), edit.title].filter(Boolean).join(": ")}
      message={isConflict(edit) ? t("outbox.overtaken") : (edit.refusal?.detail ?? "")}
    >
      <Summary edit={edit} />
      {!recoveryAction && edit.action === "remove" && (
        <Text preset="caption" tone="secondary">
          {t("outbox.notDeleted")}
        </Text>
      )}
      <Row wrap>
        {recoveryAction && <Button compact {...recoveryAction} />}
        <Button compact preset="quiet" label={t("outbox.discard")} onPress={onDiscard} />
      </Row>
    </Banner>
  )
}
