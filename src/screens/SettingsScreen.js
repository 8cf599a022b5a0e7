import { useTranslation } from "react-i18next";

import {
  Column,
  Disclaimer,
  RowGroup,
  Screen,
  ScreenScroll,
  Section,
  TabHeader,
  Text,
  useServices,
} from "../components";
import { BackupRow } from "../features/backup";
import { LiveActivitySetting } from "../features/liveActivity";
import { PaySettingsRows } from "../features/settings";
import { SupportCard } from "../features/support";
import { ReplayTourRow, TourTarget } from "../features/tour";

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <Screen>
      <TabHeader title={t("tabs.settings")} />
      <ScreenScroll>
        <Section title={t("settings.pay")}>
          <TourTarget name="settings">
            <PaySettingsRows />
          </TourTarget>
        </Section>
        <Section title={t("settings.app")}>
          <RowGroup>
            <BackupRow />
            <LiveActivitySetting />
            <ReplayTourRow />
          </RowGroup>
        </Section>
        <SupportCard />
        <Column gap="xs">
          <Disclaimer />
          <Text variant="caption" color="textMuted" align="center">
            {t("settings.version", { version: appVersion })}
          </Text>
        </Column>
      </ScreenScroll>
    </Screen>
  );
}
