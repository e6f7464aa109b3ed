import AsyncStorage from "@react-native-async-storage/async-storage"
import { api } from "@field-agency/core"
import { QueryClient } from "@tanstack/react-query"

import { t } from "@/i18n"
import { ServerAddress } from "@/services/address/address"
import { createApiClient } from "@/services/api"
import { keyOf } from "@/services/cache/keys"
import { CACHE_BUDGET, createPersistedCache } from "@/services/cache/persistedCache"

test("plurals work without Intl.PluralRules", () => {
  expect([0, 1, 12000].map((count) => t("agents.count", { count }))).toEqual([
    "0 agents",
    "1 agent",
    "12,000 agents",
  ])
})

test.each([
  ["agency.example.com", "https://agency.example.com"],
  [" HTTP://192.168.1.5:3000/ ", "http://192.168.1.5:3000"],
  ["https://app.example.com/app/agents", "https://app.example.com"],
  ["https://example.com/apple/", "https://example.com/apple"],
  ["", undefined],
  ["ftp://example.com", undefined],
  ["two words", undefined],
])("the server address %j is read as %j", (typed, address) => {
  expect(ServerAddress.safeParse(typed).data).toBe(address)
})

test.each([
  [401, { code: "unauthenticated" }, "signedOut", 1],
  [401, { code: "wrong_credentials" }, "refused", 0],
  [401, "<html>Log in to the Wi-Fi</html>", "server", 0],
  [200, "<html>Log in to the Wi-Fi</html>", "server", 0],
  [503, { code: "unavailable" }, "server", 0],
])("an answer of %i %j is a failure of kind %s", (status, body, kind, expiries) => {
  const session = { address: "", token: "token", expire: jest.fn() }
  const result = createApiClient(session).prepare(api.me.get).read(status, body)
  expect(result.failure.kind).toBe(kind)
  expect(session.expire).toHaveBeenCalledTimes(expiries)
})

test("saved reads keep the newest within their budget, and never lose who is signed in", async () => {
  const open = async () => {
    const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
    await createPersistedCache(client, AsyncStorage).start()
    return client
  }
  const program = (id) => keyOf(api.programs.get, { params: { id } })
  const search = keyOf(api.agents.counts, { query: { q: "asha" } })

  const before = await open()
  before.setQueryData(keyOf(api.me.get), "me")
  before.setQueryData(keyOf(api.chatbot.knowledge), "faq")
  for (let id = 0; id < 20; id++) before.setQueryData(program(id), "क".repeat(100_000))
  before.setQueryData(program("huge"), "x".repeat(CACHE_BUDGET.entryBytes))
  before.setQueryData(search, "found")

  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  expect(Buffer.byteLength(saved.map(([, text]) => text).join(""))).toBeLessThanOrEqual(
    CACHE_BUDGET.totalBytes,
  )
  const after = await open()
  const kept = [keyOf(api.me.get), program(19), program(0), program("huge"), search].map(
    (key) => after.getQueryData(key) !== undefined,
  )
  expect(kept).toEqual([true, true, false, false, false])
  expect(after.getQueryData(keyOf(api.chatbot.knowledge))).toBe("faq")
})
