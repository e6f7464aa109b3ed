import * as s from "../schemas/accounts"
import { account, anyone, creation, deletion, manager, owner, paged } from "./endpoint"

export const server = {
  health: anyone("GET /health", "Answers once the server can serve", { answer: s.Health }),
}

export const auth = {
  register: anyone("POST /auth/register", "Create an account", {
    body: s.Registration,
    answer: s.SignedInByPassword,
    status: 201,
    secret: true,
  }),
  login: anyone("POST /auth/login", "Sign in with a password", {
    body: s.Credentials,
    answer: s.SignedInByPassword,
    secret: true,
  }),
  sendLink: anyone("POST /auth/magic", "E-mail a sign-in link", {
    body: s.LinkRequest,
    answer: s.LinkRequested,
    status: 202,
  }),
  previewLink: anyone("POST /auth/magic/preview", "Say what a link would do, without using it", {
    body: s.LinkCode,
    answer: s.LinkPreview,
  }),
  useLink: anyone("POST /auth/magic/verify", "Sign in with a link's code, once", {
    body: s.LinkUse,
    answer: s.SignedInByLink,
    secret: true,
  }),
  logout: account("POST /auth/logout", "End this token"),
}

export const me = {
  get: account("GET /me", "Who is signed in", { answer: s.Me }),
  update: account("PATCH /me", "Change your name", { body: s.ProfileChange, answer: s.Me }),
  join: account("POST /me/join", "Accept one of your invitations", {
    body: s.InvitationChoice,
    answer: s.Me,
  }),
  setPassword: account("PUT /me/password", "Set a password and end your other tokens", {
    body: s.PasswordChange,
    answer: s.Me,
  }),
}

export const agency = {
  create: account(
    "POST /agency",
    "Create an agency and become its owner",
    creation(s.NewAgency, s.Agency),
  ),
  get: manager("GET /agency", "Your agency", { answer: s.Agency }),
  update: owner("PATCH /agency", "Edit the agency", { body: s.AgencyChange, answer: s.Agency }),
}

export const members = {
  list: manager("GET /members", "List owners and managers", paged(s.Colleague)),
  get: manager("GET /members/:id", "One member", { answer: s.Colleague }),
  create: owner(
    "POST /members",
    "Invite a manager by e-mail",
    creation(s.NewColleague, s.Colleague),
  ),
  update: owner("PATCH /members/:id", "Change a member's role", {
    body: s.ColleagueChange,
    answer: s.Colleague,
  }),
  remove: owner("DELETE /members/:id", "Remove a member and end their tokens", deletion),
}
