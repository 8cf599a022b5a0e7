import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, Grid } from "../../../components";
import { isRunning } from "../../../domain/runs";
import useRunActions from "../hooks/useRunActions";
import ForgottenTimerPrompt from "./ForgottenTimerPrompt";
import PrimaryRunButtons from "./PrimaryRunButtons";
import TimerCard from "./TimerCard";

const SECONDARY_BUTTON = { variant: "surface", size: "small" };

export default function ActiveRunPanel({ run }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { handlePark, handleCancel } = useRunActions(run);
  return (
    <>
      <TimerCard run={run} />
      <PrimaryRunButtons run={run} />
      <Grid>
        <Button
          {...SECONDARY_BUTTON}
          icon="file-tray-outline"
          title={t("timer.park")}
          onPress={handlePark}
        />
        <Button
          {...SECONDARY_BUTTON}
          icon="warning-outline"
          title={t("disruptions.name")}
          onPress={() => navigation.navigate("DisruptionEditor")}
        />
        <Button
          {...SECONDARY_BUTTON}
          icon="close-circle-outline"
          title={t("common.cancel")}
          onPress={handleCancel}
        />
      </Grid>
      {isRunning(run) && <ForgottenTimerPrompt run={run} />}
    </>
  );
}
