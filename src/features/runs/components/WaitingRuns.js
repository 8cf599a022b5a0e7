import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { Button, ListRow, RowGroup, Section } from "../../../components";
import { calculateLoggedMs } from "../../../domain/runs";
import { formatRunTitle } from "../../../helpers/runText";
import { selectWaitingRuns } from "../../../redux/selectors/runs";
import { spacing } from "../../../theme";
import { TourTarget, useTour } from "../../tour";
import useStartRun from "../hooks/useStartRun";
import RunListRow from "./RunListRow";

const SECTION_STATES = ["paused", "parked", "queued"];

function StartButton({ isTourTarget, ...props }) {
  return (
    <TourTarget name={isTourTarget ? "startButton" : null}>
      <Button size="small" icon="play" style={styles.startButton} {...props} />
    </TourTarget>
  );
}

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

/** Stands in for a queued run during the tour, whose overlay takes every touch. */
function ExampleSection() {
  const { t } = useTranslation();
  return (
    <Section title={t("runs.state.queued")}>
      <RowGroup>
        <TourTarget name="runList">
          <ListRow
            title={t("tour.exampleRun")}
            subtitle={t("tour.example")}
            action={<StartButton isTourTarget title={t("timer.start")} focusable={false} />}
          />
        </TourTarget>
      </RowGroup>
    </Section>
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
      {tourStep?.needsQueuedRun && !firstQueuedRun && <ExampleSection />}
    </>
  );
}

const styles = StyleSheet.create({
  startButton: { paddingLeft: spacing.md, paddingRight: spacing.lg },
});
