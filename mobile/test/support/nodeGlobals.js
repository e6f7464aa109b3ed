// Kept before Expo replaces them with versions that need a phone.
globalThis.nodeNetwork = {
  fetch,
  Request,
  Response,
  Headers,
  FormData,
  Blob,
  URL,
  URLSearchParams,
  ReadableStream,
  TextDecoder,
  AbortController,
  AbortSignal,
}
