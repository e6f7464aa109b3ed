import { Language } from "@field-agency/core"
import { parse } from "cookie"
import type { FastifyRequest } from "fastify"

import type { AgencyCaller, RequestContext } from "#platform"
import { wordsIn, type Words } from "#words"

/** What every page knows of whoever is reading it, signed in or not. */
export interface Reader {
  words: Words
  /** Where this page can be fetched again, as after a change of language. */
  address: string
  agencyName?: string
  /** Only if they are signed in. */
  agentId?: string
}

export type PageContext = RequestContext & Reader

/** Holds a choice that was made while signed out, until there is an agent to store it for. */
export const LANGUAGE_COOKIE = "language"

export const chosenLanguage = (request: FastifyRequest): Language | undefined =>
  Language.safeParse(parse(request.headers.cookie ?? "")[LANGUAGE_COOKIE]).data

/** Phones are sold set to English, so English is not taken as a preference. */
export function browserLanguage(request: FastifyRequest): Language | undefined {
  const [first] = (request.headers["accept-language"] ?? "")
    .toLowerCase()
    .split(",")
    .map((range) => ({
      language: Language.safeParse(range.trim().split(/[-;\s]/)[0]).data,
      weight: Number(range.split("q=")[1] ?? 1),
    }))
    .filter(({ language, weight }) => language && weight > 0)
    .sort((one, other) => other.weight - one.weight)
  return first?.language === "en" ? undefined : first?.language
}

function addressOf({ method, url, server, routeOptions }: FastifyRequest): string {
  if (method !== "POST") return url
  return server.hasRoute({ method: "GET", url: routeOptions.url ?? "" }) ? url.split("?")[0]! : ""
}

type Known = Pick<AgencyCaller, "actor" | "agency" | "language">

/** Someone who is not signed in, though they may hold an agent's link. */
export const anonymousReader = (request: FastifyRequest, link?: Known): Reader => ({
  words: wordsIn(
    chosenLanguage(request),
    link ? link.language : new URLSearchParams(request.url.split("?")[1]).get("language"),
    browserLanguage(request),
    link?.agency.language,
  ),
  address: addressOf(request),
  agencyName: link?.agency.name,
})

export const readerOf = (request: FastifyRequest, { actor, agency, language }: Known): Reader => ({
  words: wordsIn(language, browserLanguage(request), agency.language),
  address: addressOf(request),
  agencyName: agency.name,
  agentId: actor.id,
})
