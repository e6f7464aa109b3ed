import * as z from "zod"

import { LIMITS } from "../limits"
import { Email, Id, line, OwnId, Timestamp, Version, Versioned } from "./common"
import { COUNTRY_CODES } from "./countries"
import { CURRENCY_CODES } from "./currencies"
import { Language } from "./languages"

export const Role = z.enum(["owner", "manager"])
export type Role = z.infer<typeof Role>

export const Member = z.object({
  uid: Id,
  agencyId: Id.nullable(),
  role: Role.nullable(),
  name: z.string(),
  email: z.string(),
})
export type Member = z.infer<typeof Member>

/** A member as the agency lists them. `id` equals `uid`; `joinedAt` is null while only invited. */
export const Colleague = Member.extend({
  id: Id,
  joinedAt: Timestamp.nullable(),
  invitationState: z
    .enum(["queued", "sent", "not_mailed", "failed"])
    .nullable()
    .describe("What became of the last invitation's e-mail, if that is known."),
  version: Version,
})
export type Colleague = z.infer<typeof Colleague>

export const Agency = z.object({
  id: Id,
  name: z.string(),
  currency: z.string(),
  country: z.string().nullable(),
  timeZone: z.string(),
  language: z.string().optional().describe("What agents read until they choose for themselves."),
  createdAt: Timestamp,
  version: Version,
})
export type Agency = z.infer<typeof Agency>

const PersonName = line(200, "Enter a name.")
const Password = z
  .string("Enter a password.")
  .min(LIMITS.shortestPassword, `Use at least ${LIMITS.shortestPassword} characters.`)
  .max(1000, "Use at most 1000 characters.")

export const Registration = z.object({ name: PersonName, email: Email, password: Password })
export const Credentials = z.object({
  email: Email,
  password: z.string("Enter your password.").min(1, "Enter your password.").max(1000),
})
export const LinkRequest = z.object({ email: Email })
export const LinkRequested = z.object({
  limited: z
    .literal(true)
    .optional()
    .describe(
      "Your network has asked for many links, so only an address with an account gets one.",
    ),
})
export type LinkRequested = z.infer<typeof LinkRequested>
export const LinkCode = z.object({ code: z.string("Give the link's code.").max(200) })
export const LinkUse = LinkCode.extend({
  password: Credentials.shape.password
    .optional()
    .describe(
      "Where the preview has `needsPassword`, leaving it out ends the password and all tokens.",
    ),
  newPassword: Password.optional().describe("Replaces the password, and ends all other tokens."),
})
export type LinkUse = z.infer<typeof LinkUse>
export const LinkPreview = z.object({
  email: z.string(),
  joins: z.string().nullable().describe("For an invitation, the name of its agency."),
  leaves: z
    .string()
    .nullable()
    .describe("The account's present agency. Joining deletes it, or is refused if it is in use."),
  needsPassword: z
    .boolean()
    .describe(
      "The account is unconfirmed and has a password, and the caller holds no token of it.",
    ),
})
export type LinkPreview = z.infer<typeof LinkPreview>
export const PasswordChange = z.object({
  password: Password,
  current: z.string().max(1000).nullish(),
})
export const ProfileChange = z.object({ name: PersonName })

export const SignedIn = z.object({ token: z.string(), member: Member })
export type SignedIn = z.infer<typeof SignedIn>

export const SignedInByLink = SignedIn.extend({
  hasPassword: z
    .boolean()
    .describe("False for a new account, and where the link ended the old password."),
})

const AgencyInvitation = z.object({ agencyId: Id, agencyName: z.string(), expired: z.boolean() })
export type AgencyInvitation = z.infer<typeof AgencyInvitation>
export const InvitationChoice = AgencyInvitation.pick({ agencyId: true })

export const Me = z.object({
  member: Member,
  agency: Agency.nullable(),
  today: z.iso.date().describe("The day it is in the agency's time zone."),
  hasPassword: z.boolean(),
  confirmed: z.boolean().describe("This account has used a link that was sent to its address."),
  invitations: z
    .array(AgencyInvitation)
    .describe("Listed only to a confirmed account that has no agency."),
  removedFrom: z
    .string()
    .nullable()
    .describe("While it has no agency, the name of the one that last removed this account."),
  mailHeld: z
    .boolean()
    .describe("The agency's e-mail waits until this account uses a link sent to its address."),
})
export type Me = z.infer<typeof Me>

/** With all that `GET /me` would say, so that an app need not ask before its first screen. */
export const SignedInByPassword = SignedIn.extend(Me.shape)
export type SignedInByPassword = z.infer<typeof SignedInByPassword>

const AgencyFields = z.object({
  name: line(200, "Enter the agency's name."),
  currency: line(10, "Choose a currency.")
    .toUpperCase()
    .refine(
      (code) => CURRENCY_CODES.includes(code),
      "Use an ISO currency code, such as INR or KES.",
    ),
  country: line(10)
    .toUpperCase()
    .refine(
      (code) => COUNTRY_CODES.includes(code),
      "Use a two-letter country code, such as IN or KE.",
    )
    .nullish(),
  timeZone: line(64, "Enter a time zone, such as Asia/Kolkata.").optional(),
  language: Language.optional(),
})
export const NewAgency = AgencyFields.extend(OwnId.shape)
export const AgencyChange = AgencyFields.partial().extend(Versioned.shape)

export const NewColleague = z.object({ name: PersonName, email: Email })
export const ColleagueChange = Versioned.extend({ role: Role.optional() })

export const Health = z.object({
  product: z.literal("field-agency"),
  mail: z
    .enum(["smtp", "folder"])
    .describe("With `folder`, each e-mail is a file in DATA_DIR/mail and none is sent."),
  mailPaused: z.boolean().optional().describe("The mail server is at fault, so e-mail waits."),
  registration: z.enum(["open", "closed"]).describe("Whether this caller may register now."),
})
