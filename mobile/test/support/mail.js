import { waitFor } from "@testing-library/react-native"
import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"

/** Waits for the `nth` e-mail to an address in the server's mail folder, and gives its link's code. */
export function mailedCode({ dataDir }, address, nth = 1) {
  const folder = join(dataDir, "mail")
  return waitFor(() => {
    const names = readdirSync(folder).filter((one) => one.endsWith(".eml") && one.includes(address))
    const mail = readFileSync(join(folder, names.sort()[nth - 1]), "utf8")
    const link = mail.includes("quoted-printable") ? /\?code=3D(\w+)/ : /\?code=(\w+)/
    return mail.replaceAll("=\r\n", "").match(link)[1]
  })
}

/** Asks for a sign-in link, and gives its path in the app. */
export async function signInLink(server, { email }) {
  await server.request("POST /auth/magic", null, { email })
  return `link?code=${await mailedCode(server, email)}`
}
