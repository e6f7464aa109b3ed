import { mediaOf } from "./media"
import type { Picker } from "./types"

export const picker: Picker = {
  // A desktop browser ignores `capture`, and would open the same window for every source.
  hasCamera: matchMedia("(pointer: coarse)").matches,

  pick: (formats, source) =>
    new Promise((resolve) => {
      // A browser that knows no type for a file still knows its extension.
      const types = formats.flatMap(({ mimeType, extension }) => [mimeType, `.${extension}`])
      const accept = source === "files" ? types.join() : `${mediaOf(formats)}/*`
      const input = document.createElement("input")
      Object.assign(input, { type: "file", hidden: true, accept })
      if (source === "camera") input.setAttribute("capture", "environment")
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0]
        input.remove()
        resolve(file ? { name: file.name, size: file.size, mimeType: file.type, file } : null)
      }
      // Safari reports no choice to an input outside the page.
      document.body.append(input)
      input.click()
    }),
}
