import {
  answersBytes,
  api,
  Id,
  Problem,
  type AnswerOf,
  type Checked,
  type Endpoint,
  type ParamsOf,
} from "@field-agency/core"
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify"
import type * as z from "zod"

import type { AgencyCaller, AgencyInfo, Caller } from "../callers"
import { withCaller, type RequestContext } from "../context"
import type { Services } from "../services"
import { authenticate, authorize, bearerToken } from "../tokens"
import { notJson } from "./errors"
import { hashable, withIdempotencyKey } from "./idempotency"

type CallerOf<E extends Endpoint> = E["access"] extends "public"
  ? undefined
  : E["access"] extends "account"
    ? Caller
    : AgencyCaller

export interface Call<E extends Endpoint> {
  caller: CallerOf<E>
  params: ParamsOf<E>
  query: Checked<E, "query">
  body: Checked<E, "body">
  request: FastifyRequest
  reply: FastifyReply
  /** Runs work in one transaction for the caller's agency: read-only for a GET, else once per Idempotency-Key. */
  transact<Result>(
    work: (ctx: RequestContext) => Promise<Result>,
    agency?: AgencyInfo,
  ): Promise<Result>
}

export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input)
  if (!result.success) throw Problem.fromIssues(result.error.issues)
  return result.data
}

export function readParams(request: FastifyRequest): Record<string, string> {
  const entries = Object.entries(request.params as Record<string, string>).map(([name, value]) => {
    const id = Id.safeParse(value)
    if (!id.success) throw new Problem("not_found", "There is no such record: ids are UUIDs.")
    return [name, id.data]
  })
  return Object.fromEntries(entries)
}

/** An empty value in a query string, as in `?status=`, means that the filter is not set. */
const readQuery = (request: FastifyRequest): object =>
  Object.fromEntries(Object.entries(request.query as object).filter(([, value]) => value !== ""))

/** Each endpoint's name in the route table, such as "agents.approve". */
export const OPERATION_IDS = new Map(
  Object.entries<Record<string, Endpoint>>(api).flatMap(([area, endpoints]) =>
    Object.entries(endpoints).map(([name, endpoint]) => [endpoint, `${area}.${name}`] as const),
  ),
)

/** Serves the endpoints of core's route table: checks the caller and the input, then calls the area. */
export class Router {
  constructor(
    readonly app: FastifyInstance,
    readonly services: Services,
  ) {}

  /** For the usual endpoint, whose whole work is one transaction. */
  serve<E extends Endpoint & { access: "manager" | "owner" | "agent" | "agency" }>(
    endpoint: E,
    handler: (ctx: RequestContext, call: Call<E>) => Promise<AnswerOf<E>>,
  ): void {
    this.serveDirectly(endpoint, (call) => call.transact((ctx) => handler(ctx, call)))
  }

  /** Opens no transaction, so that slow work (a file, a password hash) can precede `transact`. */
  serveDirectly<E extends Endpoint>(
    endpoint: E,
    handler: (call: Call<E>) => Promise<AnswerOf<E>>,
  ): void {
    const { services } = this
    const { method, path, access, answer, download } = endpoint
    const callers = new WeakMap<FastifyRequest, Caller>()

    this.app.route({
      method,
      url: path,
      // Before the body is read, so that a stranger cannot make the server parse one.
      async onRequest(request, reply) {
        reply.header("cache-control", "no-store")
        if (access !== "public")
          callers.set(
            request,
            authorize(await authenticate(services, bearerToken(request)), access),
          )
      },
      async handler(request, reply) {
        if (endpoint.body && request.isMultipart()) throw notJson()
        const caller = callers.get(request)
        const params = readParams(request)
        const query = endpoint.query && parse(endpoint.query, readQuery(request))
        const body = endpoint.body && parse(endpoint.body, request.body ?? {})
        const transact: Call<E>["transact"] = (work, agency = caller!.agency!) =>
          withCaller(
            services,
            { ...caller!, agency },
            method === "GET" ? "read" : "write",
            (ctx) =>
              method === "GET" || endpoint.secret
                ? work(ctx)
                : withIdempotencyKey(ctx, request, hashable(endpoint, body), () => work(ctx)),
            { action: OPERATION_IDS.get(endpoint), access },
          )
        const result = await handler({
          caller,
          params,
          query,
          body,
          request,
          reply,
          transact,
        } as Call<E>)

        if (download) reply.type(answersBytes(endpoint) ? download : `${download}; charset=utf-8`)
        else if (!answer) return reply.code(204).send()
        return reply.code(endpoint.status ?? 200).send(result)
      },
    })
  }
}
