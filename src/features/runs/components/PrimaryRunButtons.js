import { useTranslation } from "react-i18next";

import { Button, Grid } from "../../../components";
import { isRunning } from "../../../domain/runs";
import useRunActions from "../hooks/useRunActions";
import useStartRun from "../hooks/useStartRun";

/** Start for a queued run; Pause or Resume, and Finish, for any other unfinished run. */
export default function PrimaryRunButtons({ run }) {
  const { t } = useTranslation();
  const startRun = useStartRun();
  const { handlePause, handleFinish } = useRunActions(run);
  const handleStart = () => startRun({ runId: run.id });

  if (run.state === "queued") {
    return <Button size="large" icon="play" title={t("timer.start")} onPress={handleStart} />;
  }
  // One button for both states, so a double tap cannot pause and then resume.
  const toggleProps = isRunning(run)
    ? { icon: "pause", title: t("timer.pause"), onPress: handlePause }
    : { icon: "play", title: t("timer.resume"), onPress: handleStart };
  return (
    <Grid columnCount={2}>
      <Button size="large" {...toggleProps} />
      <Button
        size="large"
        variant="outline"
        icon="checkmark-circle"
        title={t("timer.finish")}
        onPress={handleFinish}
      />
    </Grid>
  );
}
