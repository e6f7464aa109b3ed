import { Channel } from "@field-agency/core"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { optionsOf, Segments } from "@/components"
import { t } from "@/i18n"
import { useDevice } from "@/models"

/** The device remembers the choice. */
export const ChannelChoice = observer(function ChannelChoice(): ReactElement {
  const { channel, setChannel } = useDevice()
  return (
    <Segments
      label={t("rounds.channel")}
      options={optionsOf(Channel.options, (one) => t(`rounds.channels.${one}`))}
      value={channel}
      onChange={setChannel}
    />
  )
})
