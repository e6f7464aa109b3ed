// What areas send notices with. Import it as "#notices".
export * from "./outbox"
export * from "./wording"
