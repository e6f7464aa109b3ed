import { ChatScreen } from "@/screens/ChatScreen/ChatScreen"
import { EditFaqScreen, NewFaqScreen } from "@/screens/FaqScreen/FaqForm"
import { FaqScreen } from "@/screens/FaqScreen/FaqScreen"
import { EditMeetingScreen, NewMeetingScreen } from "@/screens/MeetingsScreen/MeetingForm"
import { MeetingScreen } from "@/screens/MeetingsScreen/MeetingScreen"
import { MeetingsScreen } from "@/screens/MeetingsScreen/MeetingsScreen"
import { EditTaskScreen, NewTaskScreen } from "@/screens/TasksScreen/TaskForm"
import { TaskScreen } from "@/screens/TasksScreen/TaskScreen"
import { TasksScreen } from "@/screens/TasksScreen/TasksScreen"

import type { Screens } from "./types"

export type WorkParams = {
  Meetings: undefined
  NewMeeting: undefined
  Meeting: { id: string; leftOut?: number }
  EditMeeting: { id: string }
  Tasks: { groupId?: string } | undefined
  NewTask: undefined
  Task: { id: string }
  EditTask: { id: string }
  Faq: undefined
  NewFaq: undefined
  EditFaq: { id: string }
  Chat: undefined
}

export const workScreens: Screens<WorkParams> = {
  Meetings: { component: MeetingsScreen, path: "meetings" },
  NewMeeting: { component: NewMeetingScreen, path: "meetings/new" },
  Meeting: { component: MeetingScreen, path: "meetings/:id", parse: { leftOut: Number } },
  EditMeeting: { component: EditMeetingScreen, path: "meetings/:id/edit" },
  Tasks: { component: TasksScreen, path: "tasks" },
  NewTask: { component: NewTaskScreen, path: "tasks/new" },
  Task: { component: TaskScreen, path: "tasks/:id" },
  EditTask: { component: EditTaskScreen, path: "tasks/:id/edit" },
  Faq: { component: FaqScreen, path: "faq" },
  NewFaq: { component: NewFaqScreen, path: "faq/new" },
  EditFaq: { component: EditFaqScreen, path: "faq/:id" },
  Chat: { component: ChatScreen, path: "chat" },
}
