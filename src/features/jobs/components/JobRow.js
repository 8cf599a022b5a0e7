import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { getSignColor, IconButton, ListRow, useFormatters } from "../../../components";
import { calculateDifference, calculateTargetMs } from "../../../domain/money";
import { createLineDraft } from "../../../domain/runs";
import { formatDuration } from "../../../helpers/durationFormat";
import { selectTargetWage } from "../../../redux/selectors/state";
import { useStartRun } from "../../runs";
import useJobActions from "../hooks/useJobActions";
import SwipeActions from "./SwipeActions";

/** `hourlyWage` is shown, with its difference from the target, when the list is sorted by it. */
function JobRow({ job, hourlyWage = null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRate, formatSignedMoney, formatWage } = useFormatters();
  const targetWage = useSelector(selectTargetWage);
  const startRun = useStartRun();
  const { toggleArchived, requestDeletion } = useJobActions();

  const perRound = t("jobs.perRound", { amount: formatRate(job.valuePerRound) });
  const target = formatDuration(calculateTargetMs(job.valuePerRound, targetWage));
  const hasWage = hourlyWage !== null;
  const difference = calculateDifference(hourlyWage, targetWage);
  const showsTarget = targetWage !== null && !hasWage;
  const actions = [
    {
      label: job.archived ? t("jobs.unarchive") : t("jobs.archive"),
      icon: "archive-outline",
      color: "warning",
      onPress: () => toggleArchived(job),
    },
    {
      label: t("common.delete"),
      icon: "trash-outline",
      color: "danger",
      onPress: () => requestDeletion(job),
    },
  ];

  async function handleStart() {
    if (await startRun({ lines: [createLineDraft(job, 1)] })) navigation.navigate("Today");
  }

  const buttonProps = job.archived
    ? {
        icon: "arrow-undo",
        label: `${t("jobs.unarchive")} ${job.name}`,
        onPress: () => toggleArchived(job),
      }
    : { icon: "play", label: t("jobs.startRound", { name: job.name }), onPress: handleStart };

  const renderRow = (isSwiped) => (
    <ListRow
      title={job.name}
      subtitle={showsTarget ? `${perRound} · ${t("figures.inlineTarget", { target })}` : perRound}
      value={hasWage && formatWage(hourlyWage)}
      detail={difference !== null && formatSignedMoney(difference)}
      detailColor={getSignColor(difference ?? 0)}
      onPress={() => {
        if (!isSwiped) navigation.navigate("JobEditor", { jobId: job.id });
      }}
      action={<IconButton tone="tint" {...buttonProps} />}
      touchableProps={{
        accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
        onAccessibilityAction: ({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName).onPress(),
      }}
    />
  );

  return <SwipeActions actions={actions} renderRow={renderRow} />;
}

export default memo(JobRow);
