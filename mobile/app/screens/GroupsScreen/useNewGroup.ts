import { api, type Audience, NewGroup } from "@field-agency/core"

import { useDialogs, useWrite, type WriteOptions } from "@/hooks"
import { t } from "@/i18n"

/** Asks for a name and creates the group, with the agents in `add` if any are given. */
export function useNewGroup(
  options: WriteOptions<typeof api.groups.create>,
): (add?: Audience) => Promise<unknown> {
  const dialogs = useDialogs()
  const create = useWrite(api.groups.create, { ...options, quiet: true })
  return (add) =>
    dialogs.ask({
      title: t("groups.create"),
      label: t("groups.name"),
      schema: NewGroup.shape.name,
      confirm: t("common.create"),
      save: (name) => create.run({ body: { name, ...(add && { add }) } }),
    })
}
