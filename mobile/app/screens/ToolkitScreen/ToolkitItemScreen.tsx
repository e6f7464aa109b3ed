import { api } from "@field-agency/core"
import { openURL } from "expo-linking"
import type { ReactElement } from "react"

import { Caption, Column, FileViewer, LoadingScreen, moreAction, Screen, Text } from "@/components"
import { useExternalAction, useRead } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

import { describeItem, usesOf } from "./ItemRow"
import { LinkPreview } from "./LinkPreview"
import { useEntryMenu } from "./useEntryMenu"

export function ToolkitItemScreen({ navigation, route }: ScreenProps<"ToolkitItem">): ReactElement {
  const read = useRead(api.toolkit.get, { params: { id: route.params.itemId } })
  const showMenu = useEntryMenu(() => navigation.goBack())
  const external = useExternalAction()
  const item = read.data
  if (!item) return <LoadingScreen title={t("toolkit.title")} read={read} />

  const { title, fileKey, url } = item
  const uses = usesOf(item).join(", ")
  return (
    <Screen
      preset="fixed"
      title={title}
      actions={[moreAction(t("common.moreActions"), () => showMenu(item))]}
      mainAction={
        !!url && {
          icon: "open-outline",
          label: t("toolkit.openLink"),
          onPress: () => external.run(() => openURL(url)),
        }
      }
    >
      <Column fill>
        {url && <LinkPreview key={url} url={url} />}
        {fileKey && (
          <FileViewer
            fileKey={fileKey}
            onExpand={() => navigation.navigate("File", { fileKey, title })}
            onEnlarge={(picture) => navigation.navigate("File", { fileKey: picture, title })}
          />
        )}
      </Column>
      <Column padded gap="hair">
        <Text tone="secondary">{describeItem(item)}</Text>
        <Caption numberOfLines={2}>
          {uses ? t("toolkit.usedIn", { uses }) : t("toolkit.unused")}
        </Caption>
      </Column>
    </Screen>
  )
}
