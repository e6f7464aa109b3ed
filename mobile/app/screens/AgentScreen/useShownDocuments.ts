import type { AgentDetail, AgentDocument } from "@field-agency/core"
import { useState } from "react"

import { t } from "@/i18n"

import { currentDocuments } from "./useSeenAgent"

/** Each open file costs memory that a cheap phone lacks, so later ones wait for a tap. */
export const OPEN_AT_ONCE = 5

type FileState = "closed" | "loading" | "shown" | "failed"

export interface ShownDocuments {
  stateOf(document: AgentDocument): FileState
  /** The manager has seen its file, or has been told that it cannot be shown. */
  canAccept(document: AgentDocument): boolean
  /** The unreviewed documents whose files are in one of these states. */
  unreviewed(...states: FileState[]): AgentDocument[]
  open(document: AgentDocument): void
  onShown(document: AgentDocument): void
  onFailed(document: AgentDocument, failed: boolean): void
}

/** Tracks which files have been drawn on this screen, so that none is accepted unseen. */
export function useShownDocuments(
  agent: AgentDetail,
  opensAtOnce: (document: AgentDocument) => boolean,
): ShownDocuments {
  const [opened, setOpened] = useState<Record<string, boolean>>({})
  const [shown, setShown] = useState<Record<string, boolean>>({})
  const [failed, setFailed] = useState<Record<string, boolean>>({})

  function stateOf(document: AgentDocument): FileState {
    const { id, kind } = document
    if (!opened[kind] && !opensAtOnce(document)) return "closed"
    if (failed[id]) return "failed"
    return shown[id] ? "shown" : "loading"
  }

  return {
    stateOf,
    canAccept: (document) => ["shown", "failed"].includes(stateOf(document)),
    unreviewed: (...states) =>
      currentDocuments(agent).filter(
        (one) => one.review === "pending" && states.includes(stateOf(one)),
      ),
    open: ({ kind }) => setOpened((all) => ({ ...all, [kind]: true })),
    onShown: ({ id }) => setShown((all) => ({ ...all, [id]: true })),
    onFailed: ({ id }, is) => setFailed((all) => ({ ...all, [id]: is })),
  }
}

export const labelsOf = (documents: AgentDocument[]): string =>
  documents.map(({ label }) => label).join(", ")

/** What to do about the files that Approve still waits for. */
export function describeUnshown({ unreviewed }: ShownDocuments, isSlow: boolean): string | false {
  const [closed, loading] = [unreviewed("closed"), unreviewed("loading")]
  if (closed.length > 0) return t("review.unopened", { labels: labelsOf(closed) })
  // Most files are drawn at once, and a line that came and went would only flicker.
  return isSlow && loading.length > 0 && t("review.loading", { labels: labelsOf(loading) })
}
