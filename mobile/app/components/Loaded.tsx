import type { ReactElement, ReactNode } from "react"
import { ActivityIndicator, type ViewStyle } from "react-native"

import type { Read } from "@/hooks/useRead"
import { t } from "@/i18n"
import { describeFailure, isTransient } from "@/services/api"
import { spacing, useColors } from "@/theme"

import { Banner } from "./Banner"
import { EmptyState } from "./EmptyState"

export type ReadState = Pick<Read<unknown>, "failure" | "refetch">

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator aria-label={t("common.loading")} color={useColors().dim} style={$spinner} />
  )
}

/** Stands in for data that has not come: a spinner, or the failure with a way to retry. */
export function LoadingState({ read: { failure, refetch } }: { read: ReadState }): ReactElement {
  if (!failure) return <Spinner />
  return (
    <EmptyState
      icon={failure.kind === "offline" ? "cloud-offline-outline" : "alert-circle-outline"}
      title={t("common.loadFailed")}
      message={describeFailure(failure)}
      action={isTransient(failure) ? { label: t("common.retry"), onPress: refetch } : undefined}
    />
  )
}

/** Says that the data on screen could not be refreshed. Being offline has a banner of its own. */
export function StaleNotice({
  read: { failure, refetch },
}: {
  read: ReadState
}): ReactElement | null {
  if (!failure || failure.kind === "offline") return null
  return (
    <Banner
      preset="error"
      message={t("common.refreshFailed", { reason: describeFailure(failure) })}
      action={{ label: t("common.retry"), onPress: refetch }}
    />
  )
}

interface LoadedProps<Data> {
  read: Read<Data>
  children(data: Data): ReactNode
}

export function Loaded<Data>({ read, children }: LoadedProps<Data>): ReactElement {
  if (read.data === undefined) return <LoadingState read={read} />
  return (
    <>
      <StaleNotice read={read} />
      {children(read.data)}
    </>
  )
}

const $spinner: ViewStyle = { flexGrow: 1, padding: spacing.xl }
