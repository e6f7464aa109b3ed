import type { ReactElement } from "react"

import { Banner, Button } from "@/components"
import { t } from "@/i18n"

import { labelsOf } from "./submissions"
import type { SeenAgent } from "./useSeenAgent"

/** Takes the place of the decision while there is something that the manager has not seen. */
export function UnseenNotice({ seen: { unseen, see } }: { seen: SeenAgent }): ReactElement {
  const labels = labelsOf(unseen)
  return (
    <>
      <Banner title={t("agent.changed.title")} message={t("agent.changed.message", { labels })} />
      <Button preset="primary" label={t("agent.changed.show")} onPress={see} />
    </>
  )
}
