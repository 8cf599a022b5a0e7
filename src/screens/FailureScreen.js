import { useTranslation } from "react-i18next";

import { HeaderBar, Screen, ScreenScroll, SheetProvider } from "../components";
import { RecoveryPanel } from "../features/backup";

/** Takes the place of the whole app when the launch or a render has failed. */
export default function FailureScreen(panelProps) {
  const { t } = useTranslation();
  return (
    <SheetProvider>
      <Screen>
        <HeaderBar title={t("common.appName")} />
        <ScreenScroll>
          <RecoveryPanel {...panelProps} />
        </ScreenScroll>
      </Screen>
    </SheetProvider>
  );
}
