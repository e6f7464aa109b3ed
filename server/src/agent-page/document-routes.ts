import type { MultipartFile } from "@fastify/multipart"
import { LIMITS, NewDocument, Problem } from "@field-agency/core"

import { parse } from "#platform"
import { submit } from "../areas/agents/actions/decisions"
import { addDocument } from "../areas/agents/actions/documents"
import { lockAgent } from "../areas/agents/queries/agents"
import { readSubmissions } from "../areas/agents/queries/documents"
import { filePart, receiveFile } from "../shared/files/receive"
import { documentsPage } from "./documents"
import { DOCUMENTS } from "./layout"
import { refusalOf, type PageRouter } from "./page-router"

const Details = NewDocument.pick({ id: true, kind: true, expiresOn: true })

function fieldOf({ fields }: MultipartFile, name: string): string {
  const field = fields[name]
  return field && "value" in field ? String(field.value) : ""
}

export function serveDocuments(pages: PageRouter): void {
  pages.forAgent("GET", DOCUMENTS, ({ read }) => read(documentsPage))

  pages.forAgent("POST", DOCUMENTS, async (call) => {
    let typed = { kind: "", expiresOn: "" }
    try {
      const part = await filePart(call.request, LIMITS.videoBytes)
      typed = { kind: fieldOf(part, "kind"), expiresOn: fieldOf(part, "expiresOn") }
      const id = fieldOf(part, "documentId") || undefined
      const details = parse(Details, { ...typed, id, expiresOn: typed.expiresOn || null })
      if (!part.filename) throw Problem.onField("file", "Choose a photo or a file first.")
      const { fileKey } = await receiveFile(pages.services, call.caller, part, "document")
      await call.write(async (ctx) => {
        const agent = await lockAgent(ctx, ctx.actor.id)
        // The page sends it again when the answer is lost. This copy is then swept as unattached.
        const { documents } = await readSubmissions(ctx, agent.id)
        const repeated = documents.some(({ id }) => id === details.id)
        if (!repeated) await addDocument(ctx, agent, { ...details, fileKey })
      })
      return DOCUMENTS
    } catch (error) {
      const { fields = {}, message: detail } = refusalOf(error, call)
      const [message = detail] = Object.values(fields)
      return call.read((ctx) => documentsPage(ctx, { ...typed, message }))
    }
  })

  pages.forAgent("POST", `${DOCUMENTS}/submit`, async (call) => {
    try {
      await call.write(async (ctx) => {
        const agent = await lockAgent(ctx, ctx.actor.id)
        // A second tap on a slow connection is not a mistake.
        if (agent.status !== "documents_submitted") await submit(ctx, agent)
      })
      return DOCUMENTS
    } catch (error) {
      const { message } = refusalOf(error, call)
      return call.read((ctx) => documentsPage(ctx, message))
    }
  })
}
