import { Problem } from "@field-agency/core"
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify"

import { readParams, withCaller, type AgencyCaller, type Services } from "#platform"
import { toProblem } from "../../platform/http/errors"
import type { Html } from "../../platform/http/html"
import { readerOf, anonymousReader, type PageContext, type Reader } from "./reader"
import { TranslatedProblem, translateProblem } from "./refusals"
import { findSignedInAgent } from "./session"

/** A page to show, or the address to go to next. Null if the handler has sent a file instead. */
export type PageResult = Html | string | null

export interface PageRequest extends Reader {
  services: Services
  /** The agent who is signed in, if anyone is. */
  visitor: AgencyCaller | undefined
  request: FastifyRequest
  reply: FastifyReply
  query: URLSearchParams
  form: URLSearchParams
}

export interface AgentPageRequest extends PageRequest {
  caller: AgencyCaller
  params: Record<string, string>
  read<Result>(work: (ctx: PageContext) => Promise<Result>): Promise<Result>
  write<Result>(work: (ctx: PageContext) => Promise<Result>): Promise<Result>
}

export type PageHandler = (ctx: PageContext, call: AgentPageRequest) => Promise<PageResult>

export const sendPage = (reply: FastifyReply, { markup }: Html): FastifyReply =>
  reply.type("text/html; charset=utf-8").send(markup)

const readers = new WeakMap<FastifyRequest, Reader>()

/** For the error page, which must not depend on the database. */
export const readerSoFar = (request: FastifyRequest): Reader =>
  readers.get(request) ?? anonymousReader(request)

/** A refusal in the reader's words, to show beside what was typed. Server errors are rethrown. */
export function refusalOf(error: unknown, { request, reply, words }: PageRequest): Problem {
  const problem = toProblem(error)
  if (problem.body.status >= 500) throw error
  request.raw.unpipe().resume()
  reply.code(problem.body.status)
  return translateProblem(words, problem)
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
    const { services } = this
    this.app.route({
      method,
      url,
      async handler(request, reply) {
        const query = new URLSearchParams(request.query as Record<string, string>)
        const form = new URLSearchParams(typeof request.body === "string" ? request.body : "")
        const visitor = await findSignedInAgent(services, request)
        const reader = visitor ? readerOf(request, visitor) : anonymousReader(request)
        readers.set(request, reader)
        const outcome = await handler({ ...reader, services, visitor, request, reply, query, form })
        if (outcome === null) return reply
        return typeof outcome === "string" ? reply.redirect(outcome, 303) : sendPage(reply, outcome)
      },
    })
  }

  /** For the usual page, which a signed-in agent gets from one read-only transaction. */
  show(url: string, page: PageHandler): void {
    this.forAgent("GET", url, (call) => call.read((ctx) => page(ctx, call)))
  }

  forAgent(
    method: "GET" | "POST",
    url: string,
    handler: (call: AgentPageRequest) => Promise<PageResult>,
  ): void {
    const { services } = this
    this.forAnyone(method, url, async (call) => {
      const caller = call.visitor
      if (!caller) throw new Problem("unauthenticated")
      if (method === "POST" && call.query.get("as") !== caller.actor.id) {
        throw new TranslatedProblem("forbidden", call.words.errors.otherAgent)
      }
      const reader = readerSoFar(call.request)
      return handler({
        ...call,
        caller,
        params: readParams(call.request),
        read: (work) => withCaller(services, caller, "read", (ctx) => work({ ...ctx, ...reader })),
        write: (work) =>
          withCaller(services, caller, "write", (ctx) => work({ ...ctx, ...reader })),
      })
    })
  }
}
