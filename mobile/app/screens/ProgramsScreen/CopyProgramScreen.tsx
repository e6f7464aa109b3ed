import type { ReactElement } from "react"

import { t } from "@/i18n"

import { ProgramPicker } from "./ProgramPicker"
import { useStartProgram } from "./useStartProgram"

export function CopyProgramScreen(): ReactElement {
  const start = useStartProgram()
  return <ProgramPicker title={t("programs.start.copy.label")} onPick={start.fromCopy} />
}
