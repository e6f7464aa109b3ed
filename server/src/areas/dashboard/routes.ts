import { api } from "@field-agency/core"

import type { Router } from "#platform"
import { listAchievement, readDashboard } from "./queries/dashboard"
import { listViewedItems } from "./queries/views"

export function serveDashboard(router: Router): void {
  router.serve(api.dashboard.get, (ctx, { query }) => readDashboard(ctx, query))
  router.serve(api.dashboard.achievement, (ctx, { query }) => listAchievement(ctx, query))
  router.serve(api.dashboard.views, (ctx, { query }) => listViewedItems(ctx, query))
}
