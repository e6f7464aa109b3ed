import { api, NewLink } from "@field-agency/core"
import type { ReactElement } from "react"

import { Column, FormScreen, TextField } from "@/components"
import { useSchemaForm, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

export function NewLinkScreen({ navigation, route }: ScreenProps<"NewLink">): ReactElement {
  const form = useSchemaForm(NewLink, { title: "", url: "" })
  const create = useWrite(api.toolkit.create, { form, onDone: navigation.goBack })
  const submit = form.handleSubmit((link) =>
    create.run({ body: { ...link, kind: "link", folderId: route.params?.folderId } }),
  )

  return (
    <FormScreen title={t("toolkit.addLink")} form={form} onSubmit={submit}>
      <Column>
        <TextField control={form.control} name="title" label={t("toolkit.itemTitle")} autoFocus />
        <TextField
          control={form.control}
          name="url"
          preset="url"
          label={t("toolkit.link")}
          hint={t("toolkit.linkHint")}
          onSubmitEditing={() => submit()}
        />
      </Column>
    </FormScreen>
  )
}
