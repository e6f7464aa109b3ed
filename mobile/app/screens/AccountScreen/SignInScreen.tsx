import { api, LIMITS, PERIODS } from "@field-agency/core"
import { observer } from "mobx-react-lite"
import { useState } from "react"

import {
  Banner,
  Button,
  Caption,
  Column,
  FormScreen,
  Segments,
  TextField,
} from "@/components/basics"
import { useRead } from "@/hooks"
import { t } from "@/i18n"
import { useDevice } from "@/models"
import { fixedAddress } from "@/services/address/address"

import { AuthHeader } from "./AuthHeader"
import { MailNotice } from "./MailNotice"
import { ServerScreen } from "./ServerScreen"
import { type SignInMode, useSignInForm } from "./useSignInForm"

const SUBMIT = {
  password: "account.signIn",
  register: "account.register",
  link: "account.link.send",
} as const

export const SignInScreen = observer(function SignInScreen() {
  const device = useDevice()
  const health = useRead(api.server.health).data
  const closed = health?.registration === "closed"
  const mailed = health?.mailPaused ? "mail.linkDelayed" : "account.link.sent"
  const [choosingServer, setChoosingServer] = useState(false)
  const { form, mode, setMode, lastLink, submit } = useSignInForm()
  const { control } = form
  const byLink = mode === "link"
  const registering = mode === "register"

  if (choosingServer) return <ServerScreen onClose={() => setChoosingServer(false)} />

  return (
    <FormScreen
      form={form}
      submitLabel={t(lastLink ? "account.link.resend" : SUBMIT[mode])}
      needsConnection
      onSubmit={submit}
    >
      <AuthHeader message={t(byLink ? "account.link.intro" : "account.tagline")} />
      {device.expired && <Banner icon="lock-closed-outline" message={t("account.expired")} />}
      {device.removed && <Banner icon="person-remove-outline" message={t("account.removed")} />}
      {!byLink && (registering || !closed) && (
        <Segments<SignInMode>
          label={t("account.modes")}
          options={[
            { value: "password", label: t("account.signIn") },
            { value: "register", label: t("account.newAccount") },
          ]}
          value={mode}
          onChange={setMode}
        />
      )}
      <Column>
        {registering && (
          <TextField
            control={control}
            name="name"
            preset="name"
            autoComplete="name"
            label={t("account.name")}
            onSubmitEditing={() => form.setFocus("email")}
          />
        )}
        <TextField
          control={control}
          name="email"
          preset="email"
          autoComplete="email"
          label={t("account.email")}
          onSubmitEditing={byLink ? submit : () => form.setFocus("password")}
        />
        {!byLink && (
          <TextField
            control={control}
            name="password"
            preset={registering ? "newPassword" : "password"}
            label={t("account.password")}
            hint={
              registering
                ? t("account.passwordHint", { count: LIMITS.shortestPassword })
                : undefined
            }
            onSubmitEditing={submit}
          />
        )}
        {lastLink && (
          <Banner
            icon="mail-outline"
            title={t(health?.mail === "folder" ? "account.link.written" : mailed)}
            message={t(
              closed || lastLink.limited ? "account.link.sentIfKnown" : "account.link.sentTo",
              {
                email: lastLink.email,
                minutes: PERIODS.signInLinkMinutes,
              },
            )}
          />
        )}
        {byLink && <MailNotice />}
        <Column gap="none">
          {!registering && (
            <Button
              preset="quiet"
              label={t(byLink ? "account.link.usePassword" : "account.link.offer")}
              onPress={() => setMode(byLink ? "password" : "link")}
            />
          )}
          {!fixedAddress() && (
            <Button
              preset="quiet"
              label={t("account.server.change")}
              onPress={() => setChoosingServer(true)}
            />
          )}
        </Column>
        {closed && (
          <Caption tone="secondary" centered>
            {t("account.closed")}
          </Caption>
        )}
      </Column>
    </FormScreen>
  )
})
