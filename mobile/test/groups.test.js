import { screen, waitFor } from "@testing-library/react-native"

import { fill, gone, launchAs, see, tap } from "./support/app"
import { useServer } from "./support/server"

const server = useServer()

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
