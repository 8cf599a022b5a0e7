import { useEditedRecord } from "../components";
import { JobForm } from "../features/jobs";
import { selectJob } from "../redux/selectors/jobs";

export default function JobEditorScreen({ route }) {
  const { id, record } = useEditedRecord(route.params?.jobId, selectJob);
  return <JobForm jobId={id} job={record} />;
}
