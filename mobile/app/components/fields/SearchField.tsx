import { type ReactElement, useEffect, useState } from "react"
import { View } from "react-native"

import { config } from "@/config"
import { useLatest } from "@/hooks"
import { t } from "@/i18n"
import { spacing } from "@/theme"

import { Icon } from "../Icon"
import { ClearButton } from "../IconButton"
import { InputBox } from "./InputBox"

interface SearchFieldProps {
  label: string
  initial?: string
  /** Called with the trimmed text once typing pauses. */
  onSearch(text: string): void
}

export function SearchField({ label, initial = "", onSearch }: SearchFieldProps): ReactElement {
  const [text, setText] = useState(initial)
  const latest = useLatest({ onSearch })

  useEffect(() => {
    const timer = setTimeout(() => latest().onSearch(text.trim()), text ? config.searchDelayMs : 0)
    return () => clearTimeout(timer)
  }, [latest, text])

  return (
    <InputBox
      role="searchbox"
      label={label}
      placeholder={label}
      value={text}
      onChange={setText}
      maxLength={200}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={
        <View style={$icon}>
          <Icon name="search-outline" size={18} tone="dim" />
        </View>
      }
      after={!!text && <ClearButton label={t("common.clearSearch")} onPress={() => setText("")} />}
    />
  )
}

const $icon = { paddingLeft: spacing.sm }
