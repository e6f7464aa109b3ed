import {
  api,
  periodInOrder,
  type SavedTarget,
  type Target,
  TargetFields,
  TypedGoal,
} from "@field-agency/core"
import { endOfMonth } from "date-fns/endOfMonth"
import { parseISO } from "date-fns/parseISO"
import type { ReactElement } from "react"
import * as z from "zod"

import {
  Column,
  DateField,
  fieldsOf,
  FormScreen,
  LoadingScreen,
  Text,
  TextField,
} from "@/components"
import { useDialogs, useMe, useRead, useSchemaForm, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { type ScreenProps, useAppNavigation } from "@/navigators"
import { isNobody } from "@/screens/AgentsScreen/audience"
import { AudienceField } from "@/screens/AgentsScreen/AudienceField"
import { useRoundOffer } from "@/screens/RoundScreen/useRoundOffer"
import { dayOf, formatQuantity } from "@/utils/format"

const ChosenDay = z.string(t("common.chooseDate")).pipe(TargetFields.shape.periodStart)

const formOf = (needsAgents: boolean) =>
  TargetFields.extend({
    goalValue: TypedGoal,
    periodStart: ChosenDay,
    periodEnd: ChosenDay,
    audience: z
      .any()
      .refine((picked) => !needsAgents || !isNobody(picked), t("targets.field.needAgents")),
  })
    .check(periodInOrder)
    .transform(({ audience, ...terms }) => ({ ...terms, ...(audience as object) }))

export const NewTargetScreen = (): ReactElement => <TargetForm />

export function EditTargetScreen({ route }: ScreenProps<"EditTarget">): ReactElement {
  const read = useRead(
    api.targets.get,
    { params: { id: route.params.targetId } },
    { editing: true },
  )
  if (read.data) return <TargetForm target={read.data} />
  return <LoadingScreen title={t("targets.edit")} read={read} />
}

function TargetForm({ target }: { target?: Target }): ReactElement {
  const navigation = useAppNavigation()
  const dialogs = useDialogs()
  const { today } = useMe()
  const form = useSchemaForm(
    formOf(!target),
    {
      product: target?.product ?? "",
      unit: target?.unit ?? "",
      goalValue: target ? formatQuantity(target.goalValue) : "",
      periodStart: target?.periodStart ?? today,
      periodEnd: target?.periodEnd ?? dayOf(endOfMonth(parseISO(today))),
      audience: {},
    },
    { record: target },
  )
  const field = fieldsOf(form, t("targets.field"))
  function saved({ agentCount, leftOut }: SavedTarget): string {
    const set = t("targets.set", { count: agentCount })
    return leftOut ? `${set} ${t("agents.picker.leftOut", { count: leftOut })}` : set
  }

  const rounds = useRoundOffer()
  function onDone(answer: SavedTarget | undefined): void {
    navigation.goBack()
    if (answer) rounds.offer(saved(answer), { aboutId: answer.id })
  }

  const create = useWrite(api.targets.create, { form, saved, onDone })
  const update = useWrite(api.targets.update, { form, saved, onDone: navigation.goBack })

  const submit = form.handleSubmit(async (body) => {
    if (!target) return create.run({ body })
    const count = body.goalValue === form.seen?.goalValue ? 0 : target.approvedCount
    const { title, confirm } = t("targets.newGoal")
    const message = t("targets.newGoal.message", { count })
    if (count > 0 && !(await dialogs.confirm({ title, message, confirm }))) return
    return update.run({ params: { id: target.id }, body, seen: form.seen })
  })

  return (
    <FormScreen
      title={t(target ? "targets.edit" : "targets.create")}
      form={form}
      submitLabel={t(target ? "common.save" : "targets.save")}
      onSubmit={submit}
    >
      {target && <Text tone="dim">{t("targets.field.shared", { count: target.agentCount })}</Text>}
      <Column>
        <TextField {...field("product")} />
        <TextField {...field("goalValue")} inputMode="decimal" />
        <TextField {...field("unit")} preset="exact" placeholder={t("targets.field.unitExample")} />
        <DateField {...field("periodStart")} affects="periodEnd" />
        <DateField {...field("periodEnd")} />
        <AudienceField
          control={form.control}
          name="audience"
          label={t(target ? "targets.field.moreAgents" : "targets.field.agents")}
        />
      </Column>
    </FormScreen>
  )
}
