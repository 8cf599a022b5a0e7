import { useState } from "react";
import { useStore } from "react-redux";

import { useServices } from "../ServicesContext";

/**
 * Returns the `id` and the `record` that a form edits, as they were when it opened. A new record
 * is null and has one id for the form's lifetime, so saving twice adds it once.
 */
export default function useEditedRecord(recordId, selectRecord) {
  const store = useStore();
  const { createId } = useServices();
  const [edited] = useState(() => {
    const id = recordId ?? createId();
    return { id, record: selectRecord(store.getState(), id) };
  });
  return edited;
}
