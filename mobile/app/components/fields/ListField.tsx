import { foldText } from "@field-agency/core"
import { type ReactElement, useState } from "react"
import type { ViewStyle } from "react-native"

import { t } from "@/i18n"
import { spacing } from "@/theme"

import { Button } from "../Button"
import { Dialog } from "../dialogs/Dialog"
import { Icon } from "../Icon"
import { Column } from "../Layout"
import { ListRow } from "../ListRow"
import { Text } from "../Text"
import { Touchable } from "../Touchable"
import { bindToForm, type EntryProps, Field, useBoxStyle } from "./Field"
import { SearchField } from "./SearchField"

const AT_FIRST = 20

interface ListEntryProps extends EntryProps<string> {
  /** Each choice's name, by its code. */
  names: Record<string, string>
  readOnly?: boolean
}

function ListDialog(props: ListEntryProps & { onClose(): void }): ReactElement {
  const { label, names, value, onChange, onClose } = props
  const [q, setQ] = useState("")
  const [showsAll, setShowsAll] = useState(false)
  const wanted = foldText(q)
  const first = q ? q.toUpperCase() : value
  const found = Object.entries(names)
    .filter(([code, name]) => foldText(`${name} ${code}`).includes(wanted))
    .sort(([one], [other]) => Number(other === first) - Number(one === first))
  return (
    <Dialog title={label} onClose={onClose}>
      <SearchField label={t("common.choices.search")} onSearch={setQ} />
      <Column gap="none">
        {found.slice(0, showsAll ? undefined : AT_FIRST).map(([code, name]) => (
          <ListRow
            key={code}
            flush
            title={name}
            value={code}
            onPress={() => {
              onChange(code)
              onClose()
            }}
          />
        ))}
        {found.length === 0 && <Text tone="dim">{t("common.choices.none")}</Text>}
        {!showsAll && found.length > AT_FIRST && (
          <Button
            preset="quiet"
            label={t("common.showAll", { count: found.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Column>
      <Button preset="quiet" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  )
}

function ListEntry(props: ListEntryProps): ReactElement {
  const { label, hint, error, names, value, readOnly } = props
  const [picking, setPicking] = useState(false)
  const shown = names[value] ?? (value || t("common.choices.choose"))
  return (
    <Field {...{ label, hint, error }}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        disabled={readOnly}
        onPress={() => setPicking(true)}
        style={[useBoxStyle({ invalid: !!error }), $box]}
      >
        <Text preset="large" fill tone={value ? "text" : "dim"}>
          {shown}
        </Text>
        {!readOnly && <Icon name="chevron-down" size={16} tone="dim" />}
      </Touchable>
      {picking && <ListDialog {...props} onClose={() => setPicking(false)} />}
    </Field>
  )
}

/** One of too many choices for chips, from a list that is searched by name or code. */
export const ListField = bindToForm(ListEntry)

const $box: ViewStyle = { gap: spacing.xs, paddingHorizontal: spacing.sm }
