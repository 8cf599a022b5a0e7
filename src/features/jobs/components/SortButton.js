import { useTranslation } from "react-i18next";

import { ChoiceSheet, IconButton, useOpenSheet } from "../../../components";

export default function SortButton({ isByWage, onChange }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();

  async function handlePress() {
    const choice = await openSheet(ChoiceSheet, {
      title: t("jobs.sort"),
      currentValue: isByWage,
      choices: [
        { value: false, icon: "text-outline", title: t("jobs.sortByName") },
        {
          value: true,
          icon: "trending-up",
          title: t("jobs.sortByWage"),
          subtitle: t("jobs.sortByWageHint"),
        },
      ],
    });
    onChange(choice ?? isByWage);
  }

  return (
    <IconButton
      icon="swap-vertical"
      tone={isByWage ? "primary" : "surface"}
      label={`${t("jobs.sort")}, ${isByWage ? t("jobs.sortByWage") : t("jobs.sortByName")}`}
      onPress={handlePress}
    />
  );
}
