import { simpleParser } from "mailparser"
import { SMTPServer } from "smtp-server"
import { vi } from "vitest"

/** A real SMTP server on loopback. Each of `received` is `{ to, mail, code }`. */
export async function startMailServer() {
  const received = []
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address)
      simpleParser(stream).then((mail) => {
        received.push({ to, mail, code: mail.text.match(/\?code=(\w+)/)?.[1] })
        done()
      }, done)
    },
  })
  // A sender that is killed resets its connections.
  smtp.on("error", () => {})
  await new Promise((listening) => smtp.listen(0, "127.0.0.1", listening))

  const allTo = (address) => received.filter(({ to }) => to.includes(address))
  const firstTo = (address) =>
    vi.waitUntil(() => allTo(address)[0], { timeout: 60_000, interval: 10 })
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    received,
    allTo,
    firstTo,
    /** Follows the link that a new owner is mailed, after which their agency may send mail. */
    confirm: async (owner) =>
      owner.auth.useLink({ code: (await firstTo(owner.member.email)).code }),
    close: () => new Promise((closed) => smtp.close(closed)),
  }
}
