import { createRun } from "../../domain/runs";
import { selectRun } from "../selectors/runs";
import { commitRecords } from "./commit";

export const createQueuedRun = ({ services: { createId }, now }, lines) =>
  createRun({ id: createId(), lines: lines.map((line) => ({ ...line, id: createId() })), now });

/**
 * Commits `updateRun(run)`, where null deletes the run. Resolves `{ before, after, changedAt }`, or
 * null when the run is missing or `updateRun` returned it unchanged.
 */
export async function commitRun(context, runId, updateRun) {
  const before = selectRun(context.getState(), runId);
  const after = before && updateRun(before);
  if (after === before) return null;
  await commitRecords(context, { runChanges: [{ before, after }] });
  return { before, after, changedAt: context.now };
}
