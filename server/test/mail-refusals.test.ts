import { expect, test } from "vitest"

import { classifyRefusal } from "../src/shared/notices/refusals"

test.each([
  ["RCPT TO", "550 5.1.1 <sender@example.com>: User unknown", "address"],
  ["RCPT TO", "550 <quota@example.com> No such user", "address"],
  ["RCPT TO", "552 5.2.2 The account is over quota", "address"],
  ["RCPT TO", "550 5.4.1 Recipient address rejected: Access denied", "address"],
  ["RCPT TO", "451 4.7.1 Greylisted, try again", "address"],
  ["RCPT TO", "550 5.4.5 Not today", "quota"],
  ["RCPT TO", "450 4.7.1 Rate exceeded", "quota"],
  ["RCPT TO", "550 5.1.90 You have reached your daily limit", "quota"],
  ["RCPT TO", "550 Domain has exceeded the max emails per hour", "quota"],
  ["RCPT TO", "550 5.1.351 Unknown recipient", "address"],
  ["RCPT TO", "553 5.7.1 Not yours", "sender"],
  ["RCPT TO", "550 5.1.8 Bad domain", "sender"],
  ["RCPT TO", "550 5.1.0 <a@example.com>: Sender address rejected", "sender"],
  ["RCPT TO", "550 relay not permitted", "sender"],
  ["RCPT TO", "451 4.3.0 Temporary lookup failure", "other"],
  ["RCPT TO", "421 4.2.1 Closing", "other"],
  ["DATA", "550-5.4.5 Daily user\n550 5.4.5 allowance spent", "quota"],
  ["DATA", "454 Throttling failure", "quota"],
  ["DATA", "550 5.7.0 Maximum credits exceeded", "quota"],
  ["DATA", "554 5.2.0 SendAsDeniedException", "sender"],
  ["DATA", "550 5.7.60 No permission to send as this address", "sender"],
  ["DATA", "554 5.7.1 This looks like spam", "message"],
  ["DATA", "552 5.3.4 Too big", "message"],
  ["DATA", "554 Rejected", "message"],
  ["MAIL FROM", "550 5.1.1 Who are you?", "sender"],
  ["MAIL FROM", "530 5.7.0 Authentication required", "login"],
  ["MAIL FROM", "530 5.7.0 Must issue a STARTTLS command first", "tls"],
  ["CONN", "554 5.7.1 Go away", "other"],
])("at %s, %j is a fault of: %s", (command, response, fault) => {
  const error = Object.assign(new Error(), { command, response, responseCode: parseInt(response) })
  expect(classifyRefusal(error).fault).toBe(fault)
})
