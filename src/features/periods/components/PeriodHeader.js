import { useTranslation } from "react-i18next";

import { HeaderBar, IconButton, useFormatters } from "../../../components";
import { containsDate } from "../../../domain/calendar";
import { addDays, countDaysBetween } from "../../../domain/dates";

export default function PeriodHeader({ period, todayDate, onSelectDate }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const isCurrent = containsDate(period, todayDate);
  const dayNumber = countDaysBetween(period.start, todayDate) + 1;
  const elapsedSubtitle = period.snapshot ? t("period.closed") : t("period.earlier");
  return (
    <HeaderBar
      title={formatDateRange(period, todayDate)}
      subtitle={
        isCurrent
          ? t("period.currentDay", { dayNumber, dayCount: period.days.length })
          : elapsedSubtitle
      }
      leading={
        <IconButton
          testID="period-previous"
          icon="chevron-back"
          label={t("period.previous")}
          isRepeatable
          onPress={() => onSelectDate(addDays(period.start, -1))}
        />
      }
      trailing={
        <IconButton
          testID="period-next"
          icon="chevron-forward"
          label={t("period.next")}
          isRepeatable
          isDisabled={isCurrent}
          onPress={() => onSelectDate(addDays(period.end, 1))}
        />
      }
    />
  );
}
