import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import * as v from "valibot";

import {
  AmountField,
  FormScreen,
  SubmitButton,
  useConfirmation,
  useFieldSchemas,
  useFormatters,
  useScreenForm,
} from "../../../components";
import { MAX_CURRENCY_LENGTH, MAX_TARGET_WAGE } from "../../../domain/limits";
import { selectSettings } from "../../../redux/selectors/state";
import { changeSettings } from "../../../redux/thunks/settings";
import useAnchorPreview from "../hooks/useAnchorPreview";
import CurrencyField from "./CurrencyField";
import PeriodStartField from "./PeriodStartField";

/** Edits the settings in `fieldNames`: any of targetHourlyWage, currency and periodAnchor. */
export default function PaySettingsForm({ title, fieldNames }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const askConfirmation = useConfirmation();
  const { formatAmountInput, formatDateRange } = useFormatters();
  const settings = useSelector(selectSettings);
  const { createAmount, createText } = useFieldSchemas();
  const schema = v.object({
    targetHourlyWage: createAmount({ maximum: MAX_TARGET_WAGE }),
    currency: createText(MAX_CURRENCY_LENGTH, t("settings.emptyCurrency")),
    periodAnchor: v.string(),
  });
  const { control, changeField, handleSubmit, closeScreen } = useScreenForm(
    v.pick(schema, fieldNames),
    {
      targetHourlyWage: formatAmountInput(settings.targetHourlyWage),
      currency: settings.currency,
      periodAnchor: settings.periodAnchor,
    },
  );
  const [currency, periodAnchor] = useWatch({ control, name: ["currency", "periodAnchor"] });
  const preview = useAnchorPreview(periodAnchor);

  const confirmClosing = () =>
    askConfirmation({
      icon: "calendar-outline",
      tone: "warning",
      title: t("settings.closeTitle"),
      message: t("settings.closeMessage", {
        period: formatDateRange(preview.closingPeriods.at(-1)),
      }),
      confirmTitle: t("settings.closeConfirm"),
    });

  const handleSave = handleSubmit(async (changes) => {
    if (preview.closingPeriods.length > 0 && !(await confirmClosing())) return;
    await dispatch(changeSettings(changes));
    closeScreen();
  });

  return (
    <FormScreen
      title={title}
      footer={<SubmitButton title={t("common.save")} onPress={handleSave} />}
    >
      {fieldNames.includes("targetHourlyWage") && (
        <AmountField
          control={control}
          name="targetHourlyWage"
          label={t("settings.targetWage")}
          hint={
            settings.targetHourlyWage === null
              ? t("settings.firstWageHint")
              : t("settings.wageHint")
          }
          symbol={currency.trim().slice(0, MAX_CURRENCY_LENGTH)}
          suffix={t("units.perHour")}
          autoFocus
        />
      )}
      {fieldNames.includes("currency") && (
        <CurrencyField
          control={control}
          currency={currency}
          onChange={(symbol) => changeField("currency", symbol)}
        />
      )}
      {fieldNames.includes("periodAnchor") && (
        <PeriodStartField
          date={periodAnchor}
          preview={preview}
          onChange={(date) => changeField("periodAnchor", date)}
        />
      )}
    </FormScreen>
  );
}
