import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import {
  Button,
  Card,
  CardHeading,
  FieldMessage,
  ListRow,
  ProgressPanel,
  RowGroup,
  useFormatters,
  useProgress,
} from "../../../components";
import { toLocalDate } from "../../../domain/dates";
import StoredDataError from "../../../redux/persistence/StoredDataError";
import { selectBackupStatus } from "../../../redux/selectors/state";
import useBackupStatus from "../hooks/useBackupStatus";
import useCreateBackup from "../hooks/useCreateBackup";
import useRestore from "../hooks/useRestore";

function BackupHeading() {
  const { t } = useTranslation();
  const { isDue, date } = useBackupStatus();
  const isCurrent = date && !isDue;
  return (
    <CardHeading
      icon={isCurrent ? "shield-checkmark" : "shield-outline"}
      tone={isCurrent ? "success" : "warning"}
      title={date ? t("backup.lastCreated", { date }) : t("backup.never")}
      message={t("backup.onDevice")}
    />
  );
}

export default function BackupPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();
  const { safetyCopy } = useSelector(selectBackupStatus);
  const { progress, runWithProgress } = useProgress();
  const createBackup = useCreateBackup(runWithProgress);
  const { restoreFile, undoRestore } = useRestore(runWithProgress);
  usePreventRemove(progress !== null, () => {});

  async function handleCreate() {
    try {
      await createBackup();
    } catch (error) {
      if (!(error instanceof StoredDataError)) throw error;
      navigation.navigate("Recovery");
    }
  }

  return (
    <>
      <Card>
        <BackupHeading />
        <Button
          testID="backup-create"
          icon="share-outline"
          title={t("backup.create")}
          isDisabled={progress !== null}
          onPress={handleCreate}
        />
        <Button
          testID="backup-restore"
          variant="outline"
          icon="download-outline"
          title={t("restore.action")}
          isDisabled={progress !== null}
          onPress={restoreFile}
        />
        {progress && <ProgressPanel progress={progress} />}
      </Card>
      <FieldMessage hint={t("backup.hint")} />
      {safetyCopy && !progress && (
        <RowGroup>
          <ListRow
            icon="arrow-undo-outline"
            title={t("restore.undo")}
            subtitle={t("restore.undoHint", {
              date: formatDate(toLocalDate(safetyCopy.createdAt), "withYear"),
              time: formatTime(safetyCopy.createdAt),
            })}
            onPress={undoRestore}
          />
        </RowGroup>
      )}
    </>
  );
}
