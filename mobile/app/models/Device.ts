import { Channel, type Member, type SignedIn, type SignOutReason } from "@field-agency/core"
import { type Instance, types } from "mobx-state-tree"
import { createContext } from "react"

import { fixedAddress } from "@/services/address/address"
import { SCHEME_CHOICES, type SchemeChoice } from "@/theme"
import { useRequiredContext } from "@/utils/useRequiredContext"

import { Personal } from "./Personal"

/** What lives on this device alone. The server's records are in react-query, never here. */
export const Device = types
  .model("Device", {
    chosenAddress: types.maybeNull(types.string),
    scheme: types.optional(types.enumeration<SchemeChoice>([...SCHEME_CHOICES]), "dark"),
    askedToNotify: false,
    muted: false,
    channel: types.optional(types.enumeration<Channel>(Channel.options), "whatsapp"),
    personal: types.optional(Personal, {}),
  })
  // The token has a secure store of its own, so it stays out of snapshots.
  .volatile(() => ({
    token: null as string | null,
    expired: false,
    removed: false,
    /** Who has just signed out or been removed. Only that deletes their unsent edits and drafts. */
    signedOutUid: null as string | null,
  }))
  .views((self) => ({
    get address(): string | null {
      return fixedAddress() ?? self.chosenAddress
    },
    get notifies(): boolean {
      return self.askedToNotify && !self.muted
    },
  }))
  .actions((self) => {
    function identify({ uid, agencyId }: Member): void {
      const current = self.personal
      const same = current.uid === uid && (current.agencyId ?? agencyId) === agencyId
      if (same) current.agencyId = agencyId
      else self.personal = Personal.create({ uid, agencyId })
    }

    function clearMember(): void {
      self.token = null
      self.expired = false
      self.removed = false
      self.personal = Personal.create()
    }

    function signOut(): void {
      self.signedOutUid = self.personal.uid
      clearMember()
    }

    return {
      identify,
      signOut,
      signIn({ token, member }: SignedIn): void {
        identify(member)
        self.token = token
        self.expired = false
        self.removed = false
        self.signedOutUid = null
      },
      resume(token: string | null): void {
        // iOS keeps the keychain after an uninstall, so a token with no stored member is ignored.
        self.token = self.personal.uid ? token : null
      },
      expire(token: string, reason?: SignOutReason): void {
        if (token !== self.token) return
        if (reason === "removed") {
          signOut()
          self.removed = true
        } else {
          self.token = null
          self.expired = true
        }
      },
      chooseAddress(address: string): void {
        if (address !== self.chosenAddress) clearMember()
        self.chosenAddress = address
      },
      setNotifies(on: boolean): void {
        self.askedToNotify = true
        self.muted = !on
      },
      setChannel(channel: Channel): void {
        self.channel = channel
      },
      setScheme(scheme: SchemeChoice): void {
        self.scheme = scheme
      },
    }
  })
export type Device = Instance<typeof Device>

export const DeviceContext = createContext<Device | null>(null)

/** A component that reads the store must be wrapped in mobx's `observer`. */
export const useDevice = (): Device => useRequiredContext(DeviceContext)
