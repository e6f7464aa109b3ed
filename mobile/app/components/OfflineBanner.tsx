import { NavigationContext, NavigationRouteContext } from "@react-navigation/native"
import { type ReactElement, useContext } from "react"
import { View } from "react-native"

import { MeContext } from "@/hooks/useMe"
import { useOnline } from "@/hooks/useOnline"
import { useUnsent } from "@/hooks/useOutbox"
import { t } from "@/i18n"
import { type Edit, recordIdOf } from "@/services/outbox/edits"
import { spacing, useColors } from "@/theme"

import { Icon } from "./Icon"
import { Row } from "./Layout"
import { Caption } from "./Text"
import { Touchable } from "./Touchable"
import { isRefused } from "./Unsent"

function summaryOf(edits: readonly Edit[], params: object = {}): string {
  const refused = edits.filter(isRefused).length
  if (refused > 0) return t("outbox.refusedCount", { count: refused })
  const shown: unknown[] = Object.values(params).filter(Boolean)
  const isOnScreen = edits.some((edit) => shown.includes(recordIdOf(edit)))
  return isOnScreen ? t("outbox.unsent") : t("outbox.count", { count: edits.length })
}

/** Says that the server is out of reach, and links to the unsent edits. */
export function OfflineBanner(): ReactElement | null {
  const colors = useColors()
  const online = useOnline()
  const edits = useUnsent()
  const navigation = useContext(NavigationContext)
  const route = useContext(NavigationRouteContext)
  const linksToOutbox = !!useContext(MeContext) && edits.length > 0 && route?.name !== "Outbox"
  if (online && !linksToOutbox) return null

  const tone = linksToOutbox && edits.some(isRefused) ? "danger" : "secondary"
  const line = (
    <Row justify="center" wrap style={$line}>
      <Icon
        name={online ? "cloud-upload-outline" : "cloud-offline-outline"}
        size={16}
        tone={tone}
      />
      {!online && <Caption tone="secondary">{t("common.offline")}</Caption>}
      {linksToOutbox && (
        <>
          <Caption tone={tone}>
            {!online && "· "}
            {summaryOf(edits, route?.params)}
          </Caption>
          <Icon name="chevron-forward" size={14} tone={tone} />
        </>
      )}
    </Row>
  )
  return (
    <View role="status" aria-live="polite" style={{ backgroundColor: colors.raised }}>
      {linksToOutbox ? (
        <Touchable style={$link} onPress={() => navigation?.navigate("Outbox")}>
          {line}
        </Touchable>
      ) : (
        line
      )}
    </View>
  )
}

const $line = { padding: spacing.xs }
const $link = { justifyContent: "center" } as const
