// Selectors that read the state as it is.
export const selectSettings = (state) => state.settings;
export const selectTargetWage = (state) => state.settings.targetHourlyWage;
export const selectJobs = (state) => state.jobs;
export const selectUnfinishedRuns = (state) => state.runs;
export const selectEndedRuns = (state) => state.endedRuns;
export const selectLongRuns = (state) => state.longRuns;
export const selectPayComponents = (state) => state.payComponents;
export const selectDisruptions = (state) => state.disruptions;
export const selectClosedPeriods = (state) => state.closedPeriods;
export const selectBackupStatus = (state) => state.backupStatus;
export const selectLaunchStatus = (state) => state.session.status;
export const selectToday = (state) => state.session.today;
export const selectHasFailedWrite = (state) => state.session.hasFailedWrite;
export const selectIsLiveActivityDisabled = (state) => state.session.isLiveActivityDisabled;
