import { api, pictureKeysIn } from "@field-agency/core"
import { useEffect } from "react"

import { useOnline } from "@/hooks"
import type { ProgramDraft } from "@/models"
import { useServices } from "@/services"

/**
 * The server knows nothing of a program that was never saved. So it is told of its pictures, which
 * would otherwise go with the program that this was copied from, or with age.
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
