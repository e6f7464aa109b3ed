import { api, type PayoutBatch } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { CheckList, Column, Dialog, DialogChoices } from "@/components"
import { useChecklist, useDownload } from "@/hooks"
import { t } from "@/i18n"

export function ExportDialog(props: { batch: PayoutBatch; onClose(): void }): ReactElement {
  const { batch, onClose } = props
  const csv = useDownload(api.payouts.export)
  const details = (useChecklist().data ?? []).filter(({ type }) => /text|date/.test(type))
  const rows = details.map((entry) => ({
    id: entry.kind,
    title: entry.label,
    subtitle: entry.private ? t("payouts.export.private") : undefined,
  }))
  const [picked, setPicked] = useState<string[]>([])

  async function save(): Promise<void> {
    const query = { details: JSON.stringify(picked) }
    await csv.save(`payout-${batch.period}.csv`, { params: { id: batch.id }, query })
    onClose()
  }

  return (
    <Dialog
      title={t("payouts.export.title")}
      message={t(details.length ? "payouts.export.pickDetails" : "payouts.export.noDetails")}
      onClose={onClose}
    >
      <Column gap="none">
        <CheckList rows={rows} ticked={picked} onChange={setPicked} />
      </Column>
      <DialogChoices
        confirm={t("payouts.export.download")}
        loading={csv.pending}
        onConfirm={save}
        onCancel={onClose}
      />
    </Dialog>
  )
}
