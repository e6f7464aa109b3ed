// What queries are built with. Outside `platform`, import it as "#database".
export * from "./column-types"
export * from "./database"
export * from "./fragments"
export * from "./paging"
export * from "./plans"
export * from "./query-builder"
export * from "./schema.generated"
export * from "./totals"
