import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { ListRow, useFormatters } from "../../../components";
import { toLocalDate } from "../../../domain/dates";
import { selectIsBackupDue } from "../../../redux/selectors/backup";
import { selectBackupStatus } from "../../../redux/selectors/state";

export default function BackupRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { lastBackupAt } = useSelector(selectBackupStatus);
  const isDue = useSelector(selectIsBackupDue);
  return (
    <ListRow
      icon={isDue ? "shield-outline" : "shield-checkmark-outline"}
      iconTone={isDue ? "warning" : "tint"}
      title={t("backup.title")}
      subtitle={isDue && t("backup.reminder")}
      value={!isDue && lastBackupAt !== null && formatDate(toLocalDate(lastBackupAt), "monthDay")}
      valueVariant="body"
      valueColor="textMuted"
      touchableProps={{ testID: "settings-backup" }}
      onPress={() => navigation.navigate("Backup")}
    />
  );
}
