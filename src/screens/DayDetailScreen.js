import { useSelector } from "react-redux";

import { Screen, StackHeader, useFormatters } from "../components";
import { DayDisruptions } from "../features/disruptions";
import { DayFigures } from "../features/periods";
import { DayRunList } from "../features/runs";
import { getYear } from "../helpers/dateFormat";
import { selectToday } from "../redux/selectors/state";

export default function DayDetailScreen({ route }) {
  const { date } = route.params;
  const { formatDate } = useFormatters();
  const isThisYear = getYear(useSelector(selectToday).date) === getYear(date);
  return (
    <Screen>
      <StackHeader
        title={formatDate(date, "weekdayDate")}
        subtitle={!isThisYear && getYear(date)}
      />
      <DayRunList
        date={date}
        header={<DayFigures date={date} />}
        footer={<DayDisruptions date={date} />}
      />
    </Screen>
  );
}
