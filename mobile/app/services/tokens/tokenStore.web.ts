import { TOKEN_KEY, type TokenStore } from "./types"

export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) =>
    token ? localStorage.setItem(TOKEN_KEY, token) : localStorage.removeItem(TOKEN_KEY),
}
