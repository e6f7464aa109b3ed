import { Component, type PropsWithChildren, type ReactNode } from "react"
import { Platform } from "react-native"

import { Button, Card, EmptyState, Screen, Text } from "@/components"
import { config } from "@/config"
import { t } from "@/i18n"

interface State {
  error: Error | null
}

/** The store and the cache live above this, so starting again from Home loses neither. */
export class CrashBoundary extends Component<PropsWithChildren, State> {
  state: State = { error: null }

  static getDerivedStateFromError(error: Error): State {
    return { error }
  }

  private restart = (): void => {
    if (Platform.OS === "web") window.history.replaceState(null, "", `${config.webBase}/`)
    this.setState({ error: null })
  }

  render(): ReactNode {
    const { error } = this.state
    if (!error) return this.props.children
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
