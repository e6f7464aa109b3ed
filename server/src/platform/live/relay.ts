import { recurring, type Recurring } from "../system/recurring"
import { StartupError } from "../system/startup-error"
import { openChannel, type Channel } from "./channel"
import type { LiveHub, Signal } from "./hub"

const BATCH_DELAY_MS = 20
const CHECK_EVERY_MS = 2000
/** Past this many, what could not be sent is replaced by one call to catch up. */
const MAX_WAITING = 20_000

/**
 * Carries a hub's signals to the other servers on the same PostgreSQL. NOTIFY inside a write would
 * serialise all commits, so signals go afterwards, in batches. They can therefore be lost with
 * a connection or a server, and whenever that may have happened the sockets are made to catch up.
 */
export class Relay {
  private channel?: Channel
  /** The other servers. If one vanishes without sending `goodbye`, it may have lost signals. */
  private peers = new Set<number>()
  private waiting = new Set<string>()
  private timer?: NodeJS.Timeout
  private sending: Promise<void> = Promise.resolve()
  private checks?: Recurring

  /** `store` tells where this server keeps files, which must be where the others do. */
  constructor(
    private readonly url: string,
    private readonly store: string,
    private readonly hub: LiveHub,
    private readonly onError: (error: unknown) => void,
  ) {}

  async start(): Promise<void> {
    if ((await this.connect()).some((label) => label !== this.store))
      throw new StartupError(
        "Another server is using this database, and keeps its files somewhere else. To run several, give them all the same S3_ENDPOINT and S3_BUCKET.",
      )
    this.hub.onSignal = (signal) => this.queue(signal)
    // While the database is away every try fails, and the loss has been logged once already.
    this.checks = recurring(
      CHECK_EVERY_MS,
      () => this.check(),
      () => {},
    )
  }

  async stop(): Promise<void> {
    await this.checks?.stop()
    clearTimeout(this.timer)
    await this.sending
    this.waiting.add(JSON.stringify({ goodbye: true }))
    await this.flush()
    this.channel?.close()
    this.channel = undefined
  }

  private queue(signal: Signal): void {
    if (!this.channel && this.waiting.size >= MAX_WAITING)
      this.waiting = new Set([JSON.stringify({ catchUp: true } satisfies Signal)])
    // A repeat goes last, as an event may carry a state that those between have changed.
    const json = JSON.stringify(signal)
    this.waiting.delete(json)
    this.waiting.add(json)
    this.flushSoon()
  }

  private flushSoon(): void {
    this.timer ??= setTimeout(async () => {
      await (this.sending = this.flush())
      this.timer = undefined
      if (this.channel && this.waiting.size) this.flushSoon()
    }, BATCH_DELAY_MS)
  }

  private async flush(): Promise<void> {
    const { channel, waiting } = this
    if (!channel) return
    this.waiting = new Set()
    await channel.send(`[${[...waiting].join()}]`).catch((error: unknown) => {
      this.waiting = new Set([...waiting, ...this.waiting])
      this.onLost(channel, error)
    })
  }

  /** Gives the other servers' labels. */
  private async connect(): Promise<string[]> {
    const channel: Channel = await openChannel(this.url, this.store, {
      batch: (json, from) => this.receive(JSON.parse(json), from),
      lost: (error) => this.onLost(channel, error),
    })
    const others = await channel.others().catch((error: unknown) => {
      channel.close()
      throw error
    })
    this.channel = channel
    this.peers = new Set(others.map(({ pid }) => pid))
    // Even an empty batch makes this server known, so that its death would be noticed.
    this.flushSoon()
    return others.map(({ label }) => label)
  }

  private receive(signals: (Signal | { goodbye: true })[], from: number): void {
    this.peers.add(from)
    for (const signal of signals) {
      if ("goodbye" in signal) this.peers.delete(from)
      else this.hub.receive(signal)
    }
  }

  private onLost(channel: Channel, cause: unknown): void {
    if (channel !== this.channel) return
    channel.close()
    this.channel = undefined
    this.onError(new Error("The connection for live events was lost.", { cause }))
    this.hub.receive({ catchUp: true })
  }

  private async check(): Promise<void> {
    const { channel } = this
    if (!channel) {
      await this.connect()
      return this.hub.receive({ catchUp: true })
    }
    const expected = [...this.peers]
    const others = await channel.others().catch((error: unknown) => this.onLost(channel, error))
    const gone = expected.filter((peer) => others?.every(({ pid }) => pid !== peer))
    if (gone.filter((peer) => this.peers.delete(peer)).length) this.hub.receive({ catchUp: true })
  }
}
