// A stand-in for expo-file-system that keeps files in memory and transfers them for real.

/** Bytes by address. A folder holds null. */
export const disk = new Map()

export const Paths = { cache: "file:///cache", document: { parentDirectory: "file://" } }
export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 }

export class Directory {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/")
  }
  get exists() {
    return disk.has(this.uri)
  }
  get name() {
    return this.uri.split("/").at(-1)
  }
  list() {
    return [...disk.keys()]
      .map((uri) => new Directory(uri))
      .filter(({ uri, name }) => uri === `${this.uri}/${name}`)
  }
  create() {
    if (this.exists) throw new Error("It already exists.")
    disk.set(this.uri, null)
  }
  delete() {
    if (!this.exists) throw new Error("It does not exist.")
    for (const uri of disk.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) disk.delete(uri)
  }
}

export class File extends Directory {
  static async downloadFileAsync(url, to) {
    const response = await fetch(url)
    if (!response.ok) throw new Error("Unable to download.")
    to.write(await response.arrayBuffer())
  }
  write(bytes) {
    disk.set(this.uri, Buffer.from(bytes))
  }
  get size() {
    return disk.get(this.uri).length
  }
  get contentUri() {
    return this.uri.replace("file://", "content://app")
  }
  move({ uri }) {
    const bytes = disk.get(this.uri)
    this.delete()
    this.uri = uri
    this.write(bytes)
  }
  rename(name) {
    this.move({ uri: this.uri.replace(/[^/]*$/, name) })
  }
  /** Like the real one, it sends the name that the file has on disk, and resolves on any status. */
  async upload(url, { uploadType, fieldName, parameters = {}, headers, signal, onProgress }) {
    const bytes = disk.get(this.uri)
    const form = new FormData()
    for (const [name, value] of Object.entries(parameters)) form.append(name, value)
    form.append(fieldName, new Blob([bytes]), this.name)
    onProgress({ bytesSent: bytes.length / 2, totalBytes: bytes.length })
    const body = uploadType === UploadType.MULTIPART ? form : bytes
    const response = await fetch(url, { method: "POST", headers, body, signal })
    return { status: response.status, body: await response.text() }
  }
}
