import type { Transfer, TransferAnswer } from "./types"

/** The stall guard decides when to give up. With no time at all, iOS would do so after a minute. */
const TIMEOUT_MS = 3_600_000

/** Posts `fields`, then what `addFile` appends. `fetch` does not report an upload's progress. */
export const postForm = (
  { url, headers, fields = {}, slow, signal, onProgress }: Transfer,
  addFile: (form: FormData) => void,
): Promise<TransferAnswer> =>
  new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error("The upload got no answer."))
    if (signal?.aborted) return fail()
    const request = new XMLHttpRequest()
    request.open("POST", url)
    if (slow) request.timeout = TIMEOUT_MS
    for (const [header, value] of Object.entries(headers)) request.setRequestHeader(header, value)
    request.upload.onprogress = ({ loaded, total }) => total > 0 && onProgress?.(loaded / total)
    request.onload = () => resolve({ status: request.status, body: request.responseText })
    request.onerror = request.onabort = request.ontimeout = fail
    signal?.addEventListener("abort", () => request.abort())
    const form = new FormData()
    for (const [field, value] of Object.entries(fields)) form.append(field, value)
    addFile(form)
    request.send(form)
  })
