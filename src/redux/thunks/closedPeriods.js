import { upsertById } from "../../domain/collections";
import { selectPeriod } from "../selectors/periods";
import { closedPeriodsChanged } from "../slices/closedPeriods";
import { commitCalendar } from "./commit";
import { createCommand } from "./createCommand";

/** Commits and recomputes `updateSnapshot(snapshot)` for the period that starts on `periodStart`. */
export async function commitSnapshot(context, periodStart, updateSnapshot) {
  const state = context.getState();
  const { snapshot } = selectPeriod(state, periodStart);
  if (!snapshot) return;
  const updatedSnapshot = updateSnapshot(snapshot);
  await commitCalendar(context, {
    actions: [closedPeriodsChanged(upsertById(state.closedPeriods, updatedSnapshot))],
    staleSnapshots: [updatedSnapshot],
  });
}

/** Stores the gross amount from the payslip. An undefined `paidAmount` removes it. */
export const savePaidAmount = createCommand((context, { periodStart, paidAmount }) =>
  commitSnapshot(context, periodStart, (snapshot) => ({ ...snapshot, paidAmount })),
);
