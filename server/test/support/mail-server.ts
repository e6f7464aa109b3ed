import { setTimeout as sleep } from "node:timers/promises"
import { simpleParser } from "mailparser"
import { SMTPServer } from "smtp-server"

/**
 * A real SMTP server on loopback. Each of `received` is `{ to, mail, code }`, and each of `asked` is
 * `{ step, to, secure }`. `refuse(step, to)` may give a reply such as "550 5.1.1 No such user" for
 * the step "AUTH", "RCPT" or "DATA".
 */
export async function startMailServer({ host = "127.0.0.1", startTls = false } = {}) {
  const received = []
  const asked = []
  const refusalOf = (step, { secure }, to = undefined) => {
    asked.push({ step, to, secure })
    const reply = server.refuse?.(step, to)
    return reply
      ? Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply) })
      : null
  }
  const smtp = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: startTls ? [] : ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username }, session, done) => done(refusalOf("AUTH", session), { user: username }),
    onRcptTo: ({ address }, session, done) => done(refusalOf("RCPT", session, address)),
    onData(stream, session, done) {
      const to = session.envelope.rcptTo.map(({ address }) => address)
      simpleParser(stream).then((mail) => {
        const refusal = refusalOf("DATA", session, to[0])
        if (!refusal) received.push({ to, mail, code: mail.text.match(/\?code=(\w+)/)?.[1] })
        done(refusal)
      }, done)
    },
  })
  // A sender that is killed resets its connections.
  smtp.on("error", () => {})
  await new Promise((listening) => smtp.listen(0, host, listening))

  const allTo = (address) => received.filter(({ to }) => to.includes(address))
  async function firstTo(address) {
    for (const end = Date.now() + 60_000; Date.now() < end; await sleep(10))
      if (allTo(address).length) return allTo(address)[0]
    throw new Error(`No e-mail came for ${address}.`)
  }
  const server = {
    url: `smtp://${host}:${smtp.server.address().port}`,
    received,
    asked,
    refuse: undefined,
    allTo,
    firstTo,
    /** Follows the link that a new owner is mailed, after which their agency may send mail. */
    confirm: async (owner) =>
      owner.auth.useLink({ code: (await firstTo(owner.member.email)).code }),
    close: () => new Promise((closed) => smtp.close(closed)),
  }
  return server
}
