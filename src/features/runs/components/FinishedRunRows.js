import { useTranslation } from "react-i18next";

import { ListRow, RowGroup, useFormatters, useOpenSheet } from "../../../components";
import { toLocalDate } from "../../../domain/dates";
import useRunActions from "../hooks/useRunActions";
import FinishTimeSheet from "./FinishTimeSheet";

export default function FinishedRunRows({ run }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const openSheet = useOpenSheet();
  const { handleReopen } = useRunActions(run);
  const date = formatDate(toLocalDate(run.finishedAt), "shortWeekdayDate");
  return (
    <RowGroup>
      <ListRow
        icon="checkmark-circle-outline"
        title={t("runs.state.finished")}
        subtitle={`${date} · ${formatTime(run.finishedAt)}`}
        onPress={() => openSheet(FinishTimeSheet, { run })}
      />
      <ListRow
        icon="arrow-undo-outline"
        title={t("runDetail.reopen")}
        subtitle={t("runDetail.reopenHint")}
        trailing={null}
        onPress={handleReopen}
      />
    </RowGroup>
  );
}
