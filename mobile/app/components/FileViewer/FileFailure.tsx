import type { ReactElement } from "react"

import { useOnline } from "@/hooks/useOnline"
import { t } from "@/i18n"

import type { ButtonProps } from "../Button"
import { EmptyState } from "../EmptyState"
import { LoadingState } from "../Loaded"
import type { ViewFailure } from "./types"

interface FileFailureProps {
  failure: Exclude<ViewFailure, "locked">
  openWith: ButtonProps
  onRetry(): void
}

export function FileFailure({ failure, openWith, onRetry }: FileFailureProps): ReactElement {
  const kind = useOnline() ? "unreachable" : "offline"
  if (failure === "unreachable")
    return <LoadingState read={{ failure: { kind }, refetch: async () => onRetry() }} />
  return (
    <EmptyState
      icon="alert-circle-outline"
      {...t(`files.${failure}`)}
      action={failure === "unreadable" ? openWith : undefined}
    />
  )
}
