import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { LoadingScreen } from "@/components"
import { useCorrection, useRead } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

import { DraftEditor } from "./DraftEditor"

export function NewPayoutScreen(): ReactElement {
  return <DraftEditor deleted={useCorrection()?.refusal?.code === "not_found"} />
}

export function PayoutScreen({ route }: ScreenProps<"Payout">): ReactElement {
  const read = useRead(api.payouts.get, { params: { id: route.params.id } }, { editing: true })
  const { data: batch, failure } = read
  const awaiting = <LoadingScreen title={t("payouts.batch")} read={read} />
  if (!batch) return awaiting
  const deleted = failure?.kind === "refused" && failure.code === "not_found"
  return <DraftEditor key={batch.id} batch={batch} deleted={deleted} whenGone={awaiting} />
}
