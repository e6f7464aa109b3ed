import type { ProblemBody } from "@field-agency/core"

import { t } from "@/i18n"

import type { Failure, Result } from "./types"

/** Wraps a failure for code that expects a throw, such as react-query. */
export class CallError extends Error {
  constructor(readonly failure: Failure) {
    super(describeFailure(failure))
  }
}

export function dataOrThrow<Data>(result: Result<Data>): Data {
  if (result.ok) return result.data
  throw new CallError(result.failure)
}

export function describeFailure(failure: Failure): string {
  return failure.kind === "refused" ? failure.detail : t(`common.failure.${failure.kind}`)
}

/** Whether sending the same request again could end differently. */
export function isTransient(failure: Failure): boolean {
  return failure.kind !== "refused" && failure.kind !== "signedOut"
}

export const isRefusal = (failure: Failure | null | undefined, ...statuses: number[]): boolean =>
  failure?.kind === "refused" && statuses.includes(failure.status)

export const refusalOf = (result: Result<unknown> | { ok: true }): ProblemBody | undefined =>
  !result.ok && result.failure.kind === "refused" ? result.failure : undefined
