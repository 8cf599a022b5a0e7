import { createDateFormatters } from "./dateFormat";
import { createNumberFormatters, NO_VALUE } from "./numberFormat";

export function createFormatters(locale, currency, t) {
  const numberFormatters = createNumberFormatters(locale, currency);
  const { formatMoney } = numberFormatters;
  return {
    ...locale,
    ...numberFormatters,
    ...createDateFormatters(locale),
    currency,
    formatSignedMoney: (amount) => (amount > 0 ? "+" : "") + formatMoney(amount),
    formatWage: (amount) =>
      amount === null ? NO_VALUE : t("units.wage", { amount: formatMoney(amount) }),
  };
}
