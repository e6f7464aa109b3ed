import { waitFor } from "@testing-library/react-native"
import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"

/** Waits for the `nth` e-mail to an address in the server's mail folder, and gives its link's code. */
export function mailedCode({ dataDir }, address, nth = 1) {
  const folder = join(dataDir, "mail")
  return waitFor(() => {
    const names = readdirSync(folder).filter((one) => one.endsWith(".eml") && one.includes(address))
    const encoded = readFileSync(join(folder, names.sort()[nth - 1]), "utf8")
    return encoded.replaceAll("=\r\n", "").match(/\?code=3D(\w+)/)[1]
  })
}
