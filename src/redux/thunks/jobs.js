import { selectIsJobUsed, selectJob } from "../selectors/jobs";
import { jobDeleted, jobSaved } from "../slices/jobs";
import { createCommand } from "./createCommand";

/** Creates the job with `fields.id`, or changes the given fields of it. */
export const saveJob = createCommand(({ dispatch, getState, now }, fields) => {
  const job = selectJob(getState(), fields.id) ?? { note: null, archived: false, createdAt: now };
  dispatch(jobSaved({ ...job, ...fields }));
});

/** Changes nothing when a run uses the job. */
export const deleteJob = createCommand(({ dispatch, getState }, jobId) => {
  if (!selectIsJobUsed(getState(), jobId)) dispatch(jobDeleted(jobId));
});
