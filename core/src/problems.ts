import type { ZodError } from "zod"

import type { LastChange } from "./schemas/history"

/** Every error code, with its HTTP status and default message. */
export const PROBLEMS = {
  unreadable: [400, "The request could not be read."],
  unauthenticated: [401, "Sign in to continue."],
  wrong_credentials: [401, "That e-mail and password do not match."],
  link_invalid: [401, "This link has expired or is no longer valid. Ask for a new one."],
  forbidden: [403, "Your role does not allow this."],
  no_agency: [403, "Create an agency first."],
  registration_closed: [403, "This server takes no new agencies. Ask an owner to invite you."],
  unconfirmed: [403, "Confirm your e-mail address first, by the link that was sent to it."],
  other_agency: [403, "That record belongs to another agency."],
  not_found: [404, "That record does not exist. It may have been deleted."],
  file_unavailable: [404, "File unavailable"],
  duplicate: [409, "That record already exists."],
  stale: [409, "This changed since you opened it. Look at the latest version and try again."],
  effect_changed: [409, "Agents' progress has changed what this edit would do. Preview it again."],
  quiz_changed: [409, "This quiz has just been edited, so no attempt was used. Answer it again."],
  no_attempts_left: [409, "You have no attempts left. Ask your manager for another."],
  wrong_state: [409, "That cannot be done now."],
  in_use: [409, "That record is still in use."],
  too_large: [413, "That is too large."],
  unsupported_type: [415, "That type of content is not accepted."],
  range_unsatisfiable: [416, "That range is outside the file."],
  invalid: [422, "Some fields need correcting."],
  over_limit: [422, "That is over a limit."],
  password_needed: [422, "That PDF is locked. Enter its password."],
  key_reused: [422, "That Idempotency-Key was already used for a different request."],
  too_many_attempts: [429, "Too many attempts. Wait a few minutes and try again."],
  internal: [500, "The server failed. Try again."],
  unavailable: [503, "The server cannot reach its database. Try again shortly."],
} as const satisfies Record<string, readonly [number, string]>

export type ProblemCode = keyof typeof PROBLEMS
export type SignOutReason = "removed"
export type FieldMessages = Record<string, string>

interface ProblemExtras {
  /** With `stale`: who last changed the record, where that is known. */
  lastChange?: LastChange
  /** With `invalid`: the ids in the request that name no record. */
  missingIds?: string[]
  /** With `unauthenticated`. A socket that closes for the same cause gives the same word. */
  reason?: SignOutReason
}

/** The body of an error response (RFC 9457). */
export interface ProblemBody extends ProblemExtras {
  status: number
  code: ProblemCode
  detail: string
  fields?: FieldMessages
}

export class Problem extends Error {
  private extras: ProblemExtras = {}

  constructor(
    readonly code: ProblemCode,
    detail: string = PROBLEMS[code][1],
    readonly fields?: FieldMessages,
  ) {
    super(detail)
  }

  static onField(field: string, message: string, code: ProblemCode = "invalid"): Problem {
    return new Problem(code, message, { [field]: message })
  }

  /** Nested fields are named by their dotted path, such as `modules.2.title`. */
  static fromIssues(issues: readonly Pick<ZodError["issues"][number], "path" | "message">[]) {
    const fields: FieldMessages = {}
    for (const { path, message } of issues.slice(0, 50))
      fields[path.join(".") || "body"] ??= message
    const [field, message] = Object.entries(fields)[0] ?? []
    return new Problem("invalid", field && `${field}: ${message}`, fields)
  }

  with(extras: ProblemExtras): this {
    this.extras = extras
    return this
  }

  get body(): ProblemBody {
    const { code, message: detail, fields } = this
    return { status: PROBLEMS[code][0], code, detail, fields, ...this.extras }
  }
}
