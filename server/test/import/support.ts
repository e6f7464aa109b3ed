import { pictureKeysIn } from "@field-agency/core"
import sharp from "sharp"
import { beforeAll } from "vitest"

import { useServer } from "../support/server"
import { newAgency } from "../support/story"

/** Imports as a manager would. In what `summary` gives, each picture's address is just "picture". */
export function useImport() {
  const world = useServer()
  let manager
  beforeAll(async () => void (manager = await newAgency(world.url)))
  const read = (file, password = undefined) => manager.programs.readOutline({ file, password })
  return {
    read,
    save: ({ title, modules }) => manager.programs.create({ type: "training", title, modules }),
    async summary(file) {
      const { title, modules, leftOut } = await read(file)
      return {
        title,
        modules: modules.map(({ title, body, quiz }) => [
          title,
          body.replace(/\/files\/[\da-f-]{36}/g, "picture"),
          ...(quiz?.questions.map(written) ?? []),
        ]),
        leftOut: leftOut.map(({ where, what }) => `${where}: ${what}`),
      }
    },
    /** The width and height of each stored picture in a text. */
    sizesIn: (body) =>
      Promise.all(
        pictureKeysIn(body).map(async (key) => {
          const stored = await world.server.services.files.read(key)
          const { width, height } = await sharp(Buffer.concat(await stored.toArray())).metadata()
          return [width, height]
        }),
      ),
  }
}

const written = ({ text, options }) =>
  [text, ...options.map(({ text, correct }) => (correct ? `[${text}]` : text))].join(" ")
