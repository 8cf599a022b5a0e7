import { useEditedRecord } from "../components";
import { findById } from "../domain/collections";
import { DisruptionForm } from "../features/disruptions";
import { selectDisruptions } from "../redux/selectors/state";

const selectDisruption = (state, id) => findById(selectDisruptions(state), id);

export default function DisruptionEditorScreen({ route }) {
  const { id, record } = useEditedRecord(route.params?.disruptionId, selectDisruption);
  return <DisruptionForm disruptionId={id} disruption={record} date={route.params?.date} />;
}
