import { randomUUID } from "node:crypto"
import { readFileSync } from "node:fs"

export const PASSWORD = "correct horse"

/** What the server prints once it is ready. */
async function greeting() {
  for (;;) {
    // Waiting first lets Node notice the idle connections that closed while this file loaded.
    await new Promise((resolve) => setTimeout(resolve, 50))
    const text = readFileSync(process.env.STORE_LOG, "utf8")
    if (text.includes("Sign in as")) return text
    if (text.includes("Stopped")) throw new Error("The server did not start.")
  }
}

/** The real server, on a database in memory. All files share it, so each test takes a new owner. */
export function useServer() {
  let sample

  async function ownerOf(token) {
    const request = (route, body) => server.request(route, token, body)
    return { ...(await request("GET /me")), token, request }
  }

  const server = {
    /** Calls the API as `token`: `request("POST /agents", token, body)`. A refusal throws. */
    async request(route, token, body) {
      const [method, at] = route.split(" ")
      const json = body && !(body instanceof FormData)
      const response = await fetch(server.address + at, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(json && { "content-type": "application/json" }),
        },
        body: json ? JSON.stringify(body) : body,
      })
      if (!response.ok) throw new Error(`${route}: ${await response.text()}`)
      return response.status === 204 ? undefined : response.json()
    },

    /** A new owner with an empty Kenyan agency. `request` calls the API as them. */
    async newOwner(agency = "North Team") {
      const email = `${randomUUID()}@example.com`
      const { token } = await server.request("POST /auth/register", null, {
        name: "Mira Shah",
        email,
        password: PASSWORD,
      })
      await server.request("POST /agency", token, { name: agency, currency: "KES", country: "KE" })
      return ownerOf(token)
    },

    /** The owner of the sample agency, whose records tests share and must not change. */
    sampleOwner: async () =>
      ownerOf((await server.request("POST /auth/login", null, sample)).token),
  }

  beforeAll(async () => {
    const text = await greeting()
    const [, email, password] = text.match(/Sign in as (\S+) with the password (\S+)/)
    sample = { email, password }
    server.address = text.match(/http:\/\/[\d.:]+/)[0]
    server.dataDir = text.match(/files are in (.+)/)[1]
  })

  return server
}
