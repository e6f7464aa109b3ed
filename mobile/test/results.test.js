import { screen } from "@testing-library/react-native"

import { fill, launchAs, see, tap } from "./support/app"
import { useServer } from "./support/server"

const server = useServer()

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
  await tap(/Pick agents or groups/)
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
  await see(/Every line needs an amount/)
  await tap("Save draft")

  await tap(/ACME-031/)
  await fill({ "Amount for Asha Rao": "19.99" })
  expect(screen.getByLabelText("Unallocated, KES: 80.01")).toBeTruthy()
  await tap("Finalise")
  await see("Finalise this batch?")
  await tap("Finalise")
  await see(/and locked/)
  expect((await owner.request("GET /payouts")).items).toMatchObject([{ allocated: 1999 }])
})
