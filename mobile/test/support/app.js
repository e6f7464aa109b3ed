import AsyncStorage from "@react-native-async-storage/async-storage"
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { QueryClientProvider } from "@tanstack/react-query"
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native"
import { Linking, Platform } from "react-native"

import { App } from "@/app"
import { DEVICE_KEY } from "@/models/persistDevice"
import { tokenStore } from "@/services/tokens/tokenStore"

beforeEach(async () => {
  await AsyncStorage.clear()
  await tokenStore.write(null)
})

/** Starts the app on whatever the phone holds, optionally at a link such as `agents/new`. */
export async function launch({ at, services } = {}) {
  Linking.getInitialURL.mockResolvedValue(at ? `fieldagency://${at}` : null)
  const app = render(<App services={services} />)
  await screen.findAllByTestId("screen")
  return app
}

/** Starts the app as a phone on which `owner` is already signed in. */
export async function launchAs(server, { token, member }, { device, ...options } = {}) {
  const personal = { uid: member.uid, agencyId: member.agencyId }
  await AsyncStorage.setItem(
    DEVICE_KEY,
    JSON.stringify({ chosenAddress: server.address, personal, ...device }),
  )
  await tokenStore.write(token)
  return launch(options)
}

/** Follows a link while the app is running. */
export const follow = (path) =>
  act(async () => Linking.addEventListener.mock.lastCall[1]({ url: `fieldagency://${path}` }))

/** Waits for an enabled control and presses it. Where a dialog repeats a name, the dialog's wins. */
export async function tap(name, role = "button") {
  const control = await waitFor(() => {
    const last = screen.getAllByRole(role, { name }).at(-1)
    expect(last).toBeEnabled()
    return last
  })
  await act(async () => void fireEvent.press(control))
}

export const openTab = async (label) => fireEvent.press(await screen.findByLabelText(label))

/** Types into fields by their labels: `fill({ Name: "Asha Rao" })`. */
export async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) {
    const input = await screen.findByLabelText(label)
    await act(async () => fireEvent.changeText(input, text))
  }
}

/** Opens a date or time field, and answers as the phone's own picker would. */
export async function pickMoment(label, date) {
  await tap(label)
  const ios = Platform.OS === "ios"
  const picker = ios
    ? screen.UNSAFE_getByType("DateTimePicker").props
    : DateTimePickerAndroid.open.mock.lastCall[0]
  await act(async () => picker.onValueChange({}, date))
  if (ios) await tap("Done")
}

/** Does what the phone does once it has drawn the photo or PDF on show. */
export async function drawFile(name) {
  if (name.endsWith(".pdf")) {
    const { onMessage } = (await waitFor(() => screen.UNSAFE_getByType("DomWebView"))).props
    const message = { type: "$$native_action", data: { actionId: "onOpen", args: [2] } }
    return act(async () => onMessage({ nativeEvent: { data: JSON.stringify(message) } }))
  }
  const source = { width: 1, height: 1 }
  fireEvent(await screen.findByLabelText(name), "load", { nativeEvent: { source }, source })
}

export const see = (text) => screen.findAllByText(text)
// Not `toBeNull`: each try that fails would print React's whole tree, which takes seconds.
export const gone = (text) => waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen())

export const cache = () => screen.UNSAFE_getByType(QueryClientProvider).props.client
export const drawn = () => act(() => new Promise((resolve) => setTimeout(resolve)))

/** Waits until no read is on its way, and none has followed from the last answer. */
export async function settled() {
  const client = cache()
  do {
    await waitFor(() => expect(client.isFetching()).toBe(0), { interval: 5 })
    await drawn()
  } while (client.isFetching() > 0)
}
