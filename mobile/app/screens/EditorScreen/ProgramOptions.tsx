import { PERIODS } from "@field-agency/core"
import { observer } from "mobx-react-lite"

import { GroupsEntry, Section, SwitchEntry, TextEntry } from "@/components"
import { t } from "@/i18n"
import type { ProgramDraft } from "@/models"

/** The number in a numeric field, or null while it holds no digits. */
export function wholeNumber(typed: string): number | null {
  const digits = /\d+/.exec(typed)?.[0]
  return digits ? Number(digits) : null
}

export const ProgramOptions = observer(function ProgramOptions({ draft }: { draft: ProgramDraft }) {
  const { content, errors } = draft
  const induction = content.type === "induction"
  return (
    <Section title={t("editor.options")} gap="md">
      <SwitchEntry
        {...t("editor.sequential")}
        value={content.sequential}
        onChange={(on) => draft.set(content, "sequential", on)}
      />
      {induction && (
        <SwitchEntry
          {...t("editor.onApproval")}
          value={content.assignOnApproval}
          onChange={(on) => draft.set(content, "assignOnApproval", on)}
        />
      )}
      {induction && (content.assignOnApproval || content.groupIds.length > 0) && (
        <GroupsEntry
          {...t("editor.groupIds")}
          value={content.groupIds}
          onChange={(groupIds) => draft.set(content, "groupIds", groupIds)}
        />
      )}
      {((induction && content.assignOnApproval) || !!errors.dueInDays) && (
        <TextEntry
          preset="number"
          maxLength={3}
          {...t("editor.dueInDays")}
          value={String(content.dueInDays ?? "")}
          error={errors.dueInDays}
          onChange={(typed) => draft.type(content, "dueInDays", wholeNumber(typed))}
        />
      )}
      <TextEntry
        preset="number"
        maxLength={2}
        label={t("editor.repeat.label")}
        hint={
          content.repeatMonths
            ? t(`editor.repeat.${content.type}`, { days: PERIODS.repeatNoticeDays })
            : t("editor.repeat.never")
        }
        value={String(content.repeatMonths ?? "")}
        error={errors.repeatMonths}
        onChange={(typed) => draft.type(content, "repeatMonths", wholeNumber(typed))}
      />
    </Section>
  )
})
