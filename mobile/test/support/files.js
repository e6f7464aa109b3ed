export const PDF = Buffer.from("%PDF-1.5\n%%EOF\n")
const ONE_PIXEL =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABAQAAAAA3bvkkAAAACklEQVQI12NgAAAAAgAB4iG8MwAAAABJRU5ErkJggg=="
export const PNG = Buffer.from(ONE_PIXEL, "base64")
export const MP4 = Buffer.from("\0\0\0\x18ftypmp42\0\0\0\0mp42isom")

export async function store(owner, name, bytes, purpose = "document") {
  const form = new FormData()
  form.append("file", new Blob([bytes]), name)
  return (await owner.request(`POST /files?purpose=${purpose}`, form)).fileKey
}

export async function agencyWithAgent(server) {
  const owner = await server.newOwner()
  const asha = { name: "Asha Rao", email: "asha@example.com", phone: "+254712345678" }
  return { owner, agent: await owner.request("POST /agents", asha) }
}
