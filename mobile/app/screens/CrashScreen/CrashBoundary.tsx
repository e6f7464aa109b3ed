import { Component, createContext, type PropsWithChildren, type ReactNode } from "react"
import { Platform } from "react-native"

import { Button, Card, EmptyState, Screen, Text } from "@/components"
import { config } from "@/config"
import { t } from "@/i18n"

interface State {
  error: Error | null
  restarted: boolean
}

export const RestartedContext = createContext(false)

/** The store and the cache live above this, so starting again from Home loses neither. */
export class CrashBoundary extends Component<PropsWithChildren, State> {
  state: State = { error: null, restarted: false }

  static getDerivedStateFromError(error: Error): Partial<State> {
    return { error }
  }

  private restart = (): void => {
    if (Platform.OS === "web") window.history.replaceState(null, "", `${config.webBase}/`)
    this.setState({ error: null, restarted: true })
  }

  render(): ReactNode {
    const { error, restarted } = this.state
    if (!error) return <RestartedContext value={restarted}>{this.props.children}</RestartedContext>
    return (
      <Screen footer={<Button preset="primary" label={t("common.retry")} onPress={this.restart} />}>
        <EmptyState
          icon="bug-outline"
          title={t("common.crash.title")}
          message={t("common.crash.message")}
        />
        <Card>
          <Text selectable preset="caption" tone="dim">
            {String(error)}
          </Text>
        </Card>
      </Screen>
    )
  }
}
