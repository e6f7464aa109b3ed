import { type ReactElement, useState } from "react"

import { CheckList, Column, Dialog, DialogChoices, Icon, ListRow } from "@/components"
import { listNames } from "@/components/SheetPreview"
import { t } from "@/i18n"
import { formatCount } from "@/utils/format"

import type { ReportProps } from "./types"

const nameOf = (value: string): string => value || t("roster.noStatus")

/** The values of the status column whose rows are left out. */
export function StatusChoice({ roster, report }: ReportProps): ReactElement | null {
  const [ticked, setTicked] = useState<string[]>()
  const { statuses } = report
  if (statuses.length === 0) return null
  const leftOut = statuses.filter((status) => status.leftOut)
  const counted = leftOut.map(({ value, rows }) =>
    t("roster.counted", { name: nameOf(value), count: rows }),
  )
  const close = (): void => setTicked(undefined)

  return (
    <>
      <ListRow
        flush
        title={t("roster.leaveOut")}
        subtitle={listNames(counted) || t("roster.leaveOutNobody")}
        value={<Icon name="chevron-down" size={16} tone="dim" />}
        onPress={() => setTicked(leftOut.map(({ value }) => value))}
      />
      {ticked && (
        <Dialog title={t("roster.leaveOut")} message={t("roster.leaveOutHint")} onClose={close}>
          <Column gap="none">
            <CheckList
              rows={statuses.map(({ value: id, rows }) => ({
                id,
                title: nameOf(id),
                value: formatCount(rows),
              }))}
              ticked={ticked}
              onChange={setTicked}
            />
          </Column>
          <DialogChoices
            confirm={t("common.done")}
            needsConnection
            onCancel={close}
            onConfirm={() => {
              close()
              roster.change({ leaveOut: ticked })
            }}
          />
        </Dialog>
      )}
    </>
  )
}
