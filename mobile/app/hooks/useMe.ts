import type { Agency, Me } from "@field-agency/core"
import { createContext } from "react"

import { useRequiredContext } from "@/utils/useRequiredContext"

export type Manager = Me & { agency: Agency }

export const MeContext = createContext<Manager | null>(null)

/** Who is signed in, their agency, and the agency's `today`. Any screen under the tabs has it. */
export const useMe = (): Manager => useRequiredContext(MeContext)
