import * as SecureStore from "expo-secure-store"

import { TOKEN_KEY, type TokenStore } from "./types"

const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }

export const tokenStore: TokenStore = {
  // Android's keystore can lose its key. That costs a sign-in, and must not cost the unsent work.
  read: () => SecureStore.getItemAsync(TOKEN_KEY, options).catch(() => null),
  write: (token) =>
    token
      ? SecureStore.setItemAsync(TOKEN_KEY, token, options)
      : SecureStore.deleteItemAsync(TOKEN_KEY, options),
}
