import type { EditEffect } from "@field-agency/core"
import type { ReactElement } from "react"

import { Banner, Caption, Card, Dialog, DialogChoices, Row, Text } from "@/components"
import { t } from "@/i18n"
import { formatCount } from "@/utils/format"

const OUTCOMES = ["becomeComplete", "reopened", "percentChanges", "unchanged"] as const

interface EffectDialogProps {
  effect: EditEffect
  /** The figures have changed since they were last confirmed. */
  changed: boolean
  onAnswer(confirmed: boolean): void
}

/** Shows how an edit will change agents' progress, before it is saved. */
export function EffectDialog({ effect, changed, onAnswer }: EffectDialogProps): ReactElement {
  const { assigned, becomeComplete, reopened, percentChanges } = effect
  const counts = { ...effect, unchanged: assigned - becomeComplete - reopened - percentChanges }
  const $number = { minWidth: formatCount(assigned).length * 15, textAlign: "right" } as const
  const decline = (): void => onAnswer(false)
  return (
    <Dialog
      title={t("editor.effect.title")}
      message={t("editor.effect.holders", { count: assigned })}
      onClose={decline}
    >
      {changed && <Banner message={t("editor.effect.changed")} />}
      <Card gap="xxs">
        {OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => {
          const number = formatCount(counts[outcome])
          const words = t(`editor.effect.${outcome}`, { count: counts[outcome] })
          const tone = outcome === "unchanged" ? "dim" : "text"
          return (
            <Row key={outcome} accessible role="group" aria-label={`${number} ${words}`} gap="sm">
              <Text preset="heading" tone={tone} style={$number}>
                {number}
              </Text>
              <Text tone={tone} fill>
                {words}
              </Text>
            </Row>
          )
        })}
      </Card>
      <Caption>{t("editor.effect.note")}</Caption>
      <DialogChoices
        guardKey={JSON.stringify(effect)}
        confirm={t("editor.effect.confirm")}
        cancel={t("editor.effect.cancel")}
        onConfirm={() => onAnswer(true)}
        onCancel={decline}
      />
    </Dialog>
  )
}
