import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native"
import { setStringAsync } from "expo-clipboard"
import { Platform, ScrollView, TextInput, View } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"

import { DialogHost } from "@/components/dialogs/DialogHost"
import { useDialogs } from "@/hooks"
import { Keyboard } from "@/components/keyboard/Keyboard"
import { Markdown } from "@/components/Markdown/Markdown"
import { ToastHost } from "@/components/ToastHost"
import * as listedNames from "@/i18n/places/names.native"
import * as browserNames from "@/i18n/places/names.web"
import { Drag } from "@/screens/EditorScreen/drag/Drag"
import { LinkPreview } from "@/screens/ToolkitScreen/LinkPreview"
import { sharing } from "@/services/sharing"
import { fonts } from "@/theme"

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }))

async function press(text) {
  await waitFor(() => expect(screen.getByText(text)).toBeEnabled())
  await act(async () => fireEvent.press(screen.getByText(text)))
}

function openDialogs() {
  let dialogs
  const Caller = () => void (dialogs = useDialogs())
  render(
    <DialogHost>
      <Caller />
    </DialogHost>,
  )
  return dialogs
}

test("a confirmation that follows a menu, or takes its place, waits for the menu to leave", async () => {
  const dialogs = openDialogs()
  let answer
  const ask = () => void (answer = dialogs.confirm({ title: "Sure?", confirm: "Yes" }))
  const menu = { title: "Menu", actions: [{ icon: "trash", label: "Delete", onPress: ask }] }

  for (const leadOn of [() => press("Delete"), () => act(async () => ask())]) {
    await act(async () => void dialogs.menu(menu))
    await leadOn()
    expect(screen.queryByText("Menu")).toBeNull()
    await press("Yes")
    expect(await answer).toBe(true)
  }
})

test("a panel that the keyboard shrinks scrolls to its focused field", () => {
  const field = { measureLayout: (_, found) => found(0, 400, 300, 50) }
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(field)
  render(<Keyboard.Panel />)
  const panel = screen.UNSAFE_getByType(ScrollView)
  for (const height of [600, 300])
    fireEvent(panel, "layout", { nativeEvent: { layout: { height } } })
  expect(panel.instance.scrollTo.mock.calls).toEqual([[{ y: 182, animated: false }]])
})

test("italics use a bundled face, bold or not", () => {
  render(
    <ToastHost>
      <Markdown text={"# *one*\n\n*two* **_three_** *a **four***"} />
    </ToastHost>,
  )
  expect(screen.getByText("two")).toHaveStyle({ fontFamily: fonts.italic })
  for (const word of ["one", "three", "four"])
    expect(screen.getByText(word)).toHaveStyle({ fontFamily: fonts.boldItalic })
})

test("a drag is measured against the window, and one that is interrupted moves nothing", () => {
  const [onDrag, onDrop] = [jest.fn(), jest.fn()]
  render(
    <Drag.Area>
      <Drag.Handle {...{ onDrag, onDrop }}>
        <View />
      </Drag.Handle>
    </Drag.Area>,
  )
  const { handlers } = screen.UNSAFE_getByType(GestureDetector).props.gesture
  handlers.onBegin({ absoluteY: 200 })
  handlers.onUpdate({ absoluteY: 260 })
  handlers.onEnd({ absoluteY: 270 }, true)
  handlers.onEnd({ absoluteY: 270 }, false)
  expect(onDrag.mock.calls).toEqual([[60]])
  expect(onDrop.mock.calls).toEqual([[70], [null]])
})

test("a link's preview keeps nothing, opens no other app, and says when it fails", () => {
  render(<LinkPreview url="https://example.com/prices" />)
  const { incognito, onShouldStartLoadWithRequest, onError } =
    screen.UNSAFE_getByType("WebView").props
  expect(incognito).toBe(true)
  const urls = ["https://example.com/a", "intent://scan", "tel:123"]
  expect(urls.map((url) => onShouldStartLoadWithRequest({ url }))).toEqual([true, false, false])
  act(() => onError())
  expect(screen.getByText(/cannot be shown here/)).toBeTruthy()
})

test("a link to a PDF is previewed on iOS, and not downloaded on Android", () => {
  render(<LinkPreview url="https://example.com/Prices.PDF?v=2" />)
  expect(screen.UNSAFE_queryAllByType("WebView")).toHaveLength(Platform.OS === "ios" ? 1 : 0)
})

test("a clipboard that refuses the text is a failure", async () => {
  setStringAsync.mockResolvedValueOnce(true).mockResolvedValueOnce(false)
  await sharing.copy("link")
  await expect(sharing.copy("link")).rejects.toThrow("refused")
})

test.each(["CURRENCY_NAMES", "COUNTRY_NAMES"])("a phone's %s has every code", (list) => {
  const codesIn = (names) => Object.keys(names[list]).sort()
  expect(codesIn(listedNames)).toEqual(codesIn(browserNames))
})
