import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector, useStore } from "react-redux";
import * as v from "valibot";

import { useFieldSchemas, useFormatters, useScreenForm, useServices } from "../../../components";
import {
  calculateDisruptionAmount,
  findLastHourlyRate,
  proposeDisruptionMinutes,
} from "../../../domain/disruptions";
import { MAX_DISRUPTION_MINUTES, MAX_PAY_AMOUNT } from "../../../domain/limits";
import { parseOrNull } from "../../../helpers/fieldSchemas";
import { selectActiveRun } from "../../../redux/selectors/runs";
import { selectDisruptions, selectToday } from "../../../redux/selectors/state";

function proposeDisruption(state, date, now) {
  const isToday = date === selectToday(state).date;
  return {
    date,
    minutes: isToday ? proposeDisruptionMinutes(selectActiveRun(state), now) : null,
    hourlyRate: findLastHourlyRate(selectDisruptions(state)),
  };
}

const toDisruptionFields = ({ basis, ...fields }) =>
  basis === "amount"
    ? fields
    : { ...fields, amount: calculateDisruptionAmount(fields.hourlyRate, fields.minutes) };

function useDisruptionSchema() {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const { createAmount, createCount, note } = useFieldSchemas();
  const amount = createAmount({ maximum: MAX_PAY_AMOUNT, isZeroAllowed: true });
  const commonFields = {
    date: v.pipe(v.string(), v.maxValue(today.date, t("disruptions.futureDate"))),
    minutes: createCount({ maximum: MAX_DISRUPTION_MINUTES, unit: "min" }),
    note,
  };
  return v.pipe(
    v.variant("basis", [
      v.object({ ...commonFields, basis: v.literal("amount"), amount }),
      v.object({ ...commonFields, basis: v.literal("hourlyRate"), hourlyRate: amount }),
    ]),
    v.transform(toDisruptionFields),
  );
}

/**
 * Returns the form of `disruption`, or of a new one on `date`, with the typed `values` and the
 * `amount` that they give (null while invalid). `values.basis` names the amount field in use.
 */
export default function useDisruptionForm(disruption, date) {
  const store = useStore();
  const { clock } = useServices();
  const { formatAmountInput } = useFormatters();
  const schema = useDisruptionSchema();
  const [initial] = useState(
    () => disruption ?? proposeDisruption(store.getState(), date, clock.getNow()),
  );
  const form = useScreenForm(schema, {
    date: initial.date,
    minutes: String(initial.minutes ?? ""),
    basis: initial.hourlyRate === undefined ? "amount" : "hourlyRate",
    amount: formatAmountInput(initial.amount),
    hourlyRate: formatAmountInput(initial.hourlyRate),
    note: initial.note ?? "",
  });
  const values = useWatch({ control: form.control });
  return { ...form, values, amount: parseOrNull(schema, values)?.amount ?? null };
}
