import { AddMembersScreen } from "@/screens/GroupsScreen/AddMembersScreen"
import { GroupScreen } from "@/screens/GroupsScreen/GroupScreen"
import { GroupsScreen } from "@/screens/GroupsScreen/GroupsScreen"

import type { Screens } from "./types"

export type GroupParams = {
  Groups: undefined
  Group: { groupId: string }
  AddMembers: { groupId: string }
}

export const groupScreens: Screens<GroupParams> = {
  Groups: { component: GroupsScreen, path: "groups" },
  Group: { component: GroupScreen, path: "groups/:groupId" },
  AddMembers: { component: AddMembersScreen, path: "groups/:groupId/add" },
}
