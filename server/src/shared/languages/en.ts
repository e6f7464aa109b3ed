// All that agents read, in whole sentences. Every other language has this shape.
import {
  describeGap,
  fileTooLarge,
  PROBLEMS,
  READY_REASONS,
  type Day,
  type Meeting,
  type TargetFields,
} from "@field-agency/core"

import { formatDateTime, formatMoment } from "../../platform/system/time"
import { formatsOf } from "./formats"

const formats = formatsOf("en", "en-GB")
const { day, quantity } = formats

const due = (dueDate: Day | null): string => (dueDate ? ` It is due on ${day(dueDate)}.` : "")
const count = (number: number, one: string, many: string): string =>
  `${number} ${number === 1 ? one : many}`

/** The script gets these from the page, so they are plain strings. */
const script = {
  preparing: "Preparing…",
  sending: "Sending…",
  sendingPercent: "Sending… {percent}%",
  willRetry: "It was not sent. Keep this page open and it will try again, or tap Upload.",
  notUploaded: "It was not sent. Check your connection, then tap Upload.",
  notSaved: "It was not saved. Check your connection, then try again.",
  fileTooLarge: fileTooLarge().message,
  fileRefused: "The server does not take a file of this size or type.",
}
export type ScriptWords = typeof script

/** The same shape with any text, where TypeScript would infer the very English words. */
type AnyText<Part> = Part extends string
  ? string
  : Part extends (...values: infer Values) => infer Said
    ? (...values: Values) => AnyText<Said>
    : { [Name in keyof Part]: AnyText<Part[Name]> }

export type Words = AnyText<typeof en>

