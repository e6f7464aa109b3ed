import { createInstance } from "i18next"

import * as en from "./en"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

const i18n = createInstance()

// Hermes has no Intl.PluralRules. Without it i18next picks `_one` or `_other`, which is right for
// English; a language with other plural forms needs a polyfill.
void i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
})

export const t = i18n.t
