import pdf from "./dom/PdfPages"
import word from "./dom/WordPages"
import photo from "./PhotoView"
import type { LoadView } from "./types"
import video from "./VideoView"

/** On a phone a "use dom" module is only a WebView, which loads its own bundle when shown. */
export const loadView: LoadView = async (kind) => ({ pdf, word, photo, video })[kind]
