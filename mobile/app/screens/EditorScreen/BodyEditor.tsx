import { observer } from "mobx-react-lite"
import { useEffect, useRef, useState } from "react"
import type { TextInput, TextStyle, ViewStyle } from "react-native"

import { Field, Icon, InputBox, Row, Text, Touchable, UploadProgress } from "@/components"
import { t } from "@/i18n"
import { $centre, radius } from "@/theme"

import { type Format, FORMATS, insertPicture, type Selection } from "./formatting"
import type { ModuleProps } from "./ModuleEditorScreen"
import { useAddPicture } from "./useAddPicture"
import { useLessonPaste } from "./useLessonPaste"

const $italic: TextStyle = { fontStyle: "italic" }

const GLYPHS = {
  heading: <Text preset="large">H</Text>,
  bold: <Text preset="title">B</Text>,
  italic: (
    <Text preset="large" style={$italic}>
      I
    </Text>
  ),
  bullets: <Icon name="list-outline" />,
  numbers: <Text preset="large">1.</Text>,
  link: <Icon name="link-outline" />,
}

/** A module's Markdown, under a toolbar that writes the marks. */
export const BodyEditor = observer(function BodyEditor({ draft, module, path }: ModuleProps) {
  const input = useRef<TextInput>(null)
  const selected = useRef<Selection>(undefined)
  // Set for one render only: a selection that stays controlled fights the keyboard.
  const [placed, setPlaced] = useState<Selection>()
  useEffect(() => setPlaced(undefined), [placed])
  const label = t("editor.module.body")
  const error = draft.errors[`${path}.body`]

  function place(selection: Selection): void {
    selected.current = selection
    setPlaced(selection)
  }
  const onChange = useLessonPaste(draft, module, place)

  function apply(format: Format): void {
    const { length } = module.body
    const { start = length, end = length } = selected.current ?? {}
    const within = {
      start: Math.min(start, end, length),
      end: Math.min(Math.max(start, end), length),
    }
    const { text, selection } = format(module.body, within)
    input.current?.focus()
    draft.set(module, "body", text)
    place(selection)
  }

  const picture = useAddPicture((fileKey) => apply(insertPicture(fileKey)))

  return (
    <Field label={label} error={error}>
      <Row role="toolbar" aria-label={t("editor.format.label")} gap="none">
        {(Object.keys(FORMATS) as (keyof typeof FORMATS)[]).map((name) => (
          <Touchable
            key={name}
            aria-label={t(`editor.format.${name}`)}
            onPress={() => apply(FORMATS[name])}
            style={$tool}
          >
            {GLYPHS[name]}
          </Touchable>
        ))}
        <Touchable aria-label={t("editor.format.picture")} onPress={picture.add} style={$tool}>
          <Icon name="image-outline" />
        </Touchable>
      </Row>
      <UploadProgress upload={picture.upload} />
      <InputBox
        ref={input}
        multiline
        label={label}
        placeholder={t("editor.module.bodyExample")}
        invalid={!!error}
        value={module.body}
        selection={placed}
        onSelectionChange={({ nativeEvent }) => (selected.current = nativeEvent.selection)}
        onChange={onChange}
        style={$body}
      />
    </Field>
  )
})

const $tool: ViewStyle = { ...$centre, borderRadius: radius.control }
// A fixed height keeps the toolbar in reach of a long text.
const $body: TextStyle = { height: 264 }
