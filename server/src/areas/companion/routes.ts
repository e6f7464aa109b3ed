import compress from "@fastify/compress"
import etag from "@fastify/etag"
import { AnswerState, api } from "@field-agency/core"
import pLimit from "p-limit"

import { readAgentsWords } from "#notices"
import { Router } from "#platform"
import { readSubmissions } from "../../shared/submissions"
import { addAnswer } from "../agents/actions/answers"
import { submit } from "../agents/actions/decisions"
import { addDocument, setExpiry } from "../agents/actions/documents"
import { withdraw } from "../agents/actions/review"
import { lockAgent } from "../agents/queries"
import { attemptModule } from "../programs/actions/marking"
import { CERTIFICATE_POLICY, certificatePage } from "../programs/export/certificate"
import { readAssignment } from "../programs/queries/assignments"
import { readCertificate } from "../programs/queries/certificate"
import { addView } from "../toolkit/actions"
import { listItems, listOwnFolders } from "../toolkit/queries"
import { openAgentSession } from "./actions"
import { listOwnNotices } from "./queries/notices"
import { readOwnProfile } from "./queries/profile"
import { listOwnAssignments, listOwnOutlines, readOwnAssignment } from "./queries/programs"

/** An agent's programs are the API's largest answers, and apps fetch them again after each notice. */
async function serveLessons({ app, services }: Router): Promise<void> {
  // Many agents fetch at the same moment, and must not take every database connection.
  const fewAtOnce = pLimit(2)

  await app.register(async (plugin) => {
    // Weak, since the same tag stands for the plain and the compressed bytes.
    await plugin.register(etag, { weak: true })
    await plugin.register(compress, { encodings: ["gzip"], globalDecompression: false })
    plugin.addHook("preHandler", async (_, reply) => {
      reply.header("cache-control", "private, no-cache")
    })
    const router = new Router(plugin, services)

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

export async function serveCompanion(router: Router): Promise<void> {
  await serveLessons(router)

  router.serveDirectly(api.companion.openSession, ({ body }) =>
    openAgentSession(router.services, body.code),
  )
  router.serve(api.companion.me, readOwnProfile)

  router.serve(api.companion.addDocument, async (ctx, { body }) => {
    const added = await addDocument(ctx, await lockAgent(ctx, ctx.actor.id), body)
    return (await readOwnProfile(ctx)).documents.find(({ id }) => id === added)!
  })

  router.serve(api.companion.setExpiry, async (ctx, { params, body }) => {
    const agent = await lockAgent(ctx, ctx.actor.id)
    const added = await setExpiry(ctx, agent, params.id, body.expiresOn)
    return (await readOwnProfile(ctx)).documents.find(({ id }) => id === added)!
  })

  router.serve(api.companion.answer, async (ctx, { body }) => {
    const added = await addAnswer(ctx, await lockAgent(ctx, ctx.actor.id), body)
    const { answers } = await readSubmissions(ctx, ctx.actor.id)
    return AnswerState.parse(answers.find(({ id }) => id === added))
  })

  router.serve(api.companion.withdraw, async (ctx, { params }) => {
    await withdraw(ctx, await lockAgent(ctx, ctx.actor.id), params.id)
    return readOwnProfile(ctx)
  })

  router.serve(api.companion.submit, async (ctx) => {
    await submit(ctx, await lockAgent(ctx, ctx.actor.id))
    return readOwnProfile(ctx)
  })

  router.serve(api.companion.completeModule, async (ctx, { params: { id, moduleId }, body }) => {
    const grade = await attemptModule(ctx, id, moduleId, body)
    const { modules, ...assignment } = await readAssignment(ctx, id)
    return { ...assignment, grade }
  })

  router.serve(api.companion.certificate, async (ctx, { params, reply }) => {
    const certificate = await readCertificate(ctx, params.id)
    const wordsOf = await readAgentsWords(ctx, [ctx.actor.id])
    reply.header("content-security-policy", CERTIFICATE_POLICY)
    return certificatePage(wordsOf(ctx.actor.id), certificate).markup
  })

  router.serve(api.companion.toolkit, (ctx, { query }) => listItems(ctx, query))
  router.serve(api.companion.folders, (ctx, { query }) => listOwnFolders(ctx, query))
  router.serve(api.companion.recordView, (ctx, { params }) => addView(ctx, params.id))
  router.serve(api.companion.notices, (ctx, { query }) => listOwnNotices(ctx, query))
}
