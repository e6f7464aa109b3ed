// A phone's browser shows no PDF inside a page, so one that a module attaches is drawn as pictures.
import { buffer } from "node:stream/consumers"
import { FILE_TYPES, pictureMarkdown, Problem } from "@field-agency/core"
import type { Expression } from "kysely"

import { anyId, anyOf, db } from "#database"
import { afterMinutes, AGENCY_INFO, withAgency, type AgencyContext, type Services } from "#platform"
import { renderPdfPages } from "../readers/pdf"
import { availableFiles } from "./attachments"
import { claimPictures, releasePictures } from "./picture-uses"
import { storePictures } from "./pictures"

/** How long a server has a PDF to itself, and the wait after a try that was cut short. */
const RETRY_MINUTES = 30

/** Asks for the pages of those of these files that are PDFs and have none yet. */
export async function queuePdfPages(
  ctx: AgencyContext,
  keys: Expression<string | null>,
): Promise<void> {
  const queue = db
    .updateTable("files")
    .set({ pagesDueAt: ctx.now })
    .where("id", "=", keys)
    .where("mimeType", "=", FILE_TYPES.pdf!.mimeType)
    .where("pages", "is", null)
    .where("pagesDueAt", "is", null)
  if (await ctx.run(queue)) ctx.afterCommit(({ wake }) => wake("pdfPages"))
}

function claimNext({ database, clock }: Services) {
  const next = availableFiles(clock())
    .select("id")
    .where("pagesDueAt", "<=", clock().toISOString())
    .orderBy("pagesDueAt", "desc")
    .limit(1)
  const claim = db
    .updateTable("files as f")
    .from("agencies as g")
    .set({ pagesDueAt: afterMinutes(clock(), RETRY_MINUTES) })
    .whereRef("g.id", "=", "f.agencyId")
    .where("f.id", "=", anyOf(next.forUpdate().skipLocked()))
    .returning(["f.id as key", "f.uploadedBy", AGENCY_INFO.as("agency")])
  return database.asOwner((tx) => tx.find(claim))
}

type DuePdf = NonNullable<Awaited<ReturnType<typeof claimNext>>>

/** None for a PDF that is locked, damaged, too long or past the agency's storage: it stays a link. */
async function drawPages(
  services: Services,
  { key, agency, uploadedBy }: DuePdf,
): Promise<{ key: string; text: string }[]> {
  const bytes = await services.files.read(key)
  if (!bytes) return []
  try {
    const pages = await renderPdfPages(services, await buffer(bytes))
    const images = pages.map(({ image }) => image)
    const keys = await storePictures(services, { agency, actor: { id: uploadedBy } }, images)
    return keys.includes(undefined) ? [] : pages.map(({ text }, at) => ({ key: keys[at]!, text }))
  } catch (error) {
    if (error instanceof Problem && error.body.status < 500) return []
    throw error
  }
}

async function makePages(services: Services, pdf: DuePdf): Promise<void> {
  const pages = await drawPages(services, pdf)
  const keys = pages.map(({ key }) => key)
  const markdown = pages.map(({ key, text }) => pictureMarkdown(key, text)).join("\n\n")
  await withAgency(services, pdf.agency, "write", async (ctx) => {
    const record = db
      .updateTable("files")
      .set({ pages: markdown || null, pagesDueAt: null })
      .where("id", "=", pdf.key)
      .where("pages", "is", null)
      .where("discardAt", "is", null)
    // The PDF may have been deleted meanwhile.
    if (!(await ctx.run(record))) return releasePictures(ctx, keys)
    await claimPictures(ctx, keys)
    await ctx.run(db.updateTable("files").set({ sourceKey: pdf.key }).where("id", "=", anyId(keys)))
  })
}

/** A background job. It takes the newest first, since someone may be about to read that. */
export async function makeDuePdfPages(services: Services, stopping: AbortSignal): Promise<void> {
  // A long PDF must not keep the server from stopping, so it is given up between two steps.
  const stoppable: Services = {
    ...services,
    runWorker(name, input) {
      stopping.throwIfAborted()
      return services.runWorker(name, input)
    },
    pictureQueue(job, work) {
      stopping.throwIfAborted()
      return services.pictureQueue(job, work)
    },
  }
  while (!stopping.aborted) {
    const pdf = await claimNext(services)
    if (!pdf) return
    await makePages(stoppable, pdf).catch((error) => stopping.aborted || services.logError(error))
  }
}
