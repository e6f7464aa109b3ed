import { foldText, NewPayoutLine } from "@field-agency/core"
import { randomUUID } from "expo-crypto"
import {
  type Dispatch,
  memo,
  type ReactElement,
  type RefObject,
  type SetStateAction,
  useCallback,
  useRef,
  useState,
} from "react"
import type { TextInput } from "react-native"

import {
  Banner,
  Button,
  Caption,
  ClearButton,
  Column,
  FieldNote,
  InputBox,
  Row,
  SearchField,
  Section,
  Text,
} from "@/components"
import { t } from "@/i18n"
import { AudienceSheet } from "@/screens/AgentsScreen/AudienceSheet"
import { useAssignees } from "@/screens/TasksScreen/useAssignees"

import { useMoney } from "./PayoutParts"
import { readAmount, type TypedLine } from "./typedLines"

const AT_FIRST = 20
const LONGEST_NOTE = NewPayoutLine.shape.note.unwrap().unwrap().maxLength ?? undefined

interface LinesEditorProps {
  lines: TypedLine[]
  onChange: Dispatch<SetStateAction<TypedLine[]>>
}

export function LinesEditor({ lines, onChange }: LinesEditorProps): ReactElement {
  const [shown, setShown] = useState(AT_FIRST)
  const [q, setQ] = useState("")
  const amountsRef = useRef<(TextInput | null)[]>([])
  // New lines go first, beside the button that added them.
  const picking = useAssignees((agents) => {
    const added = agents.map(({ id: agentId, name: agentName, codeOrPhone }) => ({
      id: randomUUID(),
      agentId,
      agentName,
      agentCodeOrPhone: codeOrPhone,
      amount: "",
      note: "",
    }))
    if (added.length > 0) onChange([...added, ...lines])
  })
  // Focusing the last visible line shows more, so that Next always has a line to move to.
  const reach = useCallback(
    (at: number) => setShown((count) => (at === count - 1 ? count + AT_FIRST : count)),
    [],
  )
  const wanted = foldText(q)
  const found = q
    ? lines.filter(({ agentName, agentCodeOrPhone = "" }) =>
        foldText(`${agentName} ${agentCodeOrPhone}`).includes(wanted),
      )
    : lines

  return (
    <Section
      title={t("payouts.lines")}
      action={{
        icon: "add",
        label: t("payouts.addLines"),
        loading: picking.pending,
        onPress: () => picking.open([]),
      }}
    >
      {picking.leftOut > 0 && (
        <Banner message={t("agents.picker.leftOut", { count: picking.leftOut })} />
      )}
      {lines.length === 0 && <Text tone="dim">{t("payouts.noLines")}</Text>}
      {(lines.length > AT_FIRST || !!q) && (
        <SearchField label={t("payouts.searchLines")} onSearch={setQ} />
      )}
      {!!q && found.length === 0 && <Text tone="dim">{t("payouts.noMatch")}</Text>}
      {found.slice(0, shown).map((line, at) => (
        <Line key={line.id} {...{ line, at, amountsRef }} setLines={onChange} onReach={reach} />
      ))}
      {shown < found.length && (
        <Button preset="quiet" label={t("payouts.moreLines")} onPress={() => setShown(shown * 2)} />
      )}
      {picking.sheet && (
        // Someone who has left may still be owed their commission.
        <AudienceSheet {...picking.sheet} title={t("payouts.addLines")} unavailable={undefined} />
      )}
    </Section>
  )
}

interface LineProps {
  line: TypedLine
  /** Its place among the lines on screen, and among their amounts. */
  at: number
  amountsRef: RefObject<(TextInput | null)[]>
  setLines: LinesEditorProps["onChange"]
  onReach(at: number): void
}

/** Memoised, so that a keystroke renders one line of hundreds. */
const Line = memo(function Line({ line, at, amountsRef, setLines, onReach }: LineProps) {
  const onChange = (next: TypedLine | null): void =>
    setLines((lines) => lines.flatMap((one) => (one.id === line.id ? (next ?? []) : one)))
  const goesOn = {
    enterKeyHint: "next",
    blurOnSubmit: false,
    onFocus: () => onReach(at),
    onSubmitEditing: () => amountsRef.current[at + 1]?.focus(),
  } as const
  const name = line.agentName
  const read = readAmount(line.amount, useMoney().currency)
  const error = "error" in read ? read.error : undefined
  return (
    <Column gap="none">
      <Row>
        <Column fill gap="none">
          <Text numberOfLines={2}>{name}</Text>
          {!!line.agentCodeOrPhone && <Caption>{line.agentCodeOrPhone}</Caption>}
        </Column>
        <ClearButton label={t("payouts.removeLine", { name })} onPress={() => onChange(null)} />
      </Row>
      <Row>
        <Column fill>
          <InputBox
            label={t("payouts.field.amountFor", { name })}
            placeholder={t("payouts.field.amount")}
            ref={(input) => void (amountsRef.current[at] = input)}
            inputMode="decimal"
            {...goesOn}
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
            {...goesOn}
            value={line.note}
            onChange={(note) => onChange({ ...line, note })}
          />
        </Column>
      </Row>
      <FieldNote error={error} />
    </Column>
  )
})
