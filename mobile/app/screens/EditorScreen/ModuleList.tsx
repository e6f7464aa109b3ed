import { LIMITS } from "@field-agency/core"
import { observer } from "mobx-react-lite"

import { Button, FieldNote, Section } from "@/components"
import { t } from "@/i18n"
import type { ProgramDraft } from "@/models"
import { useAppNavigation } from "@/navigators"

import { firstErrorIn } from "./errors"
import { ModuleRow } from "./ModuleRow"
import { Sortable } from "./Sortable"

export const ModuleList = observer(function ModuleList({ draft }: { draft: ProgramDraft }) {
  const navigation = useAppNavigation()
  const { errors, full } = draft

  return (
    <Section title={t("editor.modules")}>
      <Sortable
        items={[...draft.content.modules]}
        onMove={draft.moveModule}
        renderItem={(module, at) => (
          <ModuleRow
            draft={draft}
            module={module}
            at={at}
            error={firstErrorIn(errors, `modules.${at}`)}
          />
        )}
      />
      <Button
        compact
        icon="add"
        label={t("editor.module.add")}
        disabled={full}
        onPress={() =>
          navigation.navigate("ModuleEditor", { programId: draft.id, moduleId: draft.addModule() })
        }
      />
      <FieldNote
        error={errors.modules}
        hint={full ? t("editor.module.full", { count: LIMITS.modulesPerProgram }) : undefined}
      />
    </Section>
  )
})
