import { workerMain } from "../../../platform/system/worker-main"
import { readRows } from "./rows"
import { readTable } from "./table"

await workerMain(async ({ bytes, country }: { bytes: Uint8Array; country: string | null }) =>
  readRows(await readTable(bytes), country),
)
