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
  expect(ended.session.expire).toHaveBeenCalledWith("token")
  listen().stop()
  expect(jest.getTimerCount()).toBe(0)
})

test("failing requests do not keep cancelling the check of a silent server", () => {
  const stop = connectivity.watch("http://agency.example.com", () => {})
  for (let second = 0; second <= 16; second++) {
    connectivity.recheck()
    jest.advanceTimersByTime(1000)
  }
  expect(NetInfo.refresh).toHaveBeenCalledTimes(2)
  stop()
})
