import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { ListRow, RowGroup, useFormatters } from "../../../components";
import { selectPayComponents, selectSettings, selectToday } from "../../../redux/selectors/state";

export default function PaySettingsRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatHour, formatNearDate, formatRate } = useFormatters();
  const { targetHourlyWage, periodAnchor, dayStartHour, currency } = useSelector(selectSettings);
  const todayDate = useSelector(selectToday).date;
  const activeCount = useSelector(selectPayComponents).filter(({ active }) => active).length;
  const rows = [
    {
      screen: "TargetWage",
      icon: "flag-outline",
      title: t("settings.targetWage"),
      value: targetHourlyWage === null ? t("settings.notSet") : formatRate(targetHourlyWage),
    },
    {
      screen: "PeriodStart",
      icon: "calendar-outline",
      title: t("settings.periodStart"),
      value: formatNearDate(periodAnchor, todayDate, "shortWeekdayDate"),
    },
    {
      screen: "DayStart",
      icon: "moon-outline",
      title: t("dayStart.title"),
      value: formatHour(dayStartHour),
    },
    { screen: "Currency", icon: "cash-outline", title: t("settings.currency"), value: currency },
    {
      screen: "PayComponents",
      icon: "layers-outline",
      title: t("components.title"),
      value:
        activeCount === 0 ? t("settings.none") : t("common.activeCount", { count: activeCount }),
    },
  ];
  return (
    <RowGroup>
      {rows.map(({ screen, ...rowProps }) => (
        <ListRow
          key={screen}
          valueVariant="body"
          valueColor="textMuted"
          onPress={() => navigation.navigate(screen)}
          {...rowProps}
        />
      ))}
    </RowGroup>
  );
}
