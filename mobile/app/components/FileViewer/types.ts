import type { SignedFile } from "@field-agency/core"
import type { QueryClient } from "@tanstack/react-query"
import type { DOMProps } from "expo/dom"
import type { ComponentType } from "react"

export type ViewKind = "pdf" | "word" | "photo" | "video"
export type ViewFailure = "unavailable" | "unreachable" | "unreadable" | "locked"

/** What the viewer hands whatever draws a file. On a phone, some get it over a JSON bridge. */
export interface FileViewProps {
  url: string
  /** The file's name, for screen readers. */
  name: string
  /** 1 fits the frame. */
  zoom: number
  /** Clockwise, in degrees. */
  rotation: number
  password?: string
  /** The server's folder of character maps, for a PDF that leaves out a Chinese, Japanese or Korean font. */
  mapsUrl: string
  /** A file with no fixed pages counts 0. A photo also gives its width over its height. */
  onOpen(pageCount: number, aspect?: number): void
  onFail(failure: ViewFailure): void
  onPinch(factor: number): void
  dom?: DOMProps
}

/** Keeps the app out of screenshots and the app switcher, until the returned function is called. */
export type BlockScreenCapture = () => (() => void) | undefined

export type LoadView = (kind: ViewKind) => Promise<ComponentType<FileViewProps>>

/** Loads a file into memory before it is shown, since the server forbids HTTP caching. */
export interface Preloader {
  load(cache: QueryClient, fileKey: string, file: SignedFile): Promise<unknown>
  /** A URL for the preloaded bytes, where they need their own. Aborting `signal` revokes it. */
  addressOf(cache: QueryClient, fileKey: string, signal: AbortSignal): Promise<string | undefined>
}
