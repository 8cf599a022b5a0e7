import { useDeferredValue, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { IconBadge, RowGroup, Section, useBusyHandler } from "../../../components";
import { selectRecentRunLists } from "../../../redux/selectors/runs";
import { selectJobs } from "../../../redux/selectors/state";
import { loadRecentRuns } from "../../../redux/thunks/history";
import useStartRun from "../hooks/useStartRun";
import RunListRow from "./RunListRow";

function RunAgainRow({ lines }) {
  const { t } = useTranslation();
  const startRun = useStartRun();
  const { isBusy, handlePress } = useBusyHandler(() => startRun({ lines }));
  return (
    <RunListRow
      lines={lines}
      trailing={<IconBadge icon="repeat" isBusy={isBusy} />}
      labelPrefix={t("today.runAgain")}
      onPress={handlePress}
    />
  );
}

export default function RunAgainSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const runLists = useDeferredValue(useSelector(selectRecentRunLists), []);
  const jobs = useSelector(selectJobs);

  // Archiving a job or restoring a backup changes `jobs`, and can leave too few lists loaded.
  useEffect(() => {
    // If older days cannot be read, the loaded lists remain. Day detail reports the cause.
    dispatch(loadRecentRuns()).catch(() => {});
  }, [dispatch, jobs]);

  if (runLists.length === 0) return null;
  return (
    <Section title={t("today.runAgain")}>
      <RowGroup>
        {runLists.map(({ key, lines }) => (
          <RunAgainRow key={key} lines={lines} />
        ))}
      </RowGroup>
    </Section>
  );
}
