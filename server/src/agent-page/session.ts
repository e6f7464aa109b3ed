import { PERIODS, Problem } from "@field-agency/core"
import { parse, serialize } from "cookie"
import type { FastifyReply, FastifyRequest } from "fastify"

import { findCaller, hashOf, type AgencyCaller, type Services } from "#platform"
import { HOME } from "./layout"
import { words } from "./words"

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

/** Without a token, it clears the cookie. */
export function setToken(services: Services, reply: FastifyReply, token = ""): void {
  const cookie = serialize(COOKIE, token, {
    path: HOME,
    httpOnly: true,
    sameSite: "lax",
    secure: services.originFor(reply.request).startsWith("https:"),
    maxAge: token ? PERIODS.tokenIdleDays * 86_400 : 0,
  })
  reply.removeHeader("set-cookie").header("set-cookie", cookie)
}

/** Browsers say where a post comes from: by Sec-Fetch-Site on https, and otherwise by Origin. */
export function refuseCrossSite(services: Services, request: FastifyRequest): void {
  const { origin, "sec-fetch-site": site } = request.headers
  const ours = site
    ? site === "same-origin" || site === "none"
    : !origin || origin === services.publicUrl() || origin.split("://")[1] === request.host
  if (!ours) throw new Problem("forbidden", words.errors.otherSite)
}
