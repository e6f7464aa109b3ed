// Browsers withhold `crypto.randomUUID` from a page on plain http://, as when a colleague opens the
// server over the office Wi-Fi. expo-crypto calls it, so the app would not start there.

function randomUUID(): ReturnType<Crypto["randomUUID"]> {
  const hex = (digits: number): string =>
    Array.from(crypto.getRandomValues(new Uint8Array(digits)), (byte) =>
      (byte % 16).toString(16),
    ).join("")
  const variant = (8 + (parseInt(hex(1), 16) % 4)).toString(16)
  return `${hex(8)}-${hex(4)}-4${hex(3)}-${variant}${hex(3)}-${hex(12)}`
}

if (typeof crypto !== "undefined") crypto.randomUUID ??= randomUUID
