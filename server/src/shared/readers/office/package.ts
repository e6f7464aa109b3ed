// A Word or PowerPoint file is a zip of parts, which name one another through their relations.
import { posix } from "node:path"
import { strToU8, unzipSync, zipSync } from "fflate"

import { parseXml, writeXml, type Element } from "./tree"

interface Relation {
  /** The end of its address, such as "image". */
  type: string
  /** Inside the zip. What is only linked to has none. */
  path: string | undefined
}

export class Package {
  private readonly parts: Map<string, Uint8Array>
  private readonly trees = new Map<string, Element>()
  private readonly relations = new Map<string, Map<string, Relation>>()

  constructor(zip: Uint8Array) {
    this.parts = new Map(Object.entries(unzipSync(zip)))
  }

  bytes(path = ""): Uint8Array | undefined {
    return this.parts.get(path)
  }

  /** Changes to the tree are kept. */
  xml(path = ""): Element | undefined {
    const bytes = this.parts.get(path)
    if (bytes && !this.trees.has(path))
      this.trees.set(path, parseXml(new TextDecoder().decode(bytes)))
    return this.trees.get(path)
  }

  remove(path = ""): void {
    this.parts.delete(path)
  }

  /** By id. The package's own are those of the path "". */
  relationsOf(part: string): Map<string, Relation> {
    const known = this.relations.get(part)
    if (known) return known
    const { dir, base } = posix.parse(part)
    const relations = new Map<string, Relation>()
    for (const { attributes } of this.xml(posix.join(dir, `_rels/${base}.rels`))?.children ?? []) {
      const { Id = "", Type = "", Target = "", TargetMode } = attributes
      const path = posix.resolve("/", dir, Target).slice(1)
      const spellings = TargetMode === "External" ? [] : [path, path.replaceAll("%20", " ")]
      relations.set(Id, {
        type: posix.basename(Type),
        path: spellings.find((one) => this.parts.has(one)),
      })
    }
    this.relations.set(part, relations)
    return relations
  }

  /** The paths of a part's relations of some types. */
  related(part: string, ...types: string[]): string[] {
    return [...this.relationsOf(part).values()].flatMap(({ type, path }) =>
      path && types.includes(type) ? path : [],
    )
  }

  /** The file as it now is, without its pictures and other media. */
  pack(): Uint8Array {
    const entries = [...this.parts]
      .filter(([path]) => /\.(?:xml|rels)$/i.test(path))
      .map(([path, bytes]) => {
        const tree = this.trees.get(path)
        return [path, tree ? strToU8(writeXml(tree)) : bytes]
      })
    return zipSync(Object.fromEntries(entries), { level: 0 })
  }
}
