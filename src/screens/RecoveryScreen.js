import { useTranslation } from "react-i18next";

import { createShowTabAction, Screen, ScreenScroll, StackHeader } from "../components";
import { RecoveryPanel } from "../features/backup";

/** Opens when part of the history cannot be read after a successful launch. */
export default function RecoveryScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t("recovery.open")} />
      <ScreenScroll>
        <RecoveryPanel
          reason="unreadable"
          onRetry={() => navigation.goBack()}
          onRestored={() => navigation.dispatch(createShowTabAction("Today"))}
        />
      </ScreenScroll>
    </Screen>
  );
}
