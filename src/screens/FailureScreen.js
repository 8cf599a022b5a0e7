import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { HeaderBar, Screen, SheetProvider, useScrollProps } from "../components";
import { RecoveryPanel } from "../features/backup";

/** Replaces the whole app, navigator included, when the launch or a render has failed. */
export default function FailureScreen(panelProps) {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  return (
    <SheetProvider>
      <Screen>
        <HeaderBar title={t("common.appName")} />
        <ScrollView {...scrollProps}>
          <RecoveryPanel {...panelProps} />
        </ScrollView>
      </Screen>
    </SheetProvider>
  );
}
