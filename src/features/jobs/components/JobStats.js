import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import {
  Card,
  getSignColor,
  ListRow,
  RowGroup,
  Section,
  Text,
  useFormatters,
} from "../../../components";
import { calculateDifference } from "../../../domain/money";
import { formatTimer } from "../../../helpers/durationFormat";
import { selectTargetWage } from "../../../redux/selectors/state";
import { HistoryStatus } from "../../runs";
import useJobStats from "../hooks/useJobStats";

function StatRows({ stats }) {
  const { t } = useTranslation();
  const { formatNumber, formatSignedMoney, formatWage } = useFormatters();
  const targetWage = useSelector(selectTargetWage);
  if (!stats) {
    return (
      <Card>
        <Text color="textMuted">{t("jobStats.empty")}</Text>
      </Card>
    );
  }
  const difference = calculateDifference(stats.hourlyWage, targetWage);
  return (
    <RowGroup>
      <ListRow
        title={t("jobStats.hourlyWage")}
        subtitle={t("figures.targetOf", { target: formatWage(targetWage) })}
        value={formatWage(stats.hourlyWage)}
        detail={difference !== null && formatSignedMoney(difference)}
        detailColor={getSignColor(difference ?? 0)}
      />
      <ListRow title={t("jobStats.rounds")} value={formatNumber(stats.roundCount)} />
      <ListRow title={t("jobStats.averageTime")} value={formatTimer(stats.averageRoundMs)} />
    </RowGroup>
  );
}

export default function JobStats({ jobId }) {
  const { t } = useTranslation();
  const { history, getJobStats } = useJobStats(true);
  return (
    <Section title={t("jobStats.title")}>
      {getJobStats ? <StatRows stats={getJobStats(jobId)} /> : <HistoryStatus {...history} />}
    </Section>
  );
}
