import type { Audience, ProgramType, ReportFilter } from "@field-agency/core"

import { ModuleEditorScreen } from "@/screens/EditorScreen/ModuleEditorScreen"
import { ProgramEditorScreen } from "@/screens/EditorScreen/ProgramEditorScreen"
import { ArchivedProgramsScreen } from "@/screens/ProgramsScreen/ArchivedProgramsScreen"
import { CopyProgramScreen } from "@/screens/ProgramsScreen/CopyProgramScreen"
import { PasteProgramScreen } from "@/screens/ProgramsScreen/PasteProgramScreen"
import { ProgramsScreen } from "@/screens/ProgramsScreen/ProgramsScreen"
import { StartProgramScreen } from "@/screens/ProgramsScreen/StartProgramScreen"
import { AssignmentScreen } from "@/screens/ProgressScreen/AssignmentScreen"
import { AssignProgramScreen } from "@/screens/ProgressScreen/AssignProgramScreen"
import { MarkModuleScreen } from "@/screens/ProgressScreen/MarkModuleScreen"
import { ProgressScreen } from "@/screens/ProgressScreen/ProgressScreen"
import { TrainingRecordScreen } from "@/screens/ProgressScreen/TrainingRecordScreen"

import type { Screens } from "./types"

type OfType = { type?: ProgramType } | undefined

export type ProgramParams = {
  Programs: (ReportFilter & { type?: ProgramType }) | undefined
  ArchivedPrograms: undefined
  StartProgram: OfType
  PasteProgram: OfType
  CopyProgram: undefined
  ProgramEditor: { programId: string }
  /** With `questionId`, it opens at that question of the quiz. */
  ModuleEditor: { programId: string; moduleId: string; questionId?: string }
  /** The screen asks for whichever of the two is left out. */
  AssignProgram: { programId?: string; audience?: Audience } | undefined
  ProgramProgress: { programId: string }
  MarkModule: { programId: string; moduleId: string; groupId?: string }
  Assignment: { assignmentId: string }
  TrainingRecord: { agentId: string }
}

const parse = { type: (text: string): ProgramType => (text === "induction" ? text : "training") }

export const programScreens: Screens<ProgramParams> = {
  Programs: { component: ProgramsScreen, path: "programs", parse },
  ArchivedPrograms: { component: ArchivedProgramsScreen, path: "programs/archived" },
  StartProgram: { component: StartProgramScreen, path: "programs/new", parse },
  PasteProgram: { component: PasteProgramScreen, path: "programs/new/paste", parse },
  CopyProgram: { component: CopyProgramScreen, path: "programs/new/copy" },
  ProgramEditor: { component: ProgramEditorScreen, path: "programs/:programId/edit" },
  ModuleEditor: { component: ModuleEditorScreen, path: "programs/:programId/edit/:moduleId" },
  AssignProgram: { component: AssignProgramScreen, path: "programs/assign" },
  ProgramProgress: { component: ProgressScreen, path: "programs/:programId" },
  MarkModule: { component: MarkModuleScreen, path: "programs/:programId/mark/:moduleId" },
  Assignment: { component: AssignmentScreen, path: "assignments/:assignmentId" },
  TrainingRecord: { component: TrainingRecordScreen, path: "agents/:agentId/training-record" },
}
