// Reading people's own material. It is apart from the index to stay out of the app's first script.
export * from "./rules/outline"
export * from "./rules/questions"
export * from "./rules/reshaping"
