import { screen, waitFor } from "@testing-library/react-native"

import { linesByCause } from "@/components/SheetPreview"

import { gone, launchAs, see, tap } from "./support/app"
import { useServer } from "./support/server"
import { filesOnDevice } from "./support/standIns"

const server = useServer()

async function preview(owner, content, { name = "roster.csv", files = filesOnDevice() } = {}) {
  await files.save(name, "", Array.isArray(content) ? content.join("\n") : content)
  await launchAs(server, owner, { at: "agents/import", services: { files } })
  await tap("Choose a file")
}
const agentsOf = async (owner) => (await owner.request("GET /agents")).items

test("columns that are not recognised are asked for at once, and the manager says which is which", async () => {
  const owner = await server.newOwner()
  await preview(owner, ["Q1,Email,Phone,Q4", "1,asha@example.com,+254712000123,Asha"])
  await see(/No column is chosen for: Name/)
  await tap(/^Q4/)
  await tap("Name")
  await gone(/No column is chosen/)
  await tap("Show the preview")
  await tap("Add 1 agent")
  await see("agent added")
  expect(await agentsOf(owner)).toMatchObject([{ name: "Asha", phone: "+254712000123" }])
})

test("rows are left out by their status, as guessed until the manager says otherwise", async () => {
  const owner = await server.newOwner()
  await preview(owner, [
    "Name,Email,Phone,Status",
    "Asha Rao,asha@example.com,+254712000121,Active",
    "Ravi Kumar,ravi@example.com,+254712000122,Resigned",
    "Sara Ali,sara@example.com,+254712000123,Trial",
  ])
  await see("Resigned (1)")
  await tap("These agents already work for us", "switch")
  await tap(/^Leave out by status/)
  await tap(/^Trial/, "checkbox")
  await tap("Done")
  await tap("Add 1 agent")
  await see("agent added")
  expect(await agentsOf(owner)).toMatchObject([{ name: "Asha Rao", status: "active" }])
})

test("an update is offered with both values, and is previewed again if the agent has changed", async () => {
  const owner = await server.newOwner()
  const asha = { name: "Asha Rao", email: "asha@example.com", phone: "+254712000121" }
  const { id } = await owner.request("POST /agents", asha)
  await preview(owner, ["Name,Email,Phone", "Asha Rao,asha@example.com,+254712000122"])
  await see("Phone: +254712000121 → +254712000122")
  expect(screen.getByRole("button", { name: "Nobody to add" })).toBeDisabled()

  await tap("Update 1 agent from the file", "switch")
  await waitFor(() => expect(screen.getByRole("button", { name: "Update 1 agent" })).toBeEnabled())
  await owner.request(`PATCH /agents/${id}`, { phone: "+254712000123" })
  await tap("Update 1 agent")
  await tap("Preview again")
  await see("Phone: +254712000123 → +254712000122")
  await tap("Update 1 agent")
  await see("agent updated")
  expect(await agentsOf(owner)).toMatchObject([{ phone: "+254712000122" }])
})

test("a preview that fails cannot be confirmed, and the latest choice wins over a slow one", async () => {
  const files = filesOnDevice()
  const { send } = files
  const owner = await server.newOwner()
  await preview(owner, ["Name,Email,Phone", "Asha Rao,asha@example.com,+254712000121"], { files })
  await see("Add 1 agent")

  files.send = () => new Promise(() => {})
  await tap("These agents already work for us", "switch")
  files.send = () => Promise.reject(new Error("No answer"))
  await tap("These agents already work for us", "switch")
  await see("Try again")
  expect(screen.getByRole("button", { name: "Add 1 agent" })).toBeDisabled()

  files.send = send
  await tap("Try again")
  await tap("Add 1 agent")
  await see("agent added")
  expect(await agentsOf(owner)).toMatchObject([{ status: "invited" }])
})

function sheetsNamed(...names) {
  const { default: writeXlsx } = require("write-excel-file/universal")
  const sheets = names.map((sheet, at) => ({
    sheet,
    data: [
      ["Name", "Email", "Phone"],
      [`Asha ${sheet}`, `a${at}@example.com`, `+25471200012${at}`],
    ],
  }))
  return writeXlsx(sheets).toBlob()
}

test("sheets can be unticked, and their names used as groups", async () => {
  const owner = await server.newOwner()
  await preview(owner, await sheetsNamed("North", "South"), { name: "regions.xlsx" })
  await tap("Use the sheets' names as groups", "switch")
  await tap(/2 of 2 sheets are read/)
  await tap(/^South/, "checkbox")
  await tap("Show the preview")
  await see("New groups: North (1)")
  await tap("Add 1 agent")
  await see("agent added")
  expect((await owner.request("GET /groups")).items).toMatchObject([{ name: "North" }])
})

test("a single sheet that is named after a group can fill it", async () => {
  const owner = await server.newOwner()
  await owner.request("POST /groups", { name: "North" })
  await preview(owner, await sheetsNamed("NORTH"), { name: "rows-to-fix.xlsx" })
  await tap("Use the sheets' names as groups", "switch")
  await see("Groups that gain members: North (1)")
})

test("a common cause is folded, so that it does not bury a rare one", () => {
  const remarks = ["Rare", ...Array(1000).fill("Common")].map((title, row) => ({ title, row }))
  const outline = (opened) => linesByCause(remarks, opened).map(({ kind }) => kind)
  expect(outline([]).join(" ")).toBe("cause remark remark remark fold cause remark")
  expect(outline(["Common"]).filter((kind) => kind === "remark")).toHaveLength(1001)
})
