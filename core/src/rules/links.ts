/** The only addresses that a link in a module's body may lead to. */
export const isSafeLink = (url: string): boolean => /^(?:https?:\/\/|mailto:|tel:)/i.test(url)

/** A file of the browser build with a hash in its name never changes, so it may be kept for ever. */
export const isNamedByHash = (url: string): boolean => /[.-][0-9a-f]{32}\./.test(url)
