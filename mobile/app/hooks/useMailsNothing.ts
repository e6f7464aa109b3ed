import { api } from "@field-agency/core"

import { useRead } from "./useRead"

/** True when the server has no mail server, and writes each e-mail to a file. */
export function useMailsNothing(): boolean {
  return useRead(api.server.health).data?.mail === "folder"
}
