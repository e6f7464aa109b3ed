import { Linking } from "react-native"

/** The system rejects an address that no installed app takes. */
export async function openApp(url: string): Promise<void> {
  await Linking.openURL(url)
}
