import { useEditedRecord } from "../components";
import { PayslipForm } from "../features/periods";
import { selectElapsedSnapshot } from "../redux/selectors/periods";

export default function PayslipScreen({ route }) {
  const { record } = useEditedRecord(route.params.periodStart, selectElapsedSnapshot);
  return <PayslipForm snapshot={record} />;
}
