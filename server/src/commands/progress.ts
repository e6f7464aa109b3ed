import { MB } from "@field-agency/core"

import type { Contents, Progress } from "../backup/format"

/** On a terminal, one line per stage that fills in. In a log, a line every few seconds. */
export function showProgress(): Progress {
  const { stderr } = process
  const everyMs = stderr.isTTY ? 100 : 5000
  let shown = { stage: "", percent: 0, at: 0 }
  return (stage, done, total) => {
    const percent = total ? Math.floor((100 * done) / total) : 100
    const due = percent === 100 || Date.now() - shown.at >= everyMs
    if (stage === shown.stage && (percent === shown.percent || !due)) return
    shown = { stage, percent, at: Date.now() }
    const ending = stderr.isTTY && percent < 100 ? "\r" : "\n"
    stderr.write(`${stage.padEnd(8)} ${String(percent).padStart(3)}%${ending}`)
  }
}

export const describeContents = ({ rows, files, fileBytes }: Contents): string =>
  `${rows.toLocaleString("en")} records and ${files.toLocaleString("en")} files (${(fileBytes / MB).toFixed(1)} MB)`
