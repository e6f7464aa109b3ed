import type { Knowledge } from "@field-agency/core"
import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"

import { Column, Markdown, MenuCard, Text } from "@/components"
import { t } from "@/i18n"
import type { ChatMessage } from "@/models/Chat"
import { useAppNavigation } from "@/navigators"
import { ITEM_ICONS } from "@/screens/ToolkitScreen/ItemRow"
import { radius, spacing, useColors } from "@/theme"

export function Question({ text }: { text: string }): ReactElement {
  return (
    <View style={[$question, { backgroundColor: useColors().raised }]}>
      <Text aria-label={t("chat.asked", { text })}>{text}</Text>
    </View>
  )
}

interface AnswerProps {
  message: ChatMessage
  knowledge: Knowledge
}

/** Cards are looked up afresh, so that an old answer never offers what has been deleted. */
export function Answer({
  message: { text, itemIds, folderIds },
  knowledge,
}: AnswerProps): ReactElement {
  const navigation = useAppNavigation()
  const linked = knowledge.entries.flatMap((entry) => entry.toolkitItems)
  const items = itemIds.flatMap((itemId) => linked.find(({ id }) => id === itemId) ?? [])
  const folders = knowledge.folders.filter(({ id }) => folderIds.includes(id))
  return (
    <Column gap="xs" aria-live="polite">
      <Markdown text={text} />
      {items.map(({ id, title, kind }) => (
        <MenuCard
          key={id}
          icon={ITEM_ICONS[kind]}
          label={title}
          detail={t(`toolkit.kind.${kind}`)}
          onPress={() => navigation.navigate("ToolkitItem", { itemId: id })}
        />
      ))}
      {folders.map(({ id, name }) => (
        <MenuCard
          key={id}
          icon="folder-outline"
          label={name}
          onPress={() => navigation.navigate("ToolkitFolder", { folderId: id })}
        />
      ))}
    </Column>
  )
}

const $question: ViewStyle = {
  alignSelf: "flex-end",
  maxWidth: "85%",
  marginTop: spacing.xs,
  paddingHorizontal: spacing.sm,
  paddingVertical: spacing.xs,
  borderRadius: radius.chat,
}
