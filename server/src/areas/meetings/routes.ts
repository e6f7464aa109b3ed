import { api } from "@field-agency/core"

import type { Router } from "#platform"
import { cancelMeeting, createMeeting, deleteMeeting, editMeeting } from "./actions"
import { listMeetings, listOwnMeetings, readMeeting } from "./queries"

export function serveMeetings(router: Router): void {
  router.serve(api.meetings.list, (ctx, { query }) => listMeetings(ctx, query))
  router.serve(api.meetings.get, (ctx, { params }) => readMeeting(ctx, params.id))
  router.serve(api.meetings.create, (ctx, { body }) => createMeeting(ctx, body))
  router.serve(api.meetings.update, (ctx, { params, body }) => editMeeting(ctx, params.id, body))
  router.serve(api.meetings.cancel, (ctx, { params, body }) =>
    cancelMeeting(ctx, params.id, body.version),
  )
  router.serve(api.meetings.remove, (ctx, { params, query }) =>
    deleteMeeting(ctx, params.id, query.version),
  )

  router.serve(api.companion.meetings, (ctx, { query }) => listOwnMeetings(ctx, query))
}
