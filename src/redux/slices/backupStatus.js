import { createDataSlice } from "./createDataSlice";

/** State of this device that no backup holds. `oldestUnbackedDate` is that of work not backed up. */
export const backupStatusSlice = createDataSlice({
  name: "backupStatus",
  initialState: { lastBackupAt: null, oldestUnbackedDate: null, safetyCopy: null },
  reducers: {
    backupCreated(status, { payload: createdAt }) {
      status.lastBackupAt = createdAt;
      status.oldestUnbackedDate = null;
    },
  },
  reduceRecordChanges(status, { payload: { earliestDate } }) {
    if (earliestDate === null) return;
    if (status.oldestUnbackedDate === null || earliestDate < status.oldestUnbackedDate) {
      status.oldestUnbackedDate = earliestDate;
    }
  },
});

export const { backupCreated } = backupStatusSlice.actions;
