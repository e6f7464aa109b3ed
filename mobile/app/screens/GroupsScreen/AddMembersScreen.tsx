import { api, type Audience } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { Button, Screen, useToast } from "@/components"
import { useLeaveGuard, useRead, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { isNobody } from "@/screens/AgentsScreen/audience"
import { AudiencePicker } from "@/screens/AgentsScreen/AudiencePicker"

export function AddMembersScreen({ navigation, route }: ScreenProps<"AddMembers">): ReactElement {
  const params = { id: route.params.groupId }
  const toast = useToast()
  const [add, setAdd] = useState<Audience>({})
  const release = useLeaveGuard(!isNobody(add), { typed: () => add, retype: setAdd })
  const version = useRead(api.groups.get, { params }).data?.version
  const update = useWrite(api.groups.update, {
    onDone({ name, agentCount }) {
      toast(t("groups.nowHolds", { name, count: agentCount }))
      release()
      navigation.goBack()
    },
  })

  return (
    <Screen
      preset="fixed"
      title={t("groups.addMembers")}
      footer={
        <Button
          preset="primary"
          label={t("groups.addPicked")}
          disabled={isNobody(add)}
          loading={update.pending}
          onPress={() => update.run({ params, body: { add, version } })}
        />
      }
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
