import type { AgentAnswer, AgentDetail, AgentDocument, Submission } from "@field-agency/core"
import { useState } from "react"

import { t } from "@/i18n"

import { labelsOf, OPEN_AT_ONCE, pendingOf } from "./submissions"
import { usePrivateValues } from "./usePrivateValues"

/** A document is in the first of these states that any of its pages is in. */
const STATES = ["closed", "loading", "failed", "shown"] as const
type State = (typeof STATES)[number]

export interface Shown {
  stateOf(submission: Submission): State
  isOpen(document: AgentDocument, page: number): boolean
  /** A private answer stays masked until it is shown. */
  valueOf(answer: AgentAnswer): string
  /** The manager has seen all of it, or has been told that it cannot be shown. */
  canAccept(submission: Submission): boolean
  /** What is unreviewed and in one of these states. */
  unreviewed(...states: State[]): Submission[]
  open(submission: Submission): void
  onPage(document: AgentDocument, page: number, status: PageStatus): void
}

interface PageStatus {
  drawn?: true
  failed?: boolean
}

const pageKeyOf = ({ id }: AgentDocument, page: number): string => `${id} ${page}`
const pageKeysOf = (one: Submission): string[] =>
  one.type === "file" ? one.pages.map((_, page) => pageKeyOf(one, page)) : []
const isPrivate = (one: Submission): boolean => one.type !== "file" && one.private

/**
 * Tracks which pages and private answers have been on this screen, so that none is accepted unseen.
 * `autoOpened` is what the screen opens by itself, from the top.
 */
export function useShown(agent: AgentDetail, autoOpened: Submission[]): Shown {
  const [opened, setOpened] = useState<Submission[]>([])
  const [pages, setPages] = useState<Record<string, PageStatus>>({})
  const secrets = [...autoOpened, ...opened].filter(isPrivate)
  const values = usePrivateValues(agent, secrets.length > 0)
  const openPages = [
    ...autoOpened.flatMap(pageKeysOf).slice(0, OPEN_AT_ONCE),
    ...opened.flatMap(pageKeysOf),
  ]

  function stateOfPage(key: string): State {
    if (pages[key]?.failed) return "failed"
    if (pages[key]?.drawn) return "shown"
    return openPages.includes(key) ? "loading" : "closed"
  }

  function stateOf(one: Submission): State {
    if (one.type === "file") {
      const states = pageKeysOf(one).map(stateOfPage)
      return STATES.find((state) => states.includes(state)) ?? "shown"
    }
    if (!one.private) return "shown"
    // By kind, so that a change is read beside the value that it replaces.
    if (!secrets.some(({ kind }) => kind === one.kind)) return "closed"
    if (values.valueOf(one) !== undefined) return "shown"
    return values.failed ? "failed" : "loading"
  }

  return {
    stateOf,
    isOpen: (document, page) => stateOfPage(pageKeyOf(document, page)) !== "closed",
    valueOf: (answer) => (stateOf(answer) === "shown" && values.valueOf(answer)) || answer.value,
    canAccept: (one) => ["shown", "failed"].includes(stateOf(one)),
    unreviewed: (...states) => pendingOf(agent).filter((one) => states.includes(stateOf(one))),
    open: (one) => setOpened((all) => [...all, one]),
    onPage(document, page, status) {
      const key = pageKeyOf(document, page)
      setPages((all) => ({ ...all, [key]: { ...all[key], ...status } }))
    },
  }
}

/** What to do about whatever Approve still waits for. */
export function describeUnshown({ unreviewed }: Shown, isSlow: boolean): string | false {
  const [closed, loading] = [unreviewed("closed"), unreviewed("loading")]
  if (closed.length > 0) return t("review.unopened", { labels: labelsOf(closed) })
  // Most files are drawn at once, and a line that came and went would only flicker.
  return isSlow && loading.length > 0 && t("review.loading", { labels: labelsOf(loading) })
}
