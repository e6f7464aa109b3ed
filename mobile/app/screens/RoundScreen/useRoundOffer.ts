import type { RoundFilter } from "@field-agency/core"

import { useMailWarning, useToast } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

interface RoundOffer {
  /** Says what was done, in a toast that leads to the round. */
  offer(outcome: string, round: RoundFilter): void
  /** For an action that is only a message: while no e-mail goes out, the round opens by itself. */
  start(people: number, outcome: string, round: RoundFilter): void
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
    start(people, outcome, round) {
      if (!mailStopped || people === 0) return offer(outcome, round)
      open(round)
      if (outcome) toast(outcome)
    },
  }
}
