import { useTranslation } from "react-i18next";

import { Screen, ScreenScroll, StackHeader } from "../components";
import { BackupPanel } from "../features/backup";

export default function BackupScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t("backup.title")} />
      <ScreenScroll>
        <BackupPanel />
      </ScreenScroll>
    </Screen>
  );
}
