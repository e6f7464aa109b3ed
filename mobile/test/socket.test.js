import { SOCKET_HEARTBEAT, SOCKET_SIGNED_OUT } from "@field-agency/core"
import NetInfo from "@react-native-community/netinfo"

import { connectivity } from "@/services/connectivity/connectivity"
import { createLiveSocket } from "@/services/socket/liveSocket"

beforeEach(() => jest.useFakeTimers())
afterEach(() => {
  jest.useRealTimers()
  jest.restoreAllMocks()
})

function listen() {
  const links = []
  jest.spyOn(globalThis, "WebSocket").mockImplementation(() => {
    links.push({ at: Date.now(), send: jest.fn(), close: jest.fn() })
    return links.at(-1)
  })
  const session = { address: "http://agency.example.com", token: "token", expire: jest.fn() }
  const heard = { onEvent: jest.fn(), onOpen: jest.fn(), onLost: jest.fn() }
  const stop = createLiveSocket(session).listen(heard)

  /** Closes the newest link, and returns how long the next one took to come. */
  function drop() {
    const closedAt = Date.now()
    links.at(-1).onclose({ code: 1006 })
    jest.advanceTimersToNextTimer()
    return links.at(-1).at - closedAt
  }
  return { links, session, heard, stop, drop }
}

test.each([
  [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
  [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
])("with a jitter of %i, a link that keeps dropping is tried after %j ms", (jitter, waits) => {
  jest.spyOn(Math, "random").mockReturnValue(jitter)
  const { links, heard, drop } = listen()
  const taken = waits.map(() => {
    links.at(-1).onopen()
    return drop()
  })
  expect(taken).toEqual(waits)
  expect(heard.onOpen).toHaveBeenCalledTimes(waits.length)

  links.at(-1).onmessage({ data: SOCKET_HEARTBEAT })
  expect(drop()).toBe(waits[0])
})

test("a quiet link that answers is kept, and one that does not is replaced", () => {
  const { links, heard } = listen()
  const [link] = links
  link.onopen()
  jest.advanceTimersByTime(25_000)
  expect(link.send).toHaveBeenCalledWith(SOCKET_HEARTBEAT)
  link.onmessage({ data: SOCKET_HEARTBEAT })
  jest.advanceTimersByTime(39_000)
  expect(link.close).not.toHaveBeenCalled()

  jest.advanceTimersByTime(2000)
  expect(link.close).toHaveBeenCalled()
  expect(links).toHaveLength(2)
  expect(heard.onLost).toHaveBeenCalledTimes(1)
  expect(heard.onEvent).not.toHaveBeenCalled()
})

test("a socket that was stopped, or whose token has ended, is not tried again", () => {
  const ended = listen()
  ended.links[0].onclose({ code: SOCKET_SIGNED_OUT })
  expect(ended.session.expire).toHaveBeenCalledWith("token", undefined)
  listen().stop()
  expect(jest.getTimerCount()).toBe(0)
})

function watch(answer) {
  const asked = jest.spyOn(globalThis, "fetch").mockImplementation(answer)
  const heard = jest.fn()
  const stop = connectivity.watch("http://agency.example.com", heard)
  const [tell] = NetInfo.addEventListener.mock.lastCall
  const onWifi = (isInternetReachable) =>
    tell({ type: "wifi", isConnected: true, isInternetReachable })
  return { asked, heard, stop, onWifi }
}

test("a silent server is given up on, though requests keep failing and Android sees the internet", async () => {
  const { asked, heard, stop, onWifi } = watch(
    (_, { signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject)),
  )
  for (let second = 0; second < 15; second++) {
    onWifi(true)
    connectivity.recheck()
    await jest.advanceTimersByTimeAsync(1000)
  }
  expect(asked).toHaveBeenCalledTimes(1)
  expect(heard.mock.calls).toEqual([[false]])
  stop()
  expect(jest.getTimerCount()).toBe(0)
})

test("a server that answers is online, though Android sees no internet", async () => {
  const healthy = { product: "field-agency", mail: "smtp", registration: "open" }
  const { heard, stop, onWifi } = watch(async () => ({ ok: true, json: async () => healthy }))
  for (let second = 0; second < 2; second++) {
    onWifi(false)
    await jest.advanceTimersByTimeAsync(1000)
  }
  expect(heard.mock.calls).toEqual([[true]])
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false)
  stop()
})
