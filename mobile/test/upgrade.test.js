import { api } from "@field-agency/core"
import AsyncStorage from "@react-native-async-storage/async-storage"

import { keyOf } from "@/services/cache/keys"

import formatOne from "./fixtures/outbox-format-1.json"
import { follow, launchAs, see } from "./support/app"
import { networkOf } from "./support/network"
import { NO_ANSWER } from "./support/outbox"
import { useServer } from "./support/server"

const server = useServer()

test("a phone that ran release 0.2.0 shows its unsent changes, and sends them whole", async () => {
  const owner = await server.newOwner()
  const { uid, agencyId } = owner.member
  const [added, renamed] = formatOne
  const { id } = added.edit.input.body
  for (const value of [added, renamed])
    await AsyncStorage.setItem(`outbox:${uid}:${agencyId}:${value.edit.key}`, JSON.stringify(value))
  const key = keyOf(api.agents.get, { params: { id } })
  const cached = { key, data: { ...added.edit.input.body, documents: [] }, savedAt: 1 }
  await AsyncStorage.setItem(`read:${JSON.stringify(key)}`, JSON.stringify(cached))

  const network = networkOf(server, owner)
  network.answer = (send, { method }) => (method === "GET" ? send() : NO_ANSWER)
  await launchAs(server, owner, { at: `agents/${id}`, services: network.services })
  await see("Grace Njeri")
  await see("grace@example.com")
  await follow("unsent")
  await see("New agent")
  await see(/Name: Grace Njeri/)

  await network.set(false)
  network.answer = (send) => send()
  await network.set(true)
  await see("Everything is sent")
  expect(await owner.request(`GET /agents/${id}`)).toMatchObject({
    name: "Grace Njeri",
    email: "grace@example.com",
    phone: "+254712000124",
    code: "",
  })
})
