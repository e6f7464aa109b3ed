import type { LeftOut, Outline } from "@field-agency/core"
import { outlineProblem, splitOutline } from "@field-agency/core/lessons"
import { pastedToMarkdown } from "@field-agency/core/paste"
import { type ReactElement, useState } from "react"

import { Screen, TextEntry } from "@/components"
import { useLeaveGuard } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { usePaste, withPaste } from "@/screens/EditorScreen/clipboard/usePaste"

import { OutlinePreview } from "./outline/OutlinePreview"
import { useStartProgram } from "./useStartProgram"

function picturesLeftOut(count: number): LeftOut[] {
  const { where, why } = t("outline.pasted")
  return count > 0 ? [{ what: t("editor.module.pictures", { count }), where, why }] : []
}

export function PasteProgramScreen({ route }: ScreenProps<"PasteProgram">): ReactElement {
  const start = useStartProgram()
  const [text, setText] = useState("")
  const [pictures, setPictures] = useState(0)
  const [error, setError] = useState<string>()
  const [outline, setOutline] = useState<Outline>()
  const allowLeaving = useLeaveGuard(!!text.trim(), { typed: () => text, restore: setText })
  const onChange = usePaste(
    text,
    (next) => {
      setText(next)
      setError(undefined)
      if (!next) setPictures(0)
    },
    (paste) => {
      setText(withPaste(paste).text)
      setPictures((paste.before || paste.after ? pictures : 0) + paste.pictures)
    },
  )

  function read(): void {
    const found = splitOutline(pastedToMarkdown(text))
    const problem = outlineProblem(found)
    if (problem) setError(problem.message)
    else setOutline({ ...found, leftOut: [...picturesLeftOut(pictures), ...found.leftOut] })
  }

  if (outline) {
    return (
      <OutlinePreview
        outline={outline}
        onBack={() => setOutline(undefined)}
        onContinue={(checked) => {
          allowLeaving()
          start.fromOutline(checked, route.params?.type ?? "training")
        }}
      />
    )
  }

  return (
    <Screen
      snug
      title={t("programs.start.paste.label")}
      mainAction={{ label: t("common.continue"), onPress: read }}
    >
      <TextEntry
        preset="multiline"
        autoFocus
        label={t("programs.start.text")}
        hint={t("programs.start.textHint")}
        placeholder={t("programs.start.example")}
        error={error}
        value={text}
        onChange={onChange}
        style={$text}
      />
    </Screen>
  )
}

const $text = { height: 280 }
