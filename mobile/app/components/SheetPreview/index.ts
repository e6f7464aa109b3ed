// Not in the kit's index, which a browser loads before sign-in.
export * from "./causes"
export * from "./DateOrderChoice"
export * from "./HiddenRowsSwitch"
export * from "./ImportFailure"
export * from "./ImportSteps"
export * from "./LayoutSummary"
export * from "./ReportList"
export * from "./words"
