import type { Endpoint } from "@field-agency/core"

import { useServices } from "@/services"
import { type AnyInput, callAny, dataOrThrow, type Input, type InputArgs } from "@/services/api"

import { useExternalAction } from "./useExternalAction"

/** Without it, Excel reads UTF-8 as another encoding. Decoding the answer may have dropped it. */
const BYTE_ORDER_MARK = "\ufeff"

/** Neither throws: a toast shows the failure. */
export interface Download<E extends Endpoint> {
  /** `name` includes the extension. */
  save(name: string, ...args: InputArgs<Input<E>>): Promise<void>
  print(...args: InputArgs<Input<E>>): Promise<void>
  pending: boolean
}

/** Saves or prints an endpoint's document: `useDownload(api.roster.export).save("agents.csv")`. */
export function useDownload<E extends Endpoint & { download: string }>(endpoint: E): Download<E> {
  const { api, files } = useServices()
  const { run, pending } = useExternalAction()

  const fetchDocument = async <Content>(input: unknown): Promise<Content> =>
    dataOrThrow(await callAny<Content>(api, endpoint, input as AnyInput))

  async function save(name: string, input: unknown): Promise<void> {
    const content = await fetchDocument<string | Uint8Array<ArrayBuffer>>(input)
    const isCsv = typeof content === "string" && endpoint.download === "text/csv"
    const unmarked = isCsv && !content.startsWith(BYTE_ORDER_MARK)
    await files.save(name, endpoint.download, unmarked ? BYTE_ORDER_MARK + content : content)
  }

  return {
    save: (name, ...[input]) => run(() => save(name, input)),
    print: (...[input]) => run(async () => files.print(await fetchDocument(input))),
    pending,
  }
}
