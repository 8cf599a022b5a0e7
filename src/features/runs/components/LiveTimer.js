import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar, Text, useCurrentTime } from "../../../components";
import { calculateLoggedMs, getTimerOrigin, isRunning } from "../../../domain/runs";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../../domain/time";
import { formatTimer } from "../../../helpers/durationFormat";

/** The only component that renders every second. Its spoken label changes once a minute. */
export default function LiveTimer({ run, targetMs }) {
  const { t } = useTranslation();
  const now = useCurrentTime(isRunning(run) ? SECOND_MS : null, getTimerOrigin(run) ?? 0);
  const loggedMs = calculateLoggedMs(run, now);
  const hours = Math.floor(loggedMs / HOUR_MS);
  const minutes = Math.floor((loggedMs % HOUR_MS) / MINUTE_MS);
  return (
    <View accessible role="timer" aria-label={t("timer.spokenTime", { hours, minutes })}>
      <Text aria-hidden variant="timer" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
        {formatTimer(loggedMs)}
      </Text>
      <ProgressBar
        fraction={targetMs ? loggedMs / targetMs : 0}
        color="onPrimary"
        trackColor="gradientInset"
      />
    </View>
  );
}
