import {
  api,
  canBeFound,
  type FaqEntry,
  FaqFields,
  LinkedItem,
  suggestKeywords,
} from "@field-agency/core"
import type { ReactElement } from "react"
import { useController, useWatch } from "react-hook-form"
import * as z from "zod"

import {
  Button,
  Column,
  deleteAction,
  fieldsOf,
  FormScreen,
  LoadingScreen,
  Row,
  SwitchField,
  TextField,
} from "@/components"
import { useConfirmedWrite, useRead, useSchemaForm, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { type ScreenProps, useAppNavigation } from "@/navigators"

import { LinkedItems } from "./LinkedItems"

const SUGGESTIONS = 6

const splitKeywords = (typed: string): string[] =>
  typed
    .split(/[,،，、;؛；\n]/)
    .map((keyword) => keyword.trim())
    .filter(Boolean)

/** Core's entry, with its keywords typed on one line. */
const TypedEntry = FaqFields.extend({
  keywords: z.string().superRefine((typed, context) => {
    const [issue] = FaqFields.shape.keywords.safeParse(splitKeywords(typed)).error?.issues ?? []
    if (issue) context.addIssue(issue.message)
  }),
  items: z.array(LinkedItem),
})
  .refine(
    ({ question, keywords }) =>
      !question || canBeFound({ question, keywords: splitKeywords(keywords) }),
    { path: ["keywords"], message: t("faq.needKeyword") },
  )
  .transform(({ items, keywords, ...fields }) => ({
    ...fields,
    keywords: splitKeywords(keywords),
    toolkitItemIds: items.map(({ id }) => id),
  }))

export const NewFaqScreen = (): ReactElement => <FaqForm />

export function EditFaqScreen({ route }: ScreenProps<"EditFaq">): ReactElement {
  const read = useRead(api.faq.get, { params: { id: route.params.id } }, { editing: true })
  if (read.data) return <FaqForm entry={read.data} />
  return <LoadingScreen title={t("faq.edit")} read={read} />
}

function FaqForm({ entry }: { entry?: FaqEntry }): ReactElement {
  const navigation = useAppNavigation()
  const { question = "", answer = "", keywords = [], toolkitItems: linked = [] } = entry ?? {}
  const form = useSchemaForm(
    TypedEntry,
    {
      question,
      answer,
      keywords: keywords.join(", "),
      forAgents: !!entry?.forAgents,
      items: linked,
    },
    { record: entry },
  )
  const field = fieldsOf(form, t("faq"))
  const items = useController({ control: form.control, name: "items" }).field
  const [asked, typed] = useWatch({ control: form.control, name: ["question", "keywords"] })
  const suggested = suggestKeywords({ question: asked, keywords: splitKeywords(typed) })

  const addKeyword = (word: string): void =>
    form.setValue("keywords", [...splitKeywords(typed), word].join(", "), {
      shouldDirty: true,
      shouldValidate: true,
    })

  function leave(): void {
    form.allowLeaving()
    navigation.goBack()
  }
  const saving = { form, saved: t("common.saved"), onDone: leave }
  const create = useWrite(api.faq.create, saving)
  const update = useWrite(api.faq.update, saving)
  const remove = useConfirmedWrite(api.faq.remove, {
    ...t("faq.remove"),
    onDone: leave,
    onStale: form.reset,
  })

  return (
    <FormScreen
      title={t(entry ? "faq.edit" : "faq.create")}
      actions={[
        entry &&
          deleteAction(remove.label, () =>
            remove.run({ params: { id: entry.id }, seen: form.seen }),
          ),
      ]}
      form={form}
      onSubmit={form.handleSubmit((body) =>
        entry
          ? update.run({ params: { id: entry.id }, body, seen: form.seen })
          : create.run({ body }),
      )}
    >
      <Column>
        <TextField {...field("question")} preset="multiline" style={$question} />
        <TextField {...field("answer")} style={$answer} preset="multiline" />
        <TextField {...field("keywords")} preset="exact" />
        {suggested.length > 0 && (
          <Row wrap>
            {suggested.slice(0, SUGGESTIONS).map((word) => (
              <Button key={word} compact icon="add" label={word} onPress={() => addKeyword(word)} />
            ))}
          </Row>
        )}
        <SwitchField {...field("forAgents")} />
      </Column>
      <LinkedItems items={items.value} onChange={items.onChange} />
    </FormScreen>
  )
}

const $question = { minHeight: 72 }
const $answer = { minHeight: 168 }
