import { api, type Audience, type Group, NewGroup } from "@field-agency/core"

import { useDialogs } from "@/components"
import { useWrite } from "@/hooks"
import { t } from "@/i18n"

/** Asks for a name and creates the group, with the agents in `add` if any are given. */
export function useNewGroup(onDone: (group: Group) => void): (add?: Audience) => Promise<unknown> {
  const dialogs = useDialogs()
  const create = useWrite(api.groups.create, { quiet: true, onDone })
  return (add) =>
    dialogs.ask({
      title: t("groups.create"),
      label: t("groups.name"),
      schema: NewGroup.shape.name,
      confirm: t("common.create"),
      save: (name) => create.run({ body: { name, ...(add && { add }) } }),
    })
}
