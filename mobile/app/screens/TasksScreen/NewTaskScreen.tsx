import { api } from "@field-agency/core"
import type { ReactElement } from "react"
import { useController, useWatch } from "react-hook-form"

import { DateField, FormScreen, TextField } from "@/components"
import { useAskToNotify, useSchemaForm, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { readWhole } from "@/utils/typed"

import { SplitEditor } from "./SplitEditor"
import { TaskForm } from "./taskForm"

export function NewTaskScreen({ navigation }: ScreenProps<"NewTask">): ReactElement {
  const askToNotify = useAskToNotify()
  const form = useSchemaForm(TaskForm, {
    title: "",
    description: "",
    dueDate: null,
    totalQty: "",
    shares: [],
  })
  const { control } = form
  const shares = useController({ control, name: "shares" })
  const total = readWhole(useWatch({ control, name: "totalQty" }))
  const create = useWrite(api.tasks.create, {
    form,
    onDone({ id }) {
      form.release()
      navigation.replace("Task", { id })
      void askToNotify()
    },
  })

  return (
    <FormScreen
      title={t("tasks.create")}
      // A long split runs off the screen, so its fault shows above the button.
      form={{ ...form, problem: form.problem ?? shares.fieldState.error?.message }}
      submitLabel={t("tasks.save")}
      onSubmit={form.handleSubmit((body) => create.run({ body }))}
    >
      <TextField control={control} name="title" label={t("tasks.field.title")} />
      <TextField
        control={control}
        name="description"
        preset="multiline"
        label={t("tasks.field.description")}
      />
      <DateField control={control} name="dueDate" label={t("tasks.field.dueDate")} />
      <TextField
        control={control}
        name="totalQty"
        affects="shares"
        preset="number"
        label={t("tasks.field.total")}
      />
      <SplitEditor
        total={total || null}
        shares={shares.field.value}
        onChange={shares.field.onChange}
        invalid={shares.fieldState.invalid}
      />
    </FormScreen>
  )
}
