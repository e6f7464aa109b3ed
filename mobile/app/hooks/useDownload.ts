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

  async function fetchText(input?: AnyInput): Promise<string> {
    const text = dataOrThrow(await callAny<string>(api, endpoint, input))
    const unmarked = endpoint.download === "text/csv" && !text.startsWith(BYTE_ORDER_MARK)
    return unmarked ? BYTE_ORDER_MARK + text : text
  }

  return {
    save: (name, ...[input]) =>
      run(async () => files.saveText(name, endpoint.download, await fetchText(input as AnyInput))),
    print: (...[input]) => run(async () => files.print(await fetchText(input as AnyInput))),
    pending,
  }
}
