import type { ReactElement } from "react"

import { t } from "@/i18n"

import { ProgramChoice } from "./ProgramChoice"
import { useStartProgram } from "./useStartProgram"

export function CopyProgramScreen(): ReactElement {
  const start = useStartProgram()
  return <ProgramChoice title={t("programs.start.copy.label")} onPick={start.fromCopy} />
}
