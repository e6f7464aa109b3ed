import type { Page, PageQuery, Requirement } from "@field-agency/core"

import type { AgencyContext } from "../../../platform/context"
import { selectPage } from "../../../platform/database/paging"
import { db } from "../../../platform/database/query-builder"
import { requireRow } from "../../../platform/database/records"

const REQUIREMENTS = db
  .selectFrom("document_requirements")
  .select(["id", "kind", "label", "required", "expires", "version"])
const CHECKLIST = REQUIREMENTS.orderBy("position")

export const readChecklist = (ctx: AgencyContext): Promise<Requirement[]> => ctx.rows(CHECKLIST)

export const listChecklist = (ctx: AgencyContext, query: PageQuery): Promise<Page<Requirement>> =>
  selectPage(ctx, REQUIREMENTS, query, { order: ["position"] })

export const readRequirement = (ctx: AgencyContext, id: string): Promise<Requirement> =>
  requireRow(ctx, "document_requirements", id, REQUIREMENTS.where("id", "=", id))
