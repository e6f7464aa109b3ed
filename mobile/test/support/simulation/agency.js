import { randomUUID } from "node:crypto"
import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"
import { waitFor } from "@testing-library/react-native"

const codeMailedTo = (server, email) =>
  waitFor(() => {
    const folder = path.join(server.dataDir, "mail")
    return readdirSync(folder)
      .map((name) => readFileSync(path.join(folder, name), "utf8").replaceAll("=\r\n", ""))
      .find((mail) => mail.includes(email))
      .match(/code=(?:3D)?(\w+)/)[1]
  })

/** An agent's companion app. */
export async function signInAgent(server, manager, id) {
  const { code } = await manager.request(`POST /agents/${id}/invitation`, { send: false })
  const { token } = await server.request("POST /companion/session", null, { code })
  return { id, request: (route, body) => server.request(route, token, body) }
}

/** An agency with an owner, who holds the phone, a second manager and four agents. */
export async function newAgency(server) {
  const owner = await server.newOwner()
  const email = `${randomUUID()}@example.com`
  await owner.request("POST /members", { name: "Grace Njeri", email })
  const code = await codeMailedTo(server, email)
  const { token } = await server.request("POST /auth/magic/verify", null, { code })
  const colleague = { request: (route, body) => server.request(route, token, body) }

  const agents = []
  for (const name of ["Asha", "Ben", "Chao", "Dev"]) {
    const fields = { name, email: `${name}@example.com`, phone: "+254712000123", invite: false }
    const { id } = await owner.request("POST /agents", fields)
    agents.push(await signInAgent(server, owner, id))
  }
  return { server, owner, colleague, agents }
}
