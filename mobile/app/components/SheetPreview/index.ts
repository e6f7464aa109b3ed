// Not in the kit's index, which a browser loads before sign-in.
export * from "./causes"
export * from "./ColumnList"
export * from "./DateOrderChoice"
export * from "./ImportFailure"
export * from "./LayoutSummary"
export * from "./ReportList"
export * from "./SheetList"
export * from "./words"
