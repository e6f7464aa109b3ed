import { api, type Knowledge } from "@field-agency/core"
import { observer } from "mobx-react-lite"
import { type ReactElement, useRef } from "react"
import { ScrollView, View, type ViewStyle } from "react-native"

import { deleteAction, EmptyState, LoadingState, Screen } from "@/components"
import { Keyboard } from "@/components/keyboard/Keyboard"
import { useDialogs, useRead } from "@/hooks"
import { t } from "@/i18n"
import { useDevice } from "@/models"
import type { ChatMessage } from "@/models/Chat"
import { useAppNavigation } from "@/navigators"
import { $fill, spacing } from "@/theme"

import { Answer, Question } from "./Messages"
import { QuestionBox } from "./QuestionBox"

const draw = (messages: ChatMessage[], knowledge: Knowledge): ReactElement[] =>
  messages.map((message) =>
    message.from === "user" ? (
      <Question key={message.id} text={message.text} />
    ) : (
      <Answer key={message.id} message={message} knowledge={knowledge} />
    ),
  )

export const ChatScreen = observer(function ChatScreen() {
  const navigation = useAppNavigation()
  const dialogs = useDialogs()
  const { chat } = useDevice().personal
  const read = useRead(api.chatbot.knowledge)
  const knowledge = read.data
  const scroller = useRef<ScrollView>(null)
  const heights = useRef({ all: 0, latest: 0 })
  const [earlier, latest] = [chat.messages.slice(0, -2), chat.messages.slice(-2)]

  /** Puts the last question at the top, so that a long answer is read from its start. */
  function showLatest(measured: Partial<typeof heights.current> = {}): void {
    const { all, latest } = Object.assign(heights.current, measured)
    scroller.current?.scrollTo({ y: Math.max(0, all - latest - 2 * spacing.md), animated: false })
  }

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
              onContentSizeChange={(_, all) => showLatest({ all })}
              onLayout={() => showLatest()}
            >
              {chat.messages.length === 0 && (
                <EmptyState
                  icon="chatbubbles-outline"
                  {...t(knowledge.entries.length > 0 ? "chat.welcome" : "faq.empty")}
                  action={{ label: t("chat.openFaq"), onPress: () => navigation.navigate("Faq") }}
                />
              )}
              {draw(earlier, knowledge)}
              <View
                style={$latest}
                onLayout={({ nativeEvent }) => showLatest({ latest: nativeEvent.layout.height })}
              >
                {draw(latest, knowledge)}
              </View>
            </ScrollView>
            <QuestionBox onAsk={(question) => chat.ask(question, knowledge)} />
          </>
        )}
      </Screen>
    </Keyboard.Avoider>
  )
})

const $messages: ViewStyle = { flexGrow: 1, gap: spacing.md, padding: spacing.md }
const $latest: ViewStyle = { gap: spacing.md }
