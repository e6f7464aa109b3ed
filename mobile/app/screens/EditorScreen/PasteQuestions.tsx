import { readQuestions } from "@field-agency/core/lessons"
import { pastedToMarkdown } from "@field-agency/core/paste"
import { type ReactElement, useDeferredValue, useMemo, useState } from "react"

import { Banner, Button, Dialog, DialogChoices, TextEntry } from "@/components"
import { t } from "@/i18n"
import type { DraftModule, ProgramDraft } from "@/models"

import { usePaste, withPaste } from "./clipboard/usePaste"
import { useAddQuestions } from "./useAddQuestions"

const read = (text: string): ReturnType<typeof readQuestions> =>
  readQuestions(pastedToMarkdown(text), { isQuiz: true })

interface PasteQuestionsProps {
  draft: ProgramDraft
  module: DraftModule
}

function QuestionsDialog(props: PasteQuestionsProps & { onClose(): void }): ReactElement {
  const { draft, module, onClose } = props
  const words = t("outline.questionsDialog")
  const add = useAddQuestions(draft, module)
  const [text, setText] = useState("")
  const [refused, setRefused] = useState<string>()
  const onChange = usePaste(text, setText, (paste) => setText(withPaste(paste).text))
  const deferredText = useDeferredValue(text)
  const found = useMemo(() => read(deferredText), [deferredText])
  const count = found.questions.length
  const unread = [found.text, ...found.strayKeys].join("\n").trim()

  function submit(): void {
    const { questions } = read(text)
    if (questions.length === 0) return setRefused(text)
    add({ questions })
    onClose()
  }

  return (
    <Dialog title={words.title} hasInput unsaved={!!text.trim()} onClose={onClose}>
      <TextEntry
        preset="multiline"
        autoFocus
        label={words.label}
        hint={words.hint}
        placeholder={words.example}
        error={refused === text ? words.none : undefined}
        value={text}
        onChange={onChange}
        style={$text}
      />
      {count > 0 && !!unread && <Banner title={words.unread} message={unread} />}
      <DialogChoices
        confirm={count > 0 ? t("outline.questionsDialog.addCount", { count }) : words.add}
        onConfirm={submit}
        onCancel={onClose}
      />
    </Dialog>
  )
}

/** Adds many questions at once, from text as people write it. */
export function PasteQuestions(props: PasteQuestionsProps): ReactElement {
  const [open, setOpen] = useState(false)
  return (
    <>
      <Button
        compact
        icon="clipboard-outline"
        label={t("outline.questionsDialog.title")}
        onPress={() => setOpen(true)}
      />
      {open && <QuestionsDialog {...props} onClose={() => setOpen(false)} />}
    </>
  )
}

const $text = { height: 200 }
