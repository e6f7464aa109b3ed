import { LIMITS } from "@field-agency/core"
import { outlineProblem, splitOutline } from "@field-agency/core/lessons"
import { type ReactElement, useDeferredValue, useMemo, useState } from "react"

import { Screen, Section, Text, TextEntry } from "@/components"
import { useLeaveGuard } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

import { useStartProgram } from "./useStartProgram"

export function PasteProgramScreen({ route }: ScreenProps<"PasteProgram">): ReactElement {
  const start = useStartProgram()
  const [text, setText] = useState("")
  const [error, setError] = useState<string>()
  const release = useLeaveGuard(!!text.trim(), { typed: () => text, retype: setText })
  const deferredText = useDeferredValue(text)
  const { modules } = useMemo(() => splitOutline(deferredText), [deferredText])

  function proceed(): void {
    const outline = splitOutline(text)
    const problem = outlineProblem(outline)
    if (problem) return setError(problem.message)
    release()
    start.fromOutline(outline, route.params?.type ?? "training")
  }

  return (
    <Screen
      snug
      title={t("programs.start.paste.label")}
      mainAction={{ label: t("common.continue"), onPress: proceed }}
    >
      <TextEntry
        preset="multiline"
        autoFocus
        label={t("programs.start.text")}
        hint={t("programs.start.textHint")}
        placeholder={t("programs.start.example")}
        error={error}
        value={text}
        onChange={(next) => {
          setText(next)
          setError(undefined)
        }}
        style={$text}
      />
      {modules.length > 0 && (
        <Section title={t("programs.start.found", { count: modules.length })}>
          {modules.slice(0, LIMITS.modulesPerProgram).map(({ title }, at) => (
            <Text key={at} tone="secondary" numberOfLines={1}>
              {at + 1}. {title}
            </Text>
          ))}
        </Section>
      )}
    </Screen>
  )
}

const $text = { height: 280 }
