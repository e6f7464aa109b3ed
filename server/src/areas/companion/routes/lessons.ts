import compress from "@fastify/compress"
import etag from "@fastify/etag"
import { api } from "@field-agency/core"
import pLimit from "p-limit"

import { Router } from "../../../platform/http/router"
import { listOwnAssignments, listOwnOutlines, readOwnAssignment } from "../queries/lessons"

/** An agent's programs are the API's largest answers, and apps fetch them again after each notice. */
export async function serveLessons({ app, services }: Router): Promise<void> {
  // A crowd of agents waits here, so that nobody else waits behind them for the database.
  const fewAtOnce = pLimit(2)

  await app.register(async (ctx) => {
    // Weak, since the same tag stands for the plain and the compressed bytes.
    await ctx.register(etag, { weak: true })
    await ctx.register(compress, { encodings: ["gzip"], globalDecompression: false })
    ctx.addHook("preHandler", async (_, reply) => {
      reply.header("cache-control", "private, no-cache")
    })
    const router = new Router(ctx, services)

    router.serveDirectly(api.companion.assignments, ({ transact, query }) =>
      fewAtOnce(() => transact((ctx) => listOwnAssignments(ctx, query))),
    )

    router.serveDirectly(api.companion.assignment, ({ transact, params }) =>
      fewAtOnce(() => transact((ctx) => readOwnAssignment(ctx, params.id))),
    )

    router.serveDirectly(api.companion.outlines, ({ transact, query }) =>
      fewAtOnce(() => transact((ctx) => listOwnOutlines(ctx, query))),
    )
  })
}
