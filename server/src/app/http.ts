import multipart from "@fastify/multipart"
import websocket from "@fastify/websocket"
import { api, LIMITS, MINUTE_MS, Problem } from "@field-agency/core"
import Fastify, { type FastifyInstance } from "fastify"
import helmet from "helmet"

import { Router, type Services, type Settings } from "#platform"
import { serveAgentPage } from "../agent-page/routes"
import { AREAS } from "../areas"
import { isRegistrationOpen } from "../areas/accounts/actions/registration"
import { notJson, sendProblem } from "../platform/http/errors"
import { logging } from "../platform/system/logging"
import { readPause } from "../shared/notices/pause"
import { describeApi } from "./openapi"
import { serveWebApp } from "./web-app"

export function createApp({ logLevel, trustedProxies }: Settings): FastifyInstance {
  return Fastify({
    ...logging(logLevel),
    trustProxy: trustedProxies,
    bodyLimit: LIMITS.requestBytes,
    // A phone that loses its signal never closes its connection, so its upload would stay open.
    connectionTimeout: 5 * MINUTE_MS,
    // A request that has reached a server which is stopping is answered like any other.
    return503OnClosing: false,
    frameworkErrors: sendProblem,
  })
}

/** Some clients send a Content-Type with every request, even one that has no body. */
function acceptEmptyBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error")
  app.removeAllContentTypeParsers()
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, text, done) => (text ? parseJson(request, text, done) : done(null)),
  )
  app.addContentTypeParser<string>("*", { parseAs: "string" }, (_, text, done) =>
    done(text ? notJson() : null),
  )
}

export async function serveApi(app: FastifyInstance, services: Services): Promise<void> {
  acceptEmptyBodies(app)
  app.setErrorHandler(sendProblem)
  app.setNotFoundHandler(() => {
    throw new Problem("not_found", "There is no such route. /openapi.json lists them.")
  })
  // Not by its Fastify plugin, which builds all of this again for each request.
  const secure = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: "'none'", frameAncestors: "'self'" },
    },
    strictTransportSecurity: { includeSubDomains: false },
    // Browsers warn about these two on plain http, which is how a phone reaches a trial server.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  })
  app.addHook("onRequest", (request, reply, done) => secure(request.raw, reply.raw, () => done()))
  await app.register(multipart)
  await app.register(websocket, { options: { maxPayload: 1024 } })

  const router = new Router(app, services)
  router.serveDirectly(api.server.health, async ({ request }) => {
    // Reading it also shows that the database answers.
    const pause = await readPause(services)
    const open = await isRegistrationOpen(services, request)
    return {
      product: "field-agency" as const,
      mail: services.mailer.kind,
      mailPaused: !!pause,
      registration: open ? ("open" as const) : ("closed" as const),
    }
  })
  let described: object | undefined
  app.get("/openapi.json", async () => (described ??= describeApi()))
  for (const serveArea of [...AREAS, serveAgentPage]) await serveArea(router)
  await serveWebApp(app, services)
}
