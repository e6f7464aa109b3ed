/** A mobile connection can die without an error. */
const TIMEOUT_MS = 60_000

export interface Answer {
  /** 0 if none came. */
  status: number
  page: Document | null
}

/** Posts a form. `fetch` cannot report an upload's progress. */
export function post(
  url: string,
  data: FormData,
  onProgress: (percent: number) => void,
): Promise<Answer> {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest()
    const abortLater = () => setTimeout(() => request.abort(), TIMEOUT_MS)
    let timer = abortLater()
    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(timer)
      timer = abortLater()
      if (total) onProgress(Math.floor((100 * loaded) / total))
    }
    request.onloadend = () => {
      clearTimeout(timer)
      resolve({ status: request.status, page: request.response })
    }
    request.open("POST", url)
    request.responseType = "document"
    request.send(data)
  })
}
