// Stand-ins for the app's services, to hand to `launch`. The store's is `useServer`.
import { api, pathOf, type LiveEvent, SignedInByPassword } from "@field-agency/core"

import { type AnyInput, type ApiClient, createApiClient } from "@/services/api"
import type { Files } from "@/services/files"
import type { Notice, Notifier, Reminder } from "@/services/notifier"
import type { LiveListener, LiveSocket } from "@/services/socket/liveSocket"

/** Any e-mail and password sign in as this member. Every other call goes to the server. */
export function fixedSignIn(address: string, owner: SignedInByPassword): ApiClient {
  const client = createApiClient({ address, token: owner.token, expire() {} })
  const signedIn = async () => ({ ok: true, data: SignedInByPassword.parse(owner) })
  const call = (...request: Parameters<ApiClient["call"]>) =>
    request[0] === api.auth.login ? signedIn() : client.call(...request)
  return { ...client, call: call as ApiClient["call"] }
}

/** The real client, which can hold its requests back to show which of them wait for an answer. */
export function heldApi(address: string, token: string) {
  const client = createApiClient({ address, token, expire() {} })
  let asked: string[] = []
  let held: Promise<void> | undefined
  async function call(...request: Parameters<ApiClient["call"]>) {
    asked.push(pathOf(request[0], (request[1] as AnyInput | undefined)?.params))
    await held
    return client.call(...request)
  }
  return {
    ...client,
    call: call as ApiClient["call"],
    /** Releasing gives a list that gathers the paths asked for from then on. */
    hold(): () => string[] {
      let release = (): void => {}
      held = new Promise((resolve) => (release = resolve))
      return () => {
        release()
        return (asked = [])
      }
    },
  }
}

/** Files by name. What the app saves is kept here, and the picker gives the latest. */
export function filesOnDevice(): Files & { kept: Map<string, Blob> } {
  const kept = new Map<string, Blob>()
  const save: Files["save"] = async (name, type, content) =>
    void kept.set(name, new Blob([content], { type }))
  return {
    kept,
    save,
    print: (html) => save("printed.html", "text/html", html),
    openWith: async ({ name, url }) => void kept.set(name, await (await fetch(url)).blob()),
    fromText: (name, text) => ({ name, file: new Blob([text]) }),
    hasCamera: false,
    shrinkPhoto: () => Promise.reject(new Error("This stand-in decodes nothing.")),
    async pick() {
      const [name, file] = [...kept].at(-1) ?? []
      return name && file ? { name, uri: name, size: file.size, mimeType: file.type, file } : null
    },
    async send({ name, file }, { url, headers, signal }) {
      const body = new FormData()
      body.append("file", file!, name)
      const response = await fetch(url, { method: "POST", headers, body, signal })
      return { status: response.status, body: await response.text() }
    },
    // It makes no copies.
    release() {},
    wipe() {},
  }
}

/** Says only what a test tells it to. */
export function scriptedSocket(): LiveSocket & { emit(...events: LiveEvent[]): void } {
  const listeners = new Set<LiveListener>()
  return {
    listen(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    emit: (...events) => events.forEach((event) => listeners.forEach((one) => one.onEvent(event))),
  }
}

interface Recorded {
  asked: number
  notices: Notice[]
  reminders: Reminder[]
}

/** Grants permission, shows nothing, and records each call. */
export function recordingNotifier(): Notifier & Recorded {
  const notifier: Notifier & Recorded = {
    asked: 0,
    notices: [],
    reminders: [],
    requestPermission: async () => ++notifier.asked > 0,
    isAllowed: async () => notifier.asked > 0,
    notify: async (inviteeIds, title, body, path) =>
      void notifier.notices.push({ inviteeIds, title, body, path }),
    remind: async (reminders) => void (notifier.reminders = reminders),
    wipe: () => notifier.remind([]),
    onReceive: () => () => {},
    onTap: () => () => {},
  }
  return notifier
}
