import { Dashboard } from "../schemas/dashboard"
import { manager } from "./endpoint"

export const dashboard = {
  get: manager("GET /dashboard", "The figures on Home", { answer: Dashboard }),
}
