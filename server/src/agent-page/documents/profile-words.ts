import type { Gap, OwnProfile } from "@field-agency/core"

import { translateReadyMade, type Words } from "#words"

/** The profile with each ready-made label, hint and reason in the reader's language. */
export function translateProfile(words: Words, profile: OwnProfile): OwnProfile {
  const say = (text: string): string => translateReadyMade(words, text)
  const gap = ({ cause, label }: Gap): Gap => ({ cause, label: label && say(label) })
  const sent = <One extends { label: string; reason: string | null }>(one: One): One => ({
    ...one,
    label: say(one.label),
    reason: one.reason && say(one.reason),
  })
  const names = (entry: { label: string; hint: string }) => ({
    label: say(entry.label),
    hint: say(entry.hint),
  })
  return {
    ...profile,
    rejectReason: profile.rejectReason && say(profile.rejectReason),
    gaps: profile.gaps.map(gap),
    detailGaps: profile.detailGaps.map(gap),
    documents: profile.documents.map(sent),
    checklist: profile.checklist.map((one) => ({
      ...one,
      ...names(one),
      document: one.document && sent(one.document),
    })),
    details: profile.details.map((one) => ({
      ...one,
      ...names(one),
      answer: one.answer && sent(one.answer),
    })),
  }
}
