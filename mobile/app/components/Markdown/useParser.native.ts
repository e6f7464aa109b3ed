import { parseMarkdown } from "./parse"
import type { UseParser } from "./types"

export const useParser: UseParser = () => parseMarkdown
