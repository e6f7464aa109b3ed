import type { ReactElement } from "react"

import { Caption, Column, Text } from "@/components"
import { t } from "@/i18n"

/** A link that could not be shared or copied, for copying by hand. */
export function UnsharedLink({ url }: { url: string | undefined }): ReactElement | null {
  if (!url) return null
  return (
    <Column gap="xxs" role="alert">
      <Caption tone="danger">{t("invitations.byHand")}</Caption>
      <Text selectable>{url}</Text>
    </Column>
  )
}
