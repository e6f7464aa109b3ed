// Runs the server and Expo for a phone on the same network. The app is given the server's address.
import { networkInterfaces } from "node:os"

import { prepare, runServer } from "./prepare.js"
import { runBeside } from "./run.js"

const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vbox|tun|utun|tailscale|vEthernet)/i

function addressOnNetwork() {
  const found = Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL.test(name) ? [] : addresses))
    .find(
      ({ family, internal, address }) =>
        family === "IPv4" && !internal && !address.startsWith("169.254."),
    )
  if (found) return found.address
  console.error("This computer is on no network. Join the phone's Wi-Fi, or set PUBLIC_URL.")
  process.exit(1)
}

const serverUrl =
  (process.env.PUBLIC_URL ||= `http://${addressOnNetwork()}:${process.env.PORT || 3000}`)
process.env.HOST ||= "0.0.0.0"

prepare("server", "app")
await runServer()
console.log("Anyone on this network can reach the server until you stop it.\n")

// Metro's cache holds the address from the last run, which may have been on another network.
runBeside("expo/bin/cli", "start --lan --clear", {
  folder: "mobile",
  settings: {
    // Offline, Expo ignores its login, which Expo Go on an iPhone demands.
    EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? "1",
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: new URL(serverUrl).hostname,
  },
})
