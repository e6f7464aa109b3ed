export * from "./Device"
export * from "./ProgramContent"
export * from "./ProgramDraft"
