import AsyncStorage from "@react-native-async-storage/async-storage"
import { act, screen, waitFor } from "@testing-library/react-native"
import { randomUUID } from "node:crypto"

import { signOutStore, tokenStore } from "@/services/tokens/tokenStore"

import { fill, follow, launch, launchAs, openTab, see, tap } from "./support/app"
import { mailedCode, signInLink } from "./support/mail"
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

  await fill({ "Agency name": "North Team" })
  await tap("Currency: Kenyan Shilling")
  await fill({ "Search by name or code": "inr" })
  await tap(/Indian Rupee/)
  await screen.findByLabelText("Country: India")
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

test("a first link warns of a switch, asks for the password, and keeps the other devices", async () => {
  const [present, owner] = [await server.newOwner(), await server.newOwner("South Team")]
  const { email } = owner.member
  await launchAs(server, present)
  await see("North Team")
  await follow(await signInLink(server, owner.member))
  await see(new RegExp(`signs this device in as ${email}`))
  await see(new RegExp(`is signed in as ${present.member.email}`))

  await fill({ Password: "not the one" })
  await tap("Continue")
  await see(/not this account's password/)
  await fill({ Password: PASSWORD })
  await tap("Continue")
  await see(/are as they were/)
  await tap("Done")
  await see("South Team")
  expect(await owner.request("GET /me")).toMatchObject({ confirmed: true, hasPassword: true })
  await waitFor(() => expect(present.request("GET /me")).rejects.toThrow("unauthenticated"))
})

test("a manager who was removed while away is told so, and the phone drops the records", async () => {
  const owner = await server.newOwner()
  await owner.request("POST /agents", asha)
  const email = `${randomUUID()}@example.com`
  const { id } = await owner.request("POST /members", { name: "Omar Said", email })
  const code = await mailedCode(server, email)
  const manager = await server.request("POST /auth/magic/verify", null, { code })
  const app = await launchAs(server, manager, { at: "agents" })
  await see("Asha Rao")
  app.unmount()
  expect(await stored()).toContain("Asha Rao")

  await owner.request(`DELETE /members/${id}`)
  await launch()
  await see(/You were removed/)
  await waitFor(async () => expect(await stored()).not.toMatch(/Asha Rao|North Team/))
})

test("signing out offline ends the token on reconnecting, also after a restart", async () => {
  const owner = await server.newOwner()
  let setOnline
  const connectivity = { watch: (_, onChange) => void (setOnline = onChange)(false), recheck() {} }
  const api = { call: async () => ({ ok: false, failure: { kind: "unreachable" } }) }
  const online = await launchAs(server, owner)
  await see("North Team")
  online.unmount()

  const offline = await launch({ at: "settings", services: { api, connectivity } })
  await tap("Sign out")
  await tap("Sign out")
  await see(/Onboard, train/)
  offline.unmount()
  expect(await stored()).not.toContain(owner.token)

  await launch({ services: { connectivity } })
  expect(await owner.request("GET /me")).toMatchObject({ member: owner.member })
  await act(async () => setOnline(true))
  await waitFor(() => expect(owner.request("GET /me")).rejects.toThrow("unauthenticated"))
  await waitFor(async () => expect(await signOutStore.read()).toBeNull())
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
