export * from "./Device"
