import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import {
  showToast,
  useConfirmation,
  useFormatters,
  useOpenSheet,
  useServices,
} from "../../../components";
import BackupError from "../../../domain/backup/BackupError";
import { parseBackup, validateBackupSize } from "../../../domain/backup/parseBackup";
import { summarizeData } from "../../../domain/backup/summarizeData";
import { toLocalDate } from "../../../domain/dates";
import { readSafetyCopy, restoreData } from "../../../redux/thunks/restore";
import RestoreSheet from "../components/RestoreSheet";

/** Returns `restoreFile()` and `undoRestore()`. Each resolves whether the data was replaced. */
export default function useRestore(runWithProgress) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { files } = useServices();
  const { formatDate } = useFormatters();
  const openSheet = useOpenSheet();
  const askConfirmation = useConfirmation();

  function explainFailure(error) {
    const isInvalidFile = error instanceof BackupError;
    return askConfirmation({
      icon: "alert-circle-outline",
      tone: "danger",
      title: isInvalidFile ? t("restore.invalidTitle") : t("restore.failedTitle"),
      message: isInvalidFile ? t(`restore.causes.${error.reason}`) : t("restore.failedMessage"),
      cancelTitle: t("common.close"),
    });
  }

  async function confirmAndRestore(source, message) {
    if (!(await openSheet(RestoreSheet, { message, summary: summarizeData(source.data) }))) {
      return false;
    }
    await runWithProgress(t("restore.restoring"), (reportProgress) =>
      dispatch(restoreData(source, reportProgress)),
    );
    showToast({ title: t("restore.doneToast") });
    return true;
  }

  async function restoreFile() {
    const file = await files.pickFile();
    if (!file) return false;
    validateBackupSize(file.byteCount);
    const source = await runWithProgress(t("restore.checking"), async (reportProgress) =>
      parseBackup(await file.readText(), reportProgress),
    );
    const date = formatDate(toLocalDate(source.exportedAt), "withYear");
    return confirmAndRestore(source, t("restore.fileMessage", { date }));
  }

  async function undoRestore() {
    const source = await runWithProgress(t("restore.checking"), (reportProgress) =>
      dispatch(readSafetyCopy(reportProgress)),
    );
    return confirmAndRestore(source, t("restore.undoMessage"));
  }

  return {
    restoreFile: () => restoreFile().catch(explainFailure),
    undoRestore: () => undoRestore().catch(explainFailure),
  };
}
