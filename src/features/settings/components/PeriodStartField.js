import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { DateField, ListRow, RowGroup, useFormatters } from "../../../components";
import { selectToday } from "../../../redux/selectors/state";

/** The anchor's date field, and the periods of its `preview`. */
export default function PeriodStartField({ date, preview, onChange }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const todayDate = useSelector(selectToday).date;
  const rows = [
    ...preview.closingPeriods.map((period) => ({ period, title: t("settings.closesNow") })),
    { period: preview.currentPeriod, title: t("period.current") },
    { period: preview.nextPeriod, title: t("period.next") },
  ];
  return (
    <>
      <DateField
        label={t("settings.periodStart")}
        hint={t("settings.periodStartHint")}
        date={date}
        todayDate={todayDate}
        onChange={onChange}
      />
      <RowGroup>
        {rows.map(({ period, title }) => (
          <ListRow
            key={period.start}
            title={title}
            subtitle={t("settings.dayCount", { count: period.days.length })}
            value={formatDateRange(period, todayDate)}
          />
        ))}
      </RowGroup>
    </>
  );
}
