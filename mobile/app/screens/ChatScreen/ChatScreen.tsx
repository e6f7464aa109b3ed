import { api } from "@field-agency/core"
import { observer } from "mobx-react-lite"
import { useRef } from "react"
import { ScrollView, type ViewStyle } from "react-native"

import { deleteAction, EmptyState, LoadingState, Screen } from "@/components"
import { Keyboard } from "@/components/keyboard/Keyboard"
import { useDialogs, useRead } from "@/hooks"
import { t } from "@/i18n"
import { useDevice } from "@/models"
import { useAppNavigation } from "@/navigators"
import { $fill, spacing } from "@/theme"

import { Answer, Question } from "./Messages"
import { QuestionBox } from "./QuestionBox"

export const ChatScreen = observer(function ChatScreen() {
  const navigation = useAppNavigation()
  const dialogs = useDialogs()
  const { chat } = useDevice().personal
  const read = useRead(api.chatbot.knowledge)
  const knowledge = read.data
  const scroller = useRef<ScrollView>(null)
  const showLatest = (): void => scroller.current?.scrollToEnd({ animated: false })

  async function clear(): Promise<void> {
    const words = t("chat.clear")
    if (await dialogs.confirm({ ...words, destructive: true })) chat.clear()
  }

  return (
    // The whole screen shrinks, since a footer riding on the keyboard would cover the last answer.
    <Keyboard.Avoider style={$fill}>
      <Screen
        preset="fixed"
        title={t("chat.title")}
        actions={[chat.messages.length > 0 && deleteAction(t("chat.clear.confirm"), clear)]}
      >
        {!knowledge ? (
          <LoadingState read={read} />
        ) : (
          <>
            <ScrollView
              ref={scroller}
              contentContainerStyle={$messages}
              keyboardShouldPersistTaps="handled"
              onContentSizeChange={showLatest}
              onLayout={showLatest}
            >
              {chat.messages.length === 0 && (
                <EmptyState
                  icon="chatbubbles-outline"
                  {...t(knowledge.entries.length > 0 ? "chat.welcome" : "faq.empty")}
                  action={{ label: t("chat.openFaq"), onPress: () => navigation.navigate("Faq") }}
                />
              )}
              {chat.messages.map((message) =>
                message.from === "user" ? (
                  <Question key={message.id} text={message.text} />
                ) : (
                  <Answer key={message.id} message={message} knowledge={knowledge} />
                ),
              )}
            </ScrollView>
            <QuestionBox onAsk={(question) => chat.ask(question, knowledge)} />
          </>
        )}
      </Screen>
    </Keyboard.Avoider>
  )
})

const $messages: ViewStyle = { flexGrow: 1, gap: spacing.md, padding: spacing.md }
