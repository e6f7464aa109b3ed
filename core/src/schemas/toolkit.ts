import * as z from "zod"

import { Count, Id, line, OwnId, PageQuery, recordSchema, Versioned } from "./common"

export const ToolkitFolder = recordSchema({
  name: z.string(),
  parentId: Id.nullable(),
})
export type ToolkitFolder = z.infer<typeof ToolkitFolder>

const FolderFields = z.object({ name: line(200, "Name the folder."), parentId: Id.nullish() })
export const NewFolder = FolderFields.extend(OwnId.shape)
export type NewFolder = z.infer<typeof NewFolder>
export const FolderChange = FolderFields.partial().extend(Versioned.shape)
export type FolderChange = z.infer<typeof FolderChange>

export const ToolkitKind = z.enum(["pdf", "video", "document", "link"])
export type ToolkitKind = z.infer<typeof ToolkitKind>

export const ToolkitItem = recordSchema({
  folderId: Id.nullable().describe("Null at the top level."),
  title: z.string(),
  kind: ToolkitKind,
  fileKey: Id.nullable(),
  url: z.string().nullable(),
  sizeBytes: Count.nullable(),
  viewCount: Count,
})
export type ToolkitItem = z.infer<typeof ToolkitItem>

export const ToolkitItemDetail = ToolkitItem.extend({
  usedIn: z.array(z.object({ id: Id, title: z.string() })).describe("The programs that attach it."),
  usedInFaq: z.array(z.object({ id: Id, question: z.string() })),
})
export type ToolkitItemDetail = z.infer<typeof ToolkitItemDetail>

export const NewLink = z.object({
  title: line(200, "Give it a title."),
  url: line(2000).regex(/^https?:\/\/[^\s/?#]+\S*$/i, "Enter a link that starts with https://"),
})

const ItemFields = NewLink.extend({ folderId: Id.nullish(), url: NewLink.shape.url.nullish() })
export const NewToolkitItem = ItemFields.extend({
  ...OwnId.shape,
  kind: ToolkitKind,
  fileKey: Id.nullish(),
})
  .refine(({ kind, url }) => kind !== "link" || url, { path: ["url"], message: "Enter the link." })
  .refine(({ kind, fileKey }) => kind === "link" || fileKey, {
    path: ["fileKey"],
    message: "Choose a file.",
  })
export type NewToolkitItem = z.infer<typeof NewToolkitItem>
export const ToolkitItemChange = ItemFields.partial().extend(Versioned.shape)
export type ToolkitItemChange = z.infer<typeof ToolkitItemChange>

const InFolder = z.union([Id, z.literal("top")]).optional()

export const FolderQuery = PageQuery.extend({ parentId: InFolder })
export type FolderQuery = z.infer<typeof FolderQuery>

export const ToolkitQuery = PageQuery.extend({
  folderId: InFolder,
  q: line(200).optional(),
})

export const ToolkitView = z.object({ id: Id, itemId: Id, agentId: Id, viewedAt: z.iso.datetime() })
export type ToolkitView = z.infer<typeof ToolkitView>
