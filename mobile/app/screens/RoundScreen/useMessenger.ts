import { api, type Channel, type ChatMessage, type RoundFilter } from "@field-agency/core"
import { useIsFocused } from "@react-navigation/native"
import { useEffect, useState } from "react"

import { useToast, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useServices } from "@/services"

interface Recipient {
  id: string
  name: string
  phone: string
  /** They have been told already, and are to get the same again. */
  again?: boolean
  /** They were tapped in a round, which may be a moment out of date. */
  fromRound?: boolean
}

/** A message that could not be handed to another app. */
export interface FailedShare {
  agentId: string
  channel: Channel
  message: ChatMessage
}

export interface Messenger {
  /** Resolves to whether the other app opened, or the text was copied. */
  share(recipient: Recipient, channel: Channel): Promise<boolean>
  failedShare: FailedShare | undefined
  /** Call it when the link in `failedShare` has been ended. */
  clearFailure(): void
  pending: boolean
}

/** Has the server write a message with a new link, hands it to another app, and records that. */
export function useMessenger({ kind, aboutId }: RoundFilter = {}): Messenger {
  const { sharing } = useServices()
  const toast = useToast()
  const write = useWrite(api.rounds.message)
  const tick = useWrite(api.rounds.tick)
  const [failedShare, setFailedShare] = useState<FailedShare>()
  const [pending, setPending] = useState(false)
  const clearFailure = (): void => setFailedShare(undefined)
  const focused = useIsFocused()
  // On another screen, the phone number may be corrected or the link ended.
  useEffect(clearFailure, [focused])

  async function share(recipient: Recipient, channel: Channel): Promise<boolean> {
    const { id, name, again, fromRound } = recipient
    const params = { id }
    // Safari opens an app or copies only straight after a tap, so the second try makes no request.
    // That is, unless a colleague has corrected the number meanwhile.
    const isSame = failedShare?.agentId === id && failedShare.message.phone === recipient.phone
    let message = isSame ? failedShare.message : undefined
    clearFailure()
    if (!message) {
      const written = await write.run({ params, body: { kind, aboutId, again, fromRound } })
      if (!written.ok) return false
      message = written.data
    }
    const { phone, text, newsAt } = message
    try {
      await (channel === "copy" ? sharing.copy(text) : sharing.chat(channel, phone, text))
    } catch {
      setFailedShare({ agentId: id, channel, message })
      return false
    }
    if (channel === "copy") toast(t("rounds.copied", { name }))
    // At once and not on return, since a phone may close this app while the other is in front.
    await tick.run({ params, body: { kind, aboutId, via: channel, newsAt } })
    return true
  }

  return {
    failedShare,
    clearFailure,
    pending,
    async share(recipient, channel) {
      setPending(true)
      return share(recipient, channel).finally(() => setPending(false))
    },
  }
}
