/** NOTIFY refuses a payload of 8000 bytes or more. */
const PART_CHARACTERS = 7900

/**
 * Cuts a batch into payloads, each led by how many follow it. They must be sent in one transaction,
 * whose notifications arrive together and in order.
 */
export function toParts(json: string): string[] {
  // As ASCII a character is one byte, and no cut falls inside one.
  const text = json.replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  )
  const count = Math.ceil(text.length / PART_CHARACTERS)
  return Array.from(
    { length: count },
    (_, n) => `${count - n - 1} ${text.slice(n * PART_CHARACTERS, (n + 1) * PART_CHARACTERS)}`,
  )
}

/** Gives a function that takes payloads in order, and returns a batch's JSON at its last one. */
export function partJoiner(): (payload: string) => string | undefined {
  const parts: string[] = []
  return (payload) => {
    parts.push(payload.slice(payload.indexOf(" ") + 1))
    return payload.startsWith("0 ") ? parts.splice(0).join("") : undefined
  }
}
