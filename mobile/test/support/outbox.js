import { randomUUID } from "node:crypto"

import { createApiClient } from "@/services/api"
import { createOutbox } from "@/services/outbox/outbox"

export const NO_ANSWER = { ok: false, failure: { kind: "unreachable" } }
const bytes = (text) => Buffer.byteLength(text)

/** A device's storage that refuses to hold more than `capacity` bytes. */
export function memoryStorage(capacity = Infinity) {
  const values = new Map()
  const used = () => [...values.values()].reduce((sum, text) => sum + bytes(text), 0)
  return {
    values,
    used,
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, text) {
      if (used() - bytes(values.get(key) ?? "") + bytes(text) > capacity) throw new Error("Full")
      values.set(key, text)
    },
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  }
}

/** The real outbox and client, with no screens. Every request passes through `phone.network`. */
export function phoneOf(server, { token, member }, storage = memoryStorage()) {
  const phone = {
    address: server.address,
    token,
    member,
    storage,
    online: true,
    network: (send) => send(),
    expire: (old) => old === phone.token && (phone.token = null),
    /** Starts the app again, or in another tab: only the storage is shared. */
    start(parts) {
      const { call } = createApiClient(phone)
      phone.outbox = createOutbox({
        client: { call: (...request) => phone.network(() => call(...request), ...request) },
        storage: phone.storage,
        member: () => phone.member,
        token: () => phone.token,
        isOnline: () => phone.online,
        saveTimeoutMs: 60_000,
        freeStorage() {},
        onAnswer() {},
        ...parts,
      })
      return phone.outbox
    },
    write: (endpoint, input, more) =>
      phone.outbox.submit({ endpoint, input, key: randomUUID(), ...more }),
  }
  phone.start()
  return phone
}
