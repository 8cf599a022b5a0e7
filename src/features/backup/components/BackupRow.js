import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components";
import useBackupStatus from "../hooks/useBackupStatus";

export default function BackupRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDue, date } = useBackupStatus();
  return (
    <ListRow
      icon={isDue ? "shield-outline" : "shield-checkmark-outline"}
      iconTone={isDue ? "warning" : "tint"}
      title={t("backup.title")}
      subtitle={isDue && t("backup.reminder")}
      value={!isDue && date}
      valueVariant="body"
      valueColor="textMuted"
      touchableProps={{ testID: "settings-backup" }}
      onPress={() => navigation.navigate("Backup")}
    />
  );
}
