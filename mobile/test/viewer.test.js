import { act, screen, waitFor } from "@testing-library/react-native"
import { Image } from "expo-image"
import { useVideoPlayer } from "expo-video"
import { Platform } from "react-native"

import { drawFile, follow, launchAs, see, tap } from "./support/app"
import { agencyWithAgent, MP4, PDF, PNG, store } from "./support/files"
import { blocked } from "./support/screenCapture"
import { useServer } from "./support/server"

const server = useServer()

async function show(...file) {
  const owner = await server.newOwner()
  const fileKey = await store(owner, ...file)
  await launchAs(server, owner, { at: `files/${fileKey}` })
  await screen.findByLabelText("Open with…")
}

test("a PDF is drawn in Expo's own WebView, and is kept out of screenshots while on show", async () => {
  await show("id.pdf", PDF)
  const { source, injectedJavaScriptObject } = screen.UNSAFE_getByType("DomWebView").props
  expect(source.uri).toMatch(/^www\.bundle\//)
  expect(injectedJavaScriptObject.initialProps.props.url).toContain(server.address)
  await drawFile("id.pdf")
  await see("2 pages")
  expect(blocked).toEqual({ screenshots: true, appSwitcher: Platform.OS === "ios" })

  await follow("more")
  await waitFor(() => expect(blocked).toEqual({ screenshots: false, appSwitcher: false }))
})

test("a WebView that draws nothing leads to another app, not to an endless spinner", async () => {
  await show("id.pdf", PDF)
  const { onMessage } = screen.UNSAFE_getByType("DomWebView").props
  act(() => onMessage({ nativeEvent: { data: '{"type":"blank"}' } }))
  await see("Cannot show this file")
})

test("a review shows and fetches ahead only the bounded preview of a photo, in memory", async () => {
  const prefetch = jest.spyOn(Image, "prefetch").mockResolvedValue(true)
  const { owner, agent } = await agencyWithAgent(server)
  for (const kind of ["national_id", "passport"]) {
    const fileKey = await store(owner, "id.png", PNG)
    await owner.request(`POST /agents/${agent.id}/documents`, {
      kind,
      fileKey,
      expiresOn: "2099-01-01",
    })
  }
  await owner.request(`POST /agents/${agent.id}/submit`, {})
  await launchAs(server, owner)
  await waitFor(() => expect(prefetch).toHaveBeenCalled())
  await tap("Review pending approvals")
  const [photo] = await screen.findAllByLabelText("id.png")
  const [{ uri }] = photo.props.source
  expect(uri).toMatch(/&preview=1$/)
  expect(photo).toHaveProp("cachePolicy", "memory")
  for (const call of prefetch.mock.calls)
    expect(call).toEqual([expect.stringMatching(/&preview=1$/), "memory"])
})

test("a video streams with no cache, and pauses when its screen is covered", async () => {
  const player = { pause: jest.fn(), addListener: () => ({ remove() {} }) }
  useVideoPlayer.mockReturnValue(player)
  await show("demo.mp4", MP4, "toolkit")
  expect(useVideoPlayer).toHaveBeenLastCalledWith(expect.stringContaining(server.address))
  expect(player.pause).not.toHaveBeenCalled()
  // A toolkit file may be captured.
  await waitFor(() => expect(blocked.screenshots).toBe(false))
  await follow("more")
  expect(player.pause).toHaveBeenCalled()
})
