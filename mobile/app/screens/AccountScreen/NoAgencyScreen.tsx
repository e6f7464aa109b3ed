import { api, type Me } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { Banner, Button, Screen } from "@/components/basics"
import { useRead, useWrite } from "@/hooks"
import { t } from "@/i18n"

import { AuthHeader } from "./AuthHeader"
import { CreateAgencyScreen } from "./CreateAgencyScreen"
import { SignOutButton } from "./SignOutButton"

/** What an account with no agency can do: join one that invited it, create one, or ask to be invited. */
export function NoAgencyScreen({ me }: { me: Me }): ReactElement {
  const { member, confirmed, invitations, removedFrom } = me
  const { email } = member
  const closed = useRead(api.server.health).data?.registration === "closed"
  const [wantsOwn, setWantsOwn] = useState(false)
  const join = useWrite(api.me.join)
  const pending = invitations.filter(({ expired }) => !expired)
  const expired = invitations.find((one) => one.expired)
  const invited = pending.length > 0

  const notices = (
    <>
      {!!removedFrom && !invited && (
        <Banner
          icon="person-remove-outline"
          message={t("account.removedFrom", { agency: removedFrom })}
        />
      )}
      {expired && (
        <Banner
          icon="time-outline"
          message={t("account.join.expired", { agency: expired.agencyName })}
        />
      )}
      {/* Everyone unconfirmed reads this, so it does not tell whether the address was invited. */}
      {!confirmed && (
        <Banner
          icon="mail-outline"
          title={t("account.join.wereYou")}
          message={t("account.join.openMail")}
        />
      )}
    </>
  )

  if (!closed && (wantsOwn || !invited))
    return <CreateAgencyScreen email={email}>{notices}</CreateAgencyScreen>

  const footer = (
    <>
      {pending.map(({ agencyId, agencyName }, index) => (
        <Button
          key={agencyId}
          preset={index === 0 ? "primary" : undefined}
          label={t("account.join.title", { agency: agencyName })}
          {...join.button({ body: { agencyId } })}
        />
      ))}
      {!closed && <Button label={t("account.join.createOwn")} onPress={() => setWantsOwn(true)} />}
      <SignOutButton preset="quiet" />
    </>
  )
  return (
    <Screen refreshes footer={footer}>
      <AuthHeader
        title={t(invited ? "account.join.invited" : "account.join.none")}
        message={t(invited ? "account.join.intro" : "account.join.ask", { email })}
      />
      {notices}
    </Screen>
  )
}
