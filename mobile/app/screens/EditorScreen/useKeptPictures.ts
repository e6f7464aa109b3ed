import { api, pictureKeysIn } from "@field-agency/core"
import { useEffect } from "react"

import { useOnline } from "@/hooks"
import type { ProgramDraft } from "@/models"
import { useServices } from "@/services"

/**
 * Tells the server of an unsaved program's pictures. It would otherwise delete them once they are
 * old, or with the program that this was copied from.
 */
export function useKeptPictures(draft: ProgramDraft): void {
  const { api: client } = useServices()
  const online = useOnline()
  useEffect(() => {
    if (!online || draft.version !== null) return
    const fileKeys = draft.snapshot.modules.flatMap(({ body }) => pictureKeysIn(body))
    if (fileKeys.length > 0) void client.call(api.files.keepPictures, { body: { fileKeys } })
  }, [client, draft, online])
}
