import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import {
  AmountField,
  ChipGroup,
  DateField,
  Field,
  FormScreen,
  SegmentedControl,
  SpreadRow,
  SubmitButton,
  Text,
  TextField,
  useFormatters,
} from "../../../components";
import { selectToday } from "../../../redux/selectors/state";
import useDisruptionActions from "../hooks/useDisruptionActions";
import useDisruptionForm from "../hooks/useDisruptionForm";

const PRESET_MINUTES = ["15", "30", "45", "60"];

function AmountPreview({ amount }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <SpreadRow>
      <View style={styles.previewTexts}>
        <Text variant="bodyStrong">{t("disruptions.addsToEarned")}</Text>
        <Text variant="caption" color="textMuted">
          {t("disruptions.paceUnchanged")}
        </Text>
      </View>
      <Text variant="metric">{formatMoney(amount)}</Text>
    </SpreadRow>
  );
}

/** Edits `disruption`, or when that is null creates `disruptionId` on `date` (default: today). */
export default function DisruptionForm({ disruptionId, disruption, date }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const { submitDisruption, removeDisruption } = useDisruptionActions();
  const { control, values, amount, changeField, handleSubmit, closeScreen } = useDisruptionForm(
    disruption,
    date ?? today.date,
  );

  const handleSave = handleSubmit(async (fields) => {
    if (await submitDisruption({ id: disruptionId, ...fields })) closeScreen();
  });

  async function handleDelete() {
    await removeDisruption(disruption);
    closeScreen();
  }

  return (
    <FormScreen
      title={disruption ? t("disruptions.edit") : t("disruptions.add")}
      deleteAction={disruption && { label: t("disruptions.delete"), onPress: handleDelete }}
      footer={
        <>
          <AmountPreview amount={amount} />
          <SubmitButton title={t("disruptions.save")} onPress={handleSave} />
        </>
      }
    >
      <DateField
        label={t("fields.date")}
        date={values.date}
        todayDate={today.date}
        maximumDate={today.date}
        error={values.date > today.date ? t("disruptions.futureDate") : undefined}
        onChange={(pickedDate) => changeField("date", pickedDate)}
      />
      <TextField
        control={control}
        name="minutes"
        label={t("disruptions.duration")}
        inputMode="numeric"
        suffix={t("disruptions.minutes")}
      />
      <ChipGroup
        label={t("disruptions.presets")}
        options={PRESET_MINUTES.map((minutes) => ({
          value: minutes,
          title: t("disruptions.minutesShort", { minutes }),
        }))}
        value={values.minutes}
        onChange={(minutes) => changeField("minutes", minutes)}
      />
      <Field label={t("disruptions.compensation")}>
        <SegmentedControl
          label={t("disruptions.compensation")}
          options={[
            { value: "amount", title: t("fields.amountLabel") },
            { value: "hourlyRate", title: t("disruptions.perHour") },
          ]}
          value={values.basis}
          onChange={(basis) => changeField("basis", basis)}
        />
      </Field>
      <AmountField
        key={values.basis}
        control={control}
        name={values.basis}
        label={values.basis === "amount" ? t("disruptions.total") : t("disruptions.rate")}
        suffix={values.basis === "amount" ? undefined : t("units.perHour")}
      />
      <TextField control={control} name="note" label={t("fields.note")} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ previewTexts: { flex: 1, minWidth: "50%" } });
