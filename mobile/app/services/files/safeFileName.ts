/**
 * Beside separators, quotes and control characters: `[`, `]`, `|` and `^`, which expo-file-system
 * leaves unescaped in a file's URI, and which Android's `java.net.URI` then refuses.
 */
// eslint-disable-next-line no-control-regex
const UNSAFE = /[/\\"[\]|^\x00-\x1f]/g

/** One path segment of at most 255 bytes, which keeps its extension. */
export const safeFileName = (name: string): string =>
  Array.from(name.replace(UNSAFE, "_")).slice(-60).join("").replace(/^\.*$/, "file")
