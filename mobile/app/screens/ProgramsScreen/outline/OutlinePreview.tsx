import {
  LIMITS,
  type Outline,
  type OutlineModule,
  pictureKeysIn,
  withoutPictures,
} from "@field-agency/core"
import {
  mergeModules,
  outlineProblem,
  partsOf,
  questionsOf,
  splitModule,
} from "@field-agency/core/lessons"
import { type ReactElement, useState } from "react"

import { Caption, ListRow, Screen, Section } from "@/components"
import { useDialogs, useToast } from "@/hooks"
import { t } from "@/i18n"
import { joinParts } from "@/utils/format"

import { LeftOutList } from "./LeftOutList"
import { MissingKeys } from "./MissingKeys"
import { SplitModule } from "./SplitModule"

function describe(module: OutlineModule): string {
  const words = withoutPictures(module.body).match(/[\p{L}\d]\S*/gu)?.length ?? 0
  const pictures = pictureKeysIn(module.body).length
  const questions = questionsOf(module).length
  const contents = joinParts([
    words > 0 && t("editor.module.words", { count: words }),
    pictures > 0 && t("editor.module.pictures", { count: pictures }),
    questions > 0 && t("outline.questions", { count: questions }),
  ])
  return contents || t("editor.module.noText")
}

interface OutlinePreviewProps {
  outline: Outline
  onBack(): void
  onContinue(outline: Outline): void
}

/** What a file or a pasted text will become, to be put right before it is a draft. */
export function OutlinePreview({ outline, onBack, onContinue }: OutlinePreviewProps): ReactElement {
  const dialogs = useDialogs()
  const toast = useToast()
  const [history, setHistory] = useState([outline.modules])
  const [opened, setOpened] = useState<number>()
  const modules = history.at(-1)!
  const changed = history.length > 1

  /** Puts `parts` in place of `count` modules, as one step that can be undone. */
  function replace(at: number, count: number, parts: OutlineModule[]): void {
    setHistory([...history, [...modules.slice(0, at), ...parts, ...modules.slice(at + count)]])
  }

  function mergeUp(at: number): void {
    const merged = mergeModules(modules[at - 1]!, modules[at]!)
    if (merged) replace(at - 1, 2, [merged])
    else toast(t("outline.tooManyQuestions", { most: LIMITS.questionsPerModule }), { failed: true })
  }

  async function goBack(): Promise<void> {
    if (!changed || (await dialogs.confirm({ ...t("common.discard"), destructive: true }))) onBack()
  }

  function proceed(): void {
    const problem = outlineProblem({ ...outline, modules })
    if (problem) toast(problem.message, { failed: true })
    else onContinue({ ...outline, modules })
  }

  if (opened !== undefined) {
    const module = modules[opened]!
    return (
      <SplitModule
        title={module.title}
        parts={partsOf(module.body)}
        questions={questionsOf(module)}
        onDone={(starts) => {
          if (starts.length > 0) replace(opened, 1, splitModule(module, starts))
          setOpened(undefined)
        }}
      />
    )
  }

  return (
    <Screen
      title={t("outline.title")}
      onBack={goBack}
      actions={[
        {
          icon: "arrow-undo-outline",
          label: t("editor.undo"),
          disabled: !changed,
          onPress: () => setHistory(history.slice(0, -1)),
        },
      ]}
      mainAction={{ label: t("outline.continue"), onPress: proceed }}
    >
      <LeftOutList items={outline.leftOut} />
      <MissingKeys
        original={outline.modules}
        modules={modules}
        onChange={(at, module) => replace(at, 1, [module])}
      />
      <Section title={t("programs.modules", { count: modules.length })} gap="none">
        <Caption>{t(modules.length > 1 ? "outline.hint" : "outline.hintForOne")}</Caption>
        {modules.map((module, at) => (
          <ListRow
            key={at}
            flush
            title={`${at + 1}. ${module.title}`}
            subtitle={describe(module)}
            onPress={() => setOpened(at)}
            action={
              at > 0
                ? {
                    icon: "git-merge-outline",
                    label: t("outline.merge", { title: module.title }),
                    onPress: () => mergeUp(at),
                  }
                : undefined
            }
          />
        ))}
      </Section>
    </Screen>
  )
}
