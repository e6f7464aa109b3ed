import { createInstance } from "i18next"

import * as en from "./en"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
    returnObjects: true
  }
}

const i18n = createInstance()

// Hermes has no Intl.PluralRules. Without it i18next picks `_one` or `_other`, which is right for
// English; a language with other plural forms needs a polyfill.
void i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // A key may name a group of texts, such as a dialog's title and message.
  returnObjects: true,
  interpolation: { escapeValue: false },
})

export const t = i18n.t
