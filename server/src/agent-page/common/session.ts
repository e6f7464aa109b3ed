import { PERIODS } from "@field-agency/core"
import { parse, serialize } from "cookie"
import type { FastifyReply, FastifyRequest } from "fastify"

import { findCaller, hashOf, type AgencyCaller, type Services } from "#platform"
import { HOME } from "./layout"
import { anonymousReader } from "./reader"
import { TranslatedProblem } from "./refusals"

const COOKIE = "agent"

export const tokenOf = (request: FastifyRequest): string | undefined =>
  parse(request.headers.cookie ?? "")[COOKIE]

/** The agent whose token the browser sent. A manager's token counts as signed out. */
export async function findSignedInAgent(
  services: Services,
  request: FastifyRequest,
): Promise<AgencyCaller | undefined> {
  const token = tokenOf(request)
  const caller = token ? await findCaller(services, hashOf(token)) : undefined
  return caller?.role === "agent" ? (caller as AgencyCaller) : undefined
}

/** Without a value, it clears the cookie. */
export function setCookie(services: Services, reply: FastifyReply, name: string, value = ""): void {
  const cookie = serialize(name, value, {
    path: HOME,
    httpOnly: true,
    sameSite: "lax",
    secure: services.originFor(reply.request).startsWith("https:"),
    maxAge: value ? PERIODS.tokenIdleDays * 86_400 : 0,
  })
  reply.header("set-cookie", cookie)
}

/** Replaces any cookie that this answer has set so far. */
export function setToken(services: Services, reply: FastifyReply, token?: string): void {
  setCookie(services, reply.removeHeader("set-cookie"), COOKIE, token)
}

/** Browsers say where a post comes from: by Sec-Fetch-Site on https, and otherwise by Origin. */
export function refuseCrossSite(services: Services, request: FastifyRequest): void {
  const { origin, "sec-fetch-site": site } = request.headers
  const ours = site
    ? site === "same-origin" || site === "none"
    : !origin || origin === services.publicUrl() || origin.split("://")[1] === request.host
  if (!ours)
    throw new TranslatedProblem("forbidden", anonymousReader(request).words.errors.otherSite)
}
