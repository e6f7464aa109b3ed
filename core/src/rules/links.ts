/** The only addresses that a link in a module's body may lead to. */
export const isSafeLink = (url: string): boolean => /^(?:https?:\/\/|mailto:|tel:)/i.test(url)
