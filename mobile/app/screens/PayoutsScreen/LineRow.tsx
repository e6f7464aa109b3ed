import { NewPayoutLine } from "@field-agency/core"
import { type Dispatch, memo, type RefObject, type SetStateAction } from "react"
import type { TextInput } from "react-native"

import { Button, Caption, ClearButton, Column, FieldNote, InputBox, Row, Text } from "@/components"
import { t } from "@/i18n"

import { useMoney } from "./PayoutParts"
import { readAmount, type TypedLine } from "./typedLines"

const LONGEST_NOTE = NewPayoutLine.shape.note.unwrap().unwrap().maxLength ?? undefined

interface LineProps {
  line: TypedLine
  /** Tells namesakes apart, for a screen reader. */
  name: string
  /** Its place among the lines on screen, and among their amounts. */
  at: number
  amountsRef: RefObject<(TextInput | null)[]>
  setLines: Dispatch<SetStateAction<TypedLine[]>>
  onReach(at: number): void
}

/** Memoised, so that a keystroke renders one line of hundreds. */
export const LineRow = memo(function LineRow({
  line,
  name,
  at,
  amountsRef,
  setLines,
  onReach,
}: LineProps) {
  const onChange = (next: TypedLine): void =>
    setLines((lines) => lines.map((one) => (one.id === line.id ? next : one)))
  const movesToNext = {
    enterKeyHint: "next",
    blurOnSubmit: false,
    onFocus: () => onReach(at),
    onSubmitEditing: () =>
      amountsRef.current
        .slice(at + 1)
        .find(Boolean)
        ?.focus(),
  } as const
  const read = readAmount(line.amount, useMoney().currency)
  const error = "error" in read ? read.error : undefined
  const who = (
    <Column fill gap="none">
      <Text numberOfLines={2} tone={line.removed ? "dim" : "text"}>
        {line.agentName}
      </Text>
      {!!line.agentCodeOrPhone && <Caption>{line.agentCodeOrPhone}</Caption>}
    </Column>
  )
  // The row stays, with no button where the X was, so that a double tap removes only one line.
  if (line.removed)
    return (
      <Column gap="none">
        <Row>
          {who}
          <Caption>{t("payouts.lineRemoved")}</Caption>
        </Row>
        <Button
          compact
          icon="arrow-undo-outline"
          label={t("payouts.restoreLine")}
          spokenLabel={t("payouts.restoreLineOf", { name })}
          onPress={() => onChange({ ...line, removed: false })}
        />
      </Column>
    )
  return (
    <Column gap="none">
      <Row>
        {who}
        <ClearButton
          label={t("payouts.removeLine", { name })}
          onPress={() => onChange({ ...line, removed: true })}
        />
      </Row>
      <Row>
        <Column fill>
          <InputBox
            label={t("payouts.field.amountFor", { name })}
            placeholder={t("payouts.field.amount")}
            ref={(input) => void (amountsRef.current[at] = input)}
            inputMode="decimal"
            {...movesToNext}
            value={line.amount}
            invalid={!!error}
            onChange={(amount) => onChange({ ...line, amount })}
          />
        </Column>
        <Column fill>
          <InputBox
            label={t("payouts.field.noteFor", { name })}
            placeholder={t("payouts.field.note")}
            maxLength={LONGEST_NOTE}
            {...movesToNext}
            value={line.note}
            onChange={(note) => onChange({ ...line, note })}
          />
        </Column>
      </Row>
      <FieldNote error={error} />
    </Column>
  )
})
