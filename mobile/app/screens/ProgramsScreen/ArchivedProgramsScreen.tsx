import type { ReactElement } from "react"

import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

import { ProgramPicker } from "./ProgramPicker"

export function ArchivedProgramsScreen({
  navigation,
}: ScreenProps<"ArchivedPrograms">): ReactElement {
  return (
    <ProgramPicker
      title={t("programs.archived")}
      status="archived"
      onPick={(programId) => navigation.navigate("ProgramProgress", { programId })}
    />
  )
}
