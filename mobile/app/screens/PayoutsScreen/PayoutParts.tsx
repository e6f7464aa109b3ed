import { formatMoney, type PayoutStatus } from "@field-agency/core"
import type { ReactElement } from "react"

import { StatusLabel } from "@/components"
import { useMe } from "@/hooks"
import { t } from "@/i18n"

type Amount = number | bigint | string

/** The agency's currency, and its amounts without the code and with it. */
export function useMoney(): { currency: string } & Record<
  "amountText" | "money",
  (amount: Amount) => string
> {
  const { currency } = useMe().agency
  const amountText = (amount: Amount): string => formatMoney(amount, currency)
  return {
    currency,
    amountText,
    money: (amount) => t("payouts.money", { currency, amount: amountText(amount) }),
  }
}

export function PayoutStatusLabel({ status }: { status: PayoutStatus }): ReactElement {
  const icon = status === "draft" ? "create-outline" : "lock-closed-outline"
  return <StatusLabel icon={icon} label={t(`payouts.status.${status}`)} />
}
