import { useTranslation } from "react-i18next";

import { PaySettingsForm } from "../features/settings";

export default function CurrencyScreen() {
  const { t } = useTranslation();
  return <PaySettingsForm title={t("settings.currency")} fieldNames={["currency"]} />;
}
