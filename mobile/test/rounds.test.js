import { api } from "@field-agency/core"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { screen, waitFor } from "@testing-library/react-native"
import { Linking, Platform } from "react-native"

import { fill, launchAs, see, tap } from "./support/app"
import { useServer } from "./support/server"
import { heldApi } from "./support/standIns"

const server = useServer()
const ASHA = { name: "Asha Rao", email: "asha@example.com", phone: "+254712000123" }

test("a phone without WhatsApp says so and ticks nobody, and someone may be told another way", async () => {
  const owner = await server.newOwner()
  const { id } = await owner.request("POST /agents", ASHA)
  await launchAs(server, owner, { at: "round" })
  Linking.openURL.mockRejectedValueOnce(new Error("No Activity found to handle Intent"))
  await tap(/^Asha Rao/)
  await see(/^WhatsApp did not open/)
  expect((await owner.request("GET /round/summary")).untold).toBe(1)

  await tap("More for Asha Rao")
  await tap("Mark as told")
  await see("1 of 1 done")
  const { items } = await owner.request(`GET /agents/${id}/history`)
  expect(items.map(({ action }) => action)).not.toContain("message.whatsapp")
})

test("correcting a phone offers to end the earlier links, and the new one goes to the new number", async () => {
  const owner = await server.newOwner()
  const { id } = await owner.request("POST /agents", { ...ASHA, invite: false })
  const { code } = await owner.request(`POST /agents/${id}/invitation`, { send: false })
  await launchAs(server, owner, { at: `agents/${id}`, device: { channel: "sms" } })
  await tap("Edit agent")
  await fill({ Phone: "0712 000 999" })
  await tap("Save")
  await see(/^If \+254712000123 is someone else's number/)
  await tap("End earlier links")
  await tap("Message them")
  expect((await fetch(`${server.address}/agent?code=${code}`)).status).toBe(410)

  await tap("SMS Asha Rao")
  await see("1 of 1 done")
  const separator = Platform.OS === "ios" ? "&" : "?"
  expect(Linking.openURL.mock.lastCall[0]).toContain(`sms:+254712000999${separator}body=Hello%20`)
})

test("a second try does not use a number that a colleague has corrected since the first", async () => {
  const owner = await server.newOwner()
  const { id } = await owner.request("POST /agents", ASHA)
  await launchAs(server, owner, { at: "round" })
  Linking.openURL.mockRejectedValueOnce(new Error("No Activity found to handle Intent"))
  await tap(/^Asha Rao/)
  await see(/^WhatsApp did not open/)

  await owner.request(`PATCH /agents/${id}`, { phone: "+254712000999" })
  await see(/254712000999/)
  await tap("WhatsApp Asha Rao")
  await see("1 of 1 done")
  expect(Linking.openURL.mock.lastCall[0]).toContain("phone=254712000999&")
})

test("Home's figures wait for the card that goes above them, but not once its read has failed", async () => {
  const owner = await server.newOwner()
  await owner.request("POST /agents", ASHA)
  const client = heldApi(server.address, owner.token)
  let fail
  const failure = new Promise((resolve) => (fail = resolve))
  const call = (endpoint, ...rest) =>
    endpoint === api.rounds.summary ? failure : client.call(endpoint, ...rest)
  await launchAs(server, owner, { services: { api: { ...client, call } } })
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringContaining("/dashboard")),
  )
  expect(screen.queryByText("Who is stuck")).not.toBeOnTheScreen()

  fail({ ok: false, failure: { kind: "server" } })
  await see("Who is stuck")
})
