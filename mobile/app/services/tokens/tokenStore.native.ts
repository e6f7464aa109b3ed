import * as SecureStore from "expo-secure-store"

import { SIGN_OUTS_KEY, TOKEN_KEY, type TokenStore } from "./types"

const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }

const storeAt = (key: string): TokenStore => ({
  // Android's keystore can lose its key. That costs a sign-in, and must not cost the unsent work.
  read: () => SecureStore.getItemAsync(key, options).catch(() => null),
  write: (value) =>
    value
      ? SecureStore.setItemAsync(key, value, options)
      : SecureStore.deleteItemAsync(key, options),
})

export const tokenStore = storeAt(TOKEN_KEY)
export const signOutStore = storeAt(SIGN_OUTS_KEY)
