import { memo } from "react";
import { useTranslation } from "react-i18next";

import { IconBadge, ListRow, useBusyHandler, useFormatters } from "../../../components";

function JobPickerRow({ job, onPick }) {
  const { t } = useTranslation();
  const { formatRate } = useFormatters();
  const { isBusy, handlePress } = useBusyHandler(() => onPick(job));
  return (
    <ListRow
      title={job.name}
      subtitle={t("jobs.perRound", { amount: formatRate(job.valuePerRound) })}
      trailing={<IconBadge icon="add" isBusy={isBusy} />}
      labelPrefix={t("builder.add")}
      onPress={handlePress}
    />
  );
}

export default memo(JobPickerRow);
