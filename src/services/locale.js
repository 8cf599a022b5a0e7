import { getCalendars, getLocales } from "expo-localization";

/** `languageCodes` is in the user's order of preference. `uses24hourClock` can be null. */
export function getLocale() {
  const locales = getLocales();
  const [{ languageTag, decimalSeparator, digitGroupingSeparator, currencySymbol }] = locales;
  return {
    languageTag,
    languageCodes: locales.map((locale) => locale.languageCode),
    decimalSeparator: decimalSeparator ?? ".",
    groupingSeparator: digitGroupingSeparator ?? "\u00A0",
    currencySymbol: currencySymbol ?? "$",
    uses24hourClock: getCalendars()[0].uses24hourClock,
  };
}
