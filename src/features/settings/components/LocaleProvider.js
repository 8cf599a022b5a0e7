import { useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { useSelector } from "react-redux";

import { FormattersContext } from "../../../components";
import { createFormatters } from "../../../helpers/formatters";
import { createI18n } from "../../../locales";
import { selectSettings } from "../../../redux/selectors/state";
import useDeviceLocale from "../hooks/useDeviceLocale";

export default function LocaleProvider({ children }) {
  const locale = useDeviceLocale();
  const currency = useSelector((state) => selectSettings(state).currency) ?? locale.currencySymbol;
  const i18n = useMemo(() => createI18n(locale.languageCodes), [locale]);
  const formatters = useMemo(
    () => createFormatters(locale, currency, i18n.t),
    [locale, currency, i18n],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
