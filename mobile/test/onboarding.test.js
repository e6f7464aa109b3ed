import { act, waitFor } from "@testing-library/react-native"
import { Linking, Share } from "react-native"

import { fill, launchAs, openTab, see, tap } from "./support/app"
import { useServer } from "./support/server"

const server = useServer()
const PHOTO = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABAQAAAAA3bvkkAAAACklEQVQI12NgAAAAAgAB4iG8MwAAAABJRU5ErkJggg==",
  "base64",
)

/** Does what an agent does with their link. */
async function submitDocuments(code) {
  const { token } = await server.request("POST /companion/session", null, { code })
  const form = new FormData()
  form.append("file", new Blob([PHOTO]), "id.png")
  const { fileKey } = await server.request("POST /files?purpose=document", token, form)
  await server.request("POST /companion/documents", token, { kind: "National ID", fileKey })
  await server.request("POST /companion/submit", token)
}

test("an agent is added, gets a link by the share sheet, sends documents and is approved", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" })
  const owner = await server.newOwner()
  await launchAs(server, owner, { at: "agents/new" })
  await fill({ Name: "Asha Rao", "E-mail": "asha@example.com", Phone: "0712 000 123" })
  await tap("Save")
  await see("Nothing was mailed")
  await tap("+254712000123")
  expect(Linking.openURL).toHaveBeenCalledWith("tel:+254712000123")

  await tap("Share link")
  await waitFor(() => expect(share).toHaveBeenCalled())
  const [, code] = share.mock.lastCall[0].message.match(/code=(\S+)$/)
  await act(() => submitDocuments(code))
  await see("Their documents are waiting for your decision.")

  await openTab("Home")
  await tap("Review documents")
  await see(/id\.png/)
  await tap("Approve")
  await see("Asha Rao approved")
  await see("Nobody is waiting")
  expect((await owner.request("GET /agents")).items).toMatchObject([{ status: "active" }])
})
