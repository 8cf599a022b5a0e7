import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { showToast, useServices } from "../../../components";
import { MAX_BACKUP_BYTES } from "../../../domain/backup/format";
import { toLocalDate } from "../../../domain/dates";
import { exportBackup, recordBackup } from "../../../redux/thunks/backup";

export default function useCreateBackup(runWithProgress) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { files } = useServices();

  return async function createBackup() {
    const { text, exportedAt } = await runWithProgress(t("backup.creating"), (reportProgress) =>
      dispatch(exportBackup(reportProgress)),
    );
    const name = `piecewise-backup-${toLocalDate(exportedAt)}.json`;
    await files.shareFile({ name, text, mimeType: "application/json" });
    await dispatch(recordBackup(exportedAt));
    const isTooLarge = text.length > MAX_BACKUP_BYTES;
    const message = isTooLarge ? t("backup.tooLarge") : name;
    showToast({ title: t("backup.createdToast"), message, isError: isTooLarge });
  };
}
