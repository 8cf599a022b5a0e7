import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { RowGroup, Section } from "../../../components";
import { calculateLoggedMs } from "../../../domain/runs";
import { formatRunTitle } from "../../../helpers/runText";
import { selectWaitingRuns } from "../../../redux/selectors/runs";
import { TourTarget, useTour } from "../../tour";
import useStartRun from "../hooks/useStartRun";
import ExampleRunSection from "./ExampleRunSection";
import RunListRow from "./RunListRow";
import StartButton from "./StartButton";

const SECTION_STATES = ["paused", "parked", "queued"];

function WaitingRunRow({ run, isTourTarget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startRun = useStartRun();
  const isQueued = run.state === "queued";
  const title = isQueued ? t("timer.start") : t("timer.resume");
  return (
    <TourTarget name={isTourTarget ? "runList" : null}>
      <RunListRow
        lines={run.lines}
        loggedMs={calculateLoggedMs(run)}
        onPress={() => navigation.navigate("RunDetail", { runId: run.id })}
        action={
          <StartButton
            isTourTarget={isTourTarget}
            variant={isQueued ? "primary" : "tint"}
            title={title}
            label={`${title} ${formatRunTitle(run.lines, t)}`}
            onPress={() => startRun({ runId: run.id })}
          />
        }
      />
    </TourTarget>
  );
}

export default function WaitingRuns() {
  const { t } = useTranslation();
  const { step: tourStep } = useTour();
  const runs = useSelector(selectWaitingRuns);
  const firstQueuedRun = runs.find((run) => run.state === "queued");
  const states = SECTION_STATES.filter((state) => runs.some((run) => run.state === state));
  return (
    <>
      {states.map((state) => (
        <Section key={state} title={t(`runs.state.${state}`)}>
          <RowGroup>
            {runs
              .filter((run) => run.state === state)
              .map((run) => (
                <WaitingRunRow key={run.id} run={run} isTourTarget={run === firstQueuedRun} />
              ))}
          </RowGroup>
        </Section>
      ))}
      {tourStep?.needsQueuedRun && !firstQueuedRun && <ExampleRunSection />}
    </>
  );
}
