import { createInstance } from "i18next";

import en from "./en.json";
import es from "./es.json";
import sv from "./sv.json";

const RESOURCES = { en: { translation: en }, es: { translation: es }, sv: { translation: sv } };

/** Returns an i18next instance for the first of `languageCodes` that the app speaks, else English. */
export function createI18n(languageCodes) {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: languageCodes.find((code) => code in RESOURCES) ?? "en",
    fallbackLng: "en",
    initAsync: false,
    // The text is never HTML, and escaping would garble names such as "Nut & bolt".
    interpolation: { escapeValue: false },
  });
  return i18n;
}
