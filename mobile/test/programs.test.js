import AsyncStorage from "@react-native-async-storage/async-storage"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import * as text from "@/components/Text"

import { fill, launch, launchAs, see, tap } from "./support/app"
import { useServer } from "./support/server"

const server = useServer()

const LESSON = `Say **who you are**.<sup>note</sup>

- a) Smile
- b) Listen

| Steps |
| - |
| One<br>Two |

![Gone](/files/0f8fad5b-d9cb-469f-a165-70867728950e)`

test("a program is written, published and assigned, and its progress moves by itself", async () => {
  const owner = await server.newOwner()
  const agent = await owner.request("POST /agents", {
    name: "Asha Rao",
    email: "asha@example.com",
    phone: "0712000123",
  })
  await launchAs(server, owner, { at: "programs" })

  await tap("New program")
  await tap(/Blank program/)
  await fill({ Title: "Selling well" })
  await tap("Add module")
  await fill({ "Module title": "Greeting", Text: LESSON })
  await tap("Preview", "tab")
  for (const words of ["who you are", "note", "b)", "One\nTwo", /no longer stored/])
    await see(words)
  await tap("Write", "tab")
  await fill({ Text: "Say who you are." })
  await tap("Add next")
  await fill({ "Module title": "Closing" })
  await tap("Done")
  await tap("Publish")
  await tap("Assign")
  await tap(/Asha Rao/, "checkbox")
  await tap("Assign to 1 agent")
  await tap("See progress")
  await see("0 of 1 completed")

  const { code } = await owner.request(`POST /agents/${agent.id}/invitation`, { send: false })
  const { token } = await server.request("POST /companion/session", null, { code })
  const [{ id, modules }] = (await server.request("GET /companion/assignments", token)).items
  for (const [at, module] of modules.entries()) {
    await server.request(`PUT /companion/assignments/${id}/modules/${module.id}`, token, {})
    await see(at === 0 ? "50%" : "1 of 1 completed")
  }
})

test("typing in one of 150 modules draws and stores only that one, and survives a restart", async () => {
  const owner = await server.newOwner()
  const { id } = await owner.request("POST /programs", {
    type: "training",
    title: "Everything",
    modules: Array.from({ length: 150 }, (_, at) => ({ title: `Lesson ${at + 1}` })),
  })
  const drawn = jest.spyOn(text, "Text")
  const app = await launchAs(server, owner, { at: `programs/${id}/edit` })
  // A search by role would take seconds in a tree of this size.
  fireEvent.press(await screen.findByText("75. Lesson 75"))
  await fill({ Text: "Half a" })
  const draftKeys = (keys) => keys.filter((key) => key.startsWith("draft:"))
  await waitFor(async () => expect(draftKeys(await AsyncStorage.getAllKeys())).toHaveLength(151))

  drawn.mockClear()
  AsyncStorage.setItem.mockClear()
  await fill({ Text: "Half a sentence" })
  const lessons = drawn.mock.calls
    .map(([{ children }]) => children)
    .filter((one) => typeof one === "string" && /Lesson/.test(one))
  expect(lessons).toEqual(["75. Lesson 75"])
  expect(draftKeys(AsyncStorage.setItem.mock.calls.map(([key]) => key))).toHaveLength(1)

  const { modules } = await owner.request(`GET /programs/${id}`)
  app.unmount()
  await launch({ at: `programs/${id}/edit/${modules[74].id}` })
  expect(await screen.findByLabelText("Text")).toHaveDisplayValue("Half a sentence")
})
