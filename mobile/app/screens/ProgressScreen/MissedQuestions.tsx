import type { MissedQuestion } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { ListRow, Section } from "@/components"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { joinParts } from "@/utils/format"

const AT_FIRST = 2

interface MissedQuestionsProps {
  programId: string
  questions: MissedQuestion[]
}

/** A question that many miss is badly taught or wrongly keyed, so each opens in the editor. */
export function MissedQuestions({ programId, questions }: MissedQuestionsProps): ReactElement {
  const navigation = useAppNavigation()
  const [all, setAll] = useState(false)
  const label = all ? t("common.showFewer") : t("common.showAll", { count: questions.length })

  return (
    <Section
      title={t("progress.missed.title")}
      gap="none"
      action={questions.length > AT_FIRST && { label, onPress: () => setAll(!all) }}
    >
      {questions.slice(0, all ? undefined : AT_FIRST).map((one) => (
        <ListRow
          key={one.moduleId + one.id}
          flush
          title={one.text}
          subtitle={joinParts([t("progress.missed.by", one), one.moduleTitle])}
          onPress={() =>
            navigation.navigate("ModuleEditor", {
              programId,
              moduleId: one.moduleId,
              questionId: one.id,
            })
          }
        />
      ))}
    </Section>
  )
}
