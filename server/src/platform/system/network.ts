import type { MailStatus } from "@field-agency/core"
import type { FastifyRequest } from "fastify"
import ipaddr from "ipaddr.js"

const FORWARDING_HEADER =
  /^(forwarded|via|x-forwarded-.+|x-real-ip|(x|true)-client-ip|cf-connecting-ip)$/

export const wasForwarded = ({ headers }: FastifyRequest): boolean =>
  Object.keys(headers).some((name) => FORWARDING_HEADER.test(name))

/** Takes a host as `HOST` or a URL gives it. */
export function isLoopback(host: string): boolean {
  const address = host.replace(/^\[(.*)\]$/, "$1")
  if (ipaddr.isValid(address)) return ipaddr.process(address).range() === "loopback"
  return /(^|\.)localhost$/i.test(host)
}

/** Takes a host as a URL gives it. A name with no dot, or under `.local`, is known only nearby. */
export function reachOf(host: string): MailStatus["linksOpen"] {
  if (isLoopback(host)) return "this_computer"
  const address = host.replace(/^\[(.*)\]$/, "$1")
  if (!ipaddr.isValid(address))
    return /^[^.]+$|\.(local|lan|internal|home\.arpa)$/i.test(host) ? "this_network" : "anywhere"
  const range = ipaddr.process(address).range()
  if (range === "unspecified") return "this_computer"
  return range === "unicast" ? "anywhere" : "this_network"
}

/** The caller's IPv4 address, or their IPv6 /64, since one subscriber has every address in it. */
export function networkOf(ip: string): string {
  // Some proxies add the caller's port, which changes with each connection.
  const text = ip.replace(/^(?:\[(.+)\]|([\d.]+)):\d+$/, "$1$2")
  if (!ipaddr.isValid(text)) return "unknown"
  const address = ipaddr.process(text)
  return String(
    address.kind() === "ipv4" ? address : ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`),
  )
}
