import { postForm } from "./postForm"
import type { DeviceFiles } from "./types"

const PRINT_FRAME = "print-frame"

function download(href: string, name: string): void {
  // A browser ignores `download` for another origin; the new tab then keeps the app open.
  const attributes = { href, download: name, target: "_blank", rel: "noreferrer" }
  Object.assign(document.createElement("a"), attributes).click()
}

const wipe = (): void => document.getElementById(PRINT_FRAME)?.remove()

export const deviceFiles: DeviceFiles = {
  fromText: (name, text) => ({ name, file: new Blob([text]) }),

  // A browser makes no copy of a picked file.
  release() {},

  send: ({ file, name }, transfer) =>
    postForm(transfer, (form) => form.append("file", file!, name)),

  async save(name, type, content) {
    const url = URL.createObjectURL(new Blob([content], { type }))
    download(url, name)
    // Safari reads the address only once the user has agreed to the download.
    setTimeout(() => URL.revokeObjectURL(url), 60_000)
  },

  openWith: async ({ url, name }) => download(url, name),

  // expo-print would print the app's own page. The frame stays, as some browsers print later.
  async print(html) {
    wipe()
    const frame = Object.assign(document.createElement("iframe"), { id: PRINT_FRAME, srcdoc: html })
    frame.setAttribute("sandbox", "allow-same-origin allow-modals")
    frame.style.cssText = "position:fixed;width:0;height:0;border:0;visibility:hidden"
    await new Promise((resolve) => {
      frame.onload = resolve
      document.body.append(frame)
    })
    frame.contentWindow?.print()
  },

  wipe,
}
