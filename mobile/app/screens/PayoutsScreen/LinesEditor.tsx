import { foldText } from "@field-agency/core"
import { randomUUID } from "expo-crypto"
import {
  type Dispatch,
  type ReactElement,
  type SetStateAction,
  useCallback,
  useRef,
  useState,
} from "react"
import type { TextInput } from "react-native"

import { Banner, Button, SearchField, Section, Text } from "@/components"
import { t } from "@/i18n"
import { AudienceSheet } from "@/screens/AgentsScreen/AudienceSheet"
import { useAssignees } from "@/screens/TasksScreen/useAssignees"

import { LineRow } from "./LineRow"
import { lineNamer, type TypedLine } from "./typedLines"

const AT_FIRST = 20

interface LinesEditorProps {
  lines: TypedLine[]
  onChange: Dispatch<SetStateAction<TypedLine[]>>
  onImport(): void
}

export function LinesEditor({ lines, onChange, onImport }: LinesEditorProps): ReactElement {
  const [shown, setShown] = useState(AT_FIRST)
  const [q, setQ] = useState("")
  const amountsRef = useRef<(TextInput | null)[]>([])
  const [hadLines, setHadLines] = useState(0)
  const [searchKey, setSearchKey] = useState(0)
  const paid = new Set(lines.flatMap(({ agentId, removed }) => (removed ? [] : agentId)))
  const nameOf = lineNamer(lines)
  const picking = useAssignees((agents, tickedIds) => {
    // A second line has to be asked for by name.
    const wanted = agents.filter(({ id }) => !paid.has(id) || tickedIds.includes(id))
    setHadLines(agents.length - wanted.length)
    const added = wanted.map(({ id: agentId, name: agentName, codeOrPhone }) => ({
      id: randomUUID(),
      agentId,
      agentName,
      agentCodeOrPhone: codeOrPhone,
      amount: "",
      note: "",
    }))
    if (added.length === 0) return
    // New lines go first, beside the button that added them, and no search hides them.
    onChange([...added, ...lines])
    setQ("")
    setSearchKey((key) => key + 1)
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
      {hadLines > 0 && <Banner message={t("payouts.hadLines", { count: hadLines })} />}
      {lines.length === 0 && <Text tone="dim">{t("payouts.noLines")}</Text>}
      <Button
        compact
        icon="cloud-upload-outline"
        label={t("payouts.sheet.open")}
        onPress={onImport}
      />
      {(lines.length > AT_FIRST || !!q) && (
        <SearchField key={searchKey} label={t("payouts.searchLines")} onSearch={setQ} />
      )}
      {!!q && found.length === 0 && <Text tone="dim">{t("payouts.noMatch")}</Text>}
      {found.slice(0, shown).map((line, at) => (
        <LineRow
          key={line.id}
          {...{ line, at, amountsRef }}
          name={nameOf(line)}
          setLines={onChange}
          onReach={reach}
        />
      ))}
      {shown < found.length && (
        <Button preset="quiet" label={t("payouts.moreLines")} onPress={() => setShown(shown * 2)} />
      )}
      {picking.sheet && (
        // Someone who has left may still be owed their commission.
        <AudienceSheet
          {...picking.sheet}
          title={t("payouts.addLines")}
          unavailable={undefined}
          mark={({ id }) => (paid.has(id) ? t("payouts.hasLine") : undefined)}
        />
      )}
    </Section>
  )
}
