import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import * as v from "valibot";

import {
  AmountField,
  FormScreen,
  RowGroup,
  SubmitButton,
  TextField,
  ToggleRow,
  useConfirmation,
  useFieldSchemas,
  useFormatters,
  useScreenForm,
} from "../../../components";
import { MAX_PAY_AMOUNT } from "../../../domain/limits";
import { deletePayComponent, savePayComponent } from "../../../redux/thunks/payComponents";
import TypeField from "./TypeField";

/**
 * Edits `component`, or creates `componentId` when that is null. With `closedPeriod` the component
 * belongs to that period alone.
 */
export default function PayComponentForm({ componentId, component, closedPeriod }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const askConfirmation = useConfirmation();
  const { formatAmountInput, formatDateRange } = useFormatters();
  const { name, createAmount } = useFieldSchemas();
  const amount = createAmount({ maximum: MAX_PAY_AMOUNT, isZeroAllowed: true });
  const { control, changeField, handleSubmit, getNextKeyProps, closeScreen } = useScreenForm(
    v.object({ name, type: v.string(), amount, active: v.boolean() }),
    {
      name: component?.name ?? "",
      type: component?.type ?? (closedPeriod ? "perPeriod" : "perHour"),
      amount: formatAmountInput(component?.amount),
      active: component?.active ?? true,
    },
  );
  const [type, active] = useWatch({ control, name: ["type", "active"] });
  const periodStart = closedPeriod?.start;
  const scopeHint = closedPeriod ? t("components.closedScopeHint") : t("components.scopeHint");

  const handleSave = handleSubmit(async (fields) => {
    await dispatch(savePayComponent({ component: { id: componentId, ...fields }, periodStart }));
    closeScreen();
  });

  async function handleDelete() {
    const isConfirmed = await askConfirmation({
      icon: "trash-outline",
      tone: "danger",
      title: t("components.deleteTitle", { name: component.name }),
      message: scopeHint,
      confirmTitle: t("components.delete"),
    });
    if (!isConfirmed) return;
    await dispatch(deletePayComponent({ componentId, periodStart }));
    closeScreen();
  }

  return (
    <FormScreen
      title={component ? t("components.edit") : t("components.new")}
      subtitle={closedPeriod && formatDateRange(closedPeriod)}
      deleteAction={component && { label: t("components.delete"), onPress: handleDelete }}
      footer={<SubmitButton title={t("components.save")} onPress={handleSave} />}
    >
      <TextField
        control={control}
        name="name"
        label={t("fields.name")}
        {...getNextKeyProps("amount")}
      />
      <TypeField value={type} onChange={(value) => changeField("type", value)} />
      <AmountField
        control={control}
        name="amount"
        label={t("fields.amountLabel")}
        suffix={t(`units.${type}`)}
        hint={scopeHint}
      />
      {!closedPeriod && (
        <RowGroup>
          <ToggleRow
            title={t("components.active")}
            isOn={active}
            onChange={(value) => changeField("active", value)}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
