/** `FAULTS=quick` is the size that runs with every change. Each number can also be set by itself. */
export const QUICK = process.env.FAULTS === "quick"

const size = (name, quick, full) => Number(process.env[name] ?? (QUICK ? quick : full))

export const KILLS = size("FAULT_KILLS", 1, 100)
/** How often each of first start, migration, upload and backup is killed. */
export const REPEATS = size("FAULT_REPEATS", 1, 5)
export const SOAK_SECONDS = Number(process.env.FAULT_SOAK_SECONDS ?? 600)
export const MAILING = size("FAULT_MAILING", 60, 10_000)

/** Prints what a scenario measured, for docs/promises.md. */
export const report = (scenario, figures) => console.log(`${scenario}: ${JSON.stringify(figures)}`)
