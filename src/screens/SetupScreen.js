import { useTranslation } from "react-i18next";

import { PaySettingsForm } from "../features/settings";

export default function SetupScreen() {
  const { t } = useTranslation();
  return (
    <PaySettingsForm
      title={t("settings.setup")}
      fieldNames={["targetHourlyWage", "currency", "periodAnchor"]}
    />
  );
}
