import { existsSync } from "node:fs"
import { extname, join } from "node:path"
import serveStatic from "@fastify/static"
import { isNamedByHash, Problem } from "@field-agency/core"
import type { FastifyInstance } from "fastify"

import type { Services } from "#platform"
import { WEB_APP_FOLDER } from "../paths"

const policy = (files: string): string =>
  [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
    "worker-src 'self' blob:",
    "style-src 'self' 'unsafe-inline'",
    `connect-src 'self' blob: data: ${files}`,
    // An image in a module's body is fetched from its own host, once the manager asks for it.
    `img-src 'self' blob: data: https: ${files}`,
    `media-src 'self' blob: data: ${files}`,
    "font-src 'self' blob: data:",
    "frame-src 'self' blob: https:",
    "object-src 'none'",
    "base-uri 'none'",
    "frame-ancestors 'self'",
  ].join("; ")

/** The app's browser build. Any path that is not a file is one of its screens. */
export async function serveWebApp(app: FastifyInstance, { publicUrl }: Services): Promise<void> {
  app.get("/", (_, reply) => reply.redirect("/app/"))
  await app.register(
    async (web) => {
      web.addHook("onSend", async (request, reply) => {
        const namedByHash = reply.statusCode === 200 && isNamedByHash(request.url)
        reply.header(
          "cache-control",
          namedByHash ? "public, max-age=31536000, immutable" : "no-cache",
        )
        // A phone's PDF viewer has no origin.
        if (request.url.startsWith("/app/cmaps/")) reply.header("access-control-allow-origin", "*")
        reply.header("vary", "accept-encoding")
        reply.header("content-security-policy", policy(publicUrl()))
      })
      await web.register(serveStatic, {
        root: WEB_APP_FOLDER,
        cacheControl: false,
        preCompressed: true,
      })
      web.setNotFoundHandler((request, reply) => {
        if (!existsSync(join(WEB_APP_FOLDER, "index.html")))
          throw new Problem("not_found", "The app is not built. Run npm start.")
        const isScreen = request.method === "GET" && !extname(request.url.split("?")[0]!)
        if (!isScreen) throw new Problem("not_found", "There is no such file.")
        return reply.sendFile("index.html")
      })
    },
    { prefix: "/app" },
  )
}
