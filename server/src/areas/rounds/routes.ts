import { api } from "@field-agency/core"

import type { Router } from "#platform"
import { lockAgent } from "../agents/queries"
import { markTold, writeMessage } from "./actions"
import { listRound, summariseRound } from "./queries"

export function serveRounds(router: Router): void {
  router.serve(api.rounds.list, (ctx, { query }) => listRound(ctx, query))
  router.serve(api.rounds.summary, (ctx, { query }) => summariseRound(ctx, query))
  router.serve(api.rounds.message, async (ctx, { params, body, request }) =>
    writeMessage(ctx, await lockAgent(ctx, params.id), body, router.services.originFor(request)),
  )
  router.serve(api.rounds.tick, async (ctx, { params, body }) =>
    markTold(ctx, await lockAgent(ctx, params.id), body),
  )
}
