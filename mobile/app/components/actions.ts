import type { MenuAction } from "@/hooks/useDialogs"

type MakeAction = (label: string, onPress: () => void) => MenuAction

const actionWith =
  (look: Pick<MenuAction, "icon" | "destructive">): MakeAction =>
  (label, onPress) => ({ ...look, label, onPress })

// The usual actions of a header, a menu, a section or a footer, so that each has one icon.
export const addAction = actionWith({ icon: "add" })
export const editAction = actionWith({ icon: "create-outline" })
export const removeAction = actionWith({ icon: "close" })
export const deleteAction = actionWith({ icon: "trash-outline", destructive: true })
export const moreAction = actionWith({ icon: "ellipsis-horizontal" })
