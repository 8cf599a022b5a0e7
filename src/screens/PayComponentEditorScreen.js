import { useSelector } from "react-redux";

import { useEditedRecord } from "../components";
import { findById } from "../domain/collections";
import { PayComponentForm } from "../features/payComponents";
import { selectPeriod } from "../redux/selectors/periods";
import { selectPayComponents } from "../redux/selectors/state";

export default function PayComponentEditorScreen({ route }) {
  const { componentId, periodStart } = route.params;
  const snapshot = useSelector((state) => periodStart && selectPeriod(state, periodStart).snapshot);
  const { id, record } = useEditedRecord(componentId, (state, recordId) =>
    findById(snapshot?.payComponents ?? selectPayComponents(state), recordId),
  );
  return <PayComponentForm componentId={id} component={record} closedPeriod={snapshot} />;
}
