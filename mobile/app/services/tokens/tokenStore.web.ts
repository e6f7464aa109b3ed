import { SIGN_OUTS_KEY, TOKEN_KEY, type TokenStore } from "./types"

const storeAt = (key: string): TokenStore => ({
  read: async () => localStorage.getItem(key),
  write: async (value) => (value ? localStorage.setItem(key, value) : localStorage.removeItem(key)),
})

export const tokenStore = storeAt(TOKEN_KEY)
export const signOutStore = storeAt(SIGN_OUTS_KEY)
