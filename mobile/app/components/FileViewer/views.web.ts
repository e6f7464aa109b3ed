import type { LoadView } from "./types"

const CHUNKS = {
  pdf: () => import("./dom/PdfPages"),
  word: () => import("./dom/WordPages"),
  photo: () => import("./PhotoView"),
  video: () => import("./VideoView"),
}

/** pdf.js alone is as large as the rest of the app, so each is fetched when first needed. */
export const loadView: LoadView = async (kind) => (await CHUNKS[kind]()).default
