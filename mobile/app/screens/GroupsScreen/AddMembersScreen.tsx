import { api, type Audience } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { Screen } from "@/components"
import { useLeaveGuard, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { isNobody } from "@/screens/AgentsScreen/audience"
import { AudiencePicker } from "@/screens/AgentsScreen/AudiencePicker"

import { adding } from "./members"

export function AddMembersScreen({ navigation, route }: ScreenProps<"AddMembers">): ReactElement {
  const params = { id: route.params.groupId }
  const [add, setAdd] = useState<Audience>({})
  const allowLeaving = useLeaveGuard(!isNobody(add), { typed: () => add, restore: setAdd })
  const update = useWrite(api.groups.update, {
    saved: ({ name, agentCount }) => t("groups.nowHolds", { name, count: agentCount }),
    onDone() {
      allowLeaving()
      navigation.goBack()
    },
  })

  return (
    <Screen
      preset="fixed"
      title={t("groups.addMembers")}
      mainAction={{
        label: t("groups.addPicked"),
        disabled: isNobody(add),
        ...update.button({ params, body: adding(add) }),
      }}
    >
      <AudiencePicker
        value={add}
        onChange={setAdd}
        unavailable={({ groupIds }) =>
          groupIds.includes(params.id) ? t("groups.alreadyIn") : undefined
        }
      />
    </Screen>
  )
}
