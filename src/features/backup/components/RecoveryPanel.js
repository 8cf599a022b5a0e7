import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import {
  Button,
  EmptyState,
  ProgressPanel,
  useAnnouncement,
  useProgress,
  useServices,
} from "../../../components";
import { toLocalDate } from "../../../domain/dates";
import { exportRawData } from "../../../redux/thunks/backup";
import useRestore from "../hooks/useRestore";

/** `reason` is "unreadable", "newerVersion" or "renderError". */
export default function RecoveryPanel({ reason, retryTitle, onRetry, onRestored }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { clock, files } = useServices();
  const { progress, runWithProgress } = useProgress();
  const { restoreFile } = useRestore(runWithProgress);
  const title = t(`recovery.${reason}.title`);
  useAnnouncement(title);

  async function handleShare() {
    const text = await runWithProgress(t("recovery.collecting"), () => dispatch(exportRawData()));
    const name = `piecewise-raw-data-${toLocalDate(clock.getNow())}.json`;
    await files.shareFile({ name, text, mimeType: "application/json" });
  }

  async function handleRestore() {
    if (await restoreFile()) onRestored?.();
  }

  return (
    <EmptyState
      icon="medkit-outline"
      tone="warning"
      title={title}
      message={t(`recovery.${reason}.message`)}
    >
      {progress ? (
        <ProgressPanel progress={progress} />
      ) : (
        <>
          <Button icon="refresh" title={retryTitle ?? t("common.tryAgain")} onPress={onRetry} />
          <Button
            variant="outline"
            icon="share-outline"
            title={t("recovery.share")}
            onPress={handleShare}
          />
          <Button
            variant="outline"
            icon="download-outline"
            title={t("recovery.restore")}
            onPress={handleRestore}
          />
        </>
      )}
    </EmptyState>
  );
}
