import { useCallback, useState } from "react";
import * as v from "valibot";

import { useDiscardGuard, useFieldSchemas, useServices } from "../../../components";
import { removeById, upsertById } from "../../../domain/collections";
import { MAX_ROUNDS } from "../../../domain/limits";
import { createLineDraft } from "../../../domain/runs";

const toEntry = (line) => ({ ...line, roundsText: String(line.rounds) });

/**
 * Holds a run list while it is edited. An entry is a line with the typed `roundsText` and, when
 * that is invalid, an `error`; its `rounds` is then the last valid count.
 */
export default function useRunListDraft(initialLines = []) {
  const { createId } = useServices();
  const roundsSchema = useFieldSchemas().createCount({ maximum: MAX_ROUNDS });
  const [entries, setEntries] = useState(() => initialLines.map(toEntry));
  const lines = entries.map(({ roundsText, error, ...line }) => line);
  const closeScreen = useDiscardGuard(JSON.stringify(lines) !== JSON.stringify(initialLines));

  const addJob = useCallback(
    (job) => {
      const entry = toEntry({ id: createId(), ...createLineDraft(job, 1) });
      setEntries((current) => [...current, entry]);
    },
    [createId],
  );

  function changeRounds(entry, roundsText) {
    const { success, output, issues } = v.safeParse(roundsSchema, roundsText);
    const changes = {
      roundsText,
      rounds: success ? output : entry.rounds,
      error: issues?.[0].message,
    };
    setEntries((current) => upsertById(current, { ...entry, ...changes }));
  }

  function moveEntry(fromIndex, toIndex) {
    setEntries((current) => {
      const reordered = current.filter((entry, index) => index !== fromIndex);
      reordered.splice(toIndex, 0, current[fromIndex]);
      return reordered;
    });
  }

  return {
    entries,
    lines,
    canSave: entries.length > 0 && entries.every((entry) => !entry.error),
    addJob,
    changeRounds,
    moveEntry,
    removeEntry: (entry) => setEntries((current) => removeById(current, entry.id)),
    closeScreen,
  };
}
