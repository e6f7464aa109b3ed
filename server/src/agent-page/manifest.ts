import { Problem } from "@field-agency/core"
import type { FastifyInstance } from "fastify"

import type { Services } from "#platform"
import { HOME, MANIFEST } from "./common/layout"
import { findSignedInAgent } from "./common/session"

/** What a phone needs to add the page to its home screen, under the agency's name. */
export function serveManifest(site: FastifyInstance, services: Services): void {
  site.get(MANIFEST, async (request, reply) => {
    const visitor = await findSignedInAgent(services, request)
    if (!visitor) throw new Problem("unauthenticated")
    return reply.type("application/manifest+json").send({
      name: visitor.agency.name,
      start_url: HOME,
      scope: HOME,
      // An iPhone then opens it in Safari. As `standalone` it would have cookies of its own.
      display: "minimal-ui",
      icons: [{ src: "/app/icon.svg", sizes: "any", type: "image/svg+xml" }],
    })
  })
}
