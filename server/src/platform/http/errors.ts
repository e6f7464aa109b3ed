import { LIMITS, MB, Problem, type ProblemBody } from "@field-agency/core"
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify"

import { problemOfConstraint } from "../database/constraints"
import { problemOfOutage } from "./outages"

export const notJson = (): Problem =>
  new Problem("unsupported_type", "Send JSON, with Content-Type: application/json.")

/** Any thrown value, as what the caller is told. Faults of our own say nothing of their cause. */
export function toProblem(error: unknown): Problem {
  if (error instanceof Problem) return error
  const { statusCode = 500, message } = error as FastifyError
  if (statusCode === 413)
    return new Problem("too_large", `A request's body is at most ${LIMITS.requestBytes / MB} MB.`)
  if (statusCode === 415) return notJson()
  if (statusCode < 500) return new Problem("unreadable", message)
  return problemOfConstraint(error) ?? problemOfOutage(error) ?? new Problem("internal")
}

/** Logs our own faults and sets the status, whatever form the answer then takes. */
export function beginRefusal(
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
  const body = beginRefusal(error, request, reply)
  if (body.status === 401) reply.header("www-authenticate", "Bearer")
  return reply.type("application/problem+json").send(body)
}
