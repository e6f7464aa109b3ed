import { Id, pageOf, PageQuery } from "../schemas/common"
import { AgentAchievement, Dashboard, ViewedItem } from "../schemas/dashboard"
import { rangeInOrder, ReportFilter } from "../schemas/targets"
import { manager } from "./endpoint"

export const dashboard = {
  get: manager("GET /dashboard", "The figures on Home; the counts ignore `from` and `to`", {
    query: ReportFilter.check(rangeInOrder),
    answer: Dashboard,
  }),
  achievement: manager("GET /dashboard/achievement", "Every agent's achievement, highest first", {
    query: ReportFilter.extend(PageQuery.shape).check(rangeInOrder),
    answer: pageOf(AgentAchievement.extend({ id: Id })),
  }),
  views: manager(
    "GET /dashboard/views",
    "The toolkit items that were viewed, the most viewed first",
    {
      query: ReportFilter.extend(PageQuery.shape).check(rangeInOrder),
      answer: pageOf(ViewedItem),
    },
  ),
}
