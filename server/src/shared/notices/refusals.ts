// Whose fault it is when a mail server does not take a message.
import type { MailPause } from "@field-agency/core"

type Cause = MailPause["cause"]

export interface Refusal {
  /** The recipient's address, this one message, or else a fault that stops all mail. */
  fault: "address" | "message" | Cause
  /** A 5xx reply. */
  permanent: boolean
  /** It came after the recipient was named, so it may be meant for this recipient alone. */
  afterRecipient: boolean
  reply: string | null
}

/** The fields that Nodemailer documents on its errors. */
interface SmtpError extends Error {
  code?: string
  command?: string
  response?: string
  responseCode?: number
}

const MAX_REPLY_LENGTH = 300
const NETWORK_CODES = ["ECONNECTION", "ESOCKET", "ETIMEDOUT", "EDNS"]

/** By the subject and detail of an enhanced status code (RFC 3463). The first match counts. */
const BY_STATUS: [RegExp, Refusal["fault"]][] = [
  [/^(4\.5|5\.3|7\.28)$/, "quota"],
  [/^(1\.[78]|7\.(2[0-7]|60)|2\.252)$/, "sender"],
  [/^7\.([89]|57)$/, "login"],
  [/^(2\.3|3\.4|6\.\d+)$/, "message"],
  // Past 10 the details are each provider's own, and some are limits on the sender.
  [/^([12]\.([1-9]|10)|4\.[1346])$/, "address"],
]

/** For a code that says little, such as 5.7.1, and for servers that give none, such as Exim. */
const BY_WORDS: [RegExp, Refusal["fault"]][] = [
  [/starttls/i, "tls"],
  [/(mailbox|user|recipient)( is)? (full|over quota)|gr[ae]ylist/i, "address"],
  [/quota|\brate\b|ratelimit|throttl|too many|(sending|daily|hourly) limit/i, "quota"],
  [/\bper (minute|hour|day)\b|\bcredits\b/i, "quota"],
  [/authenticat/i, "login"],
  [/sender|send ?as|from address|not verified|relay(ing)? (access )?(denied|not)/i, "sender"],
]

const firstMatch = (rules: typeof BY_STATUS, text: string): Refusal["fault"] | undefined =>
  rules.find(([pattern]) => pattern.test(text))?.[1]

export const stopsAllMail = (fault: Refusal["fault"]): fault is Cause =>
  fault !== "address" && fault !== "message"

export const withoutAddresses = (reply: string): string => reply.replace(/[^\s<]+@[^\s>]+/g, "…")

function faultOf(error: SmtpError, reply: string, afterRecipient: boolean): Refusal["fault"] {
  const { code = "", command, responseCode, message } = error
  if (code === "ETLS" || (!responseCode && /certificate|\bssl\b/i.test(message))) return "tls"
  if (code === "EAUTH") return "login"
  if (!responseCode) return NETWORK_CODES.includes(code) ? "unreachable" : "other"

  const status = reply.match(/^\d{3}[ -]#?[45]\.(\d{1,3}\.\d{1,3})\b/)?.[1] ?? ""
  const named = firstMatch(BY_STATUS, status) ?? firstMatch(BY_WORDS, withoutAddresses(reply))
  if (named && stopsAllMail(named)) return named
  if (command === "MAIL FROM" && responseCode >= 500) return "sender"
  if (!afterRecipient) return "other"
  if (named) return named
  if (/^[12]\./.test(status)) return "address"
  if (responseCode < 500 || status.startsWith("3.")) return "other"
  if (command === "DATA") return "message"
  return status.startsWith("7.") ? "sender" : "address"
}

export function classifyRefusal(thrown: unknown): Refusal {
  const error = thrown as SmtpError
  const { command, response, responseCode = 0 } = error
  const reply = [...(response ?? "").replace(/[\s\p{Cc}]+/gu, " ")]
    .slice(0, MAX_REPLY_LENGTH)
    .join("")
  // A 421 closes the connection, whatever command it answers.
  const afterRecipient = (command === "RCPT TO" || command === "DATA") && responseCode !== 421
  return {
    fault: faultOf(error, reply, afterRecipient),
    permanent: responseCode >= 500,
    afterRecipient,
    reply: reply || null,
  }
}
