import AsyncStorage from "@react-native-async-storage/async-storage"
import { screen, waitFor } from "@testing-library/react-native"
import { randomUUID } from "node:crypto"

import { tokenStore } from "@/services/tokens/tokenStore"

import { fill, launch, launchAs, openTab, see, tap } from "./support/app"
import { PASSWORD, useServer } from "./support/server"

const server = useServer()
const asha = { name: "Asha Rao", email: "asha@example.com", phone: "0712000123" }
const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))

test("a new manager connects, registers, creates an agency and adds an agent", async () => {
  await launch()
  await fill({ "Server address": `${server.address}/app/` })
  await tap("Connect")

  await tap("New account", "tab")
  const email = `${randomUUID()}@example.com`
  await fill({ "Your name": "Mira Shah", "E-mail": email, Password: PASSWORD })
  await tap("Create account")

  await fill({ "Agency name": "North Team", Currency: "inr" })
  await waitFor(() => expect(screen.getByLabelText("Country")).toHaveDisplayValue("IN"))
  await tap("Create agency")

  await tap(/No agents yet/)
  await fill({ Name: "Asha Rao", "E-mail": "asha@example.com", Phone: "98765 43210" })
  await tap("Save")
  await see("Nothing was mailed")
  await tap("Back")
  await tap("Invited: 1")
  await see("Asha Rao")

  const token = await tokenStore.read()
  const { items } = await server.request("GET /agents", token)
  expect(items).toMatchObject([{ name: "Asha Rao", phone: "+919876543210" }])
  expect(await stored()).not.toContain(token)
})

test("an address with no server behind it is refused on its field", async () => {
  await launch()
  await fill({ "Server address": `${server.address}/elsewhere` })
  await tap("Connect")
  expect(await see(/No Field Agency server answered/)).toHaveLength(1)
})

test("signing out wipes the phone", async () => {
  const owner = await server.newOwner()
  await owner.request("POST /agents", asha)
  await launchAs(server, owner, { at: "agents" })
  await see("Asha Rao")
  expect(await stored()).toContain("Asha Rao")

  await openTab("More")
  await tap(/Settings/)
  await tap("Sign out")
  await tap("Sign out")
  await see(/Onboard, train/)

  expect(await stored()).not.toMatch(/Asha Rao|North Team|Mira/)
  expect(await tokenStore.read()).toBeNull()
  await waitFor(() => expect(owner.request("GET /me")).rejects.toThrow("unauthenticated"))
})

test("after a token ends, the next member sees nothing of the last", async () => {
  const [first, second] = [await server.newOwner(), await server.newOwner("South Team")]
  await first.request("POST /agents", asha)
  await launchAs(server, first, { at: "agents" })
  await see("Asha Rao")

  await first.request("POST /auth/logout")
  await see(/Your session has ended/)
  await fill({ "E-mail": second.member.email, Password: PASSWORD })
  await tap("Sign in")
  await openTab("Home")
  await see("South Team")
  expect(await stored()).not.toMatch(/Asha Rao|North Team/)
})

test("with no network the app opens on what it saved", async () => {
  const owner = await server.newOwner()
  await owner.request("POST /agents", asha)
  const app = await launchAs(server, owner, { at: "agents" })
  await see("Asha Rao")
  app.unmount()

  const services = {
    api: { call: async () => ({ ok: false, failure: { kind: "unreachable" } }) },
    connectivity: { watch: (_, onChange) => onChange(false), recheck() {} },
  }
  await launch({ at: "agents", services })
  await see("Offline")
  await see("Asha Rao")

  await tap("Add agent")
  await fill({ Name: "Grace Otieno", "E-mail": "grace@example.com", Phone: "0712000124" })
  await tap("Save")
  await see("Grace Otieno")
  await see(/Not sent yet/)
})
