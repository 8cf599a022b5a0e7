import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import * as v from "valibot";

import {
  AmountField,
  FormScreen,
  ListRow,
  RowGroup,
  SubmitButton,
  useFieldSchemas,
  useFormatters,
  useScreenForm,
} from "../../../components";
import { MAX_PAID_AMOUNT } from "../../../domain/limits";
import { savePaidAmount } from "../../../redux/thunks/closedPeriods";

export default function PayslipForm({ snapshot }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatAmountInput, formatDateRange, formatMoney } = useFormatters();
  const { createAmount } = useFieldSchemas();
  const { control, handleSubmit, closeScreen } = useScreenForm(
    v.object({ paidAmount: createAmount({ maximum: MAX_PAID_AMOUNT, isZeroAllowed: true }) }),
    { paidAmount: formatAmountInput(snapshot.paidAmount) },
  );

  async function saveAndClose({ paidAmount }) {
    await dispatch(savePaidAmount({ periodStart: snapshot.start, paidAmount }));
    closeScreen();
  }

  const deleteAction = { label: t("payday.remove"), onPress: () => saveAndClose({}) };
  return (
    <FormScreen
      title={t("payday.title")}
      subtitle={formatDateRange(snapshot)}
      deleteAction={snapshot.paidAmount !== undefined && deleteAction}
      footer={<SubmitButton title={t("common.save")} onPress={handleSubmit(saveAndClose)} />}
    >
      <AmountField
        control={control}
        name="paidAmount"
        label={t("payday.amount")}
        hint={t("payday.hint")}
        autoFocus
      />
      <RowGroup>
        <ListRow title={t("payday.earned")} value={formatMoney(snapshot.earned)} />
      </RowGroup>
    </FormScreen>
  );
}
