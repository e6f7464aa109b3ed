import { LIMITS, MB, Problem, type ProblemBody } from "@field-agency/core"
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify"
import pg from "pg"

import { isDenied } from "../system/folder-access"

const DUPLICATES: Record<string, [field: string, message: string]> = {
  agents_email_once: ["email", "Another agent already has this e-mail address."],
  agents_code_once: ["code", "Another agent already has this code."],
  groups_name_once: ["name", "Another group already has this name."],
  requirements_kind_once: ["kind", "The checklist already has this document."],
  members_one_agency: ["name", "You already belong to an agency."],
}

export const takenId = (): Problem =>
  Problem.onField("id", "A record with this id already exists.", "duplicate")

/** Turns a unique violation or a malformed value into the caller's error. */
function problemOfConstraint(error: unknown): Problem | undefined {
  if (!(error instanceof pg.DatabaseError)) return undefined
  if (error.code === "23505") {
    const known = DUPLICATES[error.constraint ?? ""]
    return known ? Problem.onField(...known, "duplicate") : takenId()
  }
  if (error.code?.startsWith("22"))
    return new Problem("invalid", "A value in the request is out of range or malformed.")
  return undefined
}

/** The last is a read-only transaction, which is how the embedded database is kept off a full disk. */
const DISK_FULL = /^(ENOSPC|EDQUOT|EFBIG|53100|25006)$/
/** The socket's codes, then PostgreSQL's for a broken connection, a lack of resources and a shutdown. */
const DATABASE_DOWN = /^(ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|08...|53...|57P0.)$/
/** `pg` gives these no code. */
const CONNECTION_LOST = /^(Connection terminated|Client .* is not queryable)/

/** A disk or database failure, after which a retry may succeed. */
function problemOfOutage(error: unknown): Problem | undefined {
  const { code = "", message, path } = error as NodeJS.ErrnoException
  if (DISK_FULL.test(code))
    return new Problem(
      "unavailable",
      "The server cannot save just now: its disk is full or read-only. Tell whoever runs it.",
    )
  if (path && isDenied(error))
    return new Problem(
      "unavailable",
      "The server lacks permission to use its data folder. Tell whoever runs it: its log names the path.",
    )
  const lost = !(error instanceof pg.DatabaseError) && CONNECTION_LOST.test(message)
  return lost || DATABASE_DOWN.test(code) ? new Problem("unavailable") : undefined
}

export const notJson = (): Problem =>
  new Problem("unsupported_type", "Send JSON, with Content-Type: application/json.")

/** Any thrown value as an API error. An internal error never reveals its cause. */
export function toProblem(error: unknown): Problem {
  if (error instanceof Problem) return error
  const { statusCode = 500, message } = error as FastifyError
  if (statusCode === 413)
    return new Problem("too_large", `A request's body is at most ${LIMITS.requestBytes / MB} MB.`)
  if (statusCode === 415) return notJson()
  if (statusCode < 500) return new Problem("unreadable", message)
  return problemOfConstraint(error) ?? problemOfOutage(error) ?? new Problem("internal")
}

/** Logs server errors and sets the status. The caller then sends JSON or a page. */
export function prepareErrorReply(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): ProblemBody {
  const { body } = toProblem(error)
  if (body.status >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, "A request failed")
  // A browser shows no answer until it has sent its whole upload, so the rest is read and dropped.
  request.raw.unpipe().resume()
  reply.code(body.status)
  return body
}

export function sendProblem(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const body = prepareErrorReply(error, request, reply)
  if (body.status === 401) reply.header("www-authenticate", "Bearer")
  return reply.type("application/problem+json").send(body)
}
