import type { Outreach, RoundFilter } from "@field-agency/core"

import { useMailWarning, useToast } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

interface RoundOffer {
  /** Says what was done, in a toast that leads to the round. */
  offer(outcome: string, round: RoundFilter): void
  /** For an action that only sends messages. If e-mail is stopped, it opens the round at once. */
  start(outreach: Outreach, outcome: string, round: RoundFilter): void
}

export function useRoundOffer(): RoundOffer {
  const navigation = useAppNavigation()
  const toast = useToast()
  const mailStopped = !!useMailWarning()
  const open = (round: RoundFilter): void => navigation.navigate("Round", round)
  const offer: RoundOffer["offer"] = (outcome, round) =>
    void toast(outcome, { action: { label: t("rounds.messageThem"), onPress: () => open(round) } })

  return {
    offer,
    start({ sent, at }, outcome, filter) {
      // If nobody got a new notice, those from an earlier try may still be untold.
      const round = sent > 0 ? { ...filter, since: at } : filter
      if (!mailStopped || sent === 0) return offer(outcome, round)
      open(round)
      if (outcome) toast(outcome)
    },
  }
}
