import {
  DraftPictures,
  FilePreview,
  SignedFile,
  UploadedFile,
  UploadOptions,
} from "../schemas/files"
import * as s from "../schemas/toolkit"
import { agency, creation, deletion, manager, paged } from "./endpoint"

export const files = {
  upload: agency("POST /files", "Upload a file, to attach within a day", {
    query: UploadOptions,
    upload: true,
    answer: UploadedFile,
    status: 201,
  }),
  get: agency("GET /files/:key", "A signed URL for a file", { answer: SignedFile }),
  keepPictures: manager("PUT /files/keep", "Keep the pictures of a program that is not saved yet", {
    body: DraftPictures,
  }),
  remove: manager(
    "DELETE /files/:key",
    "Delete a file, unless it is an agent's document or in a lesson",
  ),
}

export const folders = {
  list: manager("GET /toolkit/folders", "List folders at every depth", paged(s.ToolkitFolder)),
  get: manager("GET /toolkit/folders/:id", "One folder", { answer: s.ToolkitFolder }),
  create: manager(
    "POST /toolkit/folders",
    "Create a folder",
    creation(s.NewFolder, s.ToolkitFolder),
  ),
  update: manager("PATCH /toolkit/folders/:id", "Rename or move a folder", {
    body: s.FolderChange,
    answer: s.ToolkitFolder,
  }),
  remove: manager("DELETE /toolkit/folders/:id", "Delete an empty folder", deletion),
}

export const toolkit = {
  list: manager("GET /toolkit", "List toolkit items", paged(s.ToolkitItem, s.ToolkitQuery)),
  get: manager("GET /toolkit/:id", "One item, and where it is used", {
    answer: s.ToolkitItemDetail,
  }),
  preview: manager(
    "GET /files/:key/preview",
    "A toolkit deck's slides, or a workbook's first rows",
    {
      answer: FilePreview,
    },
  ),
  create: manager(
    "POST /toolkit",
    "Add an uploaded file or a link",
    creation(s.NewToolkitItem, s.ToolkitItemDetail),
  ),
  update: manager("PATCH /toolkit/:id", "Rename or move an item", {
    body: s.ToolkitItemChange,
    answer: s.ToolkitItemDetail,
  }),
  remove: manager(
    "DELETE /toolkit/:id",
    "Delete an item and its file, detaching it from modules",
    deletion,
  ),
}
