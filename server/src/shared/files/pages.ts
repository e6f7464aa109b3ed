// A phone's browser shows no PDF, deck or workbook inside a page, so these are made into a lesson's
// Markdown: a PDF once a module attaches it, and the others as they join the toolkit.
import { randomUUID } from "node:crypto"
import { buffer } from "node:stream/consumers"
import {
  FILE_TYPES,
  markdownFault,
  pictureKeysIn,
  pictureMarkdown,
  PREVIEWED_TYPES,
  Problem,
  withPictureKeys,
} from "@field-agency/core"
import type { Expression } from "kysely"

import { anyId, anyOf, db } from "#database"
import { afterMinutes, AGENCY_INFO, withAgency, type AgencyContext, type Services } from "#platform"
import { readOfficeFile } from "../readers/office"
import { renderPdfPages } from "../readers/pdf"
import { availableFiles } from "./attachments"
import { claimPictures, releasePictures } from "./picture-uses"
import { storeShownPictures } from "./pictures"

/** How long one server may work on a file before another tries, as after a crash. */
const RETRY_MINUTES = 30

/** Asks for the pages of those of these files that can have some, and have none yet. */
export async function queuePages(
  ctx: AgencyContext,
  keys: Expression<string | null>,
): Promise<void> {
  const queue = db
    .updateTable("files")
    .set({ pagesDueAt: ctx.now })
    .where("id", "=", keys)
    .where("mimeType", "in", [FILE_TYPES.pdf!.mimeType, ...PREVIEWED_TYPES])
    .where("pages", "is", null)
    .where("pagesDueAt", "is", null)
  if (await ctx.run(queue)) ctx.afterCommit(({ wake }) => wake("filePages"))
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
    .returning(["f.id as key", "f.mimeType", "f.uploadedBy", AGENCY_INFO.as("agency")])
  return database.asOwner((tx) => tx.find(claim))
}

type DueFile = NonNullable<Awaited<ReturnType<typeof claimNext>>>

interface Reading {
  /** Markdown: a page, a slide or a sheet each. */
  parts: string[]
  /** By the key that stands for it in the parts. */
  pictures: { key: string; bytes: Uint8Array }[]
}

async function read(services: Services, mimeType: string, bytes: Buffer): Promise<Reading> {
  if (mimeType === FILE_TYPES.xlsx!.mimeType)
    return { parts: await services.runWorker<string[]>("first-rows", bytes), pictures: [] }
  if (mimeType === FILE_TYPES.pptx!.mimeType) {
    const { content, pictures } = await readOfficeFile(services, bytes)
    if (typeof content === "string") return { parts: [content], pictures }
    const parts = content.map(({ number, title, body }) => `## ${number}. ${title}\n\n${body}`)
    return { parts, pictures }
  }
  const pages = await renderPdfPages(services, bytes)
  const pictures = pages.map(({ image }) => ({ key: randomUUID(), bytes: image }))
  return { parts: pages.map(({ text }, at) => pictureMarkdown(pictures[at]!.key, text)), pictures }
}

/** Halves a long preview until it is little enough to format. */
function joinWithinLimits(parts: string[]): string {
  const text = parts.join("\n\n")
  return markdownFault(text) ? joinWithinLimits(parts.slice(0, Math.floor(parts.length / 2))) : text
}

/** Nothing for a file that is locked, damaged, too long or past the agency's storage: it stays a link. */
async function writePages(services: Services, file: DueFile): Promise<string> {
  const { key, mimeType, agency, uploadedBy } = file
  const bytes = await services.files.read(key)
  if (!bytes) return ""
  try {
    const { parts, pictures } = await read(services, mimeType, await buffer(bytes))
    const text = PREVIEWED_TYPES.includes(mimeType) ? joinWithinLimits(parts) : parts.join("\n\n")
    const uploader = { agency, actor: { id: uploadedBy } }
    const stored = await storeShownPictures(services, uploader, pictures, text)
    // A slide can do without a picture, but a PDF must not seem whole with a page missing.
    if ([...stored.values()].includes(undefined) && !PREVIEWED_TYPES.includes(mimeType)) return ""
    return withPictureKeys(text, stored)
  } catch (error) {
    if (error instanceof Problem && error.body.status < 500) return ""
    throw error
  }
}

async function makePages(services: Services, file: DueFile): Promise<void> {
  const markdown = await writePages(services, file)
  const keys = pictureKeysIn(markdown)
  await withAgency(services, file.agency, "write", async (ctx) => {
    const update = db
      .updateTable("files")
      .set({ pages: markdown || null, pagesDueAt: null })
      .where("id", "=", file.key)
      .where("pages", "is", null)
      .where("discardAt", "is", null)
    // The file may have been deleted meanwhile.
    if (!(await ctx.run(update))) return releasePictures(ctx, keys)
    await claimPictures(ctx, keys)
    await ctx.run(
      db.updateTable("files").set({ sourceKey: file.key }).where("id", "=", anyId(keys)),
    )
    if (PREVIEWED_TYPES.includes(file.mimeType)) ctx.publish({ type: "toolkit.changed" })
  })
}

/** A background job. It takes the newest first, since someone may be about to read that. */
export async function makeDuePages(services: Services, stopping: AbortSignal): Promise<void> {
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
    const file = await claimNext(services)
    if (!file) return
    await makePages(stoppable, file).catch((error) => stopping.aborted || services.logError(error))
  }
}
