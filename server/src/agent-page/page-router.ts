import { Problem } from "@field-agency/core"
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify"

import {
  readParams,
  refreshCaller,
  withCaller,
  type AgencyCaller,
  type RequestContext,
  type Services,
} from "#platform"
import { toProblem } from "../platform/http/errors"
import type { Html } from "../platform/http/html"
import { findSignedInAgent } from "./session"
import { words } from "./words"

/** A page to show, or the address to go to next. */
export type PageResult = Html | string

export interface PageRequest {
  request: FastifyRequest
  reply: FastifyReply
  query: URLSearchParams
  form: URLSearchParams
}

export interface AgentPageRequest extends PageRequest {
  caller: AgencyCaller
  params: Record<string, string>
  read<Result>(work: (ctx: RequestContext) => Promise<Result>): Promise<Result>
  write<Result>(work: (ctx: RequestContext) => Promise<Result>): Promise<Result>
}

export const sendPage = (reply: FastifyReply, { markup }: Html): FastifyReply =>
  reply.type("text/html; charset=utf-8").send(markup)

/** A refusal that a form can show beside what was typed. Server errors are rethrown. */
export function refusalOf(error: unknown, { request, reply }: PageRequest): Problem {
  const problem = toProblem(error)
  if (problem.body.status >= 500) throw error
  request.raw.unpipe().resume()
  reply.code(problem.body.status)
  return problem
}

/** What `Router` is to the API: finds who is asking, then sends the handler's outcome. */
export class PageRouter {
  constructor(
    private readonly app: FastifyInstance,
    readonly services: Services,
  ) {}

  forAnyone(
    method: "GET" | "POST",
    url: string,
    handler: (call: PageRequest) => Promise<PageResult>,
  ): void {
    this.app.route({
      method,
      url,
      async handler(request, reply) {
        const query = new URLSearchParams(request.query as Record<string, string>)
        const form = new URLSearchParams(typeof request.body === "string" ? request.body : "")
        const outcome = await handler({ request, reply, query, form })
        return typeof outcome === "string" ? reply.redirect(outcome, 303) : sendPage(reply, outcome)
      },
    })
  }

  forAgent(
    method: "GET" | "POST",
    url: string,
    handler: (call: AgentPageRequest) => Promise<PageResult>,
  ): void {
    const { services } = this
    this.forAnyone(method, url, async (call) => {
      const caller = await findSignedInAgent(services, call.request)
      if (!caller) throw new Problem("unauthenticated")
      if (method === "POST" && call.query.get("as") !== caller.actor.id) {
        throw new Problem("forbidden", words.errors.otherAgent)
      }
      return handler({
        ...call,
        caller,
        params: readParams(call.request),
        read: (work) => withCaller(services, caller, "read", work),
        async write(work) {
          await refreshCaller(services, caller)
          return withCaller(services, caller, "write", work)
        },
      })
    })
  }
}
