import { readFileSync } from "node:fs"

import { UPLOAD_SCRIPT_FILE } from "../paths"
import { html, inline } from "../platform/http/html"

export const UPLOAD_SCRIPT = inline("script", readFileSync(UPLOAD_SCRIPT_FILE, "utf8"))

/** The script fills a copy of this with each chosen photo. */
export const PREVIEW_TEMPLATE = html`<template
  ><figure hidden>
    <a target="_blank"><img alt="Your photo" /></a>
    <figcaption><small>Tap to enlarge. If it is blurred or cut off, replace it.</small></figcaption>
  </figure></template
>`
