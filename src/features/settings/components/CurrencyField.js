import { useTranslation } from "react-i18next";

import { ChipGroup, TextField } from "../../../components";

const COMMON_SYMBOLS = ["$", "€", "£", "kr", "zł"];

export default function CurrencyField({ control, currency, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="currency"
        label={t("settings.currency")}
        hint={t("settings.currencyHint")}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChipGroup
        label={t("settings.commonCurrencies")}
        columnCount={COMMON_SYMBOLS.length}
        options={COMMON_SYMBOLS.map((symbol) => ({ value: symbol, title: symbol }))}
        value={currency.trim()}
        onChange={onChange}
      />
    </>
  );
}
