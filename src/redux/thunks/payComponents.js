// With `periodStart`, these commands change the components of that one closed period.
import { removeById, upsertById } from "../../domain/collections";
import { getPayTerms } from "../../domain/pay";
import { payComponentsChanged } from "../slices/payComponents";
import { commitSnapshot } from "./closedPeriods";
import { createCommand } from "./createCommand";
import { commitPayTerms } from "./settings";

function commitComponents(context, periodStart, updateComponents) {
  if (periodStart) {
    return commitSnapshot(context, periodStart, (snapshot) => ({
      ...snapshot,
      payComponents: updateComponents(snapshot.payComponents),
    }));
  }
  const { settings, payComponents } = context.getState();
  const components = updateComponents(payComponents);
  const terms = getPayTerms(settings, components);
  return commitPayTerms(context, payComponentsChanged(components), terms);
}

export const savePayComponent = createCommand((context, { component, periodStart }) =>
  commitComponents(context, periodStart, (components) => upsertById(components, component)),
);

export const deletePayComponent = createCommand((context, { componentId, periodStart }) =>
  commitComponents(context, periodStart, (components) => removeById(components, componentId)),
);
