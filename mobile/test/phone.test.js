import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import * as SecureStore from "expo-secure-store"
import { Linking, Platform, StyleSheet } from "react-native"

import * as cards from "@/components/MenuCard"
import { tokenStore } from "@/services/tokens/tokenStore"

import { fill, follow, gone, launch, launchAs, see, tap } from "./support/app"
import { pressBackButton } from "./support/backButton"
import { signInLink } from "./support/mail"
import { phone, tapNotification } from "./support/notifications"
import { PASSWORD, useServer } from "./support/server"
import { fixedSignIn, scriptedSocket } from "./support/standIns"

const server = useServer()
const heading = (name) => screen.findByRole("heading", { name })
const field = (label) => screen.findByLabelText(label)

/** A dialog takes the button itself, if one is open. */
const goBack = () =>
  act(async () => {
    const dialog = screen.UNSAFE_queryByType("Modal")
    return dialog ? dialog.props.onRequestClose() : pressBackButton()
  })

describe("a link", () => {
  test("that launches a new install signs in, however slowly the phone hands it over", async () => {
    const link = await signInLink(server, (await server.newOwner("Link Team")).member)
    Linking.getInitialURL.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 200, `fieldagency://${link}`)),
    )
    await launch()
    await fill({ "Server address": server.address })
    await tap("Connect")
    await fill({ Password: PASSWORD })
    await tap("Continue")
    await tap("Done")
    await see("Link Team")
    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
      expect.any(String),
      await tokenStore.read(),
      {
        keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      },
    )
  })

  test("opens over a form, and leaves what was typed", async () => {
    await launchAs(server, await server.newOwner(), { at: "agents/new" })
    await fill({ Name: "Asha" })
    await follow("agents/import")
    await heading(/Import/)
    await tap("Back")
    expect(await field("Name")).toHaveDisplayValue("Asha")
    await follow("link?code=any")
    await see(/This link cannot sign you in/)
  })

  test("waits for sign-in, as when the keystore has lost the token", async () => {
    const owner = await server.newOwner()
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error("Could not decrypt the value."))
    await launchAs(server, owner, { services: { api: fixedSignIn(server.address, owner) } })
    await follow("groups")
    await fill({ "E-mail": "anyone@example.com", Password: "anything" })
    await tap("Sign in")
    await see(/No groups yet/)
  })

  test("that crashed the app is not followed again", async () => {
    const quiet = jest.spyOn(console, "error").mockImplementation(() => {})
    const broken = jest.spyOn(cards, "MenuCard").mockImplementation(() => {
      throw new Error("Broken")
    })
    await launchAs(server, await server.newOwner(), { at: "more" })
    await see("Something went wrong")
    await tap("Try again")
    await see("North Team")
    for (const spy of [quiet, broken]) spy.mockRestore()
  })
})

test("a tapped notification opens its screen, with the app open or closed, and only once", async () => {
  phone.granted = true
  const socket = scriptedSocket()
  const owner = await server.sampleOwner()
  const options = { services: { socket }, device: { askedToNotify: true } }
  const app = await launchAs(server, owner, options)
  await waitFor(() => expect(phone.scheduled).not.toEqual([]))
  await act(async () =>
    socket.emit({ type: "agent.documents_submitted" }, { type: "target.submitted" }),
  )

  await act(async () => tapNotification(phone.shown[0]))
  await heading(/^\d+ waiting/)
  await act(async () => tapNotification(phone.shown[1]))
  await screen.findByRole("tab", { name: /Awaiting review/, selected: true })
  app.unmount()

  const [reminder] = phone.scheduled
  tapNotification(reminder)
  const reopened = await launch()
  await screen.findByRole("button", { name: "Join" })
  await see(reminder.content.title)
  reopened.unmount()

  await launch()
  await heading(owner.agency.name)
  expect(screen.queryByText("Join")).toBeNull()
})

test("the switch in Settings starts and stops notifications, and says when the phone blocks them", async () => {
  const socket = scriptedSocket()
  const submit = () => act(async () => socket.emit({ type: "agent.documents_submitted" }))
  const flip = () => tap("Notify me on this device", "switch")
  await launchAs(server, await server.sampleOwner(), { at: "settings", services: { socket } })
  await flip()
  await waitFor(() => expect(phone.scheduled).not.toEqual([]))
  await submit()
  expect(phone.shown).toHaveLength(1)

  await flip()
  await submit()
  await waitFor(() => expect(phone).toMatchObject({ scheduled: [], shown: [] }))

  phone.answer = false
  await flip()
  await see(/This phone blocks/)
  await tap("Open settings")
  expect(Linking.openSettings).toHaveBeenCalled()
})

test("a release build says that it refuses plain http", async () => {
  const api = { call: async () => ({ ok: false, failure: { kind: "unreachable" } }) }
  await launch({ services: { api } })
  const release = jest.replaceProperty(globalThis, "__DEV__", false)
  try {
    await fill({ "Server address": "http://192.168.1.20:3000" })
    await tap("Connect")
    await see(Platform.OS === "ios" ? /No Field Agency server/ : /plain http/)
    await fill({ "Server address": "http://agency.example.com" })
    await tap("Connect")
    await see(/plain http/)
  } finally {
    release.restore()
  }
})

describe("going back", () => {
  test("asks before it drops a form", async () => {
    await launchAs(server, await server.newOwner(), { at: "agents/new" })
    await fill({ Name: "Asha" })
    await goBack()
    await tap("Keep editing")
    expect(await field("Name")).toHaveDisplayValue("Asha")
    await goBack()
    await tap("Discard")
    await heading("Agents")
  })

  test("asks before it drops what was typed in a dialog, which keeps clear of the keyboard", async () => {
    await launchAs(server, await server.newOwner(), { at: "groups" })
    await tap("New group")
    await fill({ "Group name": "Coast" })
    expect(screen.UNSAFE_getByType("KeyboardAvoidingView")).toHaveProp("behavior", "padding")
    await goBack()
    await tap("Keep editing")
    expect(await field("Group name")).toHaveDisplayValue("Coast")
    await goBack()
    await tap("Discard")
    await gone("Discard changes?")
    await heading("Groups")
  })

  test("takes one step of a screen that has several", async () => {
    const owner = await server.sampleOwner()
    const [{ title }] = (await owner.request("GET /programs?status=published")).items
    await launchAs(server, owner, { at: "programs/assign" })
    fireEvent.press((await see(title))[0])
    await screen.findAllByRole("checkbox")
    await (Platform.OS === "android" ? goBack() : tap("Back"))
    await heading("Choose a program")
  })
})

test("a footer rides on the keyboard, and keeps clear of the home bar where there are no tabs", async () => {
  await launch()
  expect(StyleSheet.flatten(screen.getByTestId("screen").props.style).paddingBottom).toBe(34)
  const footer = screen.UNSAFE_getByType("KeyboardStickyView")
  expect(footer).toHaveProp("offset", { opened: 34 })
  fireEvent(footer.children[0], "layout", { nativeEvent: { layout: { height: 80 } } })
  expect(screen.UNSAFE_getByType("KeyboardAwareScrollView").props.bottomOffset).toBeGreaterThan(80)
})
