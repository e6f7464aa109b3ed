import { api } from "@field-agency/core"
import { Linking, Platform } from "react-native"

import { fill, launchAs, see, settled, tap } from "./support/app"
import { useServer } from "./support/server"
import { heldApi, scriptedSocket } from "./support/standIns"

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

describe("the card above Home's figures", () => {
  /** Opens Home with one agent to tell. `answer` may stand in for the server. */
  async function openHome(answer) {
    const owner = await server.newOwner()
    await owner.request("POST /agents", ASHA)
    const client = heldApi(server.address, owner.token)
    const call = (endpoint, ...rest) => answer(endpoint) ?? client.call(endpoint, ...rest)
    const services = { api: { ...client, call }, socket: scriptedSocket() }
    await launchAs(server, owner, { services })
  }

  test("holds them back while it loads, but not for ever", async () => {
    let asked
    await openHome((endpoint) => {
      if (endpoint !== api.rounds.summary) return undefined
      asked ??= performance.now()
      return new Promise(() => {})
    })
    await see("Who is stuck")
    expect(performance.now() - asked).toBeGreaterThan(1900)
  })

  test("comes back with them on Try again", async () => {
    let failure = { ok: false, failure: { kind: "server" } }
    await openHome((endpoint) => (endpoint === api.me.get ? undefined : failure))
    await see("Try again")
    await settled()
    failure = undefined
    await tap("Try again")
    await see("Who is stuck")
    await see(/^1 person has not been told/)
  })
})
