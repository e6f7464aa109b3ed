export const MB = 1024 * 1024

/** Every limit of the product. The server enforces them and docs/limits.md lists them. */
export const LIMITS = {
  agentsPerAgency: 100_000,
  importRows: 20_000,
  importBytes: 10 * MB,
  importUnpackedBytes: 100 * MB,
  documentKinds: 50,
  documentsPerAgent: 500,
  pagesPerDocument: 10,
  answerLength: 500,
  agreementLength: 10_000,
  groupsPerEntry: 500,
  modulesPerProgram: 150,
  programBytes: 500 * 1024,
  pagesPerFile: 300,
  picturesPerImport: 500,
  markdownLines: 5000,
  markdownCells: 10_000,
  markdownMarks: 30_000,
  markdownIndent: 80,
  questionsPerModule: 20,
  optionsPerQuestion: 8,
  targetValue: 1e12,
  payoutLines: 20_000,
  dashboardAgents: 100,
  documentBytes: 50 * MB,
  videoBytes: 500 * MB,
  sharesPerTask: 20_000,
  taskQuantity: 1_000_000_000,
  questionLength: 300,
  keywordsPerAnswer: 30,
  itemsPerAnswer: 10,
  faqBytes: 750 * 1024,
  requestBytes: 5 * MB,
  pageSize: 50,
  largestPage: 500,
  lessonPageBytes: MB,
  shortestPassword: 8,
  wrongPasswords: 10,
  /** This and the next two are for one network address, which a whole office may share. */
  newAccountsPerHour: 60,
  newAgenciesPerDay: 24,
  signInLinksPerHour: 60,
  newAgencyMailsPerDay: 200,
  newAgencyStorageBytes: 200 * MB,
} as const

/** How long things last, and how far ahead people are warned. */
export const PERIODS = {
  invitationDays: 14,
  signInLinkMinutes: 30,
  /** After a sign-in link, a new password needs no current one for this long. */
  passwordResetMinutes: 30,
  passwordPauseMinutes: 15,
  tokenIdleDays: 90,
  idempotencyKeyDays: 30,
  unattachedFileDays: 1,
  /** A draft lives on its device, and may wait there long before it is saved. */
  draftPictureDays: 90,
  /** A picture that an edit drops may come back, by Undo or with a colleague's unsaved edit. */
  droppedPictureDays: 7,
  signedUrlMinutes: 60,
  reviewClaimMinutes: 5,
  /** A notice stays in rounds of messages for this long. */
  roundDays: 30,
  expiryWarningDays: 30,
  dueWarningDays: 2,
  /** A repeating program reopens this long before the agent's own date. */
  repeatNoticeDays: 14,
  toolkitChartDays: 30,
  meetingWarningMinutes: 10,
} as const
