import { api, eachAgentField } from "@field-agency/core"
import { agentFieldsIn } from "@field-agency/core/phone"
import { type ReactElement, useState } from "react"

import { Button, FormScreen, Section } from "@/components"
import {
  useHasMailServer,
  useLatest,
  useMe,
  useRead,
  useRefersToUnsent,
  useSchemaForm,
  useToast,
  useWrite,
} from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { InvitationCard } from "@/screens/AgentScreen/InvitationCard"
import { useRoundOffer } from "@/screens/RoundScreen/useRoundOffer"

import { AgentFieldSet } from "./AgentFieldSet"

const BLANK = eachAgentField(() => "")

export function AddAgentScreen({ navigation }: ScreenProps<"AddAgent">): ReactElement {
  const toast = useToast()
  const rounds = useRoundOffer()
  // A save can end before the mail status has loaded, and the link may need passing on by hand.
  const showsLink = useLatest(!useHasMailServer())
  const form = useSchemaForm(agentFieldsIn(useMe().agency.country), BLANK)
  const create = useWrite(api.agents.create, { form })
  const [lastId, setLastId] = useState<string>()

  const save = (another: boolean): (() => Promise<void>) =>
    form.handleSubmit(async (body) => {
      const result = await create.run({ body })
      if (!result.ok) return
      const { id, data: agent } = result
      // A quick save can finish before the form has warned of a shared phone number.
      const other = agent?.samePhone?.[0]?.name
      if (other)
        toast(t("agents.samePhone.added", { name: body.name, other }), { icon: "warning-outline" })
      if (another) {
        setLastId(id)
        form.reset(BLANK)
        // With no mail, the link is the next thing to deal with, and the keyboard would hide it.
        if (!showsLink()) setTimeout(() => form.setFocus("name"))
        return
      }
      if (!agent) toast(t("outbox.queued"), { icon: "time-outline" })
      else if (!other) {
        const added = t("agents.added", { name: agent.name })
        if (showsLink()) toast(added)
        else rounds.offer(added, { agentId: id })
      }
      form.allowLeaving()
      if (showsLink()) navigation.replace("Agent", { id })
      else navigation.goBack()
    })

  return (
    <FormScreen
      title={t("agents.add")}
      form={form}
      onSubmit={save(false)}
      secondary={
        <Button
          preset="quiet"
          label={t("agents.addAnother")}
          disabled={form.submitting}
          onPress={save(true)}
        />
      }
    >
      <AgentFieldSet form={form} onSubmit={save(!!lastId)} />
      {lastId && <LastAdded key={lastId} id={lastId} />}
    </FormScreen>
  )
}

function LastAdded({ id }: { id: string }): ReactElement | undefined {
  const agent = useRead(api.agents.get, { params: { id } }).data
  const unsent = useRefersToUnsent({ params: { id } })
  return (
    agent && (
      <Section title={t(unsent ? "outbox.queuedOne" : "agents.added", { name: agent.name })}>
        <InvitationCard agent={agent} />
      </Section>
    )
  )
}
