import { Component, type ReactNode } from "react"
import { Platform } from "react-native"

import { Button, Caption, Card, Screen, Text } from "@/components/basics"
import { config } from "@/config"
import { t } from "@/i18n"
import type { FormDrafts } from "@/models/FormDrafts"

interface CrashBoundaryProps {
  drafts: FormDrafts
  onRestart(): void
  children: ReactNode
}

interface State {
  error: Error | null
}

/** The store, the cache and the outbox live above this, so they survive a crash. */
export class CrashBoundary extends Component<CrashBoundaryProps, State> {
  state: State = { error: null }

  static getDerivedStateFromError(error: Error): State {
    return { error }
  }

  /** Dropping the drafts is the way out if a form itself is what crashes. */
  private restart(drafts: "keep" | "drop"): void {
    this.props.drafts.recover()
    if (drafts === "drop") this.props.drafts.dropRecovered()
    this.props.onRestart()
    if (Platform.OS === "web") window.history.replaceState(null, "", `${config.webBase}/`)
    this.setState({ error: null })
  }

  render(): ReactNode {
    const { error } = this.state
    const { drafts, children } = this.props
    if (!error) return children
    const hasDrafts = drafts.open.size + drafts.recovered.size > 0
    const footer = (
      <>
        <Button
          preset="primary"
          label={t(hasDrafts ? "common.crash.resume" : "common.retry")}
          onPress={() => this.restart("keep")}
        />
        {hasDrafts && (
          <Button
            preset="quiet"
            label={t("common.crash.drop")}
            onPress={() => this.restart("drop")}
          />
        )}
      </>
    )
    return (
      <Screen title={t("common.crash.title")} footer={footer}>
        <Text tone="secondary">{t("common.crash.message")}</Text>
        <Card>
          <Caption selectable>{String(error)}</Caption>
        </Card>
      </Screen>
    )
  }
}
