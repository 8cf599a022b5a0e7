export { default as BackupPanel } from "./components/BackupPanel";
export { default as BackupRow } from "./components/BackupRow";
export { default as RecoveryPanel } from "./components/RecoveryPanel";
export { default as WriteFailureBanner } from "./components/WriteFailureBanner";