export const en = {
  ...formats,
  moment: formatMoment,
  dateTime: formatDateTime,
  gap: describeGap,
  script,

  /** The starter checklist and the ready-made reasons, which are stored in English. */
  stock: {
    ...READY_REASONS.file,
    ...READY_REASONS.answer,
    ...READY_REASONS.rejection,
    document: "Document",
    nationalId: "National ID",
    nationalIdHint: "Any government ID with your photo. Send both sides.",
    face: "Photo of your face",
    faceHint: "Recent, in good light.",
    accountProof: "Proof of payout account",
    accountProofHint: "A statement or a screenshot that shows your name and the account's number.",
    accountNumber: "Payout account number",
    accountNumberHint: "Exactly as it is on your proof.",
    addressProof: "Proof of address",
    licence: "Licence or permit",
  },

  /** As the actions word them, by which each is recognised. A translation may leave a {blank} out. */
  refusals: {
    noAnswer: "Enter an answer.",
    noName: "Say what kind of document this is.",
    noDate: "Enter a date as YYYY-MM-DD.",
    wrongYear: "Enter a year between 1900 and 2199.",
    noExpiry: "Enter the date on which {label} expires.",
    tooLong: "Use at most {most} characters.",
    badCharacter: "Remove the unreadable character.",
    newWording: "The wording of {label} has changed. Read it again.",
    tooManyPages: "A document has at most {most} pages.",
    tooManyDocuments:
      "An agent has at most {most} documents and answers, earlier versions included.",
    withdrawn: "{label} has been withdrawn.",
    replaced: "{label} has been replaced. Look at the new one.",
    onlyReplace: "{label} is {why}, so it can only be replaced.",
    fileTooLarge: "That file is too large. The limit is {most} MB, or {video} MB for a video.",
    fileType: "That type of file is not accepted. Use {types}.",
    fileEmpty: "That file is empty. Download or save it again.",
    pdfCutOff: "That PDF is cut off. Download or save it again.",
    photoDamaged: "That photo is cut off or damaged. Take it again.",
    photoTooLarge:
      "That photo has {size} megapixels, and the limit for its format is {most}. Take it again at the camera's usual size.",
    tiffPages: "That TIFF file has {pages} pages, and a photo has one. Send it as a PDF.",
    uploadCutOff: "The upload was cut off or malformed. Try again.",
    storageFull:
      "This file does not fit in the agency's {most} MB of storage. A manager can delete files, or ask whoever runs the server for more.",
    photosBusy: "The server is busy with other photos. Try again shortly.",
    inOrder: 'These modules are taken in order. Finish "{title}" first.',
    noQuizAnswers: "This module has a quiz. Answer its questions to complete it.",
    notANumber: "Enter a number, such as 100.",
    numberTooLarge: "That number is too large.",
    negative: "The value cannot be negative.",
    resultApproved: "This result is already approved.",
    periodNotBegun: "This target's period has not begun.",
    notWhole: "Enter a whole number from {least} to {most}.",
    overShare: "Enter at most {most}, the whole share.",
  },

  /** For any other refusal, in a language other than English. */
  refusalsByCode: {
    invalid: PROBLEMS.invalid[1],
    unreadable: PROBLEMS.unreadable[1],
    unauthenticated: PROBLEMS.unauthenticated[1],
    link_invalid: PROBLEMS.link_invalid[1],
    forbidden: PROBLEMS.forbidden[1],
    not_found: PROBLEMS.not_found[1],
    file_unavailable: PROBLEMS.file_unavailable[1],
    duplicate: PROBLEMS.duplicate[1],
    stale: PROBLEMS.stale[1],
    quiz_changed: PROBLEMS.quiz_changed[1],
    no_attempts_left: PROBLEMS.no_attempts_left[1],
    wrong_state: PROBLEMS.wrong_state[1],
    too_large: PROBLEMS.too_large[1],
    unsupported_type: PROBLEMS.unsupported_type[1],
    over_limit: PROBLEMS.over_limit[1],
    too_many_attempts: PROBLEMS.too_many_attempts[1],
    internal: PROBLEMS.internal[1],
    unavailable: PROBLEMS.unavailable[1],
  },

  mail: {
    greeting: (name: string | null) => (name ? `Hello ${name},` : "Hello,"),
    openPage: "Open your page:",
    yourLink: (days: number) => `The link is yours alone, and works for ${days} days.`,
  },

  chat: {
    more: (count: number) => `And ${count} more on your page.`,
  },

  notices: {
    invitation: (agency: string) => ({
      title: `${agency} invited you`,
      body: `${agency} has added you as a field agent.\nSend your documents and take your training on your page.`,
    }),
    newLink: (agency: string) => ({
      title: `Your link from ${agency}`,
      body: `${agency} has sent you a link to your page.\nIt shows where you stand, and anything that is yours to do.`,
    }),
    documentsWanted: (agency: string) => ({
      title: "Your documents are still needed",
      body: `${agency} is waiting for your documents. Add them and submit.`,
    }),
    requested: (agency: string, lines: string[]) => ({
      title: `${agency} needs more from you`,
      body: [...lines, "Add what is needed on your page."].join("\n"),
    }),
    sentBack: (label: string, reason: string) => ({
      title: `Please send ${label} again`,
      body: `${label} was sent back: ${reason}`,
    }),
    approved: (agency: string, inductions: { title: string; dueDate: Day | null }[]) => ({
      title: "You are approved",
      body: [
        `Welcome to ${agency}.`,
        ...inductions.map(({ title, dueDate }) => `Your next step is "${title}".${due(dueDate)}`),
      ].join("\n"),
    }),
    rejected: (agency: string, reason: string) => ({
      title: "Your application was not approved",
      body: `${agency} gave this reason: ${reason}\nYou can submit again.`,
    }),
    expiring: (label: string, expiresOn: Day, isPast: boolean) => ({
      title: `Please renew ${label}`,
      body: `${label} ${isPast ? "expired" : "expires"} on ${day(expiresOn)}. Send the new one.`,
    }),
    assigned: (title: string, dueDate: Day | null) => ({
      title: `New program: ${title}`,
      body: `You have been assigned "${title}".${due(dueDate)}`,
    }),
    rescheduled: (title: string, dueDate: Day | null) => ({
      title: `New due date: ${title}`,
      body: dueDate
        ? `"${title}" is now due on ${day(dueDate)}.`
        : `"${title}" no longer has a due date.`,
    }),
    attemptGranted: (title: string, module: string) => ({
      title: `Another attempt: ${title}`,
      body: `You can try the quiz of "${module}" once more.`,
    }),
    takeAgain: (title: string, dueDate: Day | null) => ({
      title: `Take again: ${title}`,
      body: `"${title}" has modules for you to take again.${due(dueDate)}`,
    }),
    reopened: (title: string, dueDate: Day | null) => ({
      title: `New material: ${title}`,
      body: `"${title}" has new material for you to complete.${due(dueDate)}`,
    }),
    unfinished: (title: string, dueDate: Day | null) => ({
      title: `Reminder: ${title}`,
      body: `You have not finished "${title}".${due(dueDate)}`,
    }),
    overdue: (title: string, dueDate: Day) => ({
      title: `Overdue: ${title}`,
      body: `"${title}" was due on ${day(dueDate)}. Please finish it.`,
    }),
    meeting: ({ title, durationMin, joinUrl }: Meeting, start: string, isChange: boolean) => ({
      title: `${isChange ? "Meeting changed" : "Meeting"}: ${title}`,
      body: `"${title}" is on ${start}, for ${durationMin} min.\nJoin at ${joinUrl}`,
    }),
    meetingCancelled: (title: string, start: string) => ({
      title: `Meeting cancelled: ${title}`,
      body: `"${title}" on ${start} is cancelled. You need not attend.`,
    }),
    task: (title: string, share: number | null, dueDate: Day | null) => ({
      title: `Task: ${title}`,
      body: `You have been given "${title}".${share ? ` Your share is ${share}.` : ""}${due(dueDate)}`,
    }),
    taskRescheduled: (title: string, share: number | null, dueDate: Day | null) => ({
      title: `New due date: ${title}`,
      body: `Your task "${title}" ${dueDate ? `is now due on ${day(dueDate)}` : "no longer has a due date"}.${share ? ` Your share is ${share}.` : ""}`,
    }),
    taskWithdrawn: (title: string, credited: number) => ({
      title: `Task withdrawn: ${title}`,
      body: `You need do no more of "${title}".${credited ? ` You are credited with the ${credited} that you did.` : ""}`,
    }),
    target: (terms: TargetFields, isChange: boolean) => ({
      title: `${isChange ? "Changed" : "New"} target: ${terms.product}`,
      body: `Your goal is ${quantity(terms.goalValue, terms.unit)}, from ${day(terms.periodStart)} to ${day(terms.periodEnd)}.`,
    }),
    resultApproved: (product: string, achieved: string) => ({
      title: `Approved: ${product}`,
      body: `Your result of ${achieved} was approved.`,
    }),
    resultReturned: (product: string, note: string) => ({
      title: `Returned: ${product}`,
      body: `Your result was returned: ${note}\nYou can submit again.`,
    }),
  },

  layout: {
    product: "Field Agency",
    toDo: "To do",
    toNext: "See what is next",
    showMore: "Show more",
    documents: "Documents",
    programs: "Programs",
    back: "Back",
    nextStep: "Next step",
    signedInAs: (name: string) => `Signed in as ${name}`,
    signOut: "Sign out",
    language: "Language",
  },

  errors: {
    gone: { title: "This is not here", text: "Your manager may have changed or removed it." },
    notYet: {
      title: "This opens once you are approved",
      text: "Your manager must first approve your documents.",
    },
    failed: "That did not work",
    backHome: "Back to your page",
    otherAgent:
      "Someone else has signed in on this phone since this page was opened. Open your own link again.",
    otherSite: "That form came from another site, so it was not sent.",
    cutOff: "The form was cut off on its way. Try again.",
    chooseFile: "Choose a photo or a file first.",
    nameTaken: (label: string) =>
      `You already have a document called ${label}. Give this one another name, or add it under ${label}.`,
    notAsked: "Your manager no longer asks for something that you filled in, so it was not kept.",
    tooManyAnswers: "That form has more answers than a quiz can have.",
    brokenAttachment: "This attachment's link is broken. Tell your manager.",
  },

  signIn: {
    signedOut: {
      title: "You are signed out",
      text: "To open your page, tap the link in any e-mail or message from your agency.",
    },
    deadLink: {
      title: "This link no longer works",
      text: "It was withdrawn, or part of it is missing. Ask your manager for a new one.",
    },
    welcome: (agency: string) => ({
      title: "Your agent page",
      text: `Everything from ${agency} is here. There is nothing to install, and no password.`,
    }),
    continue: "Continue",
    expired: (days: number, canMail: boolean) => ({
      title: "This link has expired",
      text: canMail
        ? `A link works for ${days} days. We can send a new one to the e-mail address that your agency has for you.`
        : `A link works for ${days} days. Ask for a new one, and your manager will message it to your phone.`,
    }),
    mailMe: "E-mail me a new link",
    askForLink: "Ask for a new link",
    linkAsked: (askedNow: boolean) => ({
      title: askedNow ? "Your manager has been asked" : "A new link was asked for already",
      text: "It will come by WhatsApp or SMS, to the number that your agency has for you. If it is urgent, call your manager.",
    }),
    mailDelayed: {
      title: "E-mail is delayed",
      text: "Your new link will be sent when e-mail works again. Your manager can share one with you now.",
    },
    checkMail: (sentNow: boolean) => ({
      title: "Check your e-mail",
      text: `${sentNow ? "A new link is on its way." : "A new link was already sent in the last hour."} Look in your spam folder too. If nothing comes, ask your manager.`,
    }),
  },

  status: {
    toSend: { title: "Send your documents", text: "Add each thing below, then submit." },
    sentBack: { title: "Something was sent back", text: "Put it right below, then submit again." },
    ready: { title: "Ready to submit", text: "Your manager reviews it all once you submit." },
    waiting: (agency: string) => ({
      title: "Waiting for review",
      text: `${agency} has your documents. Their decision will show here.`,
    }),
    moreNeeded: (agency: string) => ({
      title: "Something more is needed",
      text: `${agency} cannot approve you until you add what is marked below. You need not submit again.`,
    }),
    rejected: {
      title: "Not approved",
      text: "You can change your documents and submit them again.",
    },
    approved: "You are approved",
    inOrder: "Your documents are in order.",
    needsAttention:
      "Something below needs your attention. What you add goes straight to your manager.",
    changeWaits: "What you changed is waiting for review. It counts once your manager accepts it.",
    managerWrote: (note: string) => `From your manager: ${note}`,
    submit: "Submit for review",
    submitAgain: "Submit again",
    seenBy: (agency: string) => `Only the managers at ${agency} will see what you send.`,
    lacksAny: "Add at least one document.",
    lacks: {
      one: (label: string) => `Still needed: ${label}`,
      several: (number: number) => `${number} things are still needed.`,
    },
    toType: {
      one: (label: string) => `Fill in ${label}, then submit.`,
      several: (number: number) => `Fill in the last ${number} details, then submit.`,
    },
  },

  entry: {
    required: "Required",
    neededNow: "Needed now",
    requested: "Your manager has asked for this",
    optional: "Optional",
    sentBack: "Sent back",
    waiting: "Waiting for review",
    accepted: "Accepted",
    imported: "On record",
    change: "Change",
    changeNamed: (label: string) => `Change ${label}`,
    save: "Save",
    withdraw: "Withdraw",
    withdrawNamed: (label: string) => `Withdraw ${label}`,
  },

  document: {
    added: "Added",
    pages: (number: number) => count(number, "page", "pages"),
    expires: (day: string) => `expires ${day}`,
    expired: (day: string) => `Expired on ${day}`,
    expiring: (day: string) => `Expires on ${day}. Add the new one.`,
    undated: "Its expiry date is needed",
    first: "Add a document",
    another: "Another document",
    name: "What is it?",
    nameExample: "National ID",
    expiry: "Expiry date",
    expiryIfAny: "Expiry date, if it has one",
    expiryNamed: (label: string) => `Expiry date of ${label}`,
    add: "Add a photo or file",
    addNew: "Add a new photo or file",
    startAgain: "Start again with a new one",
    addPage: (pages: number) =>
      pages === 1 ? "Add the back, or another page" : "Add another page",
    addPageNamed: (label: string) => `Add a page to ${label}`,
    upload: "Upload",
    photo: "Your photo",
    photoAdvice: "Tap to enlarge. If it is blurred or cut off, tap Change and start again.",
  },

  detail: {
    saved: "Saved",
    newValue: "Type the new one",
    private: "Private. Once it is saved, this page hides it.",
    typeAgain: "It is private, so it was not kept. Type it again.",
    stillCounts: (value: string) => `Until this is accepted, ${value} still counts.`,
    agreed: (day: string) => `Agreed on ${day}`,
    read: "Read",
    readNamed: (label: string) => `Read ${label}`,
    readAndAccept: "Read and accept",
    readNewWording: "Read the new wording",
    agree: "I agree",
  },

  toDo: {
    count: (number: number) => `${count(number, "thing", "things")} to do`,
    none: { title: "You are up to date", text: "Anything new from your manager will show here." },
    documents: "A document or a detail is needed",
    unlisted: (number: number) => `And ${number} more, under Programs and in the lists below.`,
    open: {
      documents: "Open your documents",
      program: "Open the program",
      target: "Open the target",
      task: "Open the task",
      meeting: "Open the meeting",
    },
    keep: "To keep this page at hand, choose Add to Home screen in your browser's menu.",
  },

  targets: {
    title: "Targets",
    one: "Target",
    none: "No targets yet. When your manager sets you one, it will show here.",
    goal: (goal: string) => `Target: ${goal}`,
    yourGoal: "Your goal",
    period: (start: string, end: string) => `${start} to ${end}`,
    starts: (day: string) => `Starts on ${day}`,
    ends: (day: string) => `Ends on ${day}`,
    ended: (day: string) => `Ended on ${day}, with no result`,
    approved: "Approved",
    result: (achieved: string, goal: string) => `${achieved} of ${goal}`,
    recordedBy: (name: string) => `${name} entered this result for you.`,
    waiting: "Your manager has your result. Their decision will show here.",
    achieved: (unit: string) => `What you achieved, in ${unit}`,
    addEvidence: "Add evidence (optional)",
    replaceEvidence: "Replace the evidence",
    evidenceStays: "The evidence that you sent stays, unless you replace it.",
    submit: "Submit result",
    change: "Change your result",
    notANumber: "Enter a number, such as 100.",
    chooseAgain: "Choose your evidence again too.",
    alreadyApproved: "This result is already approved, so it was not changed.",
  },

  tasks: {
    title: "Tasks",
    one: "Task",
    none: "No tasks yet. When your manager gives you one, it will show here.",
    done: "Done",
    progress: (done: string, share: string) => `Task: ${done} of ${share} done`,
    ofShare: (share: string) => `done, of your ${share}`,
    soFar: "How many have you done in all?",
    allDone: (share: string) => `I have done all ${share}`,
    started: "I have started",
    notStarted: "I have not started",
    markDone: "Mark as done",
    notDone: "It is not done yet",
    notInRange: (share: string) => `Enter a whole number from 0 to ${share}.`,
    changed: "Your manager has changed this task. Read it, then try again.",
  },

  meetings: {
    title: "Meetings",
    one: "Meeting",
    none: "No meetings are coming up. When you are invited to one, it will show here.",
    when: "When",
    length: "How long",
    minutes: (number: number) => count(number, "minute", "minutes"),
    link: "Link",
    join: "Join the meeting",
    begun: "It has started",
    ended: "It has ended",
    cancelled: "Cancelled",
  },

  toolkit: {
    previewOnly: "This is a preview. Open the file to see all of it.",
    title: "Toolkit",
    none: "Nothing is here yet. Files and links from your manager will show here.",
    moreFolders: "Show more folders",
  },

  help: {
    title: "Help",
    none: "There are no answers here yet. Ask your manager.",
    question: "Your question",
    ask: "Ask",
    noAnswer: "There is no answer to that. Try other words, look below, or ask your manager.",
    another: "Ask another question",
  },

  noticeList: { title: "Notices", none: "Messages from your agency will show here." },

  certificate: {
    title: "Certificate of completion",
    open: "Your certificate",
    awardedTo: "Awarded to",
    forCompleting: "for completing",
    dueAgain: (day: string) => `To be taken again by ${day}`,
    print: "Print or save as PDF",
  },

  programs: {
    welcome: (agency: string) => `You are approved. Welcome to ${agency}.`,
    toFinish: (number: number) => `${count(number, "program", "programs")} to finish`,
    allFinished: "No programs left to finish",
    none: "No programs yet",
    noneAdvice: "When your manager assigns you training, it will show here.",
    later: "Later programs",
    completedOn: (day: string) => `Completed on ${day}`,
    status: { notStarted: "Not started", inProgress: "In progress" },
    overdue: (day: string) => `Overdue · was due ${day}`,
    due: (day: string) => `Due ${day}`,
    notRequired: "No longer required",
    type: { induction: "Induction", training: "Training" },
    module: (number: number) => `Module ${number}`,
    facts: { quiz: "quiz", done: "done", locked: "locked" },
    progress: (done: number, total: number, inOrder: boolean) =>
      `${done} of ${total} done${inOrder ? ", taken in order" : ""}`,
    start: "Start",
    continue: "Continue",
    backToList: "Back to your programs",
    moduleDone: (title: string) => `"${title}" is done.`,
    passed: (score: number) => `Passed with ${score}%.`,
    completed: "You have completed this program.",
  },

  quiz: {
    title: "Quiz",
    passMark: (percent: number) => `Pass mark ${percent}%.`,
    noLimit: "You can try more than once.",
    attemptsLeft: (count: number): string =>
      count === 1 ? "You have 1 attempt left." : `You have ${count} attempts left.`,
    chooseOne: "Choose one.",
    chooseAll: "Choose all that apply.",
    notPassed: (right: number, total: number, score: number, passMark: number) =>
      `Not passed: ${right} of ${total} right (${score}%). You need ${passMark}%.`,
    sentTwice: "That attempt was already checked, and counts once.",
    study: "Study these in the lesson",
    explanations: "Answers explained",
    check: "Check my answers",
    tryAgain: "Try again",
  },
  lesson: {
    position: (number: number, total: number) => `Module ${number} of ${total}`,
    done: "Done",
    image: (caption: string) => (caption ? `Image: ${caption}` : "Image"),
    enlarge: "Tap a picture to enlarge it.",
    attachment: { pdf: "PDF", video: "Video", document: "Document", link: "Link" },
    markDone: "Mark as done",
    next: "Next module",
    backToProgram: "Back to the program",
  },
}
