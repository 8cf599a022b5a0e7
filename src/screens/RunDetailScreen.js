import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Screen, ScreenScroll, StackHeader } from "../components";
import { isFinished } from "../domain/runs";
import {
  FinishedRunRows,
  PrimaryRunButtons,
  RunFigures,
  RunLinesSection,
  RunSegmentsSection,
  useRunActions,
} from "../features/runs";
import { selectRun } from "../redux/selectors/runs";

export default function RunDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const run = useSelector((state) => selectRun(state, route.params.runId));
  const { handleDelete } = useRunActions(run);
  // A deleted run is gone while this screen is still sliding out.
  if (!run) return <Screen />;

  const deleteAction = {
    label: t("runDetail.delete"),
    onPress: () => handleDelete().then(() => navigation.goBack()),
  };
  return (
    <Screen>
      <StackHeader
        title={t("runDetail.title")}
        subtitle={t(`runs.state.${run.state}`)}
        deleteAction={deleteAction}
      />
      <ScreenScroll>
        <RunFigures run={run} />
        {!isFinished(run) && <PrimaryRunButtons run={run} />}
        <RunLinesSection run={run} />
        <RunSegmentsSection run={run} />
        {isFinished(run) && <FinishedRunRows run={run} />}
      </ScreenScroll>
    </Screen>
  );
}
