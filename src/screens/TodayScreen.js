import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Button, Screen, ScreenScroll, TabHeader, useFormatters } from "../components";
import { PeriodBalanceButton, TodayTotals } from "../features/periods";
import { ActiveRunPanel, IdleCard, RunAgainSection, WaitingRuns } from "../features/runs";
import { TargetWageReminder } from "../features/settings";
import { selectActiveRun } from "../redux/selectors/runs";
import { selectToday } from "../redux/selectors/state";

export default function TodayScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useSelector(selectToday);
  const activeRun = useSelector(selectActiveRun);
  return (
    <Screen>
      <TabHeader title={t("tabs.today")} subtitle={formatDate(today.date, "weekdayDate")}>
        <PeriodBalanceButton />
      </TabHeader>
      {/* A run started from the lists below takes the timer card, which must come into view. */}
      <ScreenScroll scrollResetKey={activeRun?.id}>
        {activeRun ? <ActiveRunPanel run={activeRun} /> : <IdleCard />}
        <TargetWageReminder />
        <TodayTotals todayDate={today.date} />
        {!activeRun && (
          <Button
            variant="surface"
            size="small"
            icon="warning-outline"
            title={t("disruptions.add")}
            onPress={() => navigation.navigate("DisruptionEditor")}
          />
        )}
        <WaitingRuns />
        {!activeRun && <RunAgainSection />}
      </ScreenScroll>
    </Screen>
  );
}
