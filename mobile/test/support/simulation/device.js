import { api } from "@field-agency/core"
import { QueryClient } from "@tanstack/react-query"

import { cacheResponse } from "@/services/cache/responses"
import { keyOf } from "@/services/cache/keys"
import { endpointOf } from "@/services/outbox/edits"
import { overlay, writeIntoCache } from "@/services/outbox/overlay"

import { memoryStorage, NO_ANSWER, phoneOf } from "../outbox"

export const FAULTS =
  "dropped expired failed killed lost offline overtaken restarted slow twoTabs".split(" ")

/** The real outbox, cache and overlay, on a phone where all that can go wrong sometimes does. */
export function createDevice({ server, owner }, ledger, others, { chance, pick }) {
  const cache = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  const keyFor = ({ area, id }) => keyOf(api[area].get, { params: { id } })
  const intentOf = (edit) => ledger.intents.find(({ title }) => title === edit.title)
  let [calm, flushing, killed] = [false, false, false]

  function fault(name, odds) {
    if (calm || !chance(odds)) return false
    ledger.tally(name)
    ledger.note(`(${name})`)
    return true
  }

  // A kill between any two writes to storage: the flush ends there, and the app starts again.
  const killable =
    (write) =>
    async (...args) => {
      killed ||= flushing && fault("killed", 0.06)
      if (killed) throw new Error("Killed")
      return write(...args)
    }
  // An edit is stored before it is sent, which tells whose each Idempotency-Key is.
  const senders = new Map()
  const storage = memoryStorage()
  const phone = phoneOf(server, owner, {
    ...storage,
    multiRemove: killable(storage.multiRemove),
    setItem: killable((name, text) => {
      const { edit } = JSON.parse(text)
      senders.set(edit.requestKey ?? edit.key, intentOf(edit))
      return storage.setItem(name, text)
    }),
  })

  const requests = new Map()
  phone.network = async (send, { method }, input, { idempotencyKey: key } = {}) => {
    const intent = method === "GET" ? null : senders.get(key)
    if (intent !== null) {
      const content = JSON.stringify(input)
      ledger.check((requests.get(key) ?? content) === content, intent, "changed under its key")
      requests.set(key, content)
      if (fault("overtaken", 0.12)) await others.act(intent.record)
    }
    if (fault("dropped", 0.1)) return NO_ANSWER
    if (fault("failed", 0.07)) return { ok: false, failure: { kind: "server" } }
    const result = await (intent ? ledger.phoneWrites(intent, send) : send())
    if (intent) ledger.note(intent.title, method, input, result.failure?.code ?? result.ok)
    if (!fault("lost", 0.15)) return result
    return { ok: false, failure: { kind: pick(["timeout", "server"]) } }
  }

  function onAnswer(edit, result) {
    if (!result.ok) return
    ledger.check(intentOf(edit).applied, edit, "was shown as sent, and was not")
    writeIntoCache(cache, edit)
    cacheResponse(cache, endpointOf(edit), edit.input, result.data)
  }
  // With no timeout to wait out, Save returns before any answer comes, as it does on a slow link.
  const start = () => phone.start({ onAnswer, ...(fault("slow", 0.3) && { saveTimeoutMs: 0 }) })
  start()

  async function flush() {
    flushing = true
    const tabs = [phone.outbox, ...(fault("twoTabs", 0.15) ? [start()] : [])]
    await Promise.all(tabs.map((outbox) => outbox.flush()))
    const restarts = killed
    flushing = killed = false
    if (restarts) start()
    await phone.outbox.reload()
  }

  function refresh(record) {
    if (record.current) cache.setQueryData(keyFor(record), record.current)
    else cache.removeQueries({ queryKey: keyFor(record), exact: true })
  }

  return {
    ...{ intentOf, flush, refresh },
    outbox: () => phone.outbox,
    isEmpty: () => storage.values.size === 0,
    keep: (endpoint, input, answer) => cacheResponse(cache, endpoint, input, answer),
    /** The record as a screen shows it. */
    view: (record) =>
      record.id &&
      overlay(cache, phone.outbox.list(), keyFor(record), cache.getQueryData(keyFor(record))),

    async maybeRestart() {
      if (fault("restarted", 0.15)) await start().reload()
    },

    async letTimePass() {
      if (fault("offline", 0.12)) phone.online = !phone.online
      if (!phone.token && chance(0.5)) phone.token = owner.token
      else if (fault("expired", 0.04)) phone.token = "no-longer-valid"
      if (chance(0.35)) await others.act()
      if (chance(0.4)) await flush()
      if (phone.online && chance(0.4)) refresh(pick(ledger.records))
    },

    calmDown() {
      calm = phone.online = true
      phone.token = owner.token
    },
  }
}
