import { FileScreen } from "@/screens/FileScreen/FileScreen"
import { NewLinkScreen } from "@/screens/ToolkitScreen/NewLinkScreen"
import { ToolkitItemScreen } from "@/screens/ToolkitScreen/ToolkitItemScreen"
import { ToolkitScreen } from "@/screens/ToolkitScreen/ToolkitScreen"

import type { Screens } from "./types"

export type ToolkitParams = {
  Toolkit: undefined
  ToolkitFolder: { folderId: string }
  ToolkitItem: { itemId: string }
  NewLink: { folderId?: string } | undefined
  File: { fileKey: string; title?: string }
}

export const toolkitScreens: Screens<ToolkitParams> = {
  Toolkit: { component: ToolkitScreen, path: "toolkit" },
  ToolkitFolder: { component: ToolkitScreen, path: "toolkit/folders/:folderId" },
  ToolkitItem: { component: ToolkitItemScreen, path: "toolkit/items/:itemId" },
  NewLink: { component: NewLinkScreen, path: "toolkit/links/new" },
  File: { component: FileScreen, path: "files/:fileKey" },
}
