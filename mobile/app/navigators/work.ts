import { ChatScreen } from "@/screens/ChatScreen/ChatScreen"
import { EditFaqScreen, NewFaqScreen } from "@/screens/FaqScreen/FaqForm"
import { FaqScreen } from "@/screens/FaqScreen/FaqScreen"
import { MeetingScreen } from "@/screens/MeetingsScreen/MeetingScreen"
import { MeetingsScreen } from "@/screens/MeetingsScreen/MeetingsScreen"
import { NewMeetingScreen } from "@/screens/MeetingsScreen/NewMeetingScreen"
import { NewTaskScreen } from "@/screens/TasksScreen/NewTaskScreen"
import { TaskScreen } from "@/screens/TasksScreen/TaskScreen"
import { TasksScreen } from "@/screens/TasksScreen/TasksScreen"

import type { Screens } from "./types"

export type WorkParams = {
  Meetings: undefined
  NewMeeting: undefined
  Meeting: { id: string; leftOut?: number }
  Tasks: { groupId?: string } | undefined
  NewTask: undefined
  Task: { id: string }
  Faq: undefined
  NewFaq: undefined
  EditFaq: { id: string }
  Chat: undefined
}

export const workScreens: Screens<WorkParams> = {
  Meetings: { component: MeetingsScreen, path: "meetings" },
  NewMeeting: { component: NewMeetingScreen, path: "meetings/new" },
  Meeting: { component: MeetingScreen, path: "meetings/:id", parse: { leftOut: Number } },
  Tasks: { component: TasksScreen, path: "tasks" },
  NewTask: { component: NewTaskScreen, path: "tasks/new" },
  Task: { component: TaskScreen, path: "tasks/:id" },
  Faq: { component: FaqScreen, path: "faq" },
  NewFaq: { component: NewFaqScreen, path: "faq/new" },
  EditFaq: { component: EditFaqScreen, path: "faq/:id" },
  Chat: { component: ChatScreen, path: "chat" },
}
