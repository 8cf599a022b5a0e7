import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import {
  Button,
  Card,
  CardHeading,
  ChipGroup,
  FormScreen,
  ProgressPanel,
  useConfirmation,
  useDiscardGuard,
  useFormatters,
  useProgress,
} from "../../../components";
import { MAX_DAY_START_HOUR } from "../../../domain/limits";
import { selectSettings } from "../../../redux/selectors/state";
import { changeDayStartHour } from "../../../redux/thunks/settings";

const HOURS = Array.from({ length: MAX_DAY_START_HOUR + 1 }, (_, hour) => hour);

export default function DayStartForm() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatHour } = useFormatters();
  const askConfirmation = useConfirmation();
  const { progress, runWithProgress } = useProgress();
  const { dayStartHour } = useSelector(selectSettings);
  const [hour, setHour] = useState(dayStartHour);
  const closeScreen = useDiscardGuard(hour !== dayStartHour, { isSaving: progress !== null });

  async function handleSave() {
    const isConfirmed = await askConfirmation({
      icon: "moon-outline",
      tone: "warning",
      title: t("dayStart.confirmTitle", { time: formatHour(hour) }),
      message: t("dayStart.confirmMessage"),
      confirmTitle: t("dayStart.confirm"),
    });
    if (!isConfirmed) return;
    await runWithProgress(t("dayStart.progress"), (reportProgress) =>
      dispatch(changeDayStartHour(hour, reportProgress)),
    );
    closeScreen();
  }

  const saveButton = (
    <Button title={t("common.save")} isDisabled={hour === dayStartHour} onPress={handleSave} />
  );
  return (
    <FormScreen
      title={t("dayStart.title")}
      footer={progress ? <ProgressPanel progress={progress} /> : saveButton}
    >
      <Card>
        <CardHeading
          icon="moon-outline"
          title={t("dayStart.heading")}
          message={t("dayStart.hint")}
        />
      </Card>
      <ChipGroup
        label={t("dayStart.title")}
        columnCount={3}
        options={HOURS.map((value) => ({ value, title: formatHour(value) }))}
        value={hour}
        onChange={setHour}
      />
    </FormScreen>
  );
}
