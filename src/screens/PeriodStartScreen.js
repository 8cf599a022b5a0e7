import { useTranslation } from "react-i18next";

import { PaySettingsForm } from "../features/settings";

export default function PeriodStartScreen() {
  const { t } = useTranslation();
  return <PaySettingsForm title={t("settings.periodStart")} fieldNames={["periodAnchor"]} />;
}
