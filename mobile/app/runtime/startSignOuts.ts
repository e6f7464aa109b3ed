import { api } from "@field-agency/core"
import { onlineManager } from "@tanstack/react-query"
import { reaction } from "mobx"

import type { Device } from "@/models"
import type { Services } from "@/services"
import { isTransient } from "@/services/api"
import { createMutex } from "@/utils/async"

type SignOut = [address: string, token: string]

const RETRY_MS = 30_000
/** The secure store is for small values, and a server that is gone for good never answers. */
const MAX_PENDING = 10

/** Revokes the token after a sign-out or a switch of account, as soon as its server can be reached. */
export function startSignOuts(device: Device, services: Services): () => void {
  const { signOuts: store } = services
  const withLock = createMutex()
  let timer: ReturnType<typeof setTimeout> | undefined
  let stopped = false

  const warn = (error: unknown): void => console.warn("A sign-out could not be kept.", error)
  const read = async (): Promise<SignOut[]> => JSON.parse((await store.read()) ?? "[]")

  /** Reads the list afresh each time, since a browser's tabs share it. */
  function update(change: (list: SignOut[]) => SignOut[]): Promise<void> {
    return withLock(async () => {
      const list = change(await read()).slice(-MAX_PENDING)
      await store.write(list.length > 0 ? JSON.stringify(list) : null)
    }).catch(warn)
  }

  async function send([address, token]: SignOut): Promise<void> {
    const result = await services.api.call(api.auth.logout, {}, { address, token })
    if (result.ok || !isTransient(result.failure))
      return update((list) => list.filter(([, kept]) => kept !== token))
    clearTimeout(timer)
    if (!stopped) timer = setTimeout(sendKept, RETRY_MS)
  }

  function sendKept(): void {
    if (onlineManager.isOnline()) read().then((list) => list.forEach((one) => void send(one)), warn)
  }

  const watchers = [
    onlineManager.subscribe(sendKept),
    reaction(
      () => ({ token: device.token, uid: device.personal.uid }),
      ({ token, uid }, { token: ended, uid: endedUid }) => {
        const switched = token && uid !== endedUid
        if (!ended || !(device.signedOutUid || switched) || device.removed || !device.address)
          return
        const signOut: SignOut = [device.address, ended]
        void update((list) => [...list, signOut]).then(() => send(signOut))
      },
    ),
  ]
  sendKept()

  return () => {
    stopped = true
    clearTimeout(timer)
    watchers.forEach((stop) => stop())
  }
}
