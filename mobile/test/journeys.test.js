import { act, screen, waitFor } from "@testing-library/react-native"
import { Linking } from "react-native"

import { drawFile, fill, gone, launchAs, openTab, see, tap } from "./support/app"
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

test("an agent is added, gets a link by WhatsApp, sends documents and is approved", async () => {
  const owner = await server.newOwner()
  await launchAs(server, owner, { at: "agents/new" })
  await fill({ Name: "Asha Rao", "E-mail": "asha@example.com", Phone: "0712 000 123" })
  await tap("Save")
  await see("Nothing was mailed")
  await tap("+254712000123")
  expect(Linking.openURL).toHaveBeenCalledWith("tel:+254712000123")

  await tap("Open in WhatsApp")
  await see("Message opened in WhatsApp")
  const [, code] = decodeURIComponent(Linking.openURL.mock.lastCall[0]).match(/code=(\w+)/)
  await act(() => submitDocuments(code))
  await see("Their documents are waiting for your decision.")

  await openTab("Home")
  await tap("Review pending approvals")
  await see(/^Still loading: /)
  expect(screen.getByRole("button", { name: "Approve" })).toBeDisabled()
  await drawFile("id.png")
  await tap("Approve")
  await see("Asha Rao approved")
  await see("Nobody is waiting")
  expect((await owner.request("GET /agents")).items).toMatchObject([{ status: "active" }])
})

test("a group is created, filled with all but one, renamed and deleted", async () => {
  const owner = await server.newOwner()
  for (const [index, name] of ["Asha Rao", "Grace Otieno", "Ravi Nair"].entries()) {
    await owner.request("POST /agents", {
      name,
      email: `${index}@example.com`,
      phone: "0712000123",
    })
  }
  const groups = async () => (await owner.request("GET /groups")).items
  await launchAs(server, owner, { at: "groups" })

  await tap("New group")
  await fill({ "Group name": "Coast" })
  await tap("Create")
  await tap("Add agents")
  await tap("Select all 3")
  await tap(/Ravi Nair/, "checkbox")
  await tap("Add to group")
  await see("Coast now has 2 agents")
  await see("Grace Otieno")
  expect(screen.queryByText("Ravi Nair")).toBeNull()

  await tap("More actions")
  await tap("Rename group")
  await fill({ "Group name": "South Coast" })
  await tap("Rename")
  await waitFor(async () =>
    expect(await groups()).toMatchObject([{ name: "South Coast", agentCount: 2 }]),
  )
  await gone("Rename group")

  await tap("More actions")
  await tap("Delete group")
  await tap("Delete")
  await see(/No groups yet/)
  expect(await groups()).toEqual([])
})

async function ownerWithAgent() {
  const owner = await server.newOwner()
  await owner.request("POST /agents", {
    name: "Asha Rao",
    email: "asha@example.com",
    phone: "0712000123",
  })
  return owner
}

test("a target is set from Home, edited, and deleted", async () => {
  const owner = await ownerWithAgent()
  await launchAs(server, owner)
  await tap(/set your first target/)
  await fill({ "Product or metric": "Loans", "Goal for each agent": "1,500.5", Unit: "KES" })
  await tap(/Choose agents or groups/)
  await tap(/Asha Rao/, "checkbox")
  await tap("Done")
  await tap("Set target")
  await see("Target set for 1 agent.")

  await tap("Targets awaiting review: 0")
  await tap("Active", "tab")
  await tap(/Asha Rao/)
  await tap("More actions")
  await tap("Edit target")
  await fill({ Unit: "UGX" })
  await tap("Save")
  await see("1,500.5 UGX")

  await tap("More actions")
  await tap("Delete target")
  await tap("Delete target")
  await see(/No active targets/)
})

test("a batch with an unpaid line is saved as a draft, and finalised only once it is paid", async () => {
  const owner = await ownerWithAgent()
  await launchAs(server, owner, { at: "payouts" })
  await tap("New payout batch")
  await fill({ "Company reference": "ACME-031", "Amount received, KES": "100" })
  await tap("Add agents")
  await tap(/Asha Rao/, "checkbox")
  await tap("Done")
  await tap("Finalise")
  await see(/give Asha Rao an amount/)
  await tap("Save draft")
  await see("Payout batch")
  await fill({ "Amount for Asha Rao": "19.99" })
  expect(screen.getByLabelText("Unallocated, KES: 80.01")).toBeTruthy()
  await tap("Finalise")
  await see("Finalise this batch?")
  await tap("Finalise")
  await see(/and locked/)
  expect((await owner.request("GET /payouts")).items).toMatchObject([{ allocated: 1999 }])
})
