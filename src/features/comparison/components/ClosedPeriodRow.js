import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { createShowTabAction, getBalanceColor, ListRow, useFormatters } from "../../../components";
import { calculatePayslipDifference } from "../../../domain/snapshots";
import { formatBalance, formatDuration } from "../../../helpers/durationFormat";
import { getSnapshotFigures } from "../../../redux/selectors/periods";

function ClosedPeriodRow({ snapshot, todayDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange, formatMoney, formatPercent, formatSignedMoney, formatWage } =
    useFormatters();
  const { earned, loggedMs, pacePercent, hourlyWage, balanceMs } = getSnapshotFigures(snapshot);
  const difference = calculatePayslipDifference(snapshot);
  const lines = [
    `${formatMoney(earned)} · ${formatDuration(loggedMs)} · ${formatPercent(pacePercent)}`,
  ];
  if (difference === 0) lines.push(t("payday.results.equal"));
  if (difference) lines.push(t("payday.difference", { difference: formatSignedMoney(difference) }));
  return (
    <ListRow
      title={formatDateRange(snapshot, todayDate)}
      subtitle={lines.join("\n")}
      value={formatWage(hourlyWage)}
      detail={formatBalance(balanceMs)}
      detailColor={getBalanceColor(balanceMs)}
      onPress={() => navigation.dispatch(createShowTabAction("Period", { date: snapshot.start }))}
    />
  );
}

export default memo(ClosedPeriodRow);
