import compress from "@fastify/compress"
import { Problem } from "@field-agency/core"
import type { FastifyReply, FastifyRequest } from "fastify"

import type { Router } from "#platform"
import { prepareErrorReply, toProblem } from "../platform/http/errors"
import { HOME, messagePage, POLICY } from "./common/layout"
import { PageRouter, readerSoFar, sendPage } from "./common/page-router"
import { mainLink } from "./common/parts"
import { translateProblem } from "./common/refusals"
import { refuseCrossSite } from "./common/session"
import { serveDocuments } from "./documents/routes"
import { serveFiles } from "./files"
import { serveHelp } from "./help"
import { serveLanguageSwitch } from "./language"
import { serveManifest } from "./manifest"
import { serveMeetings } from "./meetings"
import { serveNotices } from "./notices"
import { servePrograms } from "./programs/routes"
import { serveSignIn, signedOutPage } from "./sign-in"
import { serveTargets } from "./targets"
import { serveTasks } from "./tasks"
import { serveToDo } from "./to-do/routes"
import { serveToolkit } from "./toolkit/routes"

const HEADERS = {
  "cache-control": "no-store",
  "content-security-policy": POLICY,
  // Keeps a link's code from other sites. With no-referrer, our own forms would lose their Origin.
  "referrer-policy": "same-origin",
  "x-robots-tag": "noindex",
}

function sendErrorPage(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const reader = readerSoFar(request)
  const { words } = reader
  const { code, status } = prepareErrorReply(error, request, reply)
  if (code === "unauthenticated") return sendPage(reply, signedOutPage(reader))
  const { message } = translateProblem(words, toProblem(error))
  const gone = status === 404 || code === "other_agency"
  return sendPage(
    reply,
    messagePage(reader, {
      icon: "alert",
      ...(gone ? words.errors.gone : { title: words.errors.failed, text: message }),
      action: mainLink(HOME, words.errors.backHome),
    }),
  )
}

/** The page that an agent's link opens: the companion API's actions, as plain forms. */
export async function serveAgentPage({ app, services }: Router): Promise<void> {
  await app.register(async (site) => {
    await site.register(compress, { encodings: ["gzip"], globalDecompression: false })
    site.addContentTypeParser(
      "application/x-www-form-urlencoded",
      { parseAs: "string", bodyLimit: 64 * 1024 },
      (_, text, done) => done(null, text),
    )
    site.addHook("onRequest", async (request, reply) => {
      reply.headers(HEADERS)
      if (request.method === "POST") refuseCrossSite(services, request)
    })
    site.setErrorHandler(sendErrorPage)

    const pages = new PageRouter(site, services)
    serveSignIn(pages)
    serveLanguageSwitch(pages)
    serveManifest(site, services)
    serveToDo(pages)
    serveDocuments(pages)
    serveFiles(pages)
    servePrograms(pages)
    serveTargets(pages)
    serveTasks(pages)
    serveMeetings(pages)
    serveToolkit(pages)
    serveHelp(pages)
    serveNotices(pages)
    pages.forAnyone("GET", `${HOME}/*`, async () => {
      throw new Problem("not_found")
    })
  })
}
