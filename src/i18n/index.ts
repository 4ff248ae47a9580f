import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./locales/en";

export const i18n = createInstance();

// With inline `resources`, `init` completes synchronously. Hermes has no `Intl.PluralRules`;
// i18next then selects `_one` for a count of 1 and `_other` otherwise, which is the English rule.
void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: en } },
  interpolation: { escapeValue: false },
});
