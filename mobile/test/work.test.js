import AsyncStorage from "@react-native-async-storage/async-storage"
import { act, waitFor } from "@testing-library/react-native"
import { openURL } from "expo-linking"

import { Chat, MESSAGES_KEPT } from "@/models/Chat"
import { createNotifier } from "@/services/notifier"

import { fill, launch, launchAs, pickMoment, see, tap } from "./support/app"
import { phone } from "./support/notifications"
import { useServer } from "./support/server"
import { recordingNotifier, scriptedSocket } from "./support/standIns"

jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn() }))

const server = useServer()
const JOIN = "https://meet.example.com/a"

async function ownerWithAgent() {
  const owner = await server.newOwner()
  const fields = { name: "Asha Rao", email: "asha@example.com", phone: "0712000123" }
  return { ...owner, agent: await owner.request("POST /agents", fields) }
}

async function pickAsha(opener) {
  await tap(opener)
  await tap(/Asha Rao/, "checkbox")
  await tap("Done")
}

async function createTask(title) {
  await tap("New task")
  await fill({ Title: title })
  await pickAsha("Choose agents")
  await tap("Create task")
  await see("Shares")
}

async function signOut() {
  await tap("Back")
  await tap(/Settings/)
  await tap("Sign out")
  await tap("Sign out")
}

test("a meeting is picked, joined and reminded of; cancelling or signing out withdraws the reminder", async () => {
  const owner = await ownerWithAgent()
  const start = new Date(2099, 2, 1, 14, 0)
  await launchAs(server, owner, { at: "meetings" })
  await tap("New meeting")
  await fill({ Title: "Launch", "Join link": JOIN })
  await pickAsha(/Choose agents or groups/)
  await pickMoment("Date", start)
  await pickMoment("Start time", start)
  expect(phone.granted).toBe(false)
  await tap("Schedule and invite")
  await waitFor(() =>
    expect(phone.scheduled).toMatchObject([
      {
        content: { title: "Launch", body: "Starts at 14:00." },
        trigger: { date: new Date(2099, 2, 1, 13, 50) },
      },
    ]),
  )
  await tap("Join")
  expect(openURL).toHaveBeenCalledWith(JOIN)
  await tap("Cancel meeting")
  await tap("Cancel meeting")
  await waitFor(() => expect(phone.scheduled).toEqual([]))

  const { id: _, ...again } = (await owner.request("GET /meetings")).items[0]
  await owner.request("POST /meetings", { ...again, agentIds: [owner.agent.id] })
  await waitFor(() => expect(phone.scheduled).toHaveLength(1))
  await tap("Back")
  await signOut()
  await waitFor(() => expect(phone.scheduled).toEqual([]))
})

test("permission is asked at the first task only, and then a submission notifies", async () => {
  const owner = await ownerWithAgent()
  const [notifier, socket] = [recordingNotifier(), scriptedSocket()]
  await launchAs(server, owner, { at: "tasks", services: { notifier, socket } })
  await see("No open tasks")
  expect(notifier.asked).toBe(0)
  await createTask("One")
  await tap("Back")
  await createTask("Two")
  expect(notifier.asked).toBe(1)
  await act(async () => socket.emit({ type: "agent.documents_submitted", agentId: owner.agent.id }))
  expect(notifier.notices).toMatchObject([
    { inviteeIds: [owner.agent.id], title: "Documents submitted" },
  ])
})

test("if permission is refused, the app says so and shows notices itself", async () => {
  phone.answer = false
  const owner = await ownerWithAgent()
  const socket = scriptedSocket()
  await launchAs(server, owner, { at: "tasks", services: { socket } })
  await createTask("One")
  await see(/Notifications are off/)
  await act(async () => socket.emit({ type: "agent.documents_submitted", agentId: owner.agent.id }))
  await see(/Documents submitted — /)
  expect(phone.shown).toEqual([])
})

test("without permission a reminder reaches the app on time, unless withdrawn", async () => {
  jest.useFakeTimers()
  const [notifier, heard] = [createNotifier(), jest.fn()]
  const inMinutes = (minutes) => ({
    inviteeIds: [],
    title: `${minutes}`,
    body: "",
    at: new Date(Date.now() + minutes * 60_000),
  })
  notifier.onReceive(heard)
  await notifier.remind([inMinutes(1)])
  await notifier.remind([-1, 2, 4, 100_000].map(inMinutes))
  await jest.advanceTimersByTimeAsync(3 * 60_000)
  jest.useRealTimers()
  expect(heard.mock.calls).toEqual([[{ inviteeIds: [], title: "2", body: "" }, true]])
})

test("the chatbot answers after a restart with no server, though it was never opened", async () => {
  const owner = await server.newOwner()
  await owner.request("POST /faq", { question: "Pay", answer: "On the 5th.", keywords: ["कमीशन"] })
  const app = await launchAs(server, owner)
  const stored = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
  await waitFor(async () => expect(await stored()).toContain("On the 5th."))
  app.unmount()

  const api = { call: async () => ({ ok: false, failure: { kind: "unreachable" } }) }
  await launch({ at: "chat", services: { api, socket: scriptedSocket() } })
  await fill({ "Ask a question": "कमीशन कब मिलेगा?" })
  await tap("Send")
  await see("On the 5th.")
  await waitFor(async () => expect(await stored()).toContain("कब मिलेगा"))
  await signOut()
  await waitFor(async () => expect(await stored()).not.toMatch(/कब मिलेगा|On the 5th/))
})

test("reassigning says what will move before it does, and a report can go back to Open", async () => {
  const owner = await ownerWithAgent()
  await owner.request("POST /agents", {
    name: "Ravi Nair",
    email: "ravi@example.com",
    phone: "0712000124",
  })
  const shares = [{ agentId: owner.agent.id }]
  const task = await owner.request("POST /tasks", { title: "Visit shops", totalQty: 10, shares })
  await owner.request(`PATCH /task-shares/${task.shares[0].id}`, { doneQty: 4 })
  await launchAs(server, owner, { at: `tasks/${task.id}` })
  await tap("Actions for Asha Rao")
  await tap("Reassign")
  await tap(/Ravi Nair/)
  await see("Ravi Nair gets 6 to do. What is done (4) stays credited to Asha Rao.")
  expect((await owner.request(`GET /tasks/${task.id}`)).shareCount).toBe(1)
  await tap("Reassign")
  await see("4 of 4")

  await tap("Actions for Asha Rao")
  await tap("Mark as open")
  await waitFor(async () =>
    expect((await owner.request(`GET /tasks/${task.id}`)).status).toBe("open"),
  )
})

test("an entry that could never be found needs a keyword, which is suggested", async () => {
  const owner = await server.newOwner()
  await launchAs(server, owner, { at: "faq" })
  await tap("New question")
  await fill({ Question: "What is KYC?", Answer: "Know your customer." })
  await tap("Save")
  await see(/Add a keyword/)
  await fill({ Keywords: "identity; proof" })
  await tap("kyc")
  await tap("Save")
  await waitFor(async () =>
    expect((await owner.request("GET /faq")).items).toMatchObject([
      { keywords: ["identity", "proof", "kyc"] },
    ]),
  )
})

test("the chat keeps only its latest messages", () => {
  const chat = Chat.create()
  for (let count = 1; count <= MESSAGES_KEPT; count++)
    chat.ask(`${count}`, { entries: [], folders: [] })
  expect(chat.messages).toHaveLength(MESSAGES_KEPT)
  expect(chat.messages.at(-2)).toMatchObject({ from: "user", text: `${MESSAGES_KEPT}` })
})
