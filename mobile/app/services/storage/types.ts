/** The part of AsyncStorage that the app uses. */
export interface DeviceStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  getAllKeys(): Promise<readonly string[]>
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>
  multiRemove(keys: readonly string[]): Promise<void>
}
