import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Button, Card, CardHeading, EmptyState, Grid, useFormatters } from "../../../components";
import { selectActiveJobCount } from "../../../redux/selectors/jobs";
import { selectLastFinishToday } from "../../../redux/selectors/runs";

export default function IdleCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const jobCount = useSelector(selectActiveJobCount);
  const lastFinish = useSelector(selectLastFinishToday);
  const heading = { icon: "timer-outline", title: t("today.noActiveJob") };
  const createJob = {
    title: t("today.createJob"),
    onPress: () => navigation.navigate("JobEditor"),
  };
  const buildRun = { title: t("today.buildRun"), onPress: () => navigation.navigate("NewRun") };

  if (jobCount === 0) {
    return (
      <EmptyState {...heading} message={t("today.firstUseHint")}>
        <Button icon="add" {...createJob} />
        <Button variant="outline" icon="list" {...buildRun} />
      </EmptyState>
    );
  }
  const message = lastFinish
    ? t("today.lastFinish", { time: formatTime(lastFinish) })
    : t("today.readyJobs", { count: jobCount });
  return (
    <Card>
      <CardHeading {...heading} message={message} />
      <Grid columnCount={2}>
        <Button variant="outline" {...createJob} />
        <Button {...buildRun} />
      </Grid>
    </Card>
  );
}
