import type { ReactElement } from "react"

import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

import { ProgramChoice } from "./ProgramChoice"

export function ArchivedProgramsScreen({
  navigation,
}: ScreenProps<"ArchivedPrograms">): ReactElement {
  return (
    <ProgramChoice
      title={t("programs.archived")}
      status="archived"
      onPick={(programId) => navigation.navigate("ProgramProgress", { programId })}
    />
  )
}
