import type { ReactElement } from "react"

import {
  Banner,
  Button,
  Caption,
  deleteAction,
  EmptyState,
  Row,
  Screen,
  Section,
} from "@/components"
import { isRefused } from "@/components/Unsent"
import { useDialogs, useOnline, useOutbox, useUnsent } from "@/hooks"
import { t } from "@/i18n"
import { blockedEdits, type Edit } from "@/services/outbox/edits"
import { spacing } from "@/theme"
import { joinParts } from "@/utils/format"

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
      {edits.length === 0 && <EmptyState icon="cloud-done-outline" {...t("outbox.empty")} />}
      {refused.length > 0 && (
        <Section title={t("outbox.refused")}>
          {refused.map((edit) => (
            <Refused key={edit.key} edit={edit} onDiscard={() => discard(edit)} />
          ))}
        </Section>
      )}
      {waiting.length > 0 && (
        <Section title={t("outbox.waiting")} gap="none">
          <Caption>{t("outbox.waitingHint")}</Caption>
          {waiting.map((edit) => (
            <EditRow
              key={edit.key}
              edit={edit}
              flush
              action={deleteAction(
                t("outbox.discardOne", { title: edit.title ?? describeEdit(edit) }),
                () => discard(edit),
              )}
            >
              <Summary edit={edit} />
              {online && edit.failing && <Caption tone="danger">{t("outbox.failing")}</Caption>}
              {blocked.includes(edit) && <Caption tone="secondary">{t("outbox.held")}</Caption>}
            </EditRow>
          ))}
        </Section>
      )}
    </Screen>
  )
}

function Summary({ edit }: { edit: Edit }): ReactElement[] {
  return useEditSummary(edit).map((line, at) => (
    <Caption key={at} tone="secondary" numberOfLines={2}>
      {line}
    </Caption>
  ))
}

function Refused({ edit, onDiscard }: { edit: Edit; onDiscard(): void }): ReactElement {
  const recoveryAction = useRecoveryAction(edit)
  return (
    <Banner
      preset="error"
      title={joinParts([describeEdit(edit), edit.title], ": ")}
      message={isConflict(edit) ? t("outbox.overtaken") : (edit.refusal?.detail ?? "")}
    >
      <Summary edit={edit} />
      {!recoveryAction && edit.action === "remove" && (
        <Caption tone="secondary">{t("outbox.notDeleted")}</Caption>
      )}
      <Row wrap style={$actions}>
        {recoveryAction && <Button compact {...recoveryAction} />}
        <Button compact preset="quiet" label={t("outbox.discard")} onPress={onDiscard} />
      </Row>
    </Banner>
  )
}

const $actions = { marginTop: spacing.xs }
