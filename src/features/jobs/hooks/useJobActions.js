import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import { showToast, useConfirmation } from "../../../components";
import { selectIsJobUsed } from "../../../redux/selectors/jobs";
import { deleteJob, saveJob } from "../../../redux/thunks/jobs";

export default function useJobActions() {
  const { t } = useTranslation();
  const { dispatch, getState } = useStore();
  const askConfirmation = useConfirmation();

  async function toggleArchived(job) {
    await dispatch(saveJob({ ...job, archived: !job.archived }));
    showToast({
      title: job.archived ? t("jobs.unarchivedToast") : t("jobs.archivedToast"),
      message: job.name,
    });
  }

  async function offerArchiving(job) {
    const isConfirmed = await askConfirmation({
      icon: "archive-outline",
      tone: "warning",
      title: t("jobs.blockedTitle"),
      message: t(job.archived ? "jobs.blockedArchivedMessage" : "jobs.blockedMessage", {
        name: job.name,
      }),
      confirmTitle: job.archived ? null : t("jobs.archiveJob"),
      cancelTitle: t("jobs.keepJob"),
    });
    if (isConfirmed) await toggleArchived(job);
    return isConfirmed;
  }

  /** Deletes `job`, or offers to archive it when runs use it. Resolves whether either happened. */
  async function requestDeletion(job) {
    if (selectIsJobUsed(getState(), job.id)) return offerArchiving(job);
    const isConfirmed = await askConfirmation({
      icon: "trash-outline",
      tone: "danger",
      title: t("jobs.deleteTitle"),
      message: t("jobs.deleteMessage", { name: job.name }),
      confirmTitle: t("jobs.deleteJob"),
      cancelTitle: t("jobs.keepJob"),
    });
    if (isConfirmed) await dispatch(deleteJob(job.id));
    return isConfirmed;
  }

  return { toggleArchived, requestDeletion };
}
