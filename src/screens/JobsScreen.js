import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import {
  Button,
  DeferredContent,
  EmptyState,
  Screen,
  ScreenScroll,
  TabHeader,
} from "../components";
import { JobList } from "../features/jobs";
import { TourTarget } from "../features/tour";
import { selectActiveJobCount } from "../redux/selectors/jobs";
import { selectJobs } from "../redux/selectors/state";
import { spacing } from "../theme";

export default function JobsScreen({ navigation }) {
  const { t } = useTranslation();
  const jobs = useSelector(selectJobs);
  const activeCount = useSelector(selectActiveJobCount);
  const handleAdd = () => navigation.navigate("JobEditor");
  return (
    <Screen>
      <TabHeader title={t("tabs.jobs")} subtitle={t("common.activeCount", { count: activeCount })}>
        <TourTarget name="jobs">
          <Button
            size="small"
            icon="add"
            title={t("jobs.add")}
            onPress={handleAdd}
            style={styles.add}
          />
        </TourTarget>
      </TabHeader>
      {jobs.length > 0 ? (
        <DeferredContent>
          <JobList />
        </DeferredContent>
      ) : (
        <ScreenScroll>
          <EmptyState
            icon="construct-outline"
            title={t("jobs.empty")}
            message={t("jobs.emptyHint")}
          >
            <Button icon="add" title={t("today.createJob")} onPress={handleAdd} />
          </EmptyState>
        </ScreenScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ add: { paddingLeft: spacing.md, paddingRight: spacing.lg } });
