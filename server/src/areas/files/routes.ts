import { api, FILE_TYPES, fileKindOf, LIMITS, Problem } from "@field-agency/core"

import type { Router } from "#platform"
import { refuseForeign } from "#records"
import { selectFile } from "../../shared/files/attachments"
import { previewOf } from "../../shared/files/photos"
import { keepPictures } from "../../shared/files/picture-uses"
import { filePart, receiveFile } from "../../shared/files/receive"
import { sendFile } from "../../shared/files/send"
import { deleteFile } from "./actions"
import { findLightCopy, findVisibleFile } from "./queries"

/** The signature is the whole permission, so any origin may read: the phone's PDF viewer has none. */
const OPEN_TO_ANY_ORIGIN = {
  "access-control-allow-origin": "*",
  "access-control-allow-headers": "range, if-range",
  "access-control-expose-headers":
    "accept-ranges, content-range, content-length, content-disposition",
  "cross-origin-resource-policy": "cross-origin",
}

export function serveFiles(router: Router): void {
  const { app, services } = router
  const { database, files, urlSigner, clock } = services

  router.serveDirectly(api.files.upload, async ({ caller, query, request, transact }) => {
    const purpose = caller.role === "agent" ? "document" : (query.purpose ?? "toolkit")
    const file = await receiveFile(
      services,
      caller,
      await filePart(request, LIMITS.videoBytes),
      purpose,
    )
    // A repeat gets the first upload's answer, and this copy is swept as unattached.
    return transact(async () => file)
  })

  router.serve(api.files.get, async (ctx, { params: { key }, request }) => {
    const file = await findVisibleFile(ctx, key)
    const { name, mimeType, sizeBytes, purpose, width, height } = file
    const sign = (one: string) =>
      urlSigner.sign(services.originFor(request), ctx.agency.id, one, ctx.now)
    const signed = { name, mimeType, sizeBytes, purpose, ...sign(key) }
    if (!width || !height) return signed
    const light = await findLightCopy(ctx, key, file)
    return { ...signed, width, height, lightUrl: sign(light?.key ?? key).url }
  })

  router.serve(api.files.keepPictures, async (ctx, { body: { fileKeys } }) => {
    await refuseForeign(ctx, "files", fileKeys)
    await keepPictures(ctx, fileKeys)
  })

  router.serve(api.files.remove, (ctx, { params }) => deleteFile(ctx, params.key))

  app.options("/files/:key/content", (_, reply) =>
    reply.headers(OPEN_TO_ANY_ORIGIN).code(204).send(),
  )

  app.get<{ Params: { key: string }; Querystring: { grant?: unknown; preview?: unknown } }>(
    "/files/:key/content",
    async (request, reply) => {
      reply.headers(OPEN_TO_ANY_ORIGIN)
      const { key } = request.params
      const agencyId = urlSigner.agencyOf(key, String(request.query.grant), clock())
      if (!agencyId)
        throw new Problem("forbidden", "This file's address has expired. Open the file again.")
      const file = await database.forAgency(agencyId, "read", (tx) =>
        tx.find(selectFile(key, clock())),
      )
      if (!file) throw new Problem("file_unavailable")
      if (request.query.preview === "1" && fileKindOf(file.mimeType) === "photo") {
        const preview = await previewOf(services, key, file)
        if (preview)
          return reply
            .type(FILE_TYPES[preview.extension]!.mimeType)
            .header("cache-control", "no-store")
            .send(preview.bytes)
      }
      return sendFile(request, reply, files, key, file)
    },
  )
}
