import { Component, type PropsWithChildren, type ReactNode } from "react"
import { Platform } from "react-native"

import { Button, Card, Screen, Text } from "@/components"
import { config } from "@/config"
import { type Rescue, RescueContext } from "@/hooks/useRescue"
import { t } from "@/i18n"

interface CrashBoundaryProps extends PropsWithChildren {
  /** Runs before each restart but the first, as trying again has not helped. */
  onRepeat(): void
}

interface State {
  error: Error | null
  holdsInput?: boolean
}

/** The store, the cache and the outbox live above this. What was typed is taken from the forms. */
export class CrashBoundary extends Component<CrashBoundaryProps, State> {
  state: State = { error: null }
  private rescue: Rescue = { restarted: false, forms: new Set(), held: new Map() }

  static getDerivedStateFromError(error: Error): State {
    return { error }
  }

  // React calls this before it cleans up the effects of the screens that it has dropped.
  componentDidCatch(): void {
    const { forms, held } = this.rescue
    for (const giveUp of forms) {
      const rescued = giveUp()
      if (rescued) held.set(rescued.route.key, rescued)
    }
    this.setState({ holdsInput: held.size > 0 })
  }

  private restart = (): void => {
    if (this.rescue.restarted) this.props.onRepeat()
    this.rescue.restarted = true
    if (Platform.OS === "web") window.history.replaceState(null, "", `${config.webBase}/`)
    this.setState({ error: null })
  }

  /** The way out if the form itself is what crashes. */
  private startAfresh = (): void => {
    this.rescue.held.clear()
    this.restart()
  }

  render(): ReactNode {
    const { error, holdsInput } = this.state
    if (!error) return <RescueContext value={this.rescue}>{this.props.children}</RescueContext>
    const footer = (
      <>
        <Button
          preset="primary"
          label={t(holdsInput ? "common.crash.resume" : "common.retry")}
          onPress={this.restart}
        />
        {holdsInput && (
          <Button preset="quiet" label={t("common.crash.drop")} onPress={this.startAfresh} />
        )}
      </>
    )
    return (
      <Screen title={t("common.crash.title")} footer={footer}>
        <Text tone="secondary">{t("common.crash.message")}</Text>
        <Card>
          <Text selectable preset="caption" tone="dim">
            {String(error)}
          </Text>
        </Card>
      </Screen>
    )
  }
}
