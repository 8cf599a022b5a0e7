import { useTranslation } from "react-i18next";

import { PaySettingsForm } from "../features/settings";

export default function TargetWageScreen() {
  const { t } = useTranslation();
  return <PaySettingsForm title={t("settings.targetWage")} fieldNames={["targetHourlyWage"]} />;
}
