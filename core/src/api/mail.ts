import { Outreach } from "../schemas/agents"
import * as s from "../schemas/mail"
import { manager, paged } from "./endpoint"

export const mail = {
  status: manager("GET /mail", "Whether e-mail is going out, and why not", {
    answer: s.MailStatus,
  }),
  failures: manager(
    "GET /mail/failures",
    "The people whose last e-mail did not go",
    paged(s.FailedRecipient, s.MailFailureQuery),
  ),
  resendInvitations: manager(
    "POST /mail/resend-invitations",
    "Invite again each agent whose invitation was given up",
    { answer: Outreach },
  ),
}
