// A sheet about agents also has columns about other people and firms, under the same headings.

/** As alternatives for a pattern, in lower case. */
export const OTHER_PARTIES =
  "manager|supervisor|leader|lead|rm|asm|tl|mentor|trainer|recruiter|nominee|kin|emergency|father|mother|spouse|guardian|guarantor|referee|referrer|reference|company|shop|business|bank|product|user"

const TITLE = new RegExp(
  `^((next of|team|area|sales|branch|reporting) )?(${OTHER_PARTIES})(['’]?s)?( (account|contact|details?|info|information))*$`,
  "i",
)

/** Whether a heading over several columns, such as "Nominee details", says whose they are. */
export const namesOtherParty = (heading: string): boolean => TITLE.test(heading)
