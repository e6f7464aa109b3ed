import { api, type Task } from "@field-agency/core"
import type { ReactElement } from "react"
import { useController, useWatch } from "react-hook-form"

import {
  Button,
  Caption,
  Column,
  DateField,
  fieldsOf,
  FormScreen,
  LoadingScreen,
  TextField,
} from "@/components"
import { useAskToNotify, useDialogs, useRead, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { type ScreenProps, useAppNavigation } from "@/navigators"
import { readWhole } from "@/utils/typed"

import { SplitEditor } from "./SplitEditor"
import { losingProgress, progressError, sharesToSave } from "./typedTask"
import { useTaskForm } from "./useTaskForm"

export const NewTaskScreen = (): ReactElement => <TaskForm />

export function EditTaskScreen({ route }: ScreenProps<"EditTask">): ReactElement {
  const read = useRead(api.tasks.get, { params: { id: route.params.id } }, { editing: true })
  if (read.data) return <TaskForm task={read.data} />
  return <LoadingScreen title={t("tasks.edit")} read={read} />
}

function TaskForm({ task }: { task?: Task }): ReactElement {
  const navigation = useAppNavigation()
  const dialogs = useDialogs()
  const askToNotify = useAskToNotify()
  const { form, showTheirShares } = useTaskForm(task)
  const field = fieldsOf(form, t("tasks.field"))
  const shares = useController({ control: form.control, name: "shares" })
  const total = readWhole(useWatch({ control: form.control, name: "totalQty" }))
  const create = useWrite(api.tasks.create, {
    form,
    onDone(_, id) {
      navigation.replace("Task", { id })
      void askToNotify()
    },
  })
  const update = useWrite(api.tasks.update, {
    form,
    onDone: (_, id) => navigation.popTo("Task", { id }),
  })

  const submit = form.handleSubmit(async (values) => {
    const { seen } = form
    const shares = sharesToSave(values.totalQty, values.shares, seen)
    if (!seen) {
      const given = shares.map((share) => ({ ...share, agentId: share.agentId! }))
      return create.run({ body: { ...values, shares: given } })
    }
    const message = progressError(task ?? seen, values.totalQty, shares)
    if (message) return form.setError("shares", { message })
    const losing = losingProgress(seen, shares)
    const sure =
      losing.length === 0 ||
      (await dialogs.confirm({
        title: t("tasks.drop.title"),
        message: t("tasks.drop.message", { count: losing.length, name: losing[0]! }),
        confirm: t("tasks.drop.confirm"),
        destructive: true,
      }))
    if (!sure) return
    const resplit = "shares" in form.typed() || values.totalQty !== seen.totalQty
    const body = { ...values, shares: resplit ? shares : undefined }
    return update.run({ params: { id: seen.id }, body, seen })
  })

  return (
    <FormScreen
      title={t(task ? "tasks.edit" : "tasks.create")}
      form={form}
      submitLabel={t(task ? "common.save" : "tasks.save")}
      onSubmit={submit}
      secondary={
        showTheirShares && <Button label={t("changes.showTheirs")} onPress={showTheirShares} />
      }
    >
      <Column>
        <TextField {...field("title")} />
        <TextField {...field("description")} preset="multiline" />
        <DateField {...field("dueDate")} />
        <TextField {...field("totalQty")} affects="shares" preset="number" />
        {task && task.status !== "open" && <Caption>{t("tasks.keepsProgress")}</Caption>}
      </Column>
      <SplitEditor
        total={total || null}
        shares={shares.field.value}
        onChange={shares.field.onChange}
        invalid={shares.fieldState.invalid}
      />
    </FormScreen>
  )
}
